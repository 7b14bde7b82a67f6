import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import type { StackRoutes } from './routes';

const LINK_ROUTING: LinkingOptions<StackRoutes> = {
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

/** A link that arrives before the navigation container mounts, as during the tutorial, becomes its initial URL. */
export function useLinking(): LinkingOptions<StackRoutes> {
  const latestUrl = useRef<string>(null);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      latestUrl.current = url;
    });
    return () => subscription.remove();
  }, []);

  // The default getInitialURL drops the link unless the platform answers within 150 ms, which a cold start can exceed.
  return { ...LINK_ROUTING, getInitialURL: () => latestUrl.current ?? Linking.getInitialURL() };
}
