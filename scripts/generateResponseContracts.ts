// Derives from the OpenAPI file where each response has enum values, and a hash of each cacheable response's schema.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import type { EnumShape } from '../app/services/api/unknownValues';

const DOCUMENTATION_KEYWORDS = ['description', 'example'];
const HASH_LENGTH = 8;

interface JsonSchema {
  $ref?: string;
  type?: string;
  const?: string;
  enum?: string[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

interface Operation {
  responses: Record<string, { content?: { 'application/json'?: { schema: JsonSchema } } }>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

const { paths, components }: OpenApiDocument = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

/** By schema name, and by method and path. */
const enumShapes: Record<string, EnumShape | undefined> = {};

function getSchemaName(reference: string): string {
  return reference.replace('#/components/schemas/', '');
}

function buildUnionShape(schemas: JsonSchema[]): EnumShape | undefined {
  const variants = schemas.filter(({ type }) => type !== 'null').map(buildEnumShape);
  const isNullable = variants.length < schemas.length;
  return variants.some(Boolean) ? { variants: variants.map(variant => variant ?? {}), isNullable } : undefined;
}

/** Returns `undefined` for a schema that contains no enum. */
function buildEnumShape(schema: JsonSchema = {}): EnumShape | undefined {
  if (schema.$ref) {
    const name = getSchemaName(schema.$ref);
    enumShapes[name] = buildEnumShape(components.schemas[name]);
    return enumShapes[name] && { name };
  }
  if (schema.enum ?? schema.const) {
    return { values: schema.enum ?? [schema.const] };
  }
  if (schema.items) {
    const items = buildEnumShape(schema.items);
    return items && { items };
  }
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(([name, property]) => [name, buildEnumShape(property)]);
    return entries.some(([, shape]) => shape) ? { properties: Object.fromEntries(entries) } : undefined;
  }
  return buildUnionShape(schema.anyOf ?? schema.oneOf ?? []);
}

/** Follows references, and ignores documentation, which does not affect compatibility. */
function computeSchemaHash(schema: JsonSchema): string {
  const text = JSON.stringify(schema, (key, value) => {
    if (key === '$ref') {
      return components.schemas[getSchemaName(value)];
    }
    return DOCUMENTATION_KEYWORDS.includes(key) && typeof value === 'string' ? undefined : value;
  });
  return createHash('sha256').update(text).digest('hex').slice(0, HASH_LENGTH);
}

const schemaHashes: Record<string, string> = {};
for (const [path, pathItem] of Object.entries(paths).filter(([pathTemplate]) => !pathTemplate.startsWith('/admin/'))) {
  for (const [method, { responses }] of Object.entries(pathItem)) {
    const schema = (responses[200] ?? responses[201])?.content?.['application/json']?.schema;
    enumShapes[`${method} ${path}`] = buildEnumShape(schema);
    if (method === 'get') {
      schemaHashes[path] = computeSchemaHash(schema ?? {});
    }
  }
}

writeFileSync('app/services/api/responseContracts.json', `${JSON.stringify({ enumShapes, schemaHashes }, null, 2)}\n`);
