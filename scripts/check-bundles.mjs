// Builds the production bundles, checks that they hold no development code, and compiles them with Hermes.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../packages/mobile');
const MODULES_DIRECTORY = path.join(import.meta.dirname, '../node_modules');

const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_DIRECTORIES = [
  path.join(MOBILE_DIRECTORY, 'dev/'),
  path.join(MOBILE_DIRECTORY, 'e2e/'),
  path.join(MOBILE_DIRECTORY, 'testing/'),
  path.join(MODULES_DIRECTORY, 'react-dom/'),
  path.join(MODULES_DIRECTORY, 'react-native-web/'),
];

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      path.join(MODULES_DIRECTORY, 'react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      // As in the native builds, Hermes takes unminified input.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function checkSources(platform, bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(path.join(MOBILE_DIRECTORY, 'index.js'))) {
    throw new Error(`The ${platform} source map lacks the path of index.js.`);
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

function compileBundle(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    MODULES_DIRECTORY,
    'hermes-compiler/hermesc',
    HERMESC_BINARIES[process.platform],
  );
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'vozi-bundles-'));
try {
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
    buildBundle(platform, bundlePath);
    checkSources(platform, bundlePath);
    compileBundle(bundlePath, bytecodePath);
    const sizeMegabytes = fs.statSync(bytecodePath).size / 1e6;
    console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of bytecode`);
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
