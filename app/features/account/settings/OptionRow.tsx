import { type ReactElement, useState } from 'react';

import type { IconName } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import type { SelectionProps } from '../../../ui/selection';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';

interface OptionRowProps<Value> extends SelectionProps<Value> {
  icon: IconName;
  label: string;
}

/** A setting whose options open in a sheet. */
export function OptionRow<Value>({ icon, label, ...selection }: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find(option => option.value === selection.value);

  return (
    <>
      <ListRow icon={icon} label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
