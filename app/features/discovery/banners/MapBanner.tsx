import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../ui/Badge';
import { createFloatingSurface } from '../../../ui/floatingSurface';
import { IconButton } from '../../../ui/IconButton';
import { Photo } from '../../../ui/Photo';
import { ActionSheet } from '../../../ui/sheets/ActionSheet';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { BANNER_ASPECT_RATIO } from './BannerCard';
import { BannerLink } from './BannerLink';
import { useRandomBanner } from './useActiveBanners';
import { useBannerViewTracking } from './useBannerEvents';

/** A banner as a low strip, which leaves the map visible. */
export function MapBanner({ onHide }: { onHide: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const banner = useRandomBanner('map');
  const viewRef = useBannerViewTracking(banner?.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (!banner) {
    return null;
  }
  return (
    <View ref={viewRef} style={styles.strip}>
      <BannerLink banner={banner} style={styles.link}>
        <Photo url={banner.imageUrl} style={styles.image} />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={1}>
            {banner.title || t('banners.learnMore')}
          </Text>
          <View style={styles.details}>
            <Badge label={t('banners.ad')} style={styles.adLabel} />
            <Text variant="labelSmall" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
              {banner.advertiser ?? banner.subtitle}
            </Text>
          </View>
        </View>
      </BannerLink>
      <IconButton
        icon="dots-vertical"
        label={t('banners.options')}
        variant="plain"
        color="textSecondary"
        size={36}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={t('banners.options')}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { icon: 'eye-off-outline', label: t('banners.hide'), onPress: onHide },
          {
            icon: 'flag-outline',
            label: t('moderation.reportTitles.banner'),
            onPress: () => navigation.navigate('Report', { targetType: 'banner', targetId: banner.id }),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control, ...createFloatingSurface(colors) },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingStart: spacing.sm,
  },
  image: { width: '30%', aspectRatio: BANNER_ASPECT_RATIO, borderRadius: radii.badge },
  caption: { flex: 1, alignItems: 'flex-start' },
  subtitle: { flexShrink: 1 },
  details: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.xs },
  adLabel: { minHeight: 18 },
}));
