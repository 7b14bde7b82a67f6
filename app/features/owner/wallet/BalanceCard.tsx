import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../../ui/fontScale';
import { PatternBackground } from '../../../ui/PatternBackground';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { Coin } from './Coin';
import { formatCoinBalance } from './coinAmounts';
import { useCoinBalance } from './useCoinBalance';

export function BalanceCard(): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrowLayout();
  const balance = useCoinBalance();
  const hint = t(balance < 0 ? 'wallet.negativeBalanceHint' : 'wallet.balanceHint');

  return (
    <View style={styles.card}>
      <PatternBackground topColor="accent" bottomColor="accentSoft" />
      <View
        accessible
        aria-label={`${t('wallet.balance')}: ${t('wallet.coinCount', { count: balance })}`}
        accessibilityHint={hint}
        style={styles.summary}
      >
        <Text variant="label" color="onAccent">
          {t('wallet.balance')}
        </Text>
        <View style={styles.amount}>
          <Text variant="display" color="onAccent">
            {formatCoinBalance(balance)}
          </Text>
          <Text variant="subtitle" color="onAccent">
            {t('wallet.coinUnit', { count: balance })}
          </Text>
        </View>
        <Text variant="caption" weight="medium" color="onAccent">
          {hint}
        </Text>
      </View>
      {isNarrow ? (
        !isTextLarge && <Coin size={72} />
      ) : (
        <View style={styles.artwork}>
          <Coin size={92} style={styles.largeCoin} />
          <Coin size={52} style={styles.mediumCoin} />
          <Coin size={28} style={styles.smallCoin} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  summary: { flex: 1 },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  artwork: { width: 124, height: 104 },
  largeCoin: { position: 'absolute', top: 2, end: 0 },
  mediumCoin: { position: 'absolute', bottom: 0, start: 2 },
  smallCoin: { position: 'absolute', top: 6, start: 0 },
});
