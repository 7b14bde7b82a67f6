import type { ReactElement } from 'react';

import { type Confirmation, ConfirmationPrompt } from './ConfirmationPrompt';
import { Sheet, type SheetProps } from './Sheet';

export function ConfirmSheet({
  isVisible,
  title,
  ...promptProps
}: Confirmation & Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={promptProps.onClose}>
      <ConfirmationPrompt {...promptProps} />
    </Sheet>
  );
}
