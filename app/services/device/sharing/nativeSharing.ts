import Share from 'react-native-share';

import type { Sharing } from './sharing';

export const nativeSharing: Sharing = {
  async shareLink({ title, url }) {
    await Share.open({ title, message: title, url, failOnCancel: false });
  },
};
