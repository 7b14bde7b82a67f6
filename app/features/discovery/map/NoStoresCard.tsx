import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { shadows, spacing } from '../../../ui/theme';
import { useNoStoresContent } from '../../common/filters/useNoStoresContent';

/** The empty state as a low card, which leaves a map or a dial visible. */
export function NoStoresCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { title, message, mainAction } = useNoStoresContent();

  return (
    <Card style={[styles.card, style]}>
      <Illustration name="map" size={84} />
      <View aria-live="polite" style={styles.body}>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        <Button label={mainAction.label} size="small" onPress={mainAction.onPress} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  body: { flex: 1 },
  button: { marginTop: spacing.sm },
});
