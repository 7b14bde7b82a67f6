import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { PressableScale } from '../../../ui/PressableScale';
import { showErrorToast } from '../../../ui/toast';
import { useRecordBannerEvent } from './useBannerEvents';

interface BannerLinkProps {
  banner: Schemas['Banner'];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the banner's target in the external browser. */
export function BannerLink({ banner, style, children }: BannerLinkProps): ReactElement {
  const { t } = useTranslation();
  const recordEvent = useRecordBannerEvent();

  function openTarget(): void {
    recordEvent(banner.id, 'tap');
    Linking.openURL(banner.targetUrl).catch(showErrorToast);
  }

  return (
    <PressableScale
      role="link"
      aria-label={[t('banners.ad'), banner.advertiser, banner.title, banner.subtitle].filter(Boolean).join('. ')}
      onPress={openTarget}
      style={style}
    >
      {children}
    </PressableScale>
  );
}
