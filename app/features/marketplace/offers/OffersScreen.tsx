import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Screen } from '../../../ui/Screen';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { NoOriginView } from '../../common/location/NoOriginView';
import { OriginChip } from '../../common/location/OriginChip';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';
import { SourceCredit } from '../stores/SourceCredit';
import { MyClaimsButton } from './MyClaimsButton';
import { NoOffersState } from './NoOffersState';
import { OfferFilterChips } from './OfferFilterChips';
import { useOfferFilters } from './offerFilters';
import { OfferHeroCard } from './OfferHeroCard';
import { OfferRowCard } from './OfferRowCard';

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const [filters, setFilters] = useOfferFilters();
  const listRef = useRef<FlatList<Schemas['NearbyOffer']>>(null);
  useScrollToTop(listRef);
  // The header has room for the name of a city only, and only in a regular layout.
  const isOriginInHeader = !useIsNarrowLayout() && Boolean(origin);

  const offersQuery = usePagedApiQuery(
    '/offers',
    origin && {
      query: {
        lat: origin.lat,
        lng: origin.lng,
        radius: filters.radiusKm,
        category: filters.category ?? undefined,
        discountType: filters.type === 'all' ? undefined : filters.type,
      },
    },
  );

  const headerActions = (
    <>
      {isOriginInHeader && (
        <View style={styles.originChip}>
          <OriginChip />
        </View>
      )}
      <MyClaimsButton />
    </>
  );

  return (
    <Screen title={t('common.tabs.Offers')} isTabRoot headerActions={headerActions}>
      <OfferFilterChips filters={filters} onChange={setFilters} leadingChip={!isOriginInHeader && <OriginChip />} />
      {origin ? (
        <PaginatedList
          ref={listRef}
          query={offersQuery}
          header={<SourceCredit stores={offersQuery.data?.map(offer => offer.store)} />}
          isCompact={false}
          renderItem={(offer, index) =>
            index === 0 && !offer.isClaimRedeemed ? <OfferHeroCard offer={offer} /> : <OfferRowCard offer={offer} />
          }
          emptyState={<NoOffersState filters={filters} onChange={setFilters} />}
        />
      ) : (
        <NoOriginView />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  originChip: { flexDirection: 'row', maxWidth: '44%' },
});
