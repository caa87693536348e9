import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests/support)/',
  message: 'Product code must not import dev/ or tests/. The dev entry point injects stand-ins.',
};
const FIREBASE_IMPORTS = {
  regex: '^@?firebase',
  message: 'Import firebase/* only in src/services/firebase.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(@notifee/|@bam.tech/|@sayem314/|@react-native-(community|documents|async-storage)/|' +
    'react-native-(blob-util|config|image-picker|localize|pdf|permissions|share|video|webview)$)',
  message: 'Import native-only modules only in src/services/native.',
};
const ADAPTER_IMPORTS = {
  regex: '/services/native(/|$)',
  message: 'Read native adapters from useServices().',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'Import the single module: Metro does not tree-shake.',
};

function restrictLayers(...layerNames) {
  return {
    regex: `^\\.\\./(\\.\\./)*(${layerNames.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports run one way: screens, hooks and components, stores, services, domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, BARREL_IMPORTS, ...patterns] },
      ],
    },
  };
}

const APP_PATTERNS = [FIREBASE_IMPORTS, NATIVE_IMPORTS, ADAPTER_IMPORTS];
const ABOVE_SERVICES = restrictLayers('screens', 'components', 'hooks', 'store', 'navigation');

export default defineConfig(
  globalIgnores(['android', 'ios', '**/lib', '**/dist', '**/.cache', '.dev-data', 'test-results']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**', 'domain/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Product code must not check for the web platform.',
        },
      ],
    },
  },
  restrictImports(['src/**'], APP_PATTERNS),
  restrictImports(
    ['src/components/**', 'src/hooks/**'],
    [...APP_PATTERNS, restrictLayers('screens')],
  ),
  restrictImports(
    ['src/store/**'],
    [...APP_PATTERNS, restrictLayers('screens', 'components', 'hooks', 'navigation')],
  ),
  restrictImports(['src/services/**'], [FIREBASE_IMPORTS, NATIVE_IMPORTS, ABOVE_SERVICES]),
  restrictImports(['src/services/firebase/**'], [NATIVE_IMPORTS, ABOVE_SERVICES]),
  restrictImports(['src/services/native/**'], [FIREBASE_IMPORTS, ABOVE_SERVICES]),
  restrictImports(
    ['functions/**'],
    [{ regex: '^react|/src/', message: 'Functions import only the domain and the server SDKs.' }],
  ),
  restrictImports(
    ['domain/**'],
    [{ regex: '^(react|@?firebase|node:)|/src/', message: 'The domain performs no I/O.' }],
  ),
);
