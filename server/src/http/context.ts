import type { Request } from 'express';

import type { Dependencies } from '../dependencies.ts';
import { type AuthenticatedUser, authenticateUser } from './authentication.ts';
import { getClientIp } from './clientIp.ts';

/** The dependencies together with the facts of one request. Feature functions take it as their first parameter. */
export interface RequestContext extends Dependencies {
  /** `null` for a visitor. */
  user: AuthenticatedUser | null;
  /** One instant for the whole request. */
  now: Date;
  /** The origin for URLs in the response, without a trailing slash. */
  baseUrl: string;
  clientIp: string;
}

export interface MemberContext extends RequestContext {
  user: AuthenticatedUser;
}

export async function createRequestContext(dependencies: Dependencies, request: Request): Promise<RequestContext> {
  return {
    ...dependencies,
    logger: request.log,
    user: await authenticateUser(dependencies, request.headers.authorization),
    now: dependencies.getCurrentTime(),
    baseUrl: dependencies.settings.publicUrl ?? `${request.protocol}://${request.host}`,
    clientIp: getClientIp(request),
  };
}
