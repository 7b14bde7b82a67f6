import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { formatChange } from './statistics';

const INCREASE = { labelKey: 'analytics.increase', icon: 'arrow-up', color: 'success' } as const;
const DECREASE = { labelKey: 'analytics.decrease', icon: 'arrow-down', color: 'error' } as const;

export function ChangeLabel({ count, previousCount }: { count: number; previousCount: number }): ReactElement {
  const { t } = useTranslation();

  if (count === previousCount) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('analytics.noChange')}
      </Text>
    );
  }

  const { labelKey, icon, color } = count > previousCount ? INCREASE : DECREASE;
  const amount = formatChange(count, previousCount);
  return (
    <View accessible aria-label={t(labelKey, { amount })} style={styles.change}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" weight="semiBold" color={color}>
        {isolateLtr(amount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
