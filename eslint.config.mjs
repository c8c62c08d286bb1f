import { builtinModules } from 'node:module'

import esX from 'eslint-plugin-es-x'
import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

const SPECS = '**/*.spec.{js,jsx}'

// Tests run on Node and the preview in Chromium, and both have far more than a phone. These lists are those of
// React Native 0.86 and its Hermes (250829098.0.17): look through them again after an upgrade.
const PHONE_HOST_GLOBALS = [
  'AbortController', 'AbortSignal', 'Blob', 'CustomEvent', 'Event', 'EventTarget', 'File', 'FormData', 'Headers',
  'Request', 'Response', 'TextEncoder', 'URL', 'URLSearchParams', 'WebSocket', 'atob', 'btoa', 'clearImmediate',
  'clearInterval', 'clearTimeout', 'console', 'fetch', 'performance', 'queueMicrotask', 'require', 'setImmediate',
  'setInterval', 'setTimeout'
]

const NOT_ON_THE_PHONE = 'The phone does not have it.'

const MISSING_GLOBALS = [
  ...[...Object.keys(globals.node), 'Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'document', 'window']
    .filter(name => !PHONE_HOST_GLOBALS.includes(name))
    .map(name => ({ name, message: NOT_ON_THE_PHONE })),
  { name: 'URL', message: "React Native's URL accepts any text and normalises nothing." }
]

const MISSING_PROPERTIES = [
  ...['abort', 'any', 'timeout'].map(property => ({ object: 'AbortSignal', property })),
  { object: 'Response', property: 'json' },
  { object: 'signal', property: 'reason' },
  { object: 'Uint8Array', allowProperties: ['BYTES_PER_ELEMENT', 'from', 'of'] },
  ...['getOrInsert', 'getOrInsertComputed', 'getReader', 'throwIfAborted', 'toBase64', 'toHex', 'unref']
    .map(property => ({ property }))
].map(restriction => ({ ...restriction, message: NOT_ON_THE_PHONE }))

const MISSING_FEATURES = [
  'array-fromasync', 'array-prototype-tosorted', 'arraybuffer-prototype-transfer',
  'dataview-prototype-getfloat16-setfloat16', 'intl-datetimeformat-prototype-formatrange', 'intl-displaynames',
  'intl-durationformat', 'intl-listformat', 'intl-locale', 'intl-pluralrules', 'intl-relativetimeformat',
  'intl-segmenter', 'intl-supportedvaluesof', 'map-groupby', 'math-f16round', 'object-groupby',
  'regexp-duplicate-named-capturing-groups', 'regexp-escape', 'regexp-modifiers', 'regexp-v-flag'
]

const ITERATOR = ':matches([object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0], ' +
  '[object.callee.property.name="matchAll"])'

const PHONE_SYNTAX = [
  {
    selector: `MemberExpression${ITERATOR}[property.name!="next"]`,
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.'
  },
  {
    selector: ':matches(BinaryExpression[left.property.name="OS"][right.value="web"], ' +
      'CallExpression[callee.object.name="Platform"] Property[key.name="web"])',
    message: 'The app does not ask whether it runs in a browser. Hand in what differs with the device.'
  }
]

const NO_FETCH = { name: 'fetch', message: 'Only the store talks to the server, through the device that it is handed.' }

const NO_CLOCK = {
  selector: ':matches(NewExpression[callee.name="Date"][arguments.length=0], ' +
    'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"])',
  message: 'A rule reads no clock. Take the time as an argument.'
}

const NATIVE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*', '@react-native-community/*', '@sayem314/*', 'react-native-fast-tflite',
    'react-native-geolocation-service', 'react-native-keychain', 'react-native-nitro-*', 'react-native-permissions',
    'react-native-quick-*', 'react-native-signature-canvas', 'react-native-vision-camera*', 'react-native-webview',
    'react-native-worklets'
  ],
  message: 'Native libraries stay in src/device/. Use the device that is handed in.'
}

const folders = (names, message) => ({
  regex: `^\\.\\.?/(.*/)?(${names.join('|')})(/|$)`,
  caseSensitive: true,
  message
})
const TOOLING = folders(['bench', 'dev', 'test'], 'What ships must work with the tooling deleted.')
const SERVER = folders(['server'], 'Phone and server share only @adit/rules.')
const APP = folders(['src'], 'Phone and server share only @adit/rules.')
const PHONE_DEVICE = folders(['device'], 'Only index.js imports src/device/. Use the device that is handed in.')
const PLATFORMS = {
  regex: `^(node:|react|(${builtinModules.join('|')})$)`,
  message: 'A rule is a plain function that runs on both the phone and the server.'
}

const mayNotImport = (files, ...patterns) => ({
  files,
  ignores: [SPECS],
  rules: { 'no-restricted-imports': ['error', { patterns }] }
})

const restrictGlobals = restricted => ['error', { globals: restricted, checkGlobalObject: true }]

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
      'react-native/no-color-literals': 'error'
    }
  },
  {
    files: ['**/*.jsx'],
    rules: { 'react/no-multi-comp': 'error' }
  },
  {
    files: ['{rules,src,test/acceptance}/**/*.spec.{js,jsx}', 'test/{acceptance,support}/**'],
    languageOptions: { globals: globals.jest }
  },
  {
    files: ['dev/index.jsx', 'dev/preview/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser }
  },

  {
    files: ['index.js', '{rules,src}/**/*.{js,jsx}'],
    ignores: [SPECS],
    languageOptions: { globals: { __DEV__: false, cancelAnimationFrame: false, requestAnimationFrame: false } },
    plugins: { 'es-x': esX },
    // With no types to go by, a method is judged by its name alone.
    settings: { 'es-x': { aggressive: true } },
    rules: {
      ...Object.fromEntries(MISSING_FEATURES.map(feature => [`es-x/no-${feature}`, 'error'])),
      'no-restricted-globals': restrictGlobals([...MISSING_GLOBALS, NO_FETCH]),
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX]
    }
  },
  {
    files: ['src/device/**/*.{js,jsx}'],
    rules: { 'no-restricted-globals': restrictGlobals(MISSING_GLOBALS) }
  },
  {
    files: ['rules/**/*.js'],
    ignores: [SPECS],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_SYNTAX, NO_CLOCK] }
  },
  {
    files: ['{rules,server,src}/**/*.web.{js,jsx}'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: 'Stand-ins belong in dev/.' }] }
  },

  mayNotImport(['src/**/*.{js,jsx}'], TOOLING, SERVER, PHONE_DEVICE, NATIVE_LIBRARIES),
  mayNotImport(['index.js', 'src/device/**/*.{js,jsx}'], TOOLING, SERVER),
  mayNotImport(['rules/**/*.js'], TOOLING, SERVER, APP, PLATFORMS),
  mayNotImport(['server/**/*.js'], TOOLING, APP)
]
