import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightColors, spacing } from '../../../../ui/theme';
import { CanvasArtwork, CanvasText } from './canvasElements';
import { IllustrationCanvas } from './IllustrationCanvas';

const EXAMPLE_DAILY_VISITS = [14, 22, 18, 30, 38, 34, 56];
const EXAMPLE_TOTAL_VISITS = EXAMPLE_DAILY_VISITS.reduce((total, visitCount) => total + visitCount);

export function OwnersIllustration(): ReactElement {
  const { t } = useTranslation();

  const visitsCard = (
    <>
      <View style={styles.total}>
        <CanvasText variant="caption" color="textSecondary">
          {t('onboarding.owners.visits')}
        </CanvasText>
        <CanvasText variant="headline">{EXAMPLE_TOTAL_VISITS}</CanvasText>
      </View>
      <View style={styles.chart}>
        {EXAMPLE_DAILY_VISITS.map(visitCount => (
          <View key={visitCount} style={[styles.bar, { height: visitCount }]} />
        ))}
      </View>
    </>
  );

  return (
    <IllustrationCanvas topColor="successContainer" bottomColor="success" card={visitsCard}>
      <CanvasArtwork name="store" size={116} />
      <CanvasArtwork name="megaphone" size={74} x={-94} y={-98} />
      <CanvasArtwork name="star" size={70} x={92} y={-100} />
      <CanvasArtwork name="heart" size={60} x={-122} y={46} />
      <CanvasArtwork name="map" size={68} x={118} y={52} />
    </IllustrationCanvas>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, alignItems: 'flex-start', paddingStart: spacing.xs },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 5 },
  bar: { width: 14, borderRadius: spacing.xs, backgroundColor: lightColors.accent },
});
