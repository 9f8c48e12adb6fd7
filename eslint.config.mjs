import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE_DIRECTORY = 'packages/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const devImports = {
  group: ['**/dev/**', '**/e2e/**', '**/testing/**', 'react-native-web'],
  message: 'Source must not import development or test code.',
};

const deviceImports = {
  group: [
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-documents/picker',
    'react-native-app-auth',
    'react-native-config',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-sensitive-info',
    'react-native-share',
    '**/adapters/native*',
  ],
  message: 'Only src/adapters imports device libraries: use useDependencies.',
};

const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The barrel adds 2 MB: import lucide-react-native/icons/<name>.',
};

/** Forbids value imports from `forbiddenLayers` in one directory of src/. */
function restrictLayer(layer, forbiddenLayers, extraPatterns = []) {
  const patterns = [
    devImports,
    ...(layer === 'adapters' ? [] : [deviceImports]),
    ...forbiddenLayers.map(forbiddenLayer => ({
      regex: `^(\\.\\./)+${forbiddenLayer}/`,
      allowTypeImports: true,
      message: `${layer} must not import ${forbiddenLayer}.`,
    })),
    ...extraPatterns,
  ];
  return {
    files: [`${SOURCE_DIRECTORY}/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [iconBarrelImport], patterns },
      ],
    },
  };
}

const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context'];

export default defineConfig(
  {
    ignores: ['**/android', '**/ios', '**/generated', 'packages/server'],
  },
  {
    files: ['**/*.{js,mjs}'],
    extends: [js.configs.recommended],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['packages/mobile/dev/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      js.configs.recommended,
      tseslint.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        project: ['packages/mobile/dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // Hermes has none of these, and __DEV__ would hide a development switch.
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'process',
        'structuredClone',
        'window',
      ],
    },
  },
  {
    // Playwright fixtures take a `use` callback, which is not a React hook.
    files: ['packages/mobile/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  restrictLayer('navigation', []),
  restrictLayer('screens', ['navigation']),
  restrictLayer('hooks', ['navigation', 'screens', 'components']),
  restrictLayer('context', ['navigation', 'screens']),
  restrictLayer('adapters', ['navigation', 'screens', 'hooks']),
  restrictLayer('services', UI_LAYERS),
  restrictLayer('i18n', [...UI_LAYERS, 'services']),
  restrictLayer('helpers', [...UI_LAYERS, 'services']),
  restrictLayer('theme', ['navigation', 'screens', 'components', 'services']),
  restrictLayer(
    'components',
    ['navigation', 'screens', 'services'],
    [
      {
        regex: '^(\\.\\./)+hooks/(?!ui/)|^@react-navigation/|^@tanstack/',
        allowTypeImports: true,
        message: 'Components neither fetch nor navigate: take props.',
      },
    ],
  ),
);
