import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from './clipboard';

export const nativeClipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
