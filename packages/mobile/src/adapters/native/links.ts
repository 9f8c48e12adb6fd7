// Links to the dialer, the maps app and the system settings, and links into the app.
import { Linking, Platform } from 'react-native';
import type { Links } from '../dependencies';

// getInitialURL keeps returning the launch URL, which must be handled only once.
let reportedLaunchUrl: string | null = null;

export const links: Links = {
  async openDialer(phone) {
    await Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`);
  },

  async openDirections({ lat, lng }) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    );
  },

  openSystemSettings: () => Linking.openSettings(),

  addUrlListener(listener) {
    let isSubscribed = true;
    void Linking.getInitialURL().then(url => {
      if (url && url !== reportedLaunchUrl && isSubscribed) {
        reportedLaunchUrl = url;
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
