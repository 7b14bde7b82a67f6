import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Divider } from '../../../ui/Divider';
import { IconTile } from '../../../ui/IconTile';
import { KeyValueRow } from '../../../ui/KeyValueRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { useOfferText } from './useOfferText';

const STEPS = [
  { name: 'claim', icon: 'ticket-confirmation-outline' },
  { name: 'visit', icon: 'storefront-outline' },
  { name: 'show', icon: 'cellphone-check' },
] as const;

export function OfferTerms({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const { formatEnd } = useOfferText();
  const hasEnded = useHasElapsed(offer.endsAt);

  if (hasEnded) {
    return <KeyValueRow label={t('offers.endDate')} value={formatEnd(offer)} />;
  }
  return (
    <>
      <View>
        <KeyValueRow label={t('offers.validUntil')} value={formatEnd(offer)} />
        <Divider />
        <KeyValueRow label={t('offers.allowance')} value={t('offers.onePerPerson')} />
      </View>
      <Text role="heading" variant="title">
        {t('offers.stepsTitle')}
      </Text>
      {STEPS.map(({ name, icon }) => (
        <View key={name} style={styles.step}>
          <IconTile icon={icon} size={36} />
          <Text style={styles.stepText}>{t(`offers.steps.${name}`)}</Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
});
