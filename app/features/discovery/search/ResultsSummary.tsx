import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PagedQuery } from '../../../services/api/queries';
import { MetaRow } from '../../../ui/MetaRow';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET } from '../../../ui/theme';
import { formatResultCount } from '../../common/filters/resultCount';
import { useOriginName } from '../../common/location/useOriginName';

/** The number of results, their origin and their order. A press changes the origin. */
export function ResultsSummary({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const originName = useOriginName();
  const isSearching = query.isPending || query.isPlaceholderData;

  return (
    <PressableScale
      aria-live="polite"
      onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })}
      style={styles.summary}
    >
      <MetaRow>
        {!query.isLoadingError && (
          <Text variant="label">{isSearching ? t('search.searching') : formatResultCount(t, query)}</Text>
        )}
        <Text variant="label" color="primary">
          {originName}
        </Text>
      </MetaRow>
      {Boolean(query.data?.length) && (
        <Text variant="caption" color="textSecondary">
          {t('discovery.resultsOrder')}
        </Text>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
