import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../ui/Icon';

const SHORTCUTS = [
  { routeName: 'StoreForm', icon: 'pencil-outline', labelKey: 'common.edit' },
  { routeName: 'ManageItems', icon: 'package-variant-closed', labelKey: 'itemManagement.title' },
  { routeName: 'ManageOffers', icon: 'tag-outline', labelKey: 'offerManagement.title' },
  { routeName: 'Redeem', icon: 'ticket-confirmation-outline', labelKey: 'offerManagement.openRedeem' },
  { routeName: 'Analytics', icon: 'chart-bar', labelKey: 'analytics.title' },
] as const;

interface StoreShortcut {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The screens on which an owner or a manager manages one store. */
export function useStoreShortcuts(storeId: string): StoreShortcut[] {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return SHORTCUTS.map(({ routeName, icon, labelKey }) => ({
    icon,
    label: t(labelKey),
    onPress: () => navigation.navigate(routeName, { storeId }),
  }));
}
