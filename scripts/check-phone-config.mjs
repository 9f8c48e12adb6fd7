// Validates the phone app's .env file. Gradle and Xcode run this before every build.
// Usage: node check-phone-config.mjs Debug|Release
import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../packages/mobile');

const DEBUG_RULES = [
  ['API_URL', /^https?:\/\/[^/\s]+$/, 'an http or https origin'],
];
const RELEASE_RULES = [
  ['API_URL', /^https:\/\/[^/\s]+$/, 'an https origin'],
  ['OIDC_ISSUER', /^https:\/\/\S+$/, 'an https URL'],
  ['OIDC_CLIENT_ID', /\S/, 'set'],
  ['OIDC_PROVIDER_NAME', /\S/, 'set'],
];

function readSettings(filePath) {
  return parseEnv(fs.readFileSync(filePath, 'utf8'));
}

/** react-native-config embeds every key in the app, so a stray secret would be published. */
function findUnknownKeyErrors(settings) {
  const example = readSettings(path.join(MOBILE_DIRECTORY, '.env.example'));
  return Object.keys(settings)
    .filter(key => !Object.hasOwn(example, key))
    .map(key => `${key} is not in .env.example and must not ship in the app.`);
}

function findErrors(filePath, rules) {
  if (!fs.existsSync(filePath)) {
    return ['The file does not exist. Copy .env.example to create it.'];
  }
  const settings = readSettings(filePath);
  const valueErrors = rules
    .filter(([key, pattern]) => !pattern.test(settings[key] ?? ''))
    .map(([key, , expectation]) => `${key} must be ${expectation}.`);
  return [...findUnknownKeyErrors(settings), ...valueErrors];
}

const envPath = path.resolve(MOBILE_DIRECTORY, process.env.ENVFILE || '.env');
const isDebug = process.argv[2] === 'Debug';
const errors = findErrors(envPath, isDebug ? DEBUG_RULES : RELEASE_RULES);
for (const error of errors) {
  // Xcode lists lines with this prefix in its issue navigator.
  console.error(`error: ${envPath}: ${error}`);
}
process.exitCode = errors.length > 0 ? 1 : 0;
