const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The directories of `src/`. Each may import only those listed after it. */
const LAYERS = [
  'app',
  'root',
  'features',
  'state',
  'faces',
  'ui',
  'i18n',
  'device',
  'storage',
  'services',
  'reports',
  'graphics',
  'domain',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
    message: `src/${layer} may import only lower layers.`,
  })),
  ...readdirSync('src/features').map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'Features must not import each other.',
  })),
  {
    target: LAYERS.filter((layer) => layer !== 'device').map((layer) => `src/${layer}`),
    from: ['src/device', 'modules'],
    message: 'Only the entry points import src/device.',
  },
  {
    target: ['src/features', 'src/faces', 'src/ui'],
    from: 'src/storage',
    message: 'Access storage through src/state.',
  },
  { target: 'src', from: ['dev', 'test'], message: 'src must not import dev or test.' },
];

const unsupportedHermesProperties = [
  { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
  { object: 'Array', property: 'fromAsync', message: 'Hermes lacks Array.fromAsync.' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property, message: `Hermes lacks Intl.${property}.` }),
  ),
];
const deviceOnlyProperties = [
  { object: 'Date', property: 'now', message: 'Use TimeSource.' },
  { object: 'performance', property: 'now', message: 'Use TimeSource.' },
  { object: 'Math', property: 'random', message: 'Use Services.createId.' },
];
const unsupportedGlobals = ['Temporal', 'window', 'document', 'navigator', 'localStorage'];

const restrictedSyntax = [
  { selector: 'ExportAllDeclaration', message: 'Barrel files are not allowed.' },
  { selector: 'Identifier[name="__DEV__"]', message: 'The entry point selects services.' },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Browser-specific code belongs in dev/.',
  },
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
    message: 'Use TimeSource.',
  },
  {
    selector:
      'JSXAttribute[name.name=/^(aria-label|accessibility(Label|Hint)|label|title|placeholder)$/] > Literal',
    message: 'User-visible text must come from i18next.',
  },
];
const rootIconImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'screenshots', 'test-results', '.cache', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // tsc reports the same errors without parsing each dependency again.
    rules: { 'import/namespace': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|ttf|wav|png)$'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', ...unsupportedGlobals, 'fetch'],
      'no-restricted-imports': ['error', { paths: [rootIconImport] }],
      'no-restricted-properties': [
        'error',
        ...unsupportedHermesProperties,
        ...deviceOnlyProperties,
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/device/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...unsupportedGlobals],
      'no-restricted-properties': ['error', ...unsupportedHermesProperties],
    },
  },
  {
    files: ['src/{domain,graphics,reports,storage}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(react|expo)($|[-/])', message: 'This layer is pure TypeScript.' }],
        },
      ],
    },
  },
]);
