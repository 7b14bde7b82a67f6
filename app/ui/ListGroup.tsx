import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';
import { spacing } from './theme';

/** A card of ListRows with dividers between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingHorizontal: spacing.lg },
});
