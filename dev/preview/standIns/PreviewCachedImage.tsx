import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CachedImageProps } from '../../../app/services/device/cachedImage/cachedImage';

export function PreviewCachedImage({ url, resizeMode, onLoad, onError }: CachedImageProps): ReactElement {
  return (
    <Image
      source={{ uri: url }}
      resizeMode={resizeMode}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
