import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import type { SelectionProps } from '../selection';
import { Text } from '../Text';
import { spacing } from '../theme';
import { Sheet, type SheetProps } from './Sheet';

/** Closes when an option is selected. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectionProps<Value> & Pick<SheetProps, 'isVisible' | 'onClose' | 'title' | 'footer'>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              {option.leading}
              <Text variant={isSelected ? 'subtitle' : 'bodyLarge'} style={styles.label}>
                {option.label}
              </Text>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={isSelected ? 'primary' : 'outline'}
              />
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingEnd: 10 },
  label: { flex: 1 },
});
