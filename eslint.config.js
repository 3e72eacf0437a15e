import js from '@eslint/js'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

/** What each part of the product may import beside #protocol. Its tests may import any. */
const IMPORTS = {
  protocol: [],
  app: [],
  server: [],
  agent: [],
  lab: ['agent'],
  bin: ['server', 'lab']
}
const FOLDERS = [...Object.keys(IMPORTS), 'tests', 'bench', 'scripts']

function limitImports([folder, allowed]) {
  const others = FOLDERS.filter((each) => !allowed.includes(each))
  const pattern = {
    regex: `^(\\.\\./)+(${others.join('|')})/`,
    message: 'docs/architecture.md lists what each folder may import.'
  }
  return {
    files: [`${folder}/**`],
    ignores: [`${folder}/test/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] }
  }
}

export default [
  { ignores: ['**/dist/', '.cache/', '.data/', 'app/ios/', 'app/android/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', { max: 400, skipBlankLines: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error'
    }
  },
  {
    ignores: ['app/src/**', 'protocol/**'],
    languageOptions: { globals: globals.node }
  },
  {
    files: ['protocol/**'],
    languageOptions: { globals: globals['shared-node-browser'] }
  },
  ...Object.entries(IMPORTS).map(limitImports),
  {
    files: ['tests/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: ['app/**'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: 'readonly', require: 'readonly' }
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    files: [
      'app/**/__tests__/**',
      'app/jest.setup.js',
      'app/src/test-utils.js'
    ],
    languageOptions: { globals: { ...globals.jest, ...globals.node } }
  }
]
