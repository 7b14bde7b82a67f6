import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../theme';
import { useIsFormLocked } from './formLock';

export interface FieldProps {
  label: string;
  /** Opposite the label: a counter, "optional" or a short instruction. */
  hint?: string;
  errorMessage?: string;
}

/** Puts a label above a form control and its error below. */
export function Field({ label, hint, errorMessage, children }: FieldProps & { children: ReactNode }): ReactElement {
  const isLocked = useIsFormLocked();

  return (
    // A flattened view would be created when it is locked, which remounts the native input inside it.
    <View style={[styles.field, isLocked && styles.locked]} collapsable={false}>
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
  locked: { opacity: 0.6, pointerEvents: 'none' },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
