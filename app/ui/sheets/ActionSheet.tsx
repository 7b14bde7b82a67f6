import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { type Confirmation, ConfirmationPrompt } from './ConfirmationPrompt';
import { Sheet, type SheetProps } from './Sheet';

/**
 * An action runs at once, or after a confirmation in the same sheet.
 * `onPress` runs while the sheet is closing, so on iOS it cannot present another modal, such as the share sheet.
 */
export type SheetAction = { icon: IconName; label: string } & (
  { onPress: () => void; confirmation?: undefined } | { confirmation: Confirmation }
);

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  actions: SheetAction[];
}

export function ActionSheet({ isVisible, onClose, title, actions }: ActionSheetProps): ReactElement {
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const confirmation = actions.find(action => action.label === selectedLabel)?.confirmation;

  function closeSheet(): void {
    setSelectedLabel(undefined);
    onClose();
  }

  function selectAction(action: SheetAction): void {
    if (action.confirmation) {
      setSelectedLabel(action.label);
    } else {
      closeSheet();
      action.onPress();
    }
  }

  return (
    <Sheet isVisible={isVisible} title={confirmation?.title ?? title} onClose={closeSheet}>
      {confirmation ? (
        <ConfirmationPrompt {...confirmation} onClose={closeSheet} />
      ) : (
        <View>
          {actions.map(action => (
            <ListRow
              key={action.label}
              icon={action.icon}
              label={action.label}
              isDestructive={action.confirmation?.isDestructive}
              trailing={null}
              onPress={() => selectAction(action)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
