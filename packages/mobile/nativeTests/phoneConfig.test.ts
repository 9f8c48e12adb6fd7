import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findMatches, readText, resolvePath } from './projectFiles';

const EXAMPLE = readText('.env.example');
const RELEASE_SETTINGS = `
API_URL=https://api.example.com
OIDC_ISSUER=https://id.example.com/realms/vozi
OIDC_CLIENT_ID=vozi
OIDC_PROVIDER_NAME=Example ID
`;

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'vozi-env-'));

function checkSettings(settings: string, buildType: 'Debug' | 'Release') {
  const envPath = path.join(temporaryDirectory, '.env');
  fs.writeFileSync(envPath, settings);
  return spawnSync(
    process.execPath,
    [resolvePath('../../scripts/check-phone-config.mjs'), buildType],
    {
      env: { ...process.env, ENVFILE: envPath },
      encoding: 'utf8',
    },
  );
}

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

test('the example lists exactly the settings that the app reads', () => {
  const source = readText('src/adapters/native/buildConfig.ts');

  expect(findMatches(EXAMPLE, /^(\w+)=/gm).sort()).toEqual(
    findMatches(source, /\bConfig\.(\w+)/g).sort(),
  );
});

test('a debug build accepts the example', () => {
  expect(checkSettings(EXAMPLE, 'Debug').status).toBe(0);
});

test('a release build accepts complete https settings', () => {
  expect(checkSettings(RELEASE_SETTINGS, 'Release').status).toBe(0);
});

test.each([
  ['API_URL', 'http://api.example.com'],
  ['OIDC_ISSUER', 'http://id.example.com'],
  ['OIDC_CLIENT_ID', ''],
  ['VOZI_UPLOAD_STORE_PASSWORD', 'secret'],
])('a release build refuses %s=%s', (key, value) => {
  const result = checkSettings(
    `${RELEASE_SETTINGS}${key}=${value}\n`,
    'Release',
  );

  expect(result.status).toBe(1);
  expect(result.stderr).toContain(key);
});
