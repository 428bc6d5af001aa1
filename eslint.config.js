const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** For each directory of src/, the directories that it must not import. */
const forbiddenImports = {
  domain: [
    'services',
    'state',
    'theme',
    'components',
    'rendering',
    'features',
    'screens',
    'navigation',
  ],
  theme: ['services', 'state', 'components', 'rendering', 'features', 'screens', 'navigation'],
  services: ['state', 'theme', 'components', 'rendering', 'features', 'screens', 'navigation'],
  state: ['components', 'rendering', 'features', 'screens', 'navigation'],
  components: ['state', 'rendering', 'features', 'screens', 'navigation'],
  rendering: ['state', 'features', 'screens', 'navigation'],
  features: ['screens', 'navigation'],
  screens: ['navigation'],
};

const layerZones = Object.entries(forbiddenImports).flatMap(([target, sources]) =>
  sources.map((source) => ({
    target: `./src/${target}`,
    from: `./src/${source}`,
    except: source === 'navigation' ? ['./routes.ts'] : [],
  })),
);

const hermesMessage = 'Hermes does not implement this.';
const missingHermesProperties = [
  { property: 'toSorted', message: hermesMessage },
  { object: 'Object', property: 'groupBy', message: hermesMessage },
  { object: 'Map', property: 'groupBy', message: hermesMessage },
];
const clockMessage = 'Take the time as a parameter or from the Clock service.';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'ios', 'android', '**/*.generated.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // Inside dev/, which has its own package.json, the aliases would count as external.
      'import/internal-regex': '^@(assets|dev|test)?/',
    },
    rules: {
      // The compiler reports these four, and each parses every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'Temporal', 'WebAssembly', 'document'],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties,
        { object: 'Date', property: 'now', message: clockMessage },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: clockMessage,
        },
      ],
    },
  },
  {
    files: ['src/services/clock.ts'],
    rules: { 'no-restricted-properties': ['error', ...missingHermesProperties] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(@?react|@?expo|three)', message: 'domain/ is pure TypeScript.' }],
        },
      ],
    },
  },
]);
