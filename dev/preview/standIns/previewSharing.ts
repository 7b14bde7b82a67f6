import type { Sharing } from '../../../app/services/device/sharing/sharing';
import { showSystemDialog } from '../systemDialog';

export const previewSharing: Sharing = {
  async shareLink({ url }) {
    await showSystemDialog(url, ['Close']);
  },

  shareTextFile: ({ text, ...file }) => previewSharing.shareFile({ ...file, bytes: new TextEncoder().encode(text) }),

  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
