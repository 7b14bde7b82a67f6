import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { useRequireMember } from '../session/useRequireMember';

/** Below this width at normal text size, the label would crowd out the title and the city beside it. */
const MIN_WINDOW_WIDTH_FOR_LABEL = 375;

export function MyClaimsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const { width, fontScale } = useWindowDimensions();
  const ButtonComponent = width / fontScale < MIN_WINDOW_WIDTH_FOR_LABEL ? IconButton : Chip;

  return (
    <ButtonComponent
      label={t('claims.title')}
      icon="ticket-confirmation-outline"
      onPress={() => requireMember(t('claims.signInReason'), () => navigation.navigate('MyClaims'))}
    />
  );
}
