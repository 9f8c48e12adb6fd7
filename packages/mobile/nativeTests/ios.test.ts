import fs from 'node:fs';
import { name as appName, oidcRedirectUrl } from '../app.json';
import { version } from '../package.json';
import { LANGUAGES } from '../src/i18n/languages';
import { lightTokens } from '../src/theme/tokens';
import {
  findMatches,
  findReferencedPaths,
  readPlist,
  readText,
} from './projectFiles';

const infoPlist = readPlist('ios/Vozi/Info.plist');
const project = readText('ios/Vozi.xcodeproj/project.pbxproj');
const appDelegate = readText('ios/Vozi/AppDelegate.swift');
const fontFiles = Object.values(lightTokens.fonts).map(font => `${font}.ttf`);

/** Returns the setting's values in Debug and Release. */
function getBuildSetting(name: string) {
  return findMatches(project, new RegExp(`\\t${name} = "?([^";]+)"?;`, 'g'));
}

test('every workspace path in the Podfile exists', () => {
  const paths = findReferencedPaths('ios/Podfile');

  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !fs.existsSync(path))).toEqual([]);
});

test('the project defines every object that it references', () => {
  const definedIds = findMatches(project, /^\t\t([0-9A-F]{24}) /gm);
  const referencedIds = findMatches(project, /\b([0-9A-F]{24})\b/g);

  expect(new Set(referencedIds)).toEqual(new Set(definedIds));
});

test('has the version of package.json', () => {
  expect(getBuildSetting('MARKETING_VERSION')).toEqual([version, version]);
});

test('has the identifier of the Android app', () => {
  const [id] = findMatches(
    readText('android/app/build.gradle'),
    /applicationId "(.+)"/g,
  );

  expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([id, id]);
});

test.each([...fontFiles, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  },
);

test('registers the fonts of the theme', () => {
  expect(infoPlist.UIAppFonts).toEqual(fontFiles);
});

test('declares location as the only background mode', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('allows no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('registers the OIDC redirect scheme and the invitation scheme', () => {
  const [redirectScheme] = oidcRedirectUrl.split(':');

  expect(infoPlist.CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: [redirectScheme] },
    { CFBundleURLSchemes: ['vozi'] },
  ]);
});

test('declares the languages of the app', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(LANGUAGES)('has every usage text in %s', language => {
  const usageKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const strings = readText(`ios/Vozi/${language}.lproj/InfoPlist.strings`);

  expect(findMatches(strings, /^"(\w+)" = ".+";$/gm).sort()).toEqual(
    usageKeys.sort(),
  );
});

test('starts the component that JavaScript registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

test('AppDelegate has the conformance that sign-in requires', () => {
  expect(appDelegate).toMatch(
    /class AppDelegate:.* RNAppAuthAuthorizationFlowManager \{/,
  );
});

test('takes the Maps key from the setting that JavaScript checks', () => {
  const [setting] = findMatches(appDelegate, /RNCConfig.env\(for: "(\w+)"/g);

  expect(readText('src/adapters/native/buildConfig.ts')).toContain(
    `Config.${setting}`,
  );
});

test('the installed geolocation library is patched not to pause updates', () => {
  expect(
    readText(
      '../../node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm',
    ),
  ).toContain('pausesLocationUpdatesAutomatically = NO');
});
