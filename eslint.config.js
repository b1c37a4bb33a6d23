const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FEATURES = [
  'search',
  'garage',
  'parts',
  'offers',
  'location',
  'quotes',
  'favourites',
  'settings',
  'navigation',
].map((feature) => `src/ui/${feature}`);

/** The app's layers, outermost first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app'],
  FEATURES,
  ['src/ui/components', 'src/ui/illustrations'],
  ['src/hooks'],
  ['src/providers'],
  ['src/machines', 'src/services', 'src/i18n'],
  ['src/core'],
];
const APP_ONLY = LAYERS.slice(0, -1).flat();
const UNSHIPPED = ['dev', 'test', 'bench', 'server/test'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['index.tsx', 'app', 'src'], from: ['server', ...UNSHIPPED] },
  { target: 'server/src', from: [...APP_ONLY, ...UNSHIPPED] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.data', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{app,src,server/src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-imports': [
        'error',
        { name: 'lodash', message: 'Import lodash/<function>: the barrel is bundled whole.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.6 MB of bytecode.',
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{app,src,server/src,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['lodash'], patterns: ['react*', 'expo*', '@expo/*', 'node:*'] },
      ],
    },
  },
]);
