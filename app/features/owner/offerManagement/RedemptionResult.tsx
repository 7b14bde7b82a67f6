import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { spacing } from '../../../ui/theme';
import { ClaimFacts } from '../../marketplace/claims/ClaimFacts';
import { ClaimSummary } from '../../marketplace/claims/ClaimSummary';
import type { Redemption } from './redeemCode';

const OUTCOME_ICONS = {
  accepted: { icon: 'check-bold', tone: 'successFilled' },
  redeemed: { icon: 'close-thick', tone: 'error' },
  expired: { icon: 'clock-alert-outline', tone: 'error' },
  cancelled: { icon: 'cancel', tone: 'error' },
} as const;

interface RedemptionResultProps {
  redemption: Redemption;
  onContinue: () => void;
}

export function RedemptionResult({ redemption: { outcome, claim }, onContinue }: RedemptionResultProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormScreen
      title={t('offerManagement.redeemTitle')}
      footer={<Button label={t('offerManagement.redeemAnother')} onPress={onContinue} />}
    >
      <Card style={styles.card}>
        <ClaimSummary
          offer={claim.offer}
          isValid={outcome === 'accepted'}
          {...OUTCOME_ICONS[outcome]}
          title={t(`offerManagement.outcomeTitles.${outcome}`)}
          message={t(`offerManagement.outcomeMessages.${outcome}`)}
        />
        <View style={styles.facts}>
          <ClaimFacts claim={claim} />
        </View>
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  facts: { paddingVertical: spacing.sm },
});
