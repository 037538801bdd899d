import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

// Each layer may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'context', 'store', 'services', 'domain']
const backwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./app/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./app/${above}`),
}))

// Each room of the domain may import only from those before it.
const ROOMS =
  `languages words amounts recipe history photos compare combine files editing cooking tries library importing
  print`.split(/\s+/)
const domainFolder = name => `./app/domain/${name}`
const outOfOrder = ROOMS.slice(0, -1).map((name, index) => ({
  target: domainFolder(name),
  from: ROOMS.slice(index + 1).map(domainFolder),
  message: 'That room comes later in ROOMS.',
}))
const pastTheFolders = {
  target: LAYERS.slice(0, -1).map(layer => `./app/${layer}`),
  from: './app/domain',
  except: ['./helpers.js', ...ROOMS.map(name => `./${name}/index.js`)],
  message: 'Import a part of the domain by its room.',
}

// Node has these, so no test would notice that a phone doesn't.
const missingInHermes = [
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(property => ({ object: 'Intl', property })),
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
  { property: 'toSorted' },
].map(entry => ({ ...entry, message: 'Hermes lacks this.' }))

const TESTS = ['**/*.test.js', 'test/**']

export default defineConfig([
  globalIgnores(['dist/', 'build/', 'ios/', 'android/', '.expo/', 'test-results/', '**/*.generated.js']),
  expo,
  {
    // Looking for cycles would otherwise parse every library, and the fonts.
    settings: { 'import/ignore': ['node_modules', '\\.generated\\.'] },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // This takes longer than all the other rules together.
      'import/no-cycle': [process.env.QUICK_TESTS ? 'off' : 'error', { ignoreExternal: true }],
      // These parse every dependency, which is slow, and a wrong name fails the tests anyway.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['App.js', 'app/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'max-lines': ['error', { max: 260, skipBlankLines: true, skipComments: true }],
      'import/no-restricted-paths': ['error', { zones: [...backwardImports, ...outOfOrder, pastTheFolders] }],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { property: 'localeCompare', message: 'Slow on phones: reuse one Intl.Collator.' },
        { object: 'Alert', property: 'alert', message: 'Does nothing on web: use ui.ask.' },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
    },
  },
  // A language's words stay in one file, however many lists there are.
  { files: ['app/domain/languages/*.js'], rules: { 'max-lines': 'off' } },
  {
    files: ['app/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*', 'expo*', '@expo*', 'mobx*'] }],
      // Explicit extensions let plain Node load the domain.
      'import/extensions': ['error', 'always', { ignorePackages: true }],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['*.cjs', '*.config.js', '{scripts,plugins,e2e,bench}/**'], languageOptions: { globals: globals.node } },
])
