import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/services';
import { IconButton, type IconButtonVariant } from './IconButton';
import { showErrorToast } from './toast';

interface ShareButtonProps {
  title: string;
  /** The screen's deep link path, such as `stores/<id>`. The server has a public page for it below /share. */
  path: string;
  variant?: IconButtonVariant;
}

export function ShareButton({ title, path, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, sharing } = useServices();

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      variant={variant}
      onPress={() => sharing.shareLink({ title, url: `${apiUrl}/share/${path}` }).catch(showErrorToast)}
    />
  );
}
