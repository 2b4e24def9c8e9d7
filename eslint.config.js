const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const SHARED = ['constants', 'config', 'utils', 'assets', 'locales'];
const LAYERS = ['engine', 'services', 'modules', 'store', 'context', 'components', 'hooks', 'app'];
const UNSHIPPED = ['dev', 'test', 'scripts'];

/** What each layer may import, besides itself and the shared folders. */
const MAY_IMPORT = {
  ...Object.fromEntries(SHARED.map((folder) => [folder, []])),
  engine: [],
  modules: ['engine'],
  services: ['engine', 'modules'],
  store: ['engine', 'services'],
  context: [],
  components: ['engine', 'context'],
  hooks: ['store', 'engine', 'components', 'context'],
  app: ['store', 'engine', 'components', 'context', 'hooks'],
};

const zones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: [...LAYERS, ...UNSHIPPED]
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => `./${other}`),
}));

const typesOnly = (layers, source) => ({
  files: layers.map((layer) => `${layer}/**/*.{ts,tsx}`),
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [`**/${source}`, `**/${source}/**`],
            allowTypeImports: true,
            message: `Only types may come from ${source}/ here.`,
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.venv/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: './index.ts', from: UNSHIPPED.map((folder) => `./${folder}`) }] },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  typesOnly(['services', 'modules', 'components'], 'engine'),
  typesOnly(['store'], 'services'),
  {
    files: ['{app,components,hooks}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', '.*[hH]int', 'placeholder', 'message', 'caption', 'text'],
          },
        },
      ],
    },
  },
]);
