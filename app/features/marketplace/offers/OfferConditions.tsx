import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { AuthoredText } from '../../../ui/AuthoredText';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';

interface OfferConditionsProps {
  offer: Schemas['Offer'];
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for an offer without conditions. */
export function OfferConditions({ offer, style }: OfferConditionsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!offer.conditions) {
    return null;
  }
  return (
    <View accessible style={[styles.panel, style]}>
      <View style={styles.heading}>
        <Icon name="information-outline" size={18} color="warning" />
        <Text variant="label" color="warning">
          {t('offers.conditions')}
        </Text>
      </View>
      <AuthoredText>{offer.conditions}</AuthoredText>
    </View>
  );
}

/** The start of the conditions, for a card. */
export function OfferConditionsPreview({ offer }: { offer: Schemas['Offer'] }): ReactElement | null {
  if (!offer.conditions) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {offer.conditions.replace(/\s+/g, ' ')}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
