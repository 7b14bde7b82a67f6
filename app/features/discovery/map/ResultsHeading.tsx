import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../../services/api/queries';
import { MetaRow } from '../../../ui/MetaRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { formatResultCount } from '../../common/filters/resultCount';
import { OriginChip } from '../../common/location/OriginChip';

/** Names the origin, the number of results and their order. */
export function ResultsHeading({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const hasResults = Boolean(query.data?.length);

  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {t('map.resultsTitle')}
        </Text>
        <OriginChip />
      </View>
      {hasResults && (
        <MetaRow>
          {formatResultCount(t, query)}
          {t('discovery.resultsOrder')}
        </MetaRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
