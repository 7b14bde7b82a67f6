import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../../../i18n/bidi';
import { useIsRtl } from '../../../../i18n/language';
import { lightColors, radii, spacing } from '../../../../ui/theme';
import { CanvasArtwork, CanvasLabel, CanvasText } from './canvasElements';
import { IllustrationCanvas } from './IllustrationCanvas';

const EXAMPLE_CODE_DIGITS = [4, 8, 2, 9, 1, 3];
const EXAMPLE_PERCENT = isolateLtr('25%');

export function OffersIllustration(): ReactElement {
  const { t } = useTranslation();
  const isRtl = useIsRtl();

  const claimCard = (
    <View style={styles.claimCard}>
      <CanvasText variant="caption" color="textSecondary" isCentered>
        {t('onboarding.offers.codeHint')}
      </CanvasText>
      <View style={[styles.code, isRtl && styles.reversed]}>
        {EXAMPLE_CODE_DIGITS.map(digit => (
          <View key={digit} style={styles.cell}>
            <CanvasText variant="headline" color="primary" isCentered>
              {digit}
            </CanvasText>
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <IllustrationCanvas topColor="warningContainer" bottomColor="accent" card={claimCard}>
      <CanvasArtwork name="gift" size={108} />
      <CanvasArtwork name="ticket" size={72} x={-96} y={-98} rotationDegrees={-18} />
      <CanvasArtwork name="purse" size={66} x={116} y={52} />
      <CanvasLabel
        label={t('onboarding.offers.discount', { percent: EXAMPLE_PERCENT })}
        tone="primaryFilled"
        x={80}
        y={-102}
        rotationDegrees={8}
      />
      <CanvasLabel label={t('onboarding.offers.free')} tone="successFilled" x={-112} y={54} rotationDegrees={-8} />
    </IllustrationCanvas>
  );
}

const styles = StyleSheet.create({
  claimCard: { flex: 1, gap: spacing.sm },
  code: { flexDirection: 'row', gap: 6 },
  reversed: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: lightColors.primaryContainer,
  },
});
