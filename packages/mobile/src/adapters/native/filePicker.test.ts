import { launchImageLibrary } from 'react-native-image-picker';
import { setPlatform } from '../../../testing/nativeAdapters';
import { filePicker } from './filePicker';

const mockPick = jest.fn<Promise<object[]>, [{ type: string[] }]>();
jest.mock('@react-native-documents/picker', () => ({
  pick: (options: { type: string[] }) => mockPick(options),
  types: { csv: ['csv'], xlsx: 'xlsx' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchLibrary = jest.mocked(launchImageLibrary);

describe('pickDocument', () => {
  beforeEach(() => {
    mockPick.mockResolvedValue([
      { uri: 'content://1', name: 'teams.csv', type: null, size: 120 },
    ]);
  });

  test.each([
    ['ios', 'com.apple.ical.ics'],
    ['android', 'text/calendar'],
  ] as const)(
    'offers CSV, XLSX and ICS on %s',
    async (platform, calendarType) => {
      setPlatform(platform);

      await filePicker.pickDocument();

      expect(mockPick.mock.lastCall?.[0].type).toEqual(
        expect.arrayContaining(['csv', 'xlsx', calendarType]),
      );
    },
  );

  test('gives a file of unknown type a MIME type', async () => {
    const file = await filePicker.pickDocument();

    expect(file?.formPart).toEqual({
      uri: 'content://1',
      name: 'teams.csv',
      type: 'application/octet-stream',
    });
  });

  test('resolves to null when cancelled', async () => {
    mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickDocument()).toBeNull();
  });
});

describe('pickImage', () => {
  beforeEach(() => {
    launchLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///1.heic', type: 'image/heic' }],
    });
  });

  test('requests a quality that re-encodes HEIC', async () => {
    await filePicker.pickImage();

    expect(launchLibrary.mock.lastCall?.[0].quality).toBeLessThan(1);
  });

  test('labels a re-encoded HEIC photo as JPEG', async () => {
    const file = await filePicker.pickImage();

    expect(file?.formPart).toMatchObject({
      name: 'photo.jpeg',
      type: 'image/jpeg',
    });
  });

  test('resolves to null when cancelled', async () => {
    launchLibrary.mockResolvedValue({ didCancel: true });

    expect(await filePicker.pickImage()).toBeNull();
  });

  test('rejects when the picker reports an error code', async () => {
    launchLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(filePicker.pickImage()).rejects.toThrow('errorCode=others');
  });
});
