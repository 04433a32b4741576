import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = ['App.js', 'index.js', 'src/**/*.js', 'test/screens/**/*.js'];

const TOOLING = ['dev', 'test', 'bench'];
const WAYS_IN = ['routes', 'controllers', 'middleware', 'sockets', 'jobs', 'scripts'];
const VIEWS = ['screens', 'navigation', 'components'];

/** Imports run one way: `files` may import nothing from these folders or packages. */
const layer = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: packages,
        patterns: [
          {
            regex: `^(\\.{1,2}/)+(${[...TOOLING, ...folders].join('|')})/`,
            message: 'This import runs against the layers in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const SQL_PACKAGES = ['pg', 'sql-template-tag'];

export default defineConfig([
  globalIgnores(['dist/', '.expo/', 'test-results/']),
  js.configs.recommended,
  { files: APP, extends: [expo] },
  { ignores: [...APP, 'common/**'], languageOptions: { globals: globals.nodeBuiltin } },
  { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/e2e/**', 'test/support/{browser,callPages,textFit}.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  layer(['common/**'], ['src', 'backend']),
  layer(['backend/**'], ['src'], SQL_PACKAGES),
  layer(['backend/services/**'], ['src', ...WAYS_IN], SQL_PACKAGES),
  layer([`backend/{${WAYS_IN}}/**`], ['src', 'queries'], SQL_PACKAGES),
  layer(['backend/{queries,adapters,utils,config}/**'], ['src', 'services', ...WAYS_IN]),
  layer(['App.js', 'index.js', 'src/**'], ['backend']),
  layer(['src/screens/**'], ['backend', 'services', 'navigation']),
  layer(['src/components/**'], ['backend', 'services', 'navigation', 'screens']),
  layer(['src/{hooks,stores}/**'], ['backend', ...VIEWS]),
  layer(['src/{services,utils,styles}/**'], ['backend', 'hooks', 'stores', ...VIEWS]),
]);
