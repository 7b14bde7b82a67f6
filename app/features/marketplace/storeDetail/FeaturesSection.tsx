import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { AttributeBadge, HalalBadge } from '../stores/FactBadges';

/** The halal status and the attributes, grouped by who stated them. */
export function FeaturesSection({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const sources = [...new Set([store.halalSource, store.attributesSource])].filter(source => source !== null);

  return (
    <>
      {sources.map((source, index) => (
        <View key={source} style={styles.group}>
          <View style={styles.header}>
            {index === 0 && (
              <Text role="heading" variant="subtitle">
                {t('storeDetail.features')}
              </Text>
            )}
            <Text variant="caption" color="textSecondary" style={styles.source}>
              {t(`stores.factSources.${source}`)}
            </Text>
          </View>
          <View style={styles.badges}>
            {store.halalSource === source && <HalalBadge store={store} />}
            {store.attributesSource === source &&
              store.attributes.map(attribute => <AttributeBadge key={attribute} attribute={attribute} />)}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  source: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
