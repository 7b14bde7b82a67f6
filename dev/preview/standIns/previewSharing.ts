import type { Sharing } from '../../../app/services/device/sharing/sharing';
import { showSystemDialog } from '../systemDialog';

export const previewSharing: Sharing = {
  async shareLink({ url }) {
    await showSystemDialog(url, ['Close']);
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
