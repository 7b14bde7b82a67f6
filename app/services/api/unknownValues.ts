// An installed app is older than the server, so a response can hold enum values that the app's types lack.
import { ApiError } from './apiError';
import type { Schemas } from './apiTypes';
import responseContracts from './responseContracts.json';

/** The parts of a JSON Schema that lead to an enum. */
export interface EnumShape {
  /** Refers to another entry of `enumShapes`. */
  name?: string;
  values?: unknown[];
  items?: EnumShape;
  properties?: Record<string, EnumShape>;
  variants?: EnumShape[];
  isNullable?: boolean;
}

const enumShapes: Record<string, EnumShape | undefined> = responseContracts.enumShapes;

/** An unknown value without a fallback makes the nearest nullable field null, or removes the nearest list entry. */
const FALLBACKS: Record<string, string | undefined> = {
  AuthProvider: 'email' satisfies Schemas['AuthProvider'],
  Category: 'other' satisfies Schemas['Category'],
  ClaimStatus: 'expired' satisfies Schemas['ClaimStatus'],
  NewsKind: 'article' satisfies Schemas['NewsKind'],
  NotificationKind: 'unknown',
  OfferState: 'ended' satisfies Schemas['OfferState'],
  RatingStatus: 'visible' satisfies Schemas['RatingStatus'],
  StoreSource: 'operator' satisfies Schemas['StoreSource'],
  // It is the status that adds no notice to a store's page.
  StoreStatus: 'published' satisfies Schemas['StoreStatus'],
  UserRole: 'member' satisfies Schemas['UserRole'],
};

const UNSUPPORTED = Symbol('unsupported');

function convertObject(object: Record<string, unknown>, properties: Record<string, EnumShape>): unknown {
  const entries = Object.entries(object).map(([name, value]) => [name, convertValue(value, properties[name])]);
  return entries.some(([, value]) => value === UNSUPPORTED) ? UNSUPPORTED : Object.fromEntries(entries);
}

function convertValue(value: unknown, shape: EnumShape | undefined): unknown {
  if (!shape || value === null || value === undefined) {
    return value;
  }
  const { name, values, items, properties, variants, isNullable } = shape;

  if (name) {
    const convertedValue = convertValue(value, enumShapes[name]);
    return convertedValue === UNSUPPORTED ? (FALLBACKS[name] ?? UNSUPPORTED) : convertedValue;
  }
  if (values) {
    return values.includes(value) ? value : UNSUPPORTED;
  }
  if (items) {
    return (value as unknown[]).map(entry => convertValue(entry, items)).filter(entry => entry !== UNSUPPORTED);
  }
  if (variants) {
    const supportedValue = variants.map(variant => convertValue(value, variant)).find(result => result !== UNSUPPORTED);
    return supportedValue ?? (isNullable ? null : UNSUPPORTED);
  }
  return properties ? convertObject(value as Record<string, unknown>, properties) : value;
}

/** `shapeName` is a schema's name, or a method and a path template such as `get /stores/{id}`. */
export function replaceUnknownValues<Body>(shapeName: string, body: Body): Body {
  const convertedBody = convertValue(body, enumShapes[shapeName]);
  if (convertedBody === UNSUPPORTED) {
    throw new ApiError('app_outdated', `${shapeName} holds an enum value that has no fallback`);
  }
  return convertedBody as Body;
}
