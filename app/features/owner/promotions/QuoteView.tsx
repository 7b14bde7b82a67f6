import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { QueryView } from '../../../ui/states/QueryView';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { radii, spacing } from '../../../ui/theme';
import type { TargetSelection } from './usePromotionTarget';

interface QuoteViewProps {
  quoteQuery: UseQueryResult<Schemas['PromotionQuote']>;
  selection: TargetSelection;
  children: (quote: Schemas['PromotionQuote']) => ReactNode;
}

/** Shows the quote, or the state that explains why there is none. */
export function QuoteView({ quoteQuery, selection, children }: QuoteViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeId, target, itemsQuery } = selection;

  if (!target) {
    return (
      <QueryView query={itemsQuery} skeleton={<QuoteSkeleton />}>
        {() => (
          <EmptyState
            illustration="basket"
            title={t('promotions.noItemsTitle')}
            message={t('promotions.noItemsMessage')}
          >
            <Button
              label={t('itemManagement.add')}
              icon="plus"
              onPress={() => navigation.navigate('ItemForm', { storeId })}
            />
          </EmptyState>
        )}
      </QueryView>
    );
  }
  if (hasErrorCode(quoteQuery.error, 'listing_not_published')) {
    return (
      <EmptyState
        illustration="store"
        title={t('promotions.unpublishedTitle')}
        message={t('errors.listing_not_published')}
      >
        <Button label={t('promotions.openStoreForm')} onPress={() => navigation.navigate('StoreForm', { storeId })} />
      </EmptyState>
    );
  }
  return (
    <QueryView query={quoteQuery} skeleton={<QuoteSkeleton />}>
      {children}
    </QueryView>
  );
}

function QuoteSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={128} borderRadius={radii.card} />
      <SkeletonBlock width="40%" height={24} />
      <SkeletonBlock height={72} borderRadius={radii.card} />
      <SkeletonBlock height={72} borderRadius={radii.card} />
      <SkeletonBlock height={72} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
