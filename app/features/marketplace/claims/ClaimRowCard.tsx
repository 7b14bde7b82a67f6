import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { RowCard } from '../../../ui/RowCard';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { OfferHeading } from '../offers/OfferHeading';
import { useOfferText } from '../offers/useOfferText';
import { useOpenClaim } from '../offers/useOpenClaim';
import { getClaimDate } from './claimDate';
import { ClaimStoreName } from './ClaimStoreName';
import { useClaimStatus } from './useClaimStatus';

export function ClaimRowCard({ claim }: { claim: Schemas['Claim'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useOfferText();
  const openClaim = useOpenClaim();
  const status = useClaimStatus(claim);
  const { offer, code } = claim;

  return (
    <RowCard photoUrl={offer.thumbnailUrl} placeholderIcon="tag-outline" onPress={() => openClaim(claim)}>
      <OfferHeading offer={offer} />
      <ClaimStoreName name={offer.store.name} />
      <View style={styles.statusRow}>
        <Text variant="caption" weight="medium" color={status === 'active' ? 'success' : 'textSecondary'}>
          {t(`claims.dateLabels.${status}`)} {formatShortDate(getClaimDate(claim, status).date)}
        </Text>
        {status === 'storeUnavailable' && (
          <Badge label={t('claims.headlines.storeUnavailable')} icon="store-off-outline" tone="warning" />
        )}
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
