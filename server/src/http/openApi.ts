import { STATUS_CODES } from 'node:http';

import {
  createDocument,
  type ZodObjectInput,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

import { problemSchema } from './apiError.ts';
import type { Route } from './route.ts';

function describeContent(response: Route['contract']['response']): ZodOpenApiContentObject | undefined {
  if ('mediaType' in response) {
    return { [response.mediaType]: { schema: { type: 'string', format: 'binary' } } };
  }
  return response.schema && { 'application/json': { schema: response.schema } };
}

function createOperation({ contract }: Route): ZodOpenApiOperationObject {
  const { operationId, summary, access, params, query, headers, body, response } = contract;
  const bodyMediaType = contract.readMultipartBody ? 'multipart/form-data' : 'application/json';

  return {
    operationId,
    summary,
    'x-access': access,
    security: access === 'public' ? [{}, { bearerToken: [] }] : [{ bearerToken: [] }],
    requestParams: {
      ...(params && { path: params as ZodObjectInput }),
      ...(query && { query: query as ZodObjectInput }),
      ...(headers && { header: headers as ZodObjectInput }),
    },
    requestBody: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
    responses: {
      [response.status]: {
        description: STATUS_CODES[response.status],
        content: describeContent(response),
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.contract.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.contract.method]: createOperation(route) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Qareeb API', version: '1' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: {
          description: 'An RFC 9457 problem',
          content: { 'application/problem+json': { schema: problemSchema } },
        },
      },
    },
  });
}
