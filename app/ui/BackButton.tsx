import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonVariant } from './IconButton';

export function BackButton({ variant }: { variant?: IconButtonVariant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <IconButton icon="arrow-left" label={t('common.back')} variant={variant} onPress={navigation.goBack} />;
}
