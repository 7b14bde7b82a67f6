import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card, CardSummary } from '../../../ui/Card';
import { LimitedFontScale } from '../../../ui/fontScale';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles, shadows, spacing } from '../../../ui/theme';
import { NotificationContent } from './NotificationContent';

const DISMISS_DRAG_DISTANCE = 24;

interface NotificationBannerProps {
  notification: Schemas['Notification'];
  onPress: () => void;
  /** Called for the close button and an upward drag. */
  onDismiss: () => void;
}

export function NotificationBanner({ notification, onPress, onDismiss }: NotificationBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = usePanGesture({
    activeOffsetY: -spacing.sm,
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.min(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      if (translationY < -DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        dragOffset.set(withTiming(0));
      }
    },
  });

  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={[styles.banner, { top: insets.top + spacing.xs }]}>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={dragStyle}>
          <Card onPress={onPress} style={styles.card}>
            <CardSummary style={styles.summary}>
              <LimitedFontScale>
                <NotificationContent notification={notification} maxTitleLines={2} maxBodyLines={2} />
              </LimitedFontScale>
            </CardSummary>
            <IconButton icon="close" size={28} color="textSecondary" label={t('common.close')} onPress={onDismiss} />
          </Card>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: { position: 'absolute', start: spacing.sm, end: spacing.sm },
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderColor: colors.accentSoft,
    boxShadow: shadows.floating,
  },
  summary: { flex: 1, flexDirection: 'row' },
}));
