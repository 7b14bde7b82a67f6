import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../ui/Chip';
import { useRequireMember } from '../../common/session/useRequireMember';

export function MyClaimsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  return (
    <Chip
      label={t('claims.title')}
      icon="ticket-confirmation-outline"
      onPress={() => requireMember(t('claims.signInReason'), () => navigation.navigate('MyClaims'))}
    />
  );
}
