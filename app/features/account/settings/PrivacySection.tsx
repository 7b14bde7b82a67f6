import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import type { User } from '../../common/session/sessionSlices';
import { ExportDataRow } from '../accountData/ExportDataRow';

export function PrivacySection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup title={t('account.privacy')}>
      {user.hasPassword && (
        <ListRow
          icon="lock-outline"
          label={t('auth.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <ListRow
        icon="account-cancel-outline"
        label={t('moderation.blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow icon="gavel" label={t('appeals.title')} onPress={() => navigation.navigate('MyAppeals')} />
      <ExportDataRow />
    </ListGroup>
  );
}
