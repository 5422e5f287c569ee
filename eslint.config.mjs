import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const BASE_LAYERS = ['common', 'platform', 'database', 'zip'];
const FEATURE_LAYERS = ['purchases', 'settings', 'staging', 'rules', 'archives'];

/** For each directory in src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  common: [],
  platform: ['common'],
  zip: ['common', 'platform'],
  database: ['common', 'platform'],
  device: ['common', 'platform'],
  purchases: BASE_LAYERS,
  staging: BASE_LAYERS,
  settings: [...BASE_LAYERS, 'purchases'],
  rules: [...BASE_LAYERS, 'purchases'],
  archives: [...BASE_LAYERS, 'purchases', 'settings', 'staging', 'rules'],
  services: [...BASE_LAYERS, ...FEATURE_LAYERS],
  ui: ['common'],
  screens: ['common', 'platform', 'zip', ...FEATURE_LAYERS, 'services', 'ui'],
  app: ['screens'],
};

const DEVICE_LIBRARIES = {
  group: [
    'expo-clipboard',
    'expo-crypto',
    'expo-document-picker',
    'expo-drag-drop-content-view',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-notifications',
    'expo-sharing',
    'expo-video-thumbnails',
    'react-native-background-actions',
    'react-native-haptic-feedback',
    'react-native-zip-archive',
  ],
  message: 'Only src/device imports this library. Use its interface in src/platform.',
};

const FRAMEWORK_LIBRARIES = {
  regex: '^(react|expo|valtio|@nozbe|@expo)',
  message: 'src/zip and src/common import no React, Expo or WatermelonDB.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', '**/expo-env.d.ts']),
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@/',
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev,bench,plugins}/**/*.{ts,tsx}', 'index.ts', 'app.config.ts'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // react-native-svg's types mark a rectangle's own `x` and `y` as deprecated transform props.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
            ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
              target: `./src/${layer}`,
              from: './src',
              except: [layer, ...allowedLayers].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        {
          property: 'throwIfAborted',
          message: "React Native's AbortSignal lacks this method. Use throwIfCancelled.",
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES] }] },
  },
  {
    files: ['src/{zip,common}/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES, FRAMEWORK_LIBRARIES] }],
    },
  },
  {
    files: ['**/*.js', 'test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
);
