import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../services/api/queries';
import { MetaRow } from '../../ui/MetaRow';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { useOriginName } from '../location/useOriginName';

/** The number of results, their origin and their order. */
export function ResultsSummary({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const originName = useOriginName();

  function formatCount(): string {
    if (!query.data || query.isPlaceholderData) {
      return t('search.searching');
    }
    const results = t('common.resultCount', { count: query.data.length });
    return query.hasNextPage ? t('search.moreThan', { results }) : results;
  }

  return (
    <View style={styles.summary}>
      <MetaRow>
        {!query.isLoadingError && (
          <Text aria-live="polite" variant="label">
            {formatCount()}
          </Text>
        )}
        <TextLink label={originName} onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })} />
      </MetaRow>
      <Text variant="caption" color="textSecondary">
        {t('search.ordering')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
