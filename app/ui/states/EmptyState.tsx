import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtworkName } from '../artwork';
import { Text } from '../Text';
import { spacing } from '../theme';
import { useIsShortWindow } from '../useIsShortWindow';
import { Illustration } from './Illustration';
import { useIsExtraNarrowLayout } from '../useIsNarrowLayout';
import { useIsTextLarge } from '../fontScale';

const ILLUSTRATION_SIZES = {
  regular: { tallWindow: 216, shortWindow: 132 },
  compact: { tallWindow: 132, shortWindow: 80 },
};

interface EmptyStateProps {
  illustration: ArtworkName;
  title: string;
  message: string;
  /** For a state inside one section of a screen. */
  isCompact?: boolean;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, isCompact, children }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isExtraNarrow = useIsExtraNarrowLayout();
  const isTextLarge = useIsTextLarge();
  const isSmall = isShortWindow || isCompact;
  const sizes = isCompact ? ILLUSTRATION_SIZES.compact : ILLUSTRATION_SIZES.regular;

  return (
    <View style={[styles.container, isTextLarge && styles.wideContainer]}>
      {!isExtraNarrow && (
        <Illustration name={illustration} size={isShortWindow ? sizes.shortWindow : sizes.tallWindow} />
      )}
      <Text role="heading" variant={isSmall ? 'title' : 'headline'} isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxxl, paddingVertical: spacing.lg },
  wideContainer: { paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.xl },
});
