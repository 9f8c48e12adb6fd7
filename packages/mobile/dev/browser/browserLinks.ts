// Stands in for links: other apps open in a new tab, and `?link=` is the launch URL.
import type { Links } from '../../src/adapters/dependencies';

function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

export const browserLinks: Links = {
  openDialer: phone => openTab(`tel:${phone}`),
  openDirections: ({ lat, lng }) =>
    openTab(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`),
  openSystemSettings: () => {
    window.alert(
      'A phone opens its settings here. In the preview, use the site permissions beside the address bar.',
    );
    return Promise.resolve();
  },
  addUrlListener: listener => {
    const launchUrl = new URLSearchParams(location.search).get('link');
    // A phone also reports the launch URL asynchronously.
    const timer = launchUrl ? setTimeout(() => listener(launchUrl)) : undefined;
    return () => clearTimeout(timer);
  },
};
