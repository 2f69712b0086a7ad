import { hasRole, type Role } from '@watthall/core/accounts/roles';
import type { Endpoint } from '@watthall/core/api/endpoint';
import { idSchema } from '@watthall/core/api/fields';
import type { Request } from 'express';

import type { ServerContext } from './context';
import { verifyControllerKey, type ControllerCaller } from './controllerKeys';
import { prepareStatement, queryRows } from './database';
import { ApiError, createNotFoundError } from './errors';
import { getCollection, OWNER_QUERIES } from './scope';
import { hashSecret, hashWithSessionSecret } from './secrets';

export interface UserCaller {
  sessionId: string;
  userId: string;
  orgId: string | null;
  role: Role | null;
}

export interface MemberCaller extends UserCaller {
  orgId: string;
  role: Role;
}

/** The location of the record that the path's `:id` names. */
export interface LocationScope {
  id: string;
  timeZone: string;
}

interface Authentication {
  caller?: UserCaller | ControllerCaller;
  location?: LocationScope;
}

export type Authenticator = (request: Request, context: ServerContext) => Promise<Authentication>;

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new ApiError(401, 'unauthenticated', 'The Authorization: Bearer header is missing');
  return token;
}

const authenticateController: Authenticator = async (request, { pool }) => ({
  caller: await verifyControllerKey(pool, hashSecret(getBearerToken(request))),
});

const NO_OWNER_QUERY = 'select $2::uuid as org_id, null::uuid as location_id, null as time_zone';

interface SessionRow extends UserCaller {
  ownsRecord: boolean | null;
  location: LocationScope;
}

/** Reads the session, the membership and the owner of the path's record in one round trip. */
function createUserAuthenticator(path: string, requiredRole?: Role): Authenticator {
  const collection = requiredRole && getCollection(path);
  const statement = prepareStatement(`
    select sessions.id as "sessionId", sessions.user_id as "userId", memberships.org_id as "orgId",
      role, owner.org_id = memberships.org_id as "ownsRecord",
      json_build_object('id', owner.location_id, 'timeZone', owner.time_zone) as location
    from sessions
    left join memberships on memberships.user_id = sessions.user_id
    left join (${collection ? OWNER_QUERIES[collection] : NO_OWNER_QUERY}) owner on true
    where token_hash = $1 and expires_at > now()`);

  return async (request, { pool, config }) => {
    const tokenHash = hashWithSessionSecret(getBearerToken(request), config.sessionSecret);
    const recordId = idSchema.safeParse(request.params.id).data;
    const [row] = await queryRows<SessionRow>(pool, statement, [tokenHash, recordId]);
    if (!row) throw new ApiError(401, 'unauthenticated', 'The session token is unknown or expired');

    const { ownsRecord, location, ...caller } = row;
    if (requiredRole && !(caller.role && hasRole(caller.role, requiredRole))) {
      throw new ApiError(403, 'forbidden', `This call requires the role ${requiredRole}`);
    }
    if (collection && !ownsRecord) throw createNotFoundError(collection, String(request.params.id));
    return { caller, location };
  };
}

export function createAuthenticator({ access, path }: Endpoint): Authenticator {
  if (access === 'public') return async () => ({});
  if (access === 'controller') return authenticateController;
  return createUserAuthenticator(path, access === 'session' ? undefined : access);
}
