import type { components, operations, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : undefined;

type OperationInput<Operation> = (Operation extends { parameters: infer Parameters } ? Parameters : never) &
  (Operation extends { requestBody: infer Message } ? { body: JsonContent<Message> } : unknown);

type OperationResult<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

/** The `path`, `query` and `header` parameters and the `body` of a request. */
export type ApiInput<Method extends HttpMethod, Path extends keyof paths> = OperationInput<paths[Path][Method]>;

export type ApiResult<Method extends HttpMethod, Path extends keyof paths> = OperationResult<paths[Path][Method]>;

export type RequestBody<OperationId extends keyof operations> = JsonContent<operations[OperationId]['requestBody']>;
