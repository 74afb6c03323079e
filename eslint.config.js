const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'server/test/**', 'e2e/**'];

const MISSING_ON_PHONE = 'Hermes or React Native lacks it; see docs/phone.md.';

/** The DOM types and the libraries' types declare these, and Chromium and Node implement them. */
const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'localStorage', 'location', 'navigator', 'window'].map(
      (name) => ({ name, message: MISSING_ON_PHONE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      { object: 'signal', property: 'reason' },
      { property: 'formatRange' },
      { property: 'formatToParts' },
      { property: 'throwIfAborted' },
      { property: 'toSorted' },
    ].map((restriction) => ({ ...restriction, message: MISSING_ON_PHONE })),
  ],
};

/** Forbids imports of `dev/` and of the given `src/` layers from the production code in `files`. */
function restrictImports(files, forbiddenLayers) {
  const patterns = [
    { group: ['**/dev/**'], message: 'Production code must not import from dev/.' },
    ...forbiddenLayers.map((layer) => ({
      group: [`@/${layer}`, `@/${layer}/**`],
      message: `src/${layer} is a higher layer; see docs/architecture.md.`,
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'ios',
    'android',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    // tsc reports the same errors, and these rules parse every imported module again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['app/**', 'src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: PHONE_RUNTIME_RULES,
  },
  restrictImports(['index.ts', 'app/**', 'src/**', 'packages/**', 'server/src/**'], []),
  restrictImports(['src/{services,store}/**'], ['components', 'hooks']),
  restrictImports(['src/{api,database,platform}/**'], ['components', 'hooks', 'services', 'store']),
]);
