import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../../services/api/queries';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { formatResultCount } from '../../common/filters/resultCount';
import { useOriginName } from '../../common/location/useOriginName';

interface ResultsSummaryProps {
  query: PagedQuery<unknown>;
  /** Replaces the number of results. */
  title?: string;
  isOrderedByPrice?: boolean;
}

/** The number of results and their order, then the button that changes their origin. Its parent is a row. */
export function ResultsSummary({ query, title, isOrderedByPrice }: ResultsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const originName = useOriginName();
  const isSearching = query.isPending || query.isPlaceholderData;

  return (
    <>
      <View aria-live="polite" style={styles.summary}>
        {!query.isLoadingError && (
          <Text variant="label">{isSearching ? t('search.searching') : (title ?? formatResultCount(t, query))}</Text>
        )}
        {Boolean(query.data?.length) && (
          <Text variant="caption" color="textSecondary">
            {t(isOrderedByPrice ? 'search.priceOrder' : 'discovery.resultsOrder')}
          </Text>
        )}
      </View>
      <PressableScale
        aria-label={originName}
        onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })}
        style={styles.originButton}
      >
        <Text variant="label" color="primary" numberOfLines={1} style={styles.originName}>
          {originName}
        </Text>
        <Icon name="chevron-down" size={17} color="primary" />
      </PressableScale>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', minHeight: 56, paddingVertical: spacing.xs },
  originButton: { flexDirection: 'row', alignItems: 'center', maxWidth: '32%', minHeight: MIN_TOUCH_TARGET },
  originName: { flexShrink: 1 },
});
