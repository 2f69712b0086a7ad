import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { hasRole } from '@watthall/core/accounts/roles';
import type {
  Endpoint,
  EndpointInput,
  EndpointOutput,
  PathParams,
} from '@watthall/core/api/endpoint';
import { api } from '@watthall/core/endpoints';

import { addControllerHandlers } from './controllerHandlers';
import { buildAccount, buildLive, buildLocation, buildToken } from './records';

interface Request<E extends Endpoint> {
  params: PathParams<E>;
  query: EndpointOutput<E, 'query'>;
  body: EndpointOutput<E, 'body'>;
}

type ResponseBody<E extends Endpoint> = E extends { response: unknown }
  ? EndpointInput<E, 'response'>
  : unknown;
type Handler<E extends Endpoint> = (
  request: Request<E>,
) => ResponseBody<E> | Promise<ResponseBody<E>>;

/** Throw it from a handler to send an error response. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extras = {},
  ) {
    super(`${status} ${code}`);
  }
}

function matchPath(endpoint: Endpoint, url: string) {
  return new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
}

/** An in-memory server that enforces core's roles and schemas. Tests change its fields freely. */
export class StandInServer {
  account = buildAccount();
  locations = [buildLocation()];
  live = buildLive();
  validToken: string | null = buildToken();
  isReachable = true;
  /** `null` never acknowledges, so that commands time out. */
  acknowledgementDelayMs: number | null = 500;

  private handlers = new Map();
  private requests = [];

  constructor() {
    this.setHandler(api.account.get, () => this.account);
    this.setHandler(api.auth.deleteSession, () => (this.validToken = null));
    this.setHandler(api.alerts.list, () => ({ items: [], nextCursor: null, unreadCount: 0 }));
    this.setHandler(api.locations.list, () => this.locations);
    this.setHandler(api.locations.get, ({ params }) => this.getLocation(params.id));
    this.setHandler(api.live.get, ({ params }) => this.getLocation(params.id) && this.live);
    addControllerHandlers(this);
  }

  /** Adds or replaces the handler of `endpoint`. An endpoint without one responds with 501. */
  setHandler<E extends Endpoint>(endpoint: E, handler: Handler<E>) {
    this.handlers.set(endpoint, handler);
  }

  /** The parsed requests that reached the handler of `endpoint`, oldest first. */
  getRequests<E extends Endpoint>(endpoint: E): Request<E>[] {
    return this.requests
      .filter((entry) => entry.endpoint === endpoint)
      .map((entry) => entry.request);
  }

  /** The axios adapter that replaces the network. */
  handleRequest = (config: InternalAxiosRequestConfig) =>
    new Promise((resolve, reject) => {
      if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const timer = setTimeout(
        () => reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)),
        config.timeout,
      );
      this.createResponse(config)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });

  private getLocation(id: string) {
    const location = this.locations.find((candidate) => candidate.id === id);
    if (!location) throw new ResponseError(404, 'notFound');
    return location;
  }

  private async createResponse(config: InternalAxiosRequestConfig) {
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: await this.routeRequest(config) };
    } catch (error) {
      if (!(error instanceof ResponseError)) {
        console.error(`The handler of ${config.method} ${config.url} failed`, error);
        throw error;
      }
      const { status, code, message, extras } = error;
      const data = { error: { code, message, ...extras } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status,
        data,
      });
    }
  }

  private checkAccess({ access }: Endpoint, authorization: unknown) {
    if (access === 'public') return;
    if (authorization !== `Bearer ${this.validToken}`) throw new ResponseError(401, 'unauthorized');
    if (access !== 'session' && !hasRole(this.account.role, access))
      throw new ResponseError(403, 'forbidden');
  }

  private async routeRequest({ method, url, headers, params, data }: InternalAxiosRequestConfig) {
    const endpoint = [...this.handlers.keys()].find(
      (candidate) => candidate.method === method && matchPath(candidate, url),
    );
    if (!endpoint) throw new ResponseError(501, 'notImplemented');
    this.checkAccess(endpoint, headers.Authorization);
    const request = {
      params: { ...matchPath(endpoint, url).groups },
      query: endpoint.query?.parse(params ?? {}),
      body: endpoint.body?.parse(headers.hasContentType(/json/) ? JSON.parse(data) : data),
    };
    this.requests.push({ endpoint, request });
    const body = await this.handlers.get(endpoint)(request);
    return endpoint.response ? endpoint.response.parse(body) : body;
  }
}
