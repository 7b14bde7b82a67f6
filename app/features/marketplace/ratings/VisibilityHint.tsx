import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

/** Tells the author of a review or a reply that it is public. */
export function VisibilityHint({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="earth" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
