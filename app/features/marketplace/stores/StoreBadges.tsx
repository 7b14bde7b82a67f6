import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { spacing } from '../../../ui/theme';
import { AttributeBadge, HalalBadge } from './FactBadges';
import { PromotedBadge } from './PromotedBadge';

/** Attributes fill the line up to this many badges, which is what fits beside the picture of a row. */
const TARGET_BADGE_COUNT = 2;

export function StoreBadges({ store }: { store: Schemas['StoreSummary'] }): ReactElement | null {
  const { t } = useTranslation();
  const leadingCount = [store.isPromoted, store.halal, store.hasOffer].filter(Boolean).length;
  const attributes = store.attributes.slice(0, Math.max(0, TARGET_BADGE_COUNT - leadingCount));
  if (leadingCount + attributes.length === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      {store.isPromoted && <PromotedBadge />}
      <HalalBadge store={store} isCompact />
      {attributes.map(attribute => (
        <AttributeBadge key={attribute} attribute={attribute} isCompact />
      ))}
      {store.hasOffer && <Badge label={t('stores.hasOffer')} tone="primaryFilled" icon="tag" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
