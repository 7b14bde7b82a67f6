import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { spacing } from './theme';

export function RadioGroup<Value>({ options, value, onChange }: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {option.leading}
            <View style={styles.label}>
              <Text variant={isSelected ? 'subtitle' : 'bodyLarge'}>{option.label}</Text>
              {Boolean(option.description) && (
                <Text variant="caption" color="textSecondary">
                  {option.description}
                </Text>
              )}
            </View>
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size={24}
              color={isSelected ? 'primary' : 'outline'}
            />
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingEnd: 10,
  },
  label: { flex: 1 },
});
