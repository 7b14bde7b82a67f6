import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { useRequireMember } from '../../common/session/useRequireMember';

export function MyClaimsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  // In a narrow layout, the label would truncate the title and the city beside it.
  const ButtonComponent = useIsNarrowLayout() ? IconButton : Chip;

  return (
    <ButtonComponent
      label={t('claims.title')}
      icon="ticket-confirmation-outline"
      onPress={() => requireMember(t('claims.signInReason'), () => navigation.navigate('MyClaims'))}
    />
  );
}
