import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { IconTile } from '../../../ui/IconTile';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, shadows, spacing } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/toast';

const ASPECT_RATIO = 16 / 9;
/** YouTube's minimum for an embedded player. */
const MIN_PLAYER_HEIGHT = 200;

interface VideoEmbedProps {
  videoId: string;
  posterUrl: string | null;
}

/** Nothing is requested from YouTube until the user presses the poster. */
export function VideoEmbed({ videoId, posterUrl }: VideoEmbedProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoPlayer } = useServices();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');
  const height = Math.max(MIN_PLAYER_HEIGHT, (useWindowDimensions().width - 2 * spacing.lg) / ASPECT_RATIO);

  // A screen stays mounted below the next one, where its player would remain audible.
  useFocusEffect(useCallback(() => () => setStatus('idle'), []));

  function openOnYouTube(): void {
    Linking.openURL(`https://www.youtube.com/watch?v=${videoId}`).catch(showErrorToast);
  }

  if (status === 'idle') {
    return (
      <PressableScale aria-label={t('news.playVideo')} onPress={() => setStatus('playing')}>
        <Photo url={posterUrl} style={[styles.frame, { height }]}>
          <View style={styles.playSymbol}>
            <IconTile icon="play" tone="primaryFilled" size={64} isRound />
          </View>
        </Photo>
      </PressableScale>
    );
  }
  if (status === 'failed') {
    return (
      <View style={[styles.frame, styles.failure, { minHeight: height }]}>
        <Text role="alert" variant="subtitle" color="onInverseSurface" isCentered>
          {t('news.videoFailed')}
        </Text>
        <Button label={t('news.watchOnYouTube')} icon="open-in-new" onPress={openOnYouTube} />
        <Button label={t('common.retry')} variant="inverse" size="small" onPress={() => setStatus('playing')} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, { height }]}>
      <VideoPlayer videoId={videoId} onError={() => setStatus('failed')} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.inverseSurface },
  playSymbol: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.onInverseSurface,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  failure: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
}));
