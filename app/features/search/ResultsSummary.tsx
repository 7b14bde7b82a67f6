import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../services/api/queries';
import { MetaRow } from '../../ui/MetaRow';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { formatResultCount } from '../discovery/resultCount';
import { useOriginName } from '../location/useOriginName';

/** The number of results, their origin and their order. */
export function ResultsSummary({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const originName = useOriginName();
  const isSearching = query.isPending || query.isPlaceholderData;

  return (
    <View aria-live="polite" style={styles.summary}>
      <MetaRow>
        {!query.isLoadingError && (
          <Text variant="label">{isSearching ? t('search.searching') : formatResultCount(t, query)}</Text>
        )}
        <TextLink label={originName} onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })} />
      </MetaRow>
      <Text variant="caption" color="textSecondary">
        {t('discovery.resultsOrder')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
