import fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const TIMESTAMP = '2030-01-01T00:00:00.000Z';

/** The properties of every route's cursor. A route ignores those that it does not use. */
const CURSOR_CONTENT = {
  id: NIL_UUID,
  createdAt: TIMESTAMP,
  publishedAt: TIMESTAMP,
  endsAt: TIMESTAMP,
  queryTime: TIMESTAMP,
  tier: 'regular',
  levelName: 'exact',
  chord: 0,
  ratingAvg: 0,
  isPromoted: true,
};

const TEXT_FRAGMENTS = ['\0', '\uD800', '\uDFFF', '\u202E', '\r\n', ' ', '😀', 'ﷺ', 'مطعم', '٣٫٥', 'falafel', '9'];
const textArbitrary = fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS, ...`'"\\%_&|!:*(){},.-@/`), maxLength: 6 });

const numberArbitrary = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, 1e-320, Number.MAX_VALUE, -Number.MAX_VALUE, Infinity, NaN),
  fc.double(),
);

const timestampArbitrary = fc.constantFrom(
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999999Z',
  '9999-12-31T23:59:59-23:59',
  '2030-02-30T00:00:00Z',
  '1970-01-01',
  '2998-12-31',
);

const wrongTypeArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, '', [], {}, ['a', 'b'], { toString: 1 }, 'constructor', 'a'.repeat(5000)),
  textArbitrary,
  numberArbitrary,
);

function mutateText(text, schema, ids) {
  if (schema.format === 'uuid') {
    return fc.oneof(fc.constantFrom(...ids), fc.constantFrom(NIL_UUID, text.toUpperCase(), `${text}\0`), fc.uuid());
  }
  if (schema.format === 'date-time' || text === TIMESTAMP) {
    return timestampArbitrary;
  }
  return fc.oneof(
    fc.constantFrom(`${text}\0`, `${text}\uD800`, 'ﷺ'.repeat(Math.min(schema.maxLength ?? 100, 1000))),
    textArbitrary.map(suffix => text + suffix),
    textArbitrary,
  );
}

function mutateProperty(object, ids) {
  return fc
    .constantFrom(...Object.keys(object))
    .chain(key => mutateValue(object[key], {}, ids).map(value => ({ ...object, [key]: value })));
}

/** Values of the declared type, most of which pass validation and reach the handler. */
function mutateWithinType(value, schema, ids) {
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type ?? typeof value) {
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.oneof(numberArbitrary, fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 100));
    case 'array':
      return fc.array(mutateValue(value?.[0], schema.items, ids), { maxLength: 3 });
    case 'object':
      return mutateProperty(value, ids);
    default:
      return mutateText(String(value ?? 'Jasmine'), schema, ids);
  }
}

function mutateValue(value, schema, ids) {
  return fc.oneof({ weight: 2, arbitrary: mutateWithinType(value, schema, ids) }, wrongTypeArbitrary);
}

function mutateField({ name, schema }, values, ids) {
  if (name !== 'cursor') {
    return mutateValue(values[name], schema, ids);
  }
  const forgedCursor = mutateProperty(CURSOR_CONTENT, ids).map(content =>
    Buffer.from(JSON.stringify(content)).toString('base64url'),
  );
  return fc.oneof({ weight: 4, arbitrary: forgedCursor }, wrongTypeArbitrary);
}

/** Generates replacements for one or two of the valid `values`. `ids` are those of existing rows of any kind. */
export function createMutationArbitrary(fields, values, ids) {
  return fc
    .subarray(fields, { minLength: 1, maxLength: Math.min(fields.length, 2) })
    .chain(mutatedFields =>
      fc.record(Object.fromEntries(mutatedFields.map(field => [field.name, mutateField(field, values, ids)]))),
    );
}
