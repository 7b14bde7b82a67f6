import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '../../../ui/Notice';
import { TextLink } from '../../../ui/TextLink';

interface PermissionRequestNoticeProps {
  onRequest: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The activity toggle is on by default, so a member may never switch on a toggle, which requests the permission. */
export function PermissionRequestNotice({ onRequest, style }: PermissionRequestNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      tone="neutral"
      icon="bell-ring-outline"
      message={t('notifications.permissionRequest.message')}
      action={<TextLink label={t('notifications.permissionRequest.accept')} onPress={onRequest} />}
      style={style}
    />
  );
}
