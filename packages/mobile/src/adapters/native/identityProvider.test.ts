import { authorize, type AuthorizeResult } from 'react-native-app-auth';
import { identityProvider } from './identityProvider';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-config', () => ({
  OIDC_ISSUER: 'https://id.example.com',
  OIDC_CLIENT_ID: 'vozi',
}));

beforeEach(() => {
  jest
    .mocked(authorize)
    .mockResolvedValue({ idToken: 'id-token' } as AuthorizeResult);
});

test('resolves to the ID token', async () => {
  expect(await identityProvider.requestIdToken('nonce-1')).toBe('id-token');
});

test("authorizes the configured client with the server's nonce", async () => {
  await identityProvider.requestIdToken('nonce-1');

  expect(jest.mocked(authorize).mock.lastCall?.[0]).toMatchObject({
    issuer: 'https://id.example.com',
    clientId: 'vozi',
    additionalParameters: { nonce: 'nonce-1' },
  });
});

test.each([
  'User cancelled flow',
  'Data intent is null',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
])('resolves to null after "%s"', async message => {
  jest.mocked(authorize).mockRejectedValue(new Error(message));

  expect(await identityProvider.requestIdToken('nonce-1')).toBeNull();
});

test.each(['Network error', '(org.openid.appauth.general error -13.)'])(
  'rejects after "%s"',
  async message => {
    jest.mocked(authorize).mockRejectedValue(new Error(message));

    await expect(identityProvider.requestIdToken('nonce-1')).rejects.toThrow(
      message,
    );
  },
);
