import type { Request } from 'express';

import { type Actor, VISITOR } from '../actor.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Access } from './access.ts';
import { type AuthenticatedUser, authenticateUser } from './authentication.ts';
import { getClientIp } from './clientIp.ts';

/** The dependencies together with the facts of one request. Feature functions take it as their first parameter. */
export interface RequestContext extends Dependencies {
  /** `null` for a visitor. */
  user: AuthenticatedUser | null;
  actor: Actor;
  /** One instant for the whole request. */
  now: Date;
  /** The origin for URLs in the response, without a trailing slash. */
  baseUrl: string;
  clientIp: string;
}

export interface MemberContext extends RequestContext {
  user: AuthenticatedUser;
}

function identifyActor(user: AuthenticatedUser | null, access: Access): Actor {
  if (!user) {
    return VISITOR;
  }
  const kind = access === 'admin' && user.role === 'admin' ? 'administrator' : 'member';
  return { kind, userId: user.id, staffRoles: user.staffRoles };
}

export function getBaseUrl({ settings }: Dependencies, request: Request): string {
  return settings.publicUrl ?? `${request.protocol}://${request.host}`;
}

export async function createRequestContext(
  dependencies: Dependencies,
  request: Request,
  access: Access,
): Promise<RequestContext> {
  const user = await authenticateUser(dependencies, request.headers.authorization);
  return {
    ...dependencies,
    logger: request.log,
    user,
    actor: identifyActor(user, access),
    now: dependencies.getCurrentTime(),
    baseUrl: getBaseUrl(dependencies, request),
    clientIp: getClientIp(request),
  };
}
