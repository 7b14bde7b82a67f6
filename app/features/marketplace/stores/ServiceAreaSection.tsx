import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import type { PagedQuery } from '../../../services/api/queries';
import { ShowMoreButton } from '../../../ui/states/ShowMoreButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

interface ServiceAreaSectionProps {
  query: PagedQuery<Schemas['NearbyStore']>;
  radiusKm: number;
  renderStore: (store: Schemas['NearbyStore']) => ReactNode;
}

export function ServiceAreaSection({ query, radiusKm, renderStore }: ServiceAreaSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="title">
          {t('discovery.serviceAreaTitle')}
        </Text>
        <Text color="textSecondary">{t('discovery.serviceAreaMessage', { radiusKm })}</Text>
        {query.data?.map(store => (
          <Fragment key={store.id}>{renderStore(store)}</Fragment>
        ))}
      </View>
      <ShowMoreButton query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
});
