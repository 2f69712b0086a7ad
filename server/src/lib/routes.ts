import { promisify } from 'node:util';

import type { Endpoint, EndpointOutput, PathParams } from '@watthall/core/api/endpoint';
import { MAX_BATCH_BYTES } from '@watthall/core/protocol/messages';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';

import {
  createAuthenticator,
  type Authenticator,
  type LocationScope,
  type MemberCaller,
  type UserCaller,
} from './authentication';
import type { ServerContext } from './context';
import type { ControllerCaller } from './controllerKeys';
import { parseInput } from './errors';

const MAX_BODY_BYTES = 1024 * 1024;

interface CallerByAccess {
  public: undefined;
  session: UserCaller;
  controller: ControllerCaller;
  viewer: MemberCaller;
  operator: MemberCaller;
  admin: MemberCaller;
}

/** A request that is authenticated, scoped to the caller's organization, and validated. */
export interface RouteRequest<E extends Endpoint> {
  params: PathParams<E>;
  query: EndpointOutput<E, 'query'>;
  body: EndpointOutput<E, 'body'>;
  caller: CallerByAccess[E['access']];
  location: E['path'] extends `${string}:id${string}` ? LocationScope : undefined;
  /** For a handler that streams its answer or waits for the client to disconnect. */
  response: Response;
}

type RouteResult<E extends Endpoint> = E extends { response: unknown }
  ? EndpointOutput<E, 'response'>
  : void;

export interface Route<E extends Endpoint = Endpoint> {
  endpoint: E;
  handle(request: RouteRequest<E>, context: ServerContext): Promise<unknown>;
  /** Replaces the JSON parser. */
  bodyParser?: RequestHandler;
  /** Replaces the authenticator that `endpoint.access` selects. */
  authenticator?: Authenticator;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (request: RouteRequest<E>, context: ServerContext) => Promise<RouteResult<E>>,
  options: Pick<Route, 'bodyParser' | 'authenticator'> = {},
): Route {
  return { endpoint, handle: handle as Route['handle'], ...options };
}

function createRequestHandler(route: Route, context: ServerContext): RequestHandler {
  const { endpoint } = route;
  const authenticate = route.authenticator ?? createAuthenticator(endpoint);
  const limit = endpoint.access === 'controller' ? MAX_BATCH_BYTES : MAX_BODY_BYTES;
  const readBody = promisify<Request, Response, void>(
    route.bodyParser ?? express.json({ limit, type: () => true }),
  );

  return async (request, response) => {
    // Authentication comes first, so that no body is read for an unknown caller.
    const authentication = await authenticate(request, context);
    if (endpoint.body) await readBody(request, response);
    const routeRequest = {
      ...authentication,
      params: request.params,
      query: endpoint.query && parseInput(endpoint.query, request.query, 'query'),
      body: endpoint.body && parseInput(endpoint.body, request.body ?? {}, 'body'),
      response,
    };
    response.setHeader('Cache-Control', 'no-store');
    const result = await route.handle(routeRequest as RouteRequest<Endpoint>, context);
    if (response.headersSent) return;
    if (endpoint.response) response.status(endpoint.status ?? 200).json(result);
    else response.status(endpoint.status ?? 204).end();
  };
}

export function createApiRouter(routes: Route[], context: ServerContext): Router {
  const router = express.Router();
  for (const route of routes) {
    router[route.endpoint.method](route.endpoint.path, createRequestHandler(route, context));
  }
  return router;
}
