import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { LimitedFontScale } from '../fontScale';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { SheetHandle } from './SheetHandle';

const ENTRY_OFFSET = 320;
const CLOSE_DRAG_DISTANCE = 80;

export interface SheetPanelProps {
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Stays visible below the content, which scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({ onClose, title, footer, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: 280, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withTiming(0));
      }
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { marginTop: insets.top + spacing.xxxl, paddingBottom: insets.bottom }, animatedStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHandle />
          <View style={styles.header}>
            <LimitedFontScale>
              <Text role={title ? 'heading' : undefined} variant="title" style={styles.title}>
                {title}
              </Text>
            </LimitedFontScale>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
}));
