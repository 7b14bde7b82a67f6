import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { LimitedFontScale } from '../../../ui/fontScale';
import { KeyValueRow } from '../../../ui/KeyValueRow';
import { spacing } from '../../../ui/theme';
import { ClaimFacts } from '../../marketplace/claims/ClaimFacts';
import { ClaimSummary } from '../../marketplace/claims/ClaimSummary';
import { OfferConditions } from '../../marketplace/offers/OfferConditions';
import type { Redemption } from './redemption';

const STATE_ICONS = {
  valid: { icon: 'ticket-confirmation-outline', tone: 'primary' },
  accepted: { icon: 'check-bold', tone: 'successFilled' },
  redeemed: { icon: 'close-thick', tone: 'error' },
  expired: { icon: 'clock-alert-outline', tone: 'error' },
  cancelled: { icon: 'cancel', tone: 'error' },
  scheduled: { icon: 'calendar-outline', tone: 'warning' },
} as const;

export function RedemptionCard({ state, claim }: Redemption): ReactElement {
  const { t } = useTranslation();
  const title = t(`offerManagement.stateTitles.${state}`);
  const isValid = state === 'valid' || state === 'accepted';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card style={styles.card}>
      {/* At full scale, the summary would push the conditions off the screen. */}
      <LimitedFontScale>
        <ClaimSummary
          offer={claim.offer}
          isValid={isValid}
          {...STATE_ICONS[state]}
          title={title}
          message={t(`offerManagement.stateMessages.${state}`)}
        />
      </LimitedFontScale>
      {isValid && <OfferConditions offer={claim.offer} style={styles.conditions} />}
      <View style={styles.facts}>
        <ClaimFacts claim={claim} />
        <Divider />
        <KeyValueRow label={t('claims.code')} value={claim.code} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  conditions: { marginTop: spacing.sm },
  facts: { paddingVertical: spacing.sm },
});
