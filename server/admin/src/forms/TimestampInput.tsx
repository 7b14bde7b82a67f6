import type { ReactElement } from 'react';
import { DateTimeInput, type DateTimeInputProps } from 'react-admin';

function convertToTimestamp(localDateTime: string): string | null {
  return localDateTime ? new Date(localDateTime).toJSON() : null;
}

/** Shows the browser's local time, and holds the ISO 8601 timestamp that the API takes. */
export function TimestampInput(props: DateTimeInputProps): ReactElement {
  return <DateTimeInput parse={convertToTimestamp} {...props} />;
}
