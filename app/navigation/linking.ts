import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['qareeb://'],
  config: {
    // A link that starts the app opens above the tabs, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Offers: 'offers', Map: 'map', Explore: 'explore', Account: 'account' } },
      StoreDetail: 'stores/:storeId',
      ItemDetail: 'items/:itemId',
      OfferDetail: 'offers/:offerId',
      LandmarkDetail: 'landmarks/:landmarkId',
      NewsPost: 'news/:postId',
    },
  },
};
