const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['*.ts', '{app,src,dev,scripts,plugins}/**/*.{ts,tsx}'];
const PRODUCTION_FILES = ['index.ts', '{app,src}/**/*.{ts,tsx}'];

/** Imports point one way: app → features → entities → shared. */
const importZones = [
  { target: ['./index.ts', './app', './src'], from: ['./dev', './test', './e2e', './scripts'] },
  { target: './src', from: './app' },
  { target: ['./app', './src/features', './src/entities', './src/shared'], from: './src/device' },
  { target: ['./src/entities', './src/shared', './src/device'], from: './src/features' },
  { target: ['./src/shared', './src/device'], from: './src/entities' },
  ...readdirSync('src/features').map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`],
  })),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'coverage'] },
  expoConfig,
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator first.',
        },
      ],
    },
  },
  {
    files: ['src/**/model/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*', '**/ui/*', '**/store/*'],
              message: 'Scripts run model/ files under Node, without React or React Native.',
            },
          ],
        },
      ],
    },
  },
  { files: ['test/**'], extends: [jestPlugin.configs['flat/recommended']] },
]);
