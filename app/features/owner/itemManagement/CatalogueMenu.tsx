import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/ActionSheet';

/** The actions on all of a store's items. */
export function CatalogueMenu({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const title = t('itemManagement.catalogueActions');

  const actions: SheetAction[] = [
    {
      icon: 'content-copy',
      label: t('itemManagement.copy.title'),
      onPress: () => navigation.navigate('CopyItems', { storeId }),
    },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label={title} onPress={() => setIsVisible(true)} />
      <ActionSheet isVisible={isVisible} title={title} actions={actions} onClose={() => setIsVisible(false)} />
    </>
  );
}
