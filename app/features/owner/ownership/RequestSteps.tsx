import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

const STEPS = [
  { key: 'photo', icon: 'camera-outline' },
  { key: 'check', icon: 'phone-check-outline' },
  { key: 'manage', icon: 'storefront-outline' },
] as const;

export function RequestSteps(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {STEPS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <IconTile icon={icon} tone="landmark" />
          <View style={styles.text}>
            <Text variant="label">{t(`ownership.steps.${key}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`ownership.steps.${key}.details`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
