import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { parseRedeemPath } from '../features/marketplace/claims/redeemLink';
import type { StackRoutes } from './routes';

const LINK_ROUTING: Omit<LinkingOptions<StackRoutes>, 'prefixes'> = {
  config: {
    // A link that starts the app opens above the tabs, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Offers: 'offers', Map: 'map', Explore: 'explore', Account: 'account' } },
      StoreDetail: 'stores/:storeId',
      StaffInvitation: 'staff-invitations/:invitationId',
      ItemDetail: 'items/:itemId',
      OfferDetail: 'offers/:offerId',
      LandmarkDetail: 'landmarks/:landmarkId',
      NewsPost: 'news/:postId',
    },
  },
  // React Navigation passes a link's fragment on as part of the path, but reads no params from it.
  getStateFromPath(path, options) {
    const redeemLink = parseRedeemPath(path);
    return redeemLink
      ? { routes: [{ name: 'Tabs' }, { name: 'Redeem', params: { ...redeemLink, scanId: nanoid() } }] }
      : getStateFromPath(path, options);
  },
};

/**
 * A link that arrives before the navigation container mounts, as during the tutorial, becomes its initial URL.
 * Call it above the error boundary: a container that mounts again after a crash then starts at Home, and not at the
 * link that may have caused the crash.
 */
export function useLinking(apiUrl: string): LinkingOptions<StackRoutes> {
  const latestUrl = useRef<string>(null);
  const hasContainerMounted = useRef(false);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      latestUrl.current = url;
    });
    return () => subscription.remove();
  }, []);

  return {
    ...LINK_ROUTING,
    // The first matching prefix is removed, so the longer one comes first.
    prefixes: ['qareeb://', `${apiUrl}/share`, apiUrl],
    // The default getInitialURL drops the link unless the platform answers within 150 ms, which a cold start can exceed.
    getInitialURL() {
      if (hasContainerMounted.current) {
        return null;
      }
      hasContainerMounted.current = true;
      return latestUrl.current ?? Linking.getInitialURL();
    },
  };
}
