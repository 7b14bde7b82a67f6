import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { DatePickerField } from '../../../ui/forms/DatePickerField';
import type { OfferFormValues } from './offerFormValues';

interface DateFieldProps {
  control: Control<OfferFormValues>;
  name: 'startsAt' | 'endsAt';
  label: string;
  minDate?: string;
  /** Called while the form still holds the previous date. */
  onBeforeChange?: (date: string) => void;
}

export function DateField({ control, name, label, minDate, onBeforeChange }: DateFieldProps): ReactElement {
  // The server's error about the order of the dates sits on endsAt, and a change of either date clears it.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'endsAt' } });

  function changeDate(date: string): void {
    onBeforeChange?.(date);
    field.onChange(date);
  }

  return (
    <DatePickerField
      label={label}
      value={field.value}
      minDate={minDate}
      errorMessage={fieldState.error?.message}
      onChange={changeDate}
    />
  );
}
