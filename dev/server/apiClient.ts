import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
  type PathParams,
} from '@watthall/core/api/endpoint';

interface CallOptions<E extends Endpoint> {
  params?: PathParams<E>;
  query?: EndpointInput<E, 'query'>;
  /** A string or bytes are sent as they are, and anything else as JSON. */
  body?: EndpointInput<E, 'body'>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Calls the HTTP API with a session token or a controller key. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Returns the raw response, whatever its status. */
  send<E extends Endpoint>(endpoint: E, options: CallOptions<E> = {}): Promise<Response> {
    const url = new URL(buildPath(endpoint.path, options.params), this.serverUrl);
    for (const [name, value] of Object.entries(options.query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const body: unknown = options.body;
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    return fetch(url, {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(!isRaw && { 'Content-Type': 'application/json' }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...options.headers,
      },
      body: isRaw ? body : JSON.stringify(body),
      signal: options.signal,
    });
  }

  /** Returns the response body, checked against the endpoint's schema. Throws on an error status. */
  async call<E extends Endpoint>(
    endpoint: E,
    options: CallOptions<E> = {},
  ): Promise<EndpointOutput<E, 'response'>> {
    const response = await this.send(endpoint, options);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${endpoint.method.toUpperCase()} ${endpoint.path} answered ${response.status}: ${text}`,
      );
    }
    return endpoint.response?.parse(JSON.parse(text)) as EndpointOutput<E, 'response'>;
  }
}
