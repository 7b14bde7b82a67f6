import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../../i18n/formatters';
import { artwork } from '../../../../ui/artwork';
import { Icon } from '../../../../ui/Icon';
import { Logo } from '../../../../ui/Logo';
import { lightColors, radii, spacing } from '../../../../ui/theme';
import { CanvasArtwork, CanvasDisc, CanvasText } from './canvasElements';
import { IllustrationCanvas } from './IllustrationCanvas';

const EXAMPLE_STORE = { ratingAvg: 4.8, distanceKm: 0.4 };

export function NearbyIllustration(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  const storeCard = (
    <>
      <View style={styles.thumbnail}>
        <Image source={artwork.flatbread} style={styles.thumbnailArtwork} />
      </View>
      <View style={styles.summary}>
        <CanvasText variant="subtitle">{t('onboarding.nearby.storeName')}</CanvasText>
        <View style={styles.facts}>
          <Icon name="star" size={15} color="rating" />
          <CanvasText variant="caption" weight="bold">
            {EXAMPLE_STORE.ratingAvg}
          </CanvasText>
          <CanvasText variant="caption" color="textSecondary">
            · {t('categories.restaurant')} · {formatDistance(EXAMPLE_STORE.distanceKm)}
          </CanvasText>
        </View>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </>
  );

  return (
    <IllustrationCanvas topColor="accentSoft" bottomColor="accent" card={storeCard}>
      <CanvasDisc size={92}>
        <Logo size={62} />
      </CanvasDisc>
      <CanvasArtwork name="teapot" size={72} x={-92} y={-100} />
      <CanvasArtwork name="flatbread" size={80} x={88} y={-98} />
      <CanvasArtwork name="building" size={64} x={-122} y={40} />
      <CanvasArtwork name="basket" size={68} x={116} y={56} />
    </IllustrationCanvas>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: spacing.sm, borderRadius: radii.control, backgroundColor: lightColors.landmark },
  thumbnailArtwork: { width: 38, height: 38 },
  summary: { flex: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
