import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, shadows, spacing } from '../../../ui/theme';
import { Coin } from '../wallet/Coin';

interface PlanOptionProps {
  planQuote: Schemas['PlanQuote'];
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ planQuote, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { dayCount, coins, savedCoins } = planQuote;

  const formatCoins = (count: number): string => t('wallet.coinCount', { count });
  const duration = t('promotions.duration', { count: dayCount });
  const saving = savedCoins > 0 && t('promotions.saving', { coins: formatCoins(savedCoins) });
  const dailyPrice = t(coins % dayCount === 0 ? 'promotions.dailyPrice' : 'promotions.approximateDailyPrice', {
    coins: formatCoins(Math.round(coins / dayCount)),
  });
  const savingBadge = saving && <Badge label={saving} tone="success" />;
  const price = (
    <View style={styles.price}>
      <Text variant="headline">{coins}</Text>
      <Coin size={24} />
    </View>
  );

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={[duration, formatCoins(coins), dailyPrice, saving].filter(Boolean).join('. ')}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={styles.terms}>
        <View style={styles.heading}>
          <Text variant="subtitle">{duration}</Text>
          {isTextLarge ? price : savingBadge}
        </View>
        {isTextLarge && <View style={styles.heading}>{savingBadge}</View>}
        <Text variant="caption" color="textSecondary">
          {dailyPrice}
        </Text>
      </View>
      {!isTextLarge && price}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 74,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { padding: 13, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  terms: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { flexDirection: 'row', alignItems: 'center', gap: 6, marginStart: 'auto' },
}));
