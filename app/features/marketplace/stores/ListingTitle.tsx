import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { PromotedBadge } from './PromotedBadge';

interface ListingTitleProps {
  title: string;
  isPromoted: boolean;
  /** The heading of a screen is larger than the title of a card, and never truncated. */
  isHeading?: boolean;
}

/** The name of a store or an item, with its promoted label. */
export function ListingTitle({ title, isPromoted, isHeading }: ListingTitleProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const titleStyle = !isNarrow && styles.titleInRow;

  return (
    <View style={isNarrow ? styles.column : styles.row}>
      {isHeading ? (
        <Text role="heading" variant="headline" style={titleStyle}>
          {title}
        </Text>
      ) : (
        <Text variant="subtitle" numberOfLines={2} style={titleStyle}>
          {title}
        </Text>
      )}
      {isPromoted && <PromotedBadge style={[styles.badge, isHeading && !isNarrow && styles.headingBadge]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexDirection: 'column-reverse', gap: 2 },
  titleInRow: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
  headingBadge: { marginTop: spacing.sm },
});
