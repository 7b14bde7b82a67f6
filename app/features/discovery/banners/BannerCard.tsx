import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutDirection } from '../../../i18n/language';
import { detectTextDirection } from '../../../i18n/textDirection';
import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';
import { Badge } from '../../../ui/Badge';
import { LIMITED_FONT_SCALE, LimitedFontScale } from '../../../ui/fontScale';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { radii, spacing } from '../../../ui/theme';
import { BannerCaption } from './BannerCaption';
import { BannerLink } from './BannerLink';

export const BANNER_ASPECT_RATIO = 1200 / 420;

/** The height of a card between the screen's gutters. It grows with the size of its text. */
export function useBannerHeight(): number {
  const { width, fontScale } = useWindowDimensions();
  const baseHeight = (width - 2 * spacing.lg) / BANNER_ASPECT_RATIO;
  const heightScale = Math.min(LIMITED_FONT_SCALE, Math.max(1, fontScale));
  return Math.round(baseHeight * heightScale);
}

export function BannerCard({ banner }: { banner: Schemas['Banner'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DirectionContainer } = useServices();
  const layoutDirection = useLayoutDirection();
  const height = useBannerHeight();
  const captionText = banner.title || banner.subtitle;
  // The image does not mirror, so the caption stays on the side that the advertiser left free for it.
  const direction = captionText ? detectTextDirection(captionText) : layoutDirection;

  return (
    <View style={{ height }}>
      <DirectionContainer direction={direction}>
        <BannerLink banner={banner} style={styles.link}>
          <Photo url={banner.imageUrl} style={styles.image}>
            {captionText ? <BannerCaption banner={banner} direction={direction} /> : null}
          </Photo>
          {banner.advertiser ? (
            <LimitedFontScale>
              <Badge label={banner.advertiser} tone="surface" style={styles.advertiser} />
            </LimitedFontScale>
          ) : null}
        </BannerLink>
        <PressableScale
          aria-label={t('moderation.reportTitles.banner')}
          hitSlop={spacing.md}
          onPress={() => navigation.navigate('Report', { targetType: 'banner', targetId: banner.id })}
          style={styles.adLabel}
        >
          <LimitedFontScale>
            <Badge label={t('banners.ad')} icon="flag-outline" tone="surface" />
          </LimitedFontScale>
        </PressableScale>
      </DirectionContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
  image: { flex: 1, borderRadius: radii.card },
  adLabel: { position: 'absolute', top: spacing.sm, end: spacing.sm },
  advertiser: { position: 'absolute', bottom: spacing.sm, end: spacing.sm, maxWidth: '38%' },
});
