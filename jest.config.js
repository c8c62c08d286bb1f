const preset = require('@react-native/jest-preset/jest-preset')

// These ship as ES modules or as untranspiled React Native source.
const PACKAGES_TO_TRANSFORM = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  '@shopify/flash-list',
  'react-error-boundary',
  'rettime',
  'until-async',
  '@open-draft',
  '@litertjs/[^/]+/dist'
]

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{rules,src,test/acceptance}/**/*.spec.{js,jsx}'],
  transform: { ...preset.transform, '^.+\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/jestSetup.js'],
  // With a cold cache, the first test to render a screen waits while React Native is compiled.
  testTimeout: 120_000
}
