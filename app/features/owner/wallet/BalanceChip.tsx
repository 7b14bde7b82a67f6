import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '../../../navigation/routes';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { Coin } from './Coin';
import { formatCoinBalance } from './coinAmounts';
import { useCoinBalance } from './useCoinBalance';

export function BalanceChip({ walletParams }: { walletParams?: StackRoutes['Wallet'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const balance = useCoinBalance();

  return (
    <PressableScale
      aria-label={t('wallet.openWallet', { coins: t('wallet.coinCount', { count: balance }) })}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Wallet', walletParams)}
      style={styles.chip}
    >
      <Coin size={22} />
      <Text weight="bold">{formatCoinBalance(balance)}</Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
