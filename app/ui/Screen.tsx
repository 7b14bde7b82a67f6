import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { BottomBar } from './BottomBar';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';
import { createThemedStyles, spacing } from './theme';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export interface ScreenProps {
  /** Without it there is no header, and `children` draw their own. */
  title?: string;
  subtitle?: string;
  /** The root of a tab has a larger title, no back button, and the tab bar below it. */
  isTabRoot?: boolean;
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, isTabRoot, headerActions, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrowLayout = useIsNarrowLayout();
  const paddingBottom = isTabRoot || footer ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      {title !== undefined && (
        <ScreenHeader>
          {!isTabRoot && <BackButton />}
          <View style={[styles.title, !isTabRoot && styles.titleAfterButton]}>
            <Text role="heading" variant={isTabRoot ? 'headline' : 'title'} numberOfLines={isNarrowLayout ? 2 : 1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {headerActions}
        </ScreenHeader>
      )}
      <View style={styles.content}>{children}</View>
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  title: { flex: 1 },
  titleAfterButton: { marginStart: spacing.xs },
  content: { flex: 1 },
}));
