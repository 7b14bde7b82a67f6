import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useIsNarrowLayout } from '../useIsNarrowLayout';

/** Fields of equal width side by side, or one below the other in a narrow layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={isNarrow ? styles.column : styles.row}>
      {Children.map(children, field => (
        <View style={!isNarrow && styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
