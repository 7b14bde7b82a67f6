import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { KeyValueRow } from '../../../ui/KeyValueRow';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useOfferText } from '../../marketplace/offers/useOfferText';

/** Replaces the discount and item fields once a customer holds a claim. */
export function LockedDiscount({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDiscount } = useOfferText();

  return (
    <Card style={styles.card}>
      <KeyValueRow label={t('offerManagement.discountType')} value={formatDiscount(offer)} valueColor="primary" />
      <Divider />
      <KeyValueRow label={t('offers.appliesTo')} value={offer.item?.title ?? t('offers.wholeStore')} />
      <Notice tone="neutral" icon="lock-outline" message={t('errors.offer_discount_locked')} />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('offerManagement.claimedTermsHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.xs },
  hint: { marginTop: spacing.sm },
});
