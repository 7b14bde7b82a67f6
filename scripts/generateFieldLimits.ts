// Copies the bounds of each request body's fields from the OpenAPI file, so that forms repeat none of them.
import { readFileSync, writeFileSync } from 'node:fs';

const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'maxItems'];

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  /** The first entry of a nullable field holds its limits. */
  anyOf?: JsonSchema[];
}

interface Operation {
  operationId: string;
  requestBody?: { content: { 'application/json'?: { schema: JsonSchema } } };
}

function createObjectOfNonEmptyEntries(entries: [string, object][]): object {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function pickLimits(fieldSchema: JsonSchema): object {
  const entries = Object.entries(fieldSchema.anyOf?.[0] ?? fieldSchema);
  return Object.fromEntries(entries.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

function collectFieldLimits({ requestBody }: Operation): object {
  const fieldSchemas = Object.entries(requestBody?.content['application/json']?.schema.properties ?? {});
  return createObjectOfNonEmptyEntries(
    fieldSchemas.map(([fieldName, fieldSchema]) => [fieldName, pickLimits(fieldSchema)]),
  );
}

const { paths }: { paths: Record<string, Record<string, Operation>> } = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
);
const operations = Object.values(paths).flatMap(pathItem => Object.values(pathItem));
const fieldLimits = createObjectOfNonEmptyEntries(
  operations.map(operation => [operation.operationId, collectFieldLimits(operation)]),
);

writeFileSync('app/services/api/fieldLimits.json', `${JSON.stringify(fieldLimits, null, 2)}\n`);
