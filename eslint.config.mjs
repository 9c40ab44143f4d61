import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readFileSync } from 'node:fs';
import typescriptEslint from 'typescript-eslint';

const { dependencies } = JSON.parse(
  readFileSync(new URL('package.json', import.meta.url), 'utf8'),
);

/** React Native libraries that also run in the preview and in Jest, so screens may import them. */
const PORTABLE_LIBRARIES = [
  'react-native',
  'react-native-chart-kit',
  'react-native-dropdown-picker',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-toast-message',
  '@react-native-vector-icons/ionicons',
];

const nativeLibraryPattern = {
  group: Object.keys(dependencies).filter(
    name =>
      /react-native|op-sqlite/.test(name) && !PORTABLE_LIBRARIES.includes(name),
  ),
  message:
    'Only src/platform/native/ imports a native-only library. Use usePlatform().',
};

const nativeAdapterPattern = {
  regex: '(^|/)platform/native(/|$)|^\\./native(/|$)',
  message: 'Only index.js imports the native adapters.',
};

const toolingPattern = {
  regex: '^(\\.\\./)+(dev|test|server|bench)/',
  message: 'The app must not import from dev/, test/, server/ or bench/.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

/** From a file `depth` directories inside its feature, `depth + 1` steps up is src/features/. */
function createFeatureBoundary(depth) {
  return {
    files: [`src/features/*/${'*/'.repeat(depth)}*.{ts,tsx}`],
    rules: restrictImports(
      nativeLibraryPattern,
      nativeAdapterPattern,
      toolingPattern,
      {
        regex: `^(\\.\\./){${depth + 1}}[^./]+/`,
        message: 'Use another feature only through its index.ts.',
      },
    ),
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    '**/dist',
    '**/.cache',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  // The project has no Flow code.
  reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      // The type checker reports undefined names.
      'no-undef': 'off',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports(
        nativeLibraryPattern,
        nativeAdapterPattern,
        toolingPattern,
      ),
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'no-console': 'error',
    },
  },
  [0, 1, 2, 3].map(createFeatureBoundary),
  { files: ['src/platform/native/**'], rules: restrictImports(toolingPattern) },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
      'no-restricted-imports': 'off',
    },
  },
);
