import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../../ui/LinkCard';
import { Text } from '../../../ui/Text';
import { useMemberships } from './useMemberships';

/** My Stores lists the others. */
const MAX_SHORTCUT_COUNT = 2;

/** Takes staff from the Account tab straight to the Redeem screen of their stores. */
export function RedeemShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberships = useMemberships().data?.data ?? [];

  return memberships
    .filter(({ store }) => store.allowedActions.includes('redeem'))
    .slice(0, MAX_SHORTCUT_COUNT)
    .map(({ store }) => (
      <LinkCard
        key={store.id}
        photoUrl={store.thumbnailUrl}
        placeholderIcon="storefront-outline"
        onPress={() => navigation.navigate('Redeem', { storeId: store.id })}
      >
        <Text variant="label">{t('offerManagement.redeemTitle')}</Text>
        <Text color="textSecondary" numberOfLines={1}>
          {store.name}
        </Text>
      </LinkCard>
    ));
}
