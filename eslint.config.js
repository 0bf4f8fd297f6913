const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A layer imports only from itself and from the rows below it.
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks', 'state'],
  ['services'],
  ['constants', 'locales'],
  ['domain'],
];

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const PHONE_FILES = ['index.ts', ...LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`)];

const HERMES_MESSAGE = 'Hermes lacks this API: it passes in Node and throws on a phone.';
const HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'globalThis', property: 'crypto' },
  ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const PREVIEW_MESSAGE = 'Production code has no development branch: pass it in from dev/.';
const PREVIEW_SYNTAX = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: PREVIEW_MESSAGE,
  },
];

const STYLE_SYNTAX = [
  {
    selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
    message: 'Use a colour from constants/theme.ts.',
  },
  {
    selector: 'Property[key.name=/^font(Size|Family)$/]',
    message: 'Use a variant of Text from components/ui.',
  },
];

const TEXT_ATTRIBUTE_SYNTAX = {
  selector:
    'JSXAttribute[name.name=/^(label|title|message|placeholder|accessibility(Label|Hint))$/] > Literal[value=/[a-z]{2}/]',
  message: 'Take text from locales/.',
};

function createLayerPolicy(layerTypes, index) {
  // Features are left out, so that one never imports another.
  const ownTypes = layerTypes.filter((type) => type !== 'features');
  return {
    from: { element: { types: layerTypes } },
    allow: { to: { element: { types: [...ownTypes, ...LAYERS.slice(index + 1).flat()] } } },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'dist',
    '**/.expo',
    'android',
    'ios',
    'dev/output',
    'dev/public',
    'functions/lib',
  ]),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      // The compiler checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: [...PHONE_FILES, 'functions/src/**'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'features', pattern: 'features/*', partialMatch: false },
        ...[...LAYERS.flat(), 'functions', 'dev', 'tests', 'benchmarks']
          .filter((type) => type !== 'features')
          .map((type) => ({ type, pattern: type, partialMatch: false })),
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            ...LAYERS.map(createLayerPolicy),
            {
              from: { element: { type: 'functions' } },
              allow: { to: { element: { types: ['domain', 'constants', 'locales'] } } },
            },
          ],
        },
      ],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-text-only', words: { exclude: [/^\P{L}+$/u, 'Etala'] } },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: '__DEV__', message: PREVIEW_MESSAGE },
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...PREVIEW_SYNTAX, ...STYLE_SYNTAX, TEXT_ATTRIBUTE_SYNTAX],
    },
  },
  {
    files: ['components/ui/**', 'constants/theme.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...PREVIEW_SYNTAX, TEXT_ATTRIBUTE_SYNTAX] },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, 'index.ts', 'services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase(/|$)', message: 'Only services/ calls Firebase.' }] },
      ],
    },
  },
  {
    files: ['services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react', message: 'services/ has no React.' },
        {
          name: 'firebase/firestore',
          message:
            'Use firebase/firestore/lite: the full SDK answers an offline query from its cache.',
        },
      ],
    },
  },
  {
    // These are rendered to HTML by Hono.
    files: ['functions/**/*.tsx'],
    rules: { 'react/no-unknown-property': 'off', 'react/jsx-key': 'off' },
  },
]);
