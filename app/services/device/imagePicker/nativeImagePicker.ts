import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from './imagePicker';

const MAX_EDGE_PIXELS = 2048;

/** A quality below 1 makes iOS convert HEIC, which the server does not accept, to JPEG. */
const JPEG_QUALITY = 0.8;

export const nativeImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      quality: JPEG_QUALITY,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }

    // The document picker of older Android versions ignores selectionLimit.
    return assets
      .slice(0, maxCount)
      .flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }) => (uri ? [{ uri, name: fileName, type }] : []));
  },
};
