import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useOfferText } from './useOfferText';

export function AvailabilityLabel({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { label, icon, isUrgent } = useOfferText().describeAvailability(offer);
  const color = isUrgent ? 'warning' : 'textSecondary';

  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
