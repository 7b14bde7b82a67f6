import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../../../app/services/device/datePicker/datePicker';
import { showSystemDialog } from '../systemDialog';

export function PreviewDatePicker({ value, minDate = '', onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(async () => {
    const input = Object.assign(document.createElement('input'), {
      type: 'date',
      ariaLabel: 'Date',
      value,
      min: minDate,
    });
    const answer = await showSystemDialog('Select a date', ['OK', 'Cancel'], input);
    if (answer === 'OK' && input.value !== '') {
      onChange(input.value);
    }
    onClose();
  });

  useEffect(() => {
    openDialog();
  }, []);
  return null;
}
