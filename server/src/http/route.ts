import type { Request, Response } from 'express';
import type { z } from 'zod';

import { retryOnDeadlock } from '../database/concurrencyErrors.ts';
import { type Access, assertAccess, createSuspendedError } from './access.ts';
import { ApiError } from './apiError.ts';
import type { MemberContext, RequestContext } from './context.ts';
import { FileDownload, sendFileDownload } from './fileDownload.ts';
import { JsonStream, sendJsonStream } from './jsonStream.ts';
import { consumeRateLimit, type RateLimit } from './rateLimits.ts';
import { parseInput } from './validation.ts';

const DEFAULT_WRITE_LIMIT: RateLimit = { name: 'writes', maxCount: 600, windowSeconds: 60 };

/** The single source of a route's validation, handler types and OpenAPI operation. */
interface RouteContract<
  RouteAccess = Access,
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: RouteAccess;
  /** Without it, any method but GET refuses a suspended member. */
  allowsSuspended?: true;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** Keys are lower-case header names. */
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  /** Makes the body multipart/form-data. Runs after the access check, and its result is validated by `body`. */
  readMultipartBody?: (request: Request, response: Response) => Promise<unknown>;
  /** Replaces the default limit on a user's writes. */
  writeLimit?: RateLimit;
  /** `schema` also strips every property that it does not declare from the response. */
  response:
    | { status: 200 | 201; schema: z.ZodType<Result> }
    | { status: 200; mediaType: string; schema?: undefined }
    | { status: 204; schema?: undefined };
}

type ContextFor<RouteAccess> = RouteAccess extends 'public' ? RequestContext : MemberContext;

export interface Route {
  contract: RouteContract;
  sendResponse: (context: RequestContext, request: Request, response: Response) => Promise<void>;
}

/** A part of the request that has no schema reaches the handler as `undefined`. */
function parseRequestPart<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  return (schema && parseInput(schema, input ?? {})) as Output;
}

function assertCallerAllowed(contract: RouteContract, { user, now, isSecondFactorSatisfied }: RequestContext): void {
  if (user?.suspendedAt && contract.method !== 'get' && !contract.allowsSuspended) {
    throw createSuspendedError();
  }
  assertAccess(contract.access, user);
  if (user && contract.access === 'admin' && !isSecondFactorSatisfied(user.secondFactorPassedAt, now)) {
    throw new ApiError('second_factor_required', 'The route requires a session that has passed the second factor');
  }
}

export function defineRoute<RouteAccess extends Access, Params, Query, Headers, Body, Result = void>(
  definition: RouteContract<RouteAccess, Params, Query, Headers, Body, Result> & {
    handleRequest: (
      context: ContextFor<RouteAccess>,
      input: { params: Params; query: Query; headers: Headers; body: Body },
    ) => Promise<NoInfer<Result | JsonStream<Result> | FileDownload>> | NoInfer<Result>;
  },
): Route {
  const { handleRequest, ...contract } = definition;

  async function sendResponse(context: RequestContext, request: Request, response: Response): Promise<void> {
    assertCallerAllowed(contract, context);
    if (context.user && contract.method !== 'get') {
      await consumeRateLimit(context, contract.writeLimit ?? DEFAULT_WRITE_LIMIT, context.user.id);
    }

    const rawBody = contract.readMultipartBody ? await contract.readMultipartBody(request, response) : request.body;
    const input = {
      params: parseRequestPart(contract.params, request.params),
      query: parseRequestPart(contract.query, request.query),
      headers: parseRequestPart(contract.headers, request.headers),
      body: parseRequestPart(contract.body, rawBody),
    };
    const result = await retryOnDeadlock(() => handleRequest(context as ContextFor<RouteAccess>, input));

    const { status, schema } = contract.response;
    if (result instanceof JsonStream) {
      await sendJsonStream(request, response.status(status), result.content);
    } else if (result instanceof FileDownload) {
      await sendFileDownload(request, response, result);
    } else {
      response.status(status).json(schema?.parse(result));
    }
  }

  return { contract, sendResponse };
}
