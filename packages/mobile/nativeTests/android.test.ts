import fs from 'node:fs';
import { name as appName, oidcRedirectUrl } from '../app.json';
import { darkPalette, lightPalette } from '../src/theme/palettes';
import { lightTokens } from '../src/theme/tokens';
import {
  findMatches,
  findReferencedPaths,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

interface Manifest {
  'uses-permission': { name: string; node?: string }[];
  application: { activity: { 'intent-filter': { data?: object }[] } };
}

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/vozi/mobile`;
const buildScript = readText('android/app/build.gradle');
const { manifest } = readXml<{ manifest: Manifest }>(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
);

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
  'every workspace path in %s exists',
  fileName => {
    const paths = findReferencedPaths(`android/${fileName}`);

    expect(paths).not.toEqual([]);
    expect(paths.filter(path => !fs.existsSync(path))).toEqual([]);
  },
);

test('declares only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));

  expect(permissions).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
});

test("replaces the type of Notifee's service with location", () => {
  expect(manifest.application).toMatchObject({
    service: {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'location',
      replace: 'android:foregroundServiceType',
    },
  });
});

test('leaves cleartext traffic to the build type', () => {
  expect(manifest.application).toHaveProperty(
    'usesCleartextTraffic',
    '${usesCleartextTraffic}',
  );
});

test('disables backups, which would restore secrets without their key', () => {
  expect(manifest.application).toHaveProperty('allowBackup', 'false');
});

test('opens invitation links', () => {
  const filters = manifest.application.activity['intent-filter'];

  expect(filters.map(filter => filter.data)).toContainEqual({
    scheme: 'vozi',
    host: 'join',
  });
});

test('registers the scheme of the OIDC redirect URL', () => {
  const [scheme] = oidcRedirectUrl.split(':');

  expect(buildScript).toContain(`appAuthRedirectScheme: "${scheme}"`);
});

test('takes the Maps key from the setting that JavaScript checks', () => {
  const [setting] = findMatches(
    buildScript,
    /googleMapsKey: project.env.get\("(\w+)"/g,
  );

  expect(readText('src/adapters/native/buildConfig.ts')).toContain(
    `Config.${setting}`,
  );
});

test('starts the component that JavaScript registers', () => {
  expect(readText(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test.each(Object.values(lightTokens.fonts))('packages the font %s', font => {
  const [assetDirectory = ''] = findMatches(
    buildScript,
    /assets.srcDirs \+= file\("(.+)"\)/g,
  );

  expect(
    fs.readdirSync(resolvePath('android/app', assetDirectory, 'fonts')),
  ).toContain(`${font}.ttf`);
});

test('has the drawable that notifications name', () => {
  const [icon] = findMatches(
    readText('src/adapters/native/notifications.ts'),
    /smallIcon: '(\w+)'/g,
  );

  expect(readXml(`${MAIN_DIRECTORY}/res/drawable/${icon}.xml`)).toHaveProperty(
    'vector',
  );
});

test.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])('the colours in %s match the theme', (directory, palette) => {
  expect(
    readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`),
  ).toHaveProperty(
    'resources.color',
    expect.arrayContaining([
      { name: 'primary', '#text': palette.primary },
      { name: 'background', '#text': palette.background },
    ]),
  );
});
