import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import { Badge } from '../../../ui/Badge';
import { LimitedFontScale, useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, shadows, spacing } from '../../../ui/theme';
import { Coin } from './Coin';
import type { PricedPack } from './useCoinPacks';

interface PackCardProps {
  pack: PricedPack;
  /** The number of coins that are drawn. */
  stackSize: number;
  isBestValue: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PackCard({
  pack,
  stackSize,
  isBestValue,
  isSelected,
  isDisabled,
  onSelect,
}: PackCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const price = useFormatters().formatPrice(pack.amount, pack.currency);

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={t('wallet.packLabel', { coins: t('wallet.coinCount', { count: pack.coins }), price })}
      accessibilityHint={isBestValue ? t('wallet.bestValue') : undefined}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.card, isTextLarge ? styles.row : styles.column, isSelected && styles.selected]}
    >
      {isBestValue && (
        <LimitedFontScale>
          <Badge
            label={t('wallet.bestValue')}
            tone="successFilled"
            style={[styles.badge, isTextLarge && styles.rowBadge]}
          />
        </LimitedFontScale>
      )}
      {isSelected && <Icon name="check-circle" size={18} color="primary" style={styles.checkMark} />}
      {!isTextLarge && (
        <View style={styles.stack}>
          {Array.from({ length: stackSize }, (_value, index) => (
            <Coin key={index} size={32} style={index > 0 && styles.overlappingCoin} />
          ))}
        </View>
      )}
      <View style={!isTextLarge && styles.centeredAmount}>
        <Text variant="headline">{pack.coins}</Text>
        <Text variant="caption" color="textSecondary" style={styles.unit}>
          {t('wallet.coinUnit', { count: pack.coins })}
        </Text>
      </View>
      <Text variant="label" color={isSelected ? 'primary' : 'text'} isCentered>
        {price}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  column: { flex: 1, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  row: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingStart: spacing.xxl + spacing.xs,
    paddingEnd: spacing.xl,
    paddingTop: spacing.sm,
  },
  centeredAmount: { alignItems: 'center' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: -14 },
  rowBadge: { end: spacing.xxl },
  checkMark: { position: 'absolute', top: 6, start: spacing.xs },
  stack: { flexDirection: 'row', marginBottom: spacing.xs },
  overlappingCoin: { marginStart: -14 },
  unit: { marginTop: -spacing.xs, marginBottom: spacing.sm },
}));
