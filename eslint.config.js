const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each directory of src/ and the other directories that it may import. */
const ALLOWED_IMPORTS = {
  models: [],
  domain: ['models'],
  services: ['models'],
  theme: ['models'],
  i18n: ['models', 'domain'],
  reports: ['models', 'domain', 'services', 'i18n', 'theme'],
  infrastructure: ['models', 'domain', 'services'],
  redux: ['models', 'domain', 'services'],
  hooks: ['models', 'domain', 'services', 'i18n', 'theme', 'redux', 'components'],
  components: ['models', 'domain', 'services', 'i18n', 'theme', 'redux', 'hooks'],
  pages: [
    'models',
    'domain',
    'services',
    'i18n',
    'theme',
    'redux',
    'hooks',
    'components',
    'reports',
  ],
  routes: ['models', 'services', 'i18n', 'theme', 'redux', 'hooks', 'components', 'pages'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers],
}));

const pageZones = require('node:fs')
  .readdirSync(`${__dirname}/src/pages`)
  .map((page) => ({ target: `./src/pages/${page}`, from: './src/pages', except: [page] }));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
];

const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(title|subtitle|label|message|placeholder|hint|aria-label|accessibility(Label|Hint))$/]';
const TEXT_EXPRESSION = `:matches(JSXElement, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const WORD_LITERAL = 'Literal[value=type(string)][value=/[a-z]/i]';

/** What i18next/no-literal-string, which checks only plain JSX text, does not report. */
const UNTRANSLATED_TEXT_SELECTORS = [
  `${TEXT_ATTRIBUTE} > ${WORD_LITERAL}`,
  `${TEXT_EXPRESSION} > ${WORD_LITERAL}`,
  `${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression) > ${WORD_LITERAL}`,
  `${TEXT_EXPRESSION} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]`,
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.mts'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...pageZones,
            { target: './src/*.tsx', from: './src/infrastructure' },
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
          ],
        },
      ],
      'i18next/no-literal-string': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'location'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes does not provide it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
          message: 'Use the Start or End property, which follows the layout direction.',
        },
        ...UNTRANSLATED_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Translate user-facing text with t().',
        })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['iconsax-react-nativejs', 'date-fns', 'date-fns/locale'].map((name) => ({
            name,
            message: 'Import the single module: Metro bundles the whole barrel.',
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
]);
