import { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './api/client';
import { ApiError, type ErrorCode } from './api/errors';
import { getPhotoKey } from './api/queryKeys';
import { checkPhotoSize, waitForProcessing } from './photos';

const get = jest.fn();
const queryClient = new QueryClient();

function buildRefusal(status: number, code: ErrorCode): ApiError {
  return new ApiError(status, { code, message: code, details: {} });
}

async function settleProcessing() {
  const api = { get } as unknown as ApiClient;
  const [result] = await Promise.allSettled([
    waitForProcessing({ api, queryClient }, 'photo-1'),
    jest.advanceTimersByTimeAsync(60_000),
  ]);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  get.mockReset();
  queryClient.clear();
});

test('a pending photo is polled until it is ready, and cached', async () => {
  get
    .mockRejectedValueOnce(buildRefusal(409, 'photo_not_ready'))
    .mockResolvedValue({ dataUrl: 'data:image/jpeg;base64,AA==' });

  await settleProcessing();

  expect(queryClient.getQueryData(getPhotoKey('photo-1'))).toEqual({
    uri: 'data:image/jpeg;base64,AA==',
  });
});

test('an upload that stays pending counts as saved', async () => {
  get.mockRejectedValue(buildRefusal(409, 'photo_not_ready'));

  expect((await settleProcessing()).status).toBe('fulfilled');
});

test('an upload that the server discarded is reported as an invalid image', async () => {
  get.mockRejectedValue(buildRefusal(404, 'not_found'));

  expect(await settleProcessing()).toMatchObject({
    reason: { code: 'invalid_image' },
  });
});

test('a file over 15 MB is refused before the upload', () => {
  const formPart = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' };
  const file = { name: 'a.jpg', sizeBytes: 15 * 1024 * 1024 + 1, formPart };

  expect(() => checkPhotoSize(file)).toThrow('exceeds maxBytes=15728640');
});
