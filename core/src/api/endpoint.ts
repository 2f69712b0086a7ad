import type { z } from 'zod';

import type { Role } from '../accounts/roles';

/**
 * Who may call an endpoint: anyone, any signed-in user, a site controller,
 * or an organization member with at least the given role.
 */
type Access = 'public' | 'session' | 'controller' | Role;

/** One API call, shared by the server route that implements it and the clients that make it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In `/api/<collection>/:id`, the server checks that `:id` is in the caller's organization. */
  path: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Omitted when the response is empty or not JSON. */
  response?: z.ZodType;
  /** Defaults to 200, or to 204 without a `response`. */
  status?: number;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type SchemaKey = 'query' | 'body' | 'response';

export type PathParams<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** The type that a client sends as `Key`, before defaults are applied. */
export type EndpointInput<E extends Endpoint, Key extends SchemaKey> =
  E extends Record<Key, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** The type of `Key` after parsing. */
export type EndpointOutput<E extends Endpoint, Key extends SchemaKey> =
  E extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type EndpointTable = Record<string, Endpoint>;

export function buildPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`Missing path parameter "${name}" for ${path}`);
    return encodeURIComponent(value);
  });
}
