import Share from 'react-native-share';
import { setPlatform } from '../../../testing/nativeAdapters';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openSheet = jest.spyOn(Share, 'open');
const file = { name: 'Cup 26/27.csv', dataUrl: 'data:text/csv;base64,YQ==' };

test('shares text without failing on a dismissal', async () => {
  await shareSheet.shareText('K7MQ2XPD');

  expect(openSheet).toHaveBeenLastCalledWith({
    message: 'K7MQ2XPD',
    failOnCancel: false,
  });
});

test('shares a file from internal storage', async () => {
  await shareSheet.shareFile(file);

  expect(openSheet.mock.lastCall?.[0]).toMatchObject({
    url: file.dataUrl,
    useInternalStorage: true,
  });
});

test.each([
  ['ios', 'Cup 26-27.csv'],
  ['android', 'Cup 26-27'],
] as const)('on %s passes the filename %s', async (platform, expected) => {
  setPlatform(platform);

  await shareSheet.shareFile(file);

  expect(openSheet.mock.lastCall?.[0].filename).toBe(expected);
});
