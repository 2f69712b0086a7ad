import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { i18n } from '@/lib/i18n/i18n';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { showToast } from '@/lib/toast';
import { clearSession, useSessionState } from '@/stores/session';
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
  type PathParams,
} from '@watthall/core/api/endpoint';
import { api } from '@watthall/core/endpoints';

import { RequestError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setServerUrl(serverUrl: string): void {
  httpClient.defaults.baseURL = serverUrl;
}

interface CallOptions<E extends Endpoint> extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType' | 'adapter'
> {
  params?: PathParams<E>;
  query?: EndpointInput<E, 'query'>;
  body?: EndpointInput<E, 'body'>;
  headers?: Record<string, string>;
}

function getToken(): string | undefined {
  return useSessionState.getState().session?.token;
}

export function refetchAccount(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.account.all }, { cancelRefetch: false });
}

function handleRequestError({ kind }: RequestError, endpoint: Endpoint): void {
  if (kind === 'timeout') {
    // One slow call does not prove an outage, so the cheap account call decides.
    if (endpoint === api.account.get) onlineManager.setOnline(false);
    else refetchAccount();
    return;
  }
  onlineManager.setOnline(kind !== 'unreachable');
  if (kind === 'unauthorized' && getToken()) void clearSession('expired');
  if (kind === 'forbidden') {
    showToast(i18n.t('errors.forbidden'), 'danger');
    refetchAccount();
  }
}

/** Like `callEndpoint`, but resolves to the whole response, for file downloads. */
export async function sendRequest<Data, E extends Endpoint>(
  endpoint: E,
  { params, query, body, headers, ...config }: CallOptions<E> = {},
): Promise<AxiosResponse<Data>> {
  const token = getToken();
  try {
    const response = await httpClient.request<Data>({
      ...config,
      method: endpoint.method,
      url: buildPath(endpoint.path, params),
      params: query,
      data: body,
      headers: { ...headers, Authorization: token && `Bearer ${token}` },
    });
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const requestError = new RequestError(error);
    // A late failure from a previous session must not affect the current one.
    if (token === getToken()) handleRequestError(requestError, endpoint);
    throw requestError;
  }
}

/** Resolves to the response body, or rejects with a `RequestError`. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  options?: CallOptions<E>,
): Promise<EndpointOutput<E, 'response'>> {
  const response = await sendRequest<EndpointOutput<E, 'response'>, E>(endpoint, options);
  return response.data;
}
