import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

export default [
  ...neostandard({ ignores: resolveIgnoresFromGitignore() }),
  {
    files: ['**/*.jsx', 'src/**/*.js'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
      'react/no-multi-comp': 'error'
    }
  },
  {
    files: ['{rules,src,test/acceptance}/**/*.spec.{js,jsx}', 'test/{acceptance,support}/**'],
    languageOptions: { globals: globals.jest }
  }
]
