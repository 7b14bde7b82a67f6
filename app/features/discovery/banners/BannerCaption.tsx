import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Schemas } from '../../../services/api/apiTypes';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing, useTheme } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';

/** The number of characters that fit on one line at the default text size. Longer text replaces the call to action. */
const LINE_LENGTHS = { title: 19, subtitle: 30 };

interface BannerCaptionProps {
  banner: Schemas['Banner'];
  direction: 'rtl' | 'ltr';
}

/** The text of a banner, on a scrim that keeps it legible over any image. */
export function BannerCaption({ banner: { title, subtitle }, direction }: BannerCaptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const shortTitleVariant = isNarrow ? 'subtitle' : 'title';
  const startX = direction === 'rtl' ? 1 : 0;
  const isLong =
    (title ?? '').length * fontScale > LINE_LENGTHS.title ||
    (subtitle ?? '').length * fontScale > LINE_LENGTHS.subtitle;

  return (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={startX} y1={0} x2={1 - startX} y2={0}>
            <Stop offset={0} stopColor={colors.inverseSurface} stopOpacity={0.68} />
            <Stop offset={isLong ? 0.68 : 0.45} stopColor={colors.inverseSurface} stopOpacity={0.62} />
            <Stop offset={isLong ? 0.9 : 0.66} stopColor={colors.inverseSurface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.caption, isLong && styles.longCaption]}>
        {title ? (
          <Text variant={isLong ? 'label' : shortTitleVariant} color="onInverseSurface" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant={isNarrow ? 'labelSmall' : 'caption'}
            weight="regular"
            color="onInverseSurface"
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : null}
        {!isLong && (
          <View style={styles.callToAction}>
            <Text variant="caption" weight="semiBold" color="onAccent">
              {t('banners.learnMore')}
            </Text>
            <Icon name="open-in-new" size={14} color="onAccent" />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  caption: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    justifyContent: 'center',
    width: '57%',
    paddingStart: '4.5%',
    paddingBottom: spacing.xs,
  },
  longCaption: { width: '70%' },
  callToAction: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: 30,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onInverseSurface,
  },
}));
