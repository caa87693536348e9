import type { ShareSheet } from '../../../src/services/device';

/** Downloads whatever is shared, so that a developer or a test can read it. */
export const shareSheet: ShareSheet = {
  shareText: text => shareSheet.shareFile({ name: 'shared.txt', mimeType: 'text/plain', text }),

  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
