import { type ChangeEvent, type ReactElement, useId } from 'react';
import { DateTimeInput, type DateTimeInputProps } from 'react-admin';
import { useFormContext } from 'react-hook-form';

function convertToTimestamp(localDateTime: string): string | null {
  return localDateTime ? new Date(localDateTime).toJSON() : null;
}

/** Shows the browser's local time, and holds the ISO 8601 timestamp that the API takes. */
export function TimestampInput({ validate = [], ...inputProps }: DateTimeInputProps): ReactElement {
  const id = useId();
  const { setValue } = useFormContext();

  /** A partly filled input has the same empty value as a blank one, so only its validity tells them apart. */
  function validateCompleteness(): string | undefined {
    const input = document.getElementById(id) as HTMLInputElement | null;
    return input?.validity.badInput ? 'fieldErrors.timestamp_incomplete' : undefined;
  }

  /** DateTimeInput retains the previous value until blur, and the Enter key submits without one. */
  function clearEmptiedValue({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.value === '') {
      setValue(inputProps.source, null, { shouldDirty: true });
    }
  }

  return (
    <DateTimeInput
      id={id}
      parse={convertToTimestamp}
      validate={[validateCompleteness, validate].flat()}
      onChange={clearEmptiedValue}
      {...inputProps}
    />
  );
}
