import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonVariant } from './IconButton';
import { useShareLink } from './useShareLink';

interface ShareButtonProps {
  title: string;
  /** The screen's deep link path, such as `stores/<id>`. The server has a public page for it below /share. */
  path: string;
  variant?: IconButtonVariant;
}

export function ShareButton({ title, path, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      variant={variant}
      onPress={() => shareLink(title, path)}
    />
  );
}
