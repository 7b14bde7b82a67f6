import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { MetaRow } from '../../../ui/MetaRow';
import { Text } from '../../../ui/Text';
import { shadows, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { PatternTile } from '../../common/categories/PatternTile';
import { ItemPrice } from '../items/ItemPrice';
import { hasLongAmount, isPlainAmount, usePriceText } from '../items/usePriceText';
import { ListingTitle } from '../stores/ListingTitle';
import { RatingLabel } from '../stores/RatingLabel';

function StockRow({ item }: { item: Schemas['Item'] }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const color = item.isAvailable ? 'success' : 'error';

  return (
    <View style={styles.stockRow}>
      <View style={styles.availability}>
        <Icon name={item.isAvailable ? 'check-circle' : 'cancel'} size={18} color={color} />
        <Text variant="label" color={color}>
          {t(item.isAvailable ? 'items.available' : 'items.unavailable')}
        </Text>
      </View>
      {item.priceKind !== 'on_request' && (
        <Text variant="caption" color="textSecondary">
          {t('items.priceAge', { elapsedTime: formatRelativeTime(item.priceChangedAt).toLowerCase() })}
        </Text>
      )}
    </View>
  );
}

export function ItemPriceCard({ item }: { item: Schemas['ItemDetail'] }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const unitPriceText = usePriceText().formatUnitPrice(item);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        {item.photos.length === 0 && !isNarrow && <PatternTile category={item.store.category ?? 'other'} size={56} />}
        <View style={styles.title}>
          <ListingTitle title={item.title} isPromoted={item.isPromoted} isHeading />
          <MetaRow>
            {item.ratingCount > 0 && <RatingLabel listing={item} />}
            {item.section}
          </MetaRow>
        </View>
      </View>
      <View style={styles.priceRow}>
        <ItemPrice
          item={item}
          variant={isPlainAmount(item) && !hasLongAmount(item) ? 'display' : 'headline'}
          color={item.isAvailable ? 'primary' : 'textSecondary'}
        />
        {unitPriceText !== null && <Text weight="medium">{unitPriceText}</Text>}
      </View>
      <Divider />
      <StockRow item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingBottom: 0, boxShadow: shadows.floating },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stockRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 11,
  },
  availability: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
