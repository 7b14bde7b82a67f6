import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { PromotedBadge } from './PromotedBadge';

interface ListingTitleProps {
  title: string;
  isPromoted: boolean;
  /** The heading of a screen is larger than the title of a card, and never truncated. */
  isHeading?: boolean;
}

/** The name of a store or an item, with its promoted label. */
export function ListingTitle({ title, isPromoted, isHeading }: ListingTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      {isHeading ? (
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
      ) : (
        <Text variant="subtitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      {isPromoted && <PromotedBadge style={isHeading && styles.headingBadge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  headingBadge: { marginTop: spacing.sm },
});
