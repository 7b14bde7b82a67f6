import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { useSignOut } from '../../common/session/useSignOut';

export function AccessSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="logout"
          label={t('account.signOut')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="trash-can-outline"
          label={t('accountData.deleteAccount')}
          trailing={null}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirmingSignOut}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={signOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
