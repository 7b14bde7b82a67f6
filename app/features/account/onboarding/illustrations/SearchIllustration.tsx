import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../../ui/IconTile';
import { Waveform } from '../../../discovery/voiceSearch/Waveform';
import { CanvasArtwork, CanvasLabel, CanvasText } from './canvasElements';
import { IllustrationCanvas } from './IllustrationCanvas';

export function SearchIllustration(): ReactElement {
  const { t } = useTranslation();

  const queryCard = (
    <>
      <View style={styles.query}>
        <CanvasText variant="subtitle">{t('onboarding.search.query')}</CanvasText>
        <Waveform />
      </View>
      <IconTile icon="microphone" tone="primaryFilled" size={52} isRound />
    </>
  );

  return (
    <IllustrationCanvas topColor="landmarkContainer" bottomColor="landmark" card={queryCard}>
      <CanvasArtwork name="magnifier" size={104} />
      <CanvasLabel
        label={t('onboarding.search.levantineWord')}
        tone="primaryFilled"
        x={84}
        y={-108}
        rotationDegrees={6}
      />
      <CanvasLabel label={t('onboarding.search.iraqiWord')} x={-96} y={-84} rotationDegrees={-8} />
      <CanvasLabel label={t('onboarding.search.egyptianWord')} tone="warning" x={116} y={34} rotationDegrees={-5} />
      <CanvasLabel label={t('onboarding.search.germanWord')} tone="inverse" x={-100} y={74} rotationDegrees={5} />
    </IllustrationCanvas>
  );
}

const styles = StyleSheet.create({
  query: { flex: 1, alignItems: 'center' },
});
