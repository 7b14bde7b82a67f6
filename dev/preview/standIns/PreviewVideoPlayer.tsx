import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoPlayerProps } from '../../../app/services/device/video/video';
import { Button } from '../../../app/ui/Button';
import { Icon } from '../../../app/ui/Icon';
import { Text } from '../../../app/ui/Text';
import { spacing } from '../../../app/ui/theme';

/** Makes no network request. */
export function PreviewVideoPlayer({ videoId, onError }: VideoPlayerProps): ReactElement {
  return (
    <View style={styles.player}>
      <Icon name="youtube" size={48} color="onInverseSurface" />
      <Text color="onInverseSurface" isCentered>{`A phone plays YouTube video ${videoId} here`}</Text>
      <Button label="Simulate an embedding error" variant="neutral" size="small" onPress={onError} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
