import { Linking } from 'react-native';
import { flushPromises, setPlatform } from '../../../testing/nativeAdapters';
import { links } from './links';

const openUrl = jest.spyOn(Linking, 'openURL');
const getInitialUrl = jest.spyOn(Linking, 'getInitialURL');
const addEventListener = jest.spyOn(Linking, 'addEventListener');

test('dials only the digits and the plus sign of a phone number', async () => {
  await links.openDialer('+385 91 234-5678#');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+385912345678');
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=45.77,15.94&dirflg=d'],
  ['android', 'geo:45.77,15.94?q=45.77,15.94'],
] as const)('opens the maps app of %s', async (platform, expectedUrl) => {
  setPlatform(platform);

  await links.openDirections({ lat: 45.77, lng: 15.94 });

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('reports a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  getInitialUrl.mockResolvedValue(null);
  links.addUrlListener(listener);

  addEventListener.mock.lastCall?.[1]({ url: 'vozi://join/AAAA2222' });

  expect(listener).toHaveBeenCalledWith('vozi://join/AAAA2222');
});

test('reports the launch URL only once', async () => {
  const listener = jest.fn();
  getInitialUrl.mockResolvedValue('vozi://join/BBBB3333');

  links.addUrlListener(listener);
  links.addUrlListener(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['vozi://join/BBBB3333']]);
});

test('keeps the launch URL when a listener unsubscribes before receiving it', async () => {
  const listener = jest.fn();
  getInitialUrl.mockResolvedValue('vozi://join/CCCC4444');
  links.addUrlListener(jest.fn())();

  links.addUrlListener(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith('vozi://join/CCCC4444');
});
