// Stands in for the share sheet: copies text and downloads files.
import type { ShareSheet } from '../../src/adapters/dependencies';

export const browserShareSheet: ShareSheet = {
  shareText: text => navigator.clipboard.writeText(text),
  shareFile: ({ name, dataUrl }) => {
    const anchor = document.createElement('a');
    anchor.href = dataUrl;
    anchor.download = name;
    anchor.click();
    return Promise.resolve();
  },
};
