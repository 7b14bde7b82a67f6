import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '../../../navigation/routes';
import { FooterLink } from './FooterLink';

export function ReportLink({ targetType, targetId }: StackRoutes['Report']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FooterLink
      icon="flag-outline"
      label={t(`moderation.reportTitles.${targetType}`)}
      onPress={() => navigation.navigate('Report', { targetType, targetId })}
    />
  );
}
