import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../theme';

export interface FieldProps {
  label: string;
  /** Opposite the label: a counter, "optional" or a short instruction. */
  hint?: string;
  errorMessage?: string;
}

/** Puts a label above a form control and its error below. */
export function Field({ label, hint, errorMessage, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" weight="medium" color="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
