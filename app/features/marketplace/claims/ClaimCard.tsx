import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { LimitedFontScale, LIMITED_FONT_SCALE } from '../../../ui/fontScale';
import { CodeCells } from '../../../ui/forms/CodeCells';
import { KeyValueRow } from '../../../ui/KeyValueRow';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { OfferConditions } from '../offers/OfferConditions';
import { SourceCredit } from '../stores/SourceCredit';
import { ClaimCardDivider } from './ClaimCardDivider';
import { ClaimFacts } from './ClaimFacts';
import { ClaimQrCode } from './ClaimQrCode';
import { ClaimSummary } from './ClaimSummary';
import { useClaimStatus } from './useClaimStatus';

const STATUS_ICONS = {
  active: { icon: 'check-decagram', tone: 'success' },
  redeemed: { icon: 'check-all', tone: 'neutral' },
  expired: { icon: 'clock-alert-outline', tone: 'warning' },
  cancelled: { icon: 'cancel', tone: 'error' },
  scheduled: { icon: 'calendar-outline', tone: 'neutral' },
  storeUnavailable: { icon: 'store-off-outline', tone: 'warning' },
} as const;

export function ClaimCard({ claim }: { claim: Schemas['Claim'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = useServices();
  const status = useClaimStatus(claim);
  const { offer, code } = claim;
  const isUsableLater = status === 'scheduled' || status === 'storeUnavailable';

  function copyCode(): void {
    clipboard.copyText(code);
    showToast(t('claims.codeCopied'));
  }

  return (
    <View>
      <View style={styles.upperHalf}>
        {/* At full scale, the summary would push the code off the screen. */}
        <LimitedFontScale>
          <ClaimSummary
            offer={offer}
            isValid={status === 'active'}
            {...STATUS_ICONS[status]}
            title={t(`claims.headlines.${status}`)}
            message={t(`claims.instructions.${status}`)}
          />
        </LimitedFontScale>
      </View>
      <ClaimCardDivider />
      <View style={styles.lowerHalf}>
        {status === 'active' && <ClaimQrCode claim={claim} />}
        <View accessible aria-label={t('claims.codeLabel', { digits: [...code].join(' ') })} style={styles.code}>
          <Text color="textSecondary" isCentered maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t('claims.code')}
          </Text>
          {status === 'active' ? (
            <CodeCells code={code} digitCount={code.length} />
          ) : (
            <Text variant="headline" color="textSecondary" isCentered style={!isUsableLater && styles.invalidCode}>
              {code}
            </Text>
          )}
        </View>
        {status === 'active' && (
          <Button
            label={t('claims.copyCode')}
            icon="content-copy"
            variant="neutral"
            size="small"
            onPress={copyCode}
            style={styles.copyButton}
          />
        )}
        <OfferConditions offer={offer} style={styles.conditions} />
        <ClaimFacts claim={claim} />
        {claim.isStoreAvailable && offer.store.address !== '' && (
          <>
            <Divider />
            <KeyValueRow label={t('claims.address')} value={isolateText(offer.store.address)} />
          </>
        )}
        <SourceCredit stores={[offer.store]} hasGutter={false} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  upperHalf: {
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  lowerHalf: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  code: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.md },
  invalidCode: { textDecorationLine: 'line-through' },
  conditions: { marginVertical: spacing.xs },
  copyButton: { alignSelf: 'center', marginBottom: spacing.sm },
}));
