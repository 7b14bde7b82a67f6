import { z } from 'zod';

import { createOpenApiDocument } from '../../src/http/openApi.ts';
import { routes } from '../../src/routeList.ts';
import { server } from '../testServer.ts';

// z.fromJSONSchema resolves references under $defs only.
const documentText = JSON.stringify(createOpenApiDocument(routes)).replaceAll('#/components/schemas/', '#/$defs/');
const { paths, components } = JSON.parse(documentText);

function resolveSchema(schema) {
  return schema.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Of a union, the last variant is used. */
function listBodyFields(requestBody) {
  const [[mediaType, { schema }]] = Object.entries(requestBody.content);
  const { properties, required = [] } = schema.oneOf?.at(-1) ?? schema;
  return Object.entries(properties).map(([name, propertySchema]) => ({
    in: mediaType === 'application/json' ? 'body' : 'form',
    name,
    schema: propertySchema,
    required: required.includes(name),
  }));
}

function listFields({ parameters = [], requestBody }) {
  const fields = [...parameters, ...(requestBody ? listBodyFields(requestBody) : [])];
  return fields.map(field => ({ ...field, schema: resolveSchema(field.schema.anyOf?.[0] ?? field.schema) }));
}

/** Every OpenAPI operation. `fields` lists its parameters and the properties of its body. */
export const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    path,
    method,
    fields: listFields(operation),
  })),
);

/** encodeURIComponent refuses a lone surrogate, so text that has one is replaced by the bytes of U+D800. */
function encodeValue(value) {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

function encodeFormValue(name, value) {
  if (value instanceof Blob) {
    return value;
  }
  return name === 'file' ? new Blob([encodeValue(value)]) : encodeValue(value);
}

/** Sends `values`, which are keyed by field name, each in the part of the request that its field declares. */
export function sendRequest(operation, caller, values) {
  const listEntries = location =>
    operation.fields
      .filter(field => field.in === location && values[field.name] !== undefined)
      .map(({ name }) => [name, values[name]]);

  // An empty segment or one of dots would select another route.
  const path = operation.path.replace(/{(\w+)}/, (_, name) => encodeValue(values[name]).replace(/^\.*$/, '%20'));
  const query = listEntries('query').flatMap(([name, value]) =>
    [value].flat().map(part => `${name}=${encodeValue(part)}`),
  );
  const headers = new Headers(listEntries('header').map(([name, value]) => [name, encodeValue(value)]));
  if (caller) {
    headers.set('Authorization', `Bearer ${caller.token}`);
  }

  let body;
  if (operation.requestBody?.content['multipart/form-data']) {
    body = new FormData();
    listEntries('form').forEach(([name, value]) => body.set(name, encodeFormValue(name, value)));
  } else if (operation.requestBody) {
    body = new Blob([JSON.stringify(Object.fromEntries(listEntries('body')))], { type: 'application/json' });
  }
  return fetch(`${server.url}${path}?${query.join('&')}`, { method: operation.method.toUpperCase(), headers, body });
}

const validators = new Map();

function getValidator(schema) {
  if (!validators.has(schema)) {
    validators.set(schema, z.fromJSONSchema({ ...schema, $defs: components.schemas }));
  }
  return validators.get(schema);
}

/** Lists the ways in which `response` departs from what the OpenAPI document declares for its status. */
export async function listSchemaViolations(operation, response) {
  const declaredResponse = response.ok ? operation.responses[response.status] : components.responses.Problem;
  const mediaType = response.headers.get('Content-Type')?.split(';')[0];
  const text = await response.text();
  if (declaredResponse && !declaredResponse.content && text === '') {
    return [];
  }

  const schema = declaredResponse?.content?.[mediaType]?.schema;
  if (!schema) {
    return [`Status ${response.status} with media type ${mediaType} is not declared`];
  }
  if (schema.format === 'binary') {
    return [];
  }
  return getValidator(schema).safeParse(JSON.parse(text)).error?.issues ?? [];
}
