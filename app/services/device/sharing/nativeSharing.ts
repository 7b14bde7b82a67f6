import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';

import type { Sharing } from './sharing';

export const nativeSharing: Sharing = {
  async shareLink({ title, url }) {
    await Share.open({ title, message: title, url, failOnCancel: false });
  },

  shareTextFile: ({ text, ...file }) => nativeSharing.shareFile({ ...file, bytes: new TextEncoder().encode(text) }),

  async shareFile({ fileName, mimeType, bytes }) {
    await Share.open({
      // With the singular url and filename, Android appends an extension to the name and iOS does not.
      urls: [`data:${mimeType};base64,${fromByteArray(bytes)}`],
      filenames: [fileName],
      type: mimeType,
      // Android's default, the external cache directory, is outside the paths of the library's FileProvider.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
