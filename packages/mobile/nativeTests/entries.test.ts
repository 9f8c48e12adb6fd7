import { findMatches, readText } from './projectFiles';

test.each(['index.js', 'dev/phoneEntry.js'])(
  '%s loads the random-values polyfill first',
  entry => {
    const [firstImport] = findMatches(readText(entry), /^import .*'(.+)';$/gm);

    expect(firstImport).toBe('react-native-get-random-values');
  },
);

test('an Android debug build requests the dev entry', () => {
  expect(
    readText('android/app/src/main/java/app/vozi/mobile/MainApplication.kt'),
  ).toContain('jsMainModulePath = "dev/phoneEntry"');
});

test('an iOS debug build requests the dev entry', () => {
  expect(readText('ios/Vozi/AppDelegate.swift')).toMatch(
    /#if DEBUG\n.*"dev\/phoneEntry"\)\n#else/,
  );
});

test('only the Debug configuration of Xcode embeds the dev entry', () => {
  const project = readText('ios/Vozi.xcodeproj/project.pbxproj');

  expect(
    findMatches(
      project,
      /ENTRY_FILE = dev\/phoneEntry.js;.*?\tname = (\w+);/gs,
    ),
  ).toEqual(['Debug']);
});
