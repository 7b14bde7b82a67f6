import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../ui/Icon';
import { RowCard } from '../../../ui/RowCard';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';

interface MenuRowCardProps {
  photoUrl: string | null;
  placeholderIcon: IconName;
  /** A button with its sheet. */
  menu: ReactNode;
  /** Beside the menu button. */
  footer: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A row of an owner's list, with a menu button in its lower corner. */
export function MenuRowCard({ menu, footer, ...cardProps }: MenuRowCardProps): ReactElement {
  return (
    <View>
      <RowCard {...cardProps} footer={<View style={styles.footer}>{footer}</View>} />
      <View style={styles.menu}>{menu}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'center', gap: 2, minHeight: 36, marginTop: 'auto', marginEnd: MIN_TOUCH_TARGET },
  menu: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
});
