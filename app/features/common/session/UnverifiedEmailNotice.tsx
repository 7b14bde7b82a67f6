import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '../../../ui/Notice';
import { TextLink } from '../../../ui/TextLink';
import { useCurrentUser } from './useCurrentUser';

interface UnverifiedEmailNoticeProps {
  /** Says what a verified address makes possible. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a visitor or a verified member. */
export function UnverifiedEmailNotice({ message, style }: UnverifiedEmailNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (!user || user.emailVerified) {
    return null;
  }

  const verifyLink = <TextLink label={t('auth.verify')} onPress={() => navigation.navigate('VerifyEmail')} />;
  return <Notice icon="email-alert-outline" message={message} action={verifyLink} style={style} />;
}
