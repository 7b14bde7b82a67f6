import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import type { StackRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { Notice } from '../../../ui/Notice';
import { TextLink } from '../../../ui/TextLink';

interface HiddenNoticeProps {
  subjectType: Exclude<StackRoutes['Appeal']['subjectType'], 'account'>;
  subject: { id: string; hiddenReason: string | null };
  title: string;
  /** The store whose content `subject` is. Its managers see the reason, and only its owner can appeal. */
  store?: Pick<Schemas['Store'], 'allowedActions'>;
}

/** Tells an author why a moderator hid `subject`, and offers an appeal. It renders nothing for a visible subject. */
export function HiddenNotice({ subjectType, subject, title, store }: HiddenNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: subjectId, hiddenReason } = subject;
  if (!hiddenReason) {
    return null;
  }

  const canAppeal = store?.allowedActions.includes('publish') ?? true;
  const appealParams = { subjectType, subjectId, subjectTitle: title, decisionReason: hiddenReason };
  return (
    <Notice
      tone="error"
      icon="eye-off-outline"
      message={t(`appeals.hiddenNotices.${subjectType}`, { reason: isolateText(hiddenReason) })}
      isAnnounced={false}
      action={
        canAppeal && (
          <TextLink
            label={t('appeals.appeal')}
            color="text"
            onPress={() => navigation.navigate('Appeal', appealParams)}
          />
        )
      }
    />
  );
}
