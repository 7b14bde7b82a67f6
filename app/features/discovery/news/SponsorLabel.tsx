import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { Text } from '../../../ui/Text';

export function SponsorLabel({ advertiser }: { advertiser: string | null }): ReactElement | null {
  const { t } = useTranslation();

  if (!advertiser) {
    return null;
  }
  return (
    <Text variant="caption" weight="semiBold" color="textSecondary">
      {t('news.sponsoredBy', { advertiser: isolateText(advertiser) })}
    </Text>
  );
}
