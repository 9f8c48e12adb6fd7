// Stands in for links: directions open in a new tab, and `?link=` is the launch URL.
import type { Links } from '../../src/adapters/dependencies';
import { showSystemToast } from './systemToast';

function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

export const browserLinks: Links = {
  openDialer: phone =>
    Promise.resolve(showSystemToast(`A phone dials ${phone} here.`)),
  openDirections: ({ lat, lng }) =>
    openTab(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`),
  openSystemSettings: () => {
    showSystemToast(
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
