import vitest from '@vitest/eslint-plugin';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import jest from 'eslint-plugin-jest';
import accessibility from 'eslint-plugin-jsx-a11y';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];

// Node and Chromium have these, so no test would notice that Hermes lacks them.
const MISSING_ON_HERMES = [
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not provide it.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{ios,android}', 'e2e/{test-results,playwright-report}']),

  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    extends: [expo],
    rules: {
      // TypeScript checks imports, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },

  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },

  {
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': [
        'error',
        { name: 'EventSource', message: 'Hermes does not provide it.' },
        { name: '__DEV__', message: 'The dev entry point passes stand-ins in.' },
      ],
    },
  },

  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/ui/text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use Text from src/ui/text.' },
        { name: 'phosphor-react-native', message: 'Import icons singly; the barrel adds megabytes.' },
      ],
    },
  },

  {
    files: ['apps/mobile/src/**/*.tsx'],
    plugins: { 'jsx-a11y': accessibility },
    // The plugin checks HTML elements, so each control is mapped to its closest one.
    settings: {
      'jsx-a11y': {
        components: { Pressable: 'button', Touchable: 'button', TextInput: 'input' },
      },
    },
    rules: {
      // TypeScript accepts any attribute with a hyphen, a misspelled one too.
      'jsx-a11y/aria-props': 'error',
      'jsx-a11y/aria-proptypes': 'error',
      'jsx-a11y/control-has-associated-label': ['error', { depth: 5 }],
      'jsx-a11y/role-has-required-aria-props': 'error',
    },
  },

  {
    files: ['**/*.{js,mjs,cjs}'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  {
    files: TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'fc.assert returns a promise; without await the test checks nothing.',
        },
      ],
    },
  },
  { files: ['{packages/domain,apps/server}/test/**/*.test.ts'], extends: [vitest.configs.recommended] },
  {
    files: ['apps/mobile/test/**/*.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error' },
  },

  prettier,
);
