// The system's share sheet. Dismissing it is not an error.
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../dependencies';

/** The library uses the name as a path, and on Android appends the MIME type's extension. */
function buildFilename(name: string): string {
  const filename = name.replace(/\//g, '-');
  return Platform.OS === 'android' ? filename.replace(/\.\w+$/, '') : filename;
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ name, dataUrl }) {
    await Share.open({
      url: dataUrl,
      filename: buildFilename(name),
      // The library's Android FileProvider does not expose the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
