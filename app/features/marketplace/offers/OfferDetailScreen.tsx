import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { getVisibleData } from '../../../services/api/visibleData';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ShareButton } from '../../../ui/ShareButton';
import { QueryView } from '../../../ui/states/QueryView';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { useRefreshControl } from '../../../ui/states/useRefreshControl';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { ReportLink } from '../moderation/ReportLink';
import { SourceCredit } from '../stores/SourceCredit';
import { BrowseOffersButton } from './BrowseOffersButton';
import { OfferConditions } from './OfferConditions';
import { OfferCover } from './OfferCover';
import { OfferLinks } from './OfferLinks';
import { OfferTerms } from './OfferTerms';
import { useOfferAction } from './useOfferAction';

/** False for the store's cashiers, who can neither claim nor edit its offers. */
function hasFooter({ claimId, store: { allowedActions } }: Schemas['Offer']): boolean {
  return claimId !== null || allowedActions.includes('claim') || allowedActions.includes('manageOffers');
}

function OfferFooter({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const action = useOfferAction(offer);

  if (action) {
    return <Button {...action} variant="filled" />;
  }
  return (
    <>
      <Notice message={t('errors.offer_inactive')} />
      <BrowseOffersButton />
    </>
  );
}

function OfferSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock height={226} borderRadius={radii.card} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock height={68} />
      <SkeletonBlock height={68} />
    </Skeleton>
  );
}

export function OfferDetailScreen({ route }: StackScreenProps<'OfferDetail'>): ReactElement {
  const { t } = useTranslation();
  const offerQuery = useApiQuery('/offers/{id}', { path: { id: route.params.offerId } });
  const refreshControl = useRefreshControl(offerQuery.refetch);
  const visibleOffer = getVisibleData(offerQuery);
  const isPublic =
    visibleOffer?.store.status === 'published' && visibleOffer.state !== 'scheduled' && !visibleOffer.isHidden;

  return (
    <Screen
      title={t('offers.detailTitle')}
      headerActions={isPublic && <ShareButton title={visibleOffer.title} path={`offers/${visibleOffer.id}`} />}
      footer={visibleOffer && hasFooter(visibleOffer) && <OfferFooter offer={visibleOffer} />}
    >
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.scrollContent}>
        <QueryView query={offerQuery} skeleton={<OfferSkeleton />}>
          {offer => (
            <View style={styles.content}>
              <OfferCover offer={offer} style={styles.cover} />
              <Text role="heading" variant="headline">
                {offer.title}
              </Text>
              <HiddenNotice subjectType="offer" subject={offer} title={offer.title} store={offer.store} />
              {offer.isHidden && !offer.hiddenReason && (
                <Notice icon="eye-off-outline" message={t('moderation.hiddenWithItem')} />
              )}
              <OfferConditions offer={offer} />
              <OfferLinks offer={offer} />
              <OfferTerms offer={offer} />
              <SourceCredit stores={[offer.store]} hasGutter={false} />
              {offer.store.allowedActions.includes('claim') && <ReportLink targetType="offer" targetId={offer.id} />}
            </View>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  cover: { borderRadius: radii.card },
});
