import js from '@eslint/js'
import importPlugin from 'eslint-plugin-import'
import jsxA11y from 'eslint-plugin-jsx-a11y'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

const REACT_FILES = ['packages/{app,platform}/**/*.js', 'dev/app/**/*.js']

// The workspace packages that each package's source may import.
const ALLOWED_IMPORTS = {
  core: [],
  protocol: ['core'],
  backend: ['protocol', 'core'],
  room: ['protocol', 'core'],
  platform: ['protocol', 'core'],
  app: ['platform', 'protocol', 'core'],
}

const FEATURE_INTERNALS_PATTERN = {
  regex: '^\\.\\./[\\w-]+/(?!index\\.js$)',
  message: 'Import another backend feature through its index.js.',
}

function buildLayerConfig([name, allowedNames]) {
  const patterns = [
    {
      regex: `^@demitasse/(?!(${allowedNames.join('|')})(/|$))`,
      message: `${name} may import only [${allowedNames}].`,
    },
    {
      regex: '^(\\.\\./|@/)+(dev|test|bench)/',
      message: 'Source must not import dev/, test/ or bench/.',
    },
    ...(name === 'backend' ? [FEATURE_INTERNALS_PATTERN] : []),
  ]
  return {
    files: [`packages/${name}/**/*.js`],
    ignores: ['**/test/**'],
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        alias: { map: [['@', './packages/app']], extensions: ['.js', '.web.js'] },
      },
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
  },
  { ignores: ['packages/{core,protocol,room}/src/**'], languageOptions: { globals: globals.node } },
  { files: ['packages/{core,protocol}/src/**'], languageOptions: { globals: { URL: 'readonly' } } },
  {
    files: [
      'packages/room/src/**/*.js',
      '**/*.web.js',
      'test/{audit,e2e,relay}/**/*.js',
      'bench/suites/*.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  ...[
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
    { settings: { react: { version: 'detect' } }, rules: { 'react/prop-types': 'off' } },
  ].map((config) => ({ ...config, files: REACT_FILES })),
  { ...jsxA11y.flatConfigs.recommended, files: ['**/*.web.js'] },
  { files: ['packages/app/test/**/*.js'], languageOptions: { globals: globals.jest } },
  ...Object.entries(ALLOWED_IMPORTS).map(buildLayerConfig),
]
