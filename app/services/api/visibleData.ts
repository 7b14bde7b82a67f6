import { hasErrorCode } from './apiError';

/** A query's cached data outlasts every error except `not_found`. */
export function getVisibleData<Data>({ data, error }: { data: Data | undefined; error: unknown }): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}
