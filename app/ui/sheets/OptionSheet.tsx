import type { ReactElement } from 'react';

import { RadioGroup } from '../RadioGroup';
import type { SelectionProps } from '../selection';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = SelectionProps<Value> & Omit<SheetProps, 'children'>;

/** Closes when an option is selected. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <RadioGroup options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}
