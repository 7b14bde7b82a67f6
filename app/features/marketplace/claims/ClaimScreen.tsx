import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StackScreenProps } from '../../../navigation/routes';
import { IconButton } from '../../../ui/IconButton';
import { PatternBackground } from '../../../ui/PatternBackground';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { useStatusBarOverride } from '../../../ui/statusBar';
import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { ClaimAction } from './ClaimAction';
import { ClaimCard } from './ClaimCard';
import { ClaimCardPlaceholder } from './ClaimCardPlaceholder';
import { useLiveClaim } from './useLiveClaim';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';

/** With less height between the insets, a pinned action would cover the code, so it follows the card instead. */
const MIN_PINNING_HEIGHTS = { tallWindow: 720, shortWindow: 630 };

export function ClaimScreen({ route, navigation }: StackScreenProps<'Claim'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { claim, error, refetch } = useLiveClaim(route.params.claimId);
  const { height, fontScale } = useWindowDimensions();
  const minPinningHeight = MIN_PINNING_HEIGHTS[useIsShortWindow() ? 'shortWindow' : 'tallWindow'];
  const isActionPinned = (height - insets.top - insets.bottom) / fontScale >= minPinningHeight;
  useStatusBarOverride('dark');

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <PatternBackground />
      <ScreenHeader>
        <IconButton icon="close" label={t('common.close')} variant="floating" onPress={navigation.goBack} />
        <Text role="heading" variant="title" color="onAccent" style={styles.title}>
          {t('claims.claimTitle')}
        </Text>
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        {claim ? <ClaimCard claim={claim} /> : <ClaimCardPlaceholder error={error} onRetry={refetch} />}
        <View style={styles.actions}>
          {claim && !isActionPinned && <ClaimAction claim={claim} />}
          <TextLink
            label={t('claims.seeAll')}
            color="onAccent"
            onPress={() => navigation.navigate('MyClaims', undefined, { pop: true })}
            style={styles.link}
          />
        </View>
      </ScrollView>
      {claim && isActionPinned && (
        <View style={styles.footer}>
          <ClaimAction claim={claim} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.accent },
  title: { flex: 1, marginStart: spacing.xs },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
  actions: { gap: spacing.lg },
  link: { alignSelf: 'center' },
}));
