import { View } from 'react-native';

/** A player is `getByTestId('video-player')`. It has a `videoId` prop and accepts the `error` event. */
export function FakeVideoPlayer(playerProps) {
  return <View testID="video-player" {...playerProps} />;
}
