import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { EmptyState } from '../../../ui/states/EmptyState';

export function SignInRequired(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FormScreen
      title={t('offerManagement.redeemTitle')}
      footer={<Button label={t('session.signIn')} onPress={() => navigation.navigate('SignIn')} />}
    >
      <EmptyState
        illustration="ticket"
        title={t('offerManagement.signInTitle')}
        message={t('offerManagement.signInMessage')}
      />
    </FormScreen>
  );
}

export function AccessDenied(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FormScreen
      title={t('offerManagement.redeemTitle')}
      footer={<Button label={t('common.keepBrowsing')} variant="tonal" onPress={navigation.goBack} />}
    >
      <EmptyState
        illustration="lock"
        title={t('offerManagement.deniedTitle')}
        message={t('offerManagement.deniedMessage')}
      />
    </FormScreen>
  );
}
