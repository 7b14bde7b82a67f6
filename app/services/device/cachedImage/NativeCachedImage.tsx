import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CachedImageProps } from './cachedImage';

export function NativeCachedImage({ url, resizeMode, onLoad, onError }: CachedImageProps): ReactElement {
  return (
    <FastImage
      source={{ uri: url }}
      resizeMode={resizeMode}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
