// Stands in for the share sheet: copies text and downloads files.
import type { ShareSheet } from '../../src/adapters/dependencies';
import { showSystemToast } from './systemToast';

export const browserShareSheet: ShareSheet = {
  shareText: async text => {
    await navigator.clipboard.writeText(text);
    showSystemToast(`A phone opens its share sheet here. Copied:\n\n${text}`);
  },
  shareFile: ({ name, dataUrl }) => {
    const anchor = document.createElement('a');
    anchor.href = dataUrl;
    anchor.download = name;
    anchor.click();
    return Promise.resolve();
  },
};
