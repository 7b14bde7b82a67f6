import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes, StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import type { IconButtonVariant } from '../../../ui/IconButton';
import { ShareButton } from '../../../ui/ShareButton';
import { GalleryQueryView } from '../../common/gallery/GalleryQueryView';
import { GalleryScreen } from '../../common/gallery/GalleryScreen';
import { RateButton } from '../ratings/RateButton';
import type { RatedListing } from '../ratings/ratedListing';
import { ReviewsSection } from '../ratings/ReviewsSection';
import { FavoriteButton } from '../stores/FavoriteButton';
import { useRecordView } from '../stores/useRecordView';
import { AboutSection } from './AboutSection';
import { ItemsSection } from './ItemsSection';
import { OffersSection } from './OffersSection';
import { StoreActionBar } from './StoreActionBar';
import { StoreHeading } from './StoreHeading';
import { TabPreloader } from './TabPreloader';

type StoreTab = NonNullable<StackRoutes['StoreDetail']['tab']>;

const STORE_TABS: StoreTab[] = ['about', 'items', 'offers', 'reviews'];
/** Only an owner adds items and offers. */
const UNCLAIMED_STORE_TABS: StoreTab[] = ['about', 'reviews'];

interface StoreDetailProps {
  store: Schemas['StoreDetail'];
  tab: StoreTab;
  onTabChange: (tab: StoreTab) => void;
}

function StoreDetail({ store, tab: requestedTab, onTabChange }: StoreDetailProps): ReactElement {
  const { t } = useTranslation();
  const canRate = store.allowedActions.includes('rate');
  const listing: RatedListing = { target: { targetType: 'store', targetId: store.id }, name: store.name, store };
  const tabs = store.ownerId === null ? UNCLAIMED_STORE_TABS : STORE_TABS;
  const tab = tabs.includes(requestedTab) ? requestedTab : 'about';
  const tabOptions = tabs.map(value => ({ value, label: t(`storeDetail.tabs.${value}`) }));
  useRecordView(store.id);

  function renderPublicActions(variant: IconButtonVariant): ReactElement {
    return (
      <>
        <ShareButton title={store.name} path={`stores/${store.id}`} variant={variant} />
        <FavoriteButton store={store} variant={variant} />
      </>
    );
  }

  return (
    <GalleryScreen
      photoUrls={store.photos}
      category={store.category ?? 'other'}
      title={store.name}
      heading={<StoreHeading store={store} />}
      renderActions={store.status === 'published' ? renderPublicActions : undefined}
      tabs={{ options: tabOptions, value: tab, onChange: onTabChange }}
      footer={
        tab === 'reviews' && canRate ? (
          <RateButton listing={listing} />
        ) : (
          <StoreActionBar store={store} listing={listing} />
        )
      }
    >
      {tab === 'about' && <AboutSection store={store} onSeeAllItems={() => onTabChange('items')} />}
      {tab === 'items' && <ItemsSection store={store} />}
      {tab === 'offers' && <OffersSection store={store} />}
      {tab === 'reviews' && <ReviewsSection listing={listing} />}
    </GalleryScreen>
  );
}

export function StoreDetailScreen({ navigation, route }: StackScreenProps<'StoreDetail'>): ReactElement {
  const { storeId, tab = 'about' } = route.params;
  const storeQuery = useApiQuery('/stores/{id}', { path: { id: storeId } });

  return (
    <>
      <TabPreloader storeId={storeId} />
      <GalleryQueryView query={storeQuery}>
        {store => (
          <StoreDetail
            key={store.id}
            store={store}
            tab={tab}
            onTabChange={selectedTab => navigation.setParams({ tab: selectedTab })}
          />
        )}
      </GalleryQueryView>
    </>
  );
}
