import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { useSearchArea } from '../../common/filters/useSearchArea';
import { NearbyItemRow } from '../items/NearbyItemRow';
import type { PricedItem } from '../items/usePriceText';
import { SourceCredit } from '../stores/SourceCredit';

const MAX_ITEM_COUNT = 5;

/** Returns 0 unless both prices are fixed, and for the same quantity in the same currency. */
function computeSaving(item: PricedItem, otherItem: PricedItem): number {
  const isComparable =
    [item, otherItem].every(({ priceKind }) => priceKind === 'fixed') &&
    item.currency === otherItem.currency &&
    item.priceUnit === otherItem.priceUnit;
  return isComparable ? item.price - otherItem.price : 0;
}

/** Renders nothing until another store nearby is known to have the product. */
export function SameProductSection({ item }: { item: PricedItem & { id: string } }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const area = useSearchArea();
  const input = area && { path: { id: item.id }, query: { ...area, limit: MAX_ITEM_COUNT } };
  const otherItems = useApiQuery('/items/{id}/same-product', input).data?.data ?? [];

  function renderSavingBadge(otherItem: Schemas['NearbyItem']): ReactElement | null {
    const saving = computeSaving(item, otherItem);
    return saving > 0 ? (
      <Badge label={t('productSearch.saving', { amount: formatPrice(saving, item.currency) })} tone="success" />
    ) : null;
  }

  if (otherItems.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('productSearch.sameProductTitle')} style={styles.header} />
      <Card>
        {otherItems.map((otherItem, index) => (
          <Fragment key={otherItem.id}>
            {index > 0 && <Divider />}
            <NearbyItemRow
              item={otherItem}
              isTitledByStore
              priceBadge={renderSavingBadge(otherItem)}
              style={styles.row}
            />
          </Fragment>
        ))}
      </Card>
      <SourceCredit stores={otherItems.map(otherItem => otherItem.store)} hasGutter={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { paddingHorizontal: 0 },
  row: { paddingHorizontal: spacing.md },
});
