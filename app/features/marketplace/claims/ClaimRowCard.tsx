import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { RowCard } from '../../../ui/RowCard';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { OfferHeading } from '../offers/OfferHeading';
import { useOfferText } from '../offers/useOfferText';
import { useOpenClaim } from '../offers/useOpenClaim';
import { useClaimStatus } from './useClaimStatus';

export function ClaimRowCard({ claim }: { claim: Schemas['Claim'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useOfferText();
  const openClaim = useOpenClaim();
  const status = useClaimStatus(claim);
  const { offer, code, localRedeemedAt } = claim;

  return (
    <RowCard photoUrl={offer.thumbnailUrl} placeholderIcon="tag-outline" onPress={() => openClaim(claim)}>
      <OfferHeading offer={offer} />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {offer.store.name}
      </Text>
      <View style={styles.statusRow}>
        <Text variant="caption" weight="medium" color={status === 'active' ? 'success' : 'textSecondary'}>
          {t(`claims.dateLabels.${status}`)} {formatShortDate(localRedeemedAt ?? offer.endDate)}
        </Text>
        {status === 'active' && (
          <View style={styles.code}>
            <Text variant="subtitle" color="primary">
              {code}
            </Text>
          </View>
        )}
      </View>
    </RowCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  code: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
