import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';

export function RedeemButton({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('offerManagement.redeemTitle')}
      icon="ticket-confirmation-outline"
      onPress={() => navigation.navigate('Redeem', { storeId })}
    />
  );
}
