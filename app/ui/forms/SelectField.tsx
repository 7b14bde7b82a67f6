import { type ReactElement, type ReactNode, useState } from 'react';

import type { SelectionProps } from '../selection';
import { OptionSheet } from '../sheets/OptionSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function SelectField<Value>({
  options,
  value,
  onChange,
  sheetFooter,
  ...fieldProps
}: FieldProps & SelectionProps<Value> & { sheetFooter?: ReactNode }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        options={options}
        footer={sheetFooter}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
