import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['qareeb://'],
  // The default drops the link unless the platform answers within 150 ms, which a slow cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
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
