import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';
import { useLanguage } from '../../../i18n/language';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { PickerField } from '../../../ui/forms/PickerField';
import { Sheet } from '../../../ui/sheets/Sheet';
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
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  // The server's error about the order of the dates sits on endsAt, and a change of either date clears it.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'endsAt' } });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeDate(date: string): void {
    onBeforeChange?.(date);
    field.onChange(date);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={formatDate(field.value, 'd MMM yyyy')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          minDate={minDate}
          locale={language}
          onChange={changeDate}
          onClose={closePicker}
          renderSheet={calendar => (
            <Sheet
              isVisible
              title={label}
              footer={<Button label={t('common.done')} onPress={closePicker} />}
              onClose={closePicker}
            >
              {calendar}
            </Sheet>
          )}
        />
      )}
    </>
  );
}
