import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { hasErrorCode } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { BalanceChip } from '../wallet/BalanceChip';
import { EarlierPromotion } from './EarlierPromotion';
import { ListingPreview } from './ListingPreview';
import { PlanOption } from './PlanOption';
import { PromoteFooter } from './PromoteFooter';
import { PromotionSuccess } from './PromotionSuccess';
import { QuoteSummary } from './QuoteSummary';
import { QuoteView } from './QuoteView';
import { usePromotionPurchase } from './usePromotionPurchase';
import { usePromotionTarget } from './usePromotionTarget';

const TARGET_TYPES = ['store', 'item'] as const;

export function PromoteScreen({ route }: StackScreenProps<'Promote'>): ReactElement {
  const { t } = useTranslation();
  const [plan, setPlan] = useState<Schemas['PromotionPlan']>('day7');
  const selection = usePromotionTarget(route.params);
  const { target } = selection;
  const quoteQuery = useApiQuery('/promotions/quote', target && { query: target }, { keepsPreviousData: true });
  const purchase = usePromotionPurchase(target && { ...target, plan });

  if (purchase.promotion) {
    return (
      <Screen title={t('promotions.title')} headerActions={<BalanceChip />}>
        <ScrollView contentContainerStyle={styles.successContent}>
          {purchase.dismissPromotion ? (
            <EarlierPromotion promotion={purchase.promotion} onDismiss={purchase.dismissPromotion} />
          ) : (
            <PromotionSuccess promotion={purchase.promotion} storeId={selection.storeId} />
          )}
        </ScrollView>
      </Screen>
    );
  }

  const planQuote = quoteQuery.data?.plans.find(candidate => candidate.plan === plan);
  const isRefused =
    hasErrorCode(quoteQuery.error, 'listing_not_published') || hasErrorCode(quoteQuery.error, 'not_found');
  const isItemUnavailable = quoteQuery.data?.item?.isAvailable === false;
  const footer = target && !isRefused && !isItemUnavailable && planQuote && (
    <PromoteFooter planQuote={planQuote} isOutdated={quoteQuery.isPlaceholderData} purchase={purchase} />
  );

  return (
    <Screen
      title={t('promotions.title')}
      headerActions={<BalanceChip walletParams={{ requiredBalance: planQuote?.coins }} />}
      footer={footer}
    >
      <ScrollView contentContainerStyle={[styles.content, purchase.isPending && styles.locked]}>
        <SegmentedControl
          options={TARGET_TYPES.map(value => ({ value, label: t(`promotions.targetTypes.${value}`) }))}
          value={selection.targetType}
          onChange={selection.selectTargetType}
        />
        <QuoteView quoteQuery={quoteQuery} selection={selection}>
          {quote => (
            <>
              <ListingPreview quote={quote} selection={selection} />
              {isItemUnavailable && <Notice message={t('errors.item_unavailable')} />}
              <Text role="heading" variant="title">
                {t('promotions.choosePlan')}
              </Text>
              <View role="radiogroup" style={styles.plans}>
                {quote.plans.map(option => (
                  <PlanOption
                    key={option.plan}
                    planQuote={option}
                    isSelected={option.plan === plan}
                    onSelect={() => setPlan(option.plan)}
                  />
                ))}
              </View>
              {/* After an unconfirmed purchase that was applied, the quote is that of a second one. */}
              {planQuote && !purchase.retryAttempt && <QuoteSummary quote={quote} planQuote={planQuote} />}
            </>
          )}
        </QuoteView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  locked: { pointerEvents: 'none' },
  plans: { gap: spacing.sm },
  successContent: { flexGrow: 1 },
});
