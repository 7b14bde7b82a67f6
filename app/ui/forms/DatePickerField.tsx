import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services/services';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { PickerField } from './PickerField';

/** Dates are YYYY-MM-DD. */
interface DatePickerFieldProps {
  label: string;
  value: string;
  minDate?: string;
  errorMessage?: string;
  onChange: (date: string) => void;
}

export function DatePickerField({ label, value, minDate, errorMessage, onChange }: DatePickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={formatDate(value, 'd MMM yyyy')}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          value={value}
          minDate={minDate}
          locale={language}
          onChange={onChange}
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
