import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import type { IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing, type Tone } from '../../../ui/theme';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { useOfferText } from '../offers/useOfferText';
import { ClaimStoreName } from './ClaimStoreName';

interface ClaimSummaryProps {
  offer: Schemas['Offer'];
  /** False once the claim no longer gives its discount. */
  isValid: boolean;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The status of a claim, above the offer that it is for. */
export function ClaimSummary({ offer, isValid, icon, tone, title, message }: ClaimSummaryProps): ReactElement {
  const styles = useStyles();
  const { formatDiscount } = useOfferText();
  const isShortWindow = useIsShortWindow();
  const discountColor = offer.discountType === 'free' ? 'success' : 'primary';

  return (
    <>
      <View style={[styles.status, isShortWindow && styles.compactStatus]}>
        <IconTile icon={icon} tone={tone} size={isShortWindow ? 36 : 56} isRound />
        <Text role="heading" variant={isShortWindow ? 'title' : 'headline'} isCentered style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      <View accessible style={styles.offer}>
        <Photo url={offer.thumbnailUrl} placeholderIcon="tag-outline" style={styles.photo} />
        <View style={styles.offerText}>
          <Text variant="label" color={isValid ? discountColor : 'textSecondary'}>
            {formatDiscount(offer)}
          </Text>
          <Text variant="subtitle" numberOfLines={3}>
            {offer.title}
          </Text>
          <ClaimStoreName name={offer.store.name} />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  status: { alignItems: 'center', gap: spacing.sm },
  compactStatus: { flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.xs },
  title: { flexShrink: 1 },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inputBackground,
  },
  photo: { width: 64, height: 64, borderRadius: radii.control },
  offerText: { flex: 1 },
}));
