import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { type ColorName, spacing } from './theme';

export function KeyValueRow({
  label,
  value,
  valueColor,
}: {
  label: string;
  value: string;
  valueColor?: ColorName;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="label" color={valueColor} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 10,
  },
  value: { flexShrink: 1 },
});
