const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}', 'e2e/**'];

/** A layer imports only from its own directory and from later layers. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['shared'],
  ['sync', 'pdf'],
  ['database'],
  ['api', 'adapters'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) => ({
    target: `./src/${directory}`,
    from: [
      ...LAYERS.slice(0, layerIndex + 1)
        .flat()
        .filter((other) => other !== directory)
        .map((other) => `./src/${other}`),
      './src/App.tsx',
    ],
  })),
);

const featureZones = readdirSync(join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Move code that two features need to a later layer.',
}));

const shippedCodeZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './server', './e2e', './benchmarks'],
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'assets', 'test-results', 'src/domain/apiTypes.d.ts']),
  expoConfig,
  {
    rules: {
      // tsc checks imported names, and these rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, shippedCodeZone] }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '**/i18n', '**/i18n/*'] }],
    },
  },
]);
