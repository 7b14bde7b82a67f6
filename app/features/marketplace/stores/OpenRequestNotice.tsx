import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { Notice } from '../../../ui/Notice';

const MESSAGE_KEYS = { ownership: 'ownership.pending', duplicate_review: 'ownership.duplicate.pending' } as const;

interface OpenRequestNoticeProps {
  request: Schemas['StoreRequest'];
  style?: StyleProp<ViewStyle>;
}

export function OpenRequestNotice({ request, style }: OpenRequestNoticeProps): ReactElement {
  const { t } = useTranslation();
  const message = t(MESSAGE_KEYS[request.kind], { name: isolateText(request.storeName) });

  return <Notice tone="landmark" icon="clock-outline" message={message} style={style} />;
}
