import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { Notice } from '../../../ui/Notice';

export function HiddenRatingNotice({ reason }: { reason: string | null }): ReactElement {
  const { t } = useTranslation();
  const message = reason ? t('ratings.hiddenWithReason', { reason: isolateText(reason) }) : t('ratings.hidden');

  return <Notice icon="eye-off-outline" message={message} />;
}
