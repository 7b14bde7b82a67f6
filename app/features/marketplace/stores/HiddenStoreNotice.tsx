import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { Notice } from '../../../ui/Notice';
import { TextLink } from '../../../ui/TextLink';

export function HiddenStoreNotice({ reason }: { reason: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = reason ? t('storeForm.hiddenReason', { reason: isolateText(reason) }) : t('errors.store_hidden');

  return (
    <Notice
      tone="error"
      icon="shield-alert-outline"
      message={message}
      isAnnounced={false}
      action={
        <TextLink label={t('storeForm.requestReview')} color="text" onPress={() => navigation.navigate('Feedback')} />
      }
    />
  );
}
