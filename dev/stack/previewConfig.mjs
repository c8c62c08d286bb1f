import { readFileSync } from 'node:fs'
import { Agent } from 'node:https'
import { fileURLToPath } from 'node:url'

import { LOOPBACK } from './ports.mjs'

const SERVER_PROXY_PATH = '/dev-server'
// Libraries bring their own web files. Adit has none.
const EXTENSIONS = ['.web.js', '.js', '.jsx', '.mjs', '.json']

const inDev = (name) => fileURLToPath(new URL(`../${name}`, import.meta.url))

/** Passes requests to the one dev server, whose certificate it checks against the local authority. */
const proxyTo = (serverAddress, certificate) => ({
  target: serverAddress,
  changeOrigin: true,
  agent: new Agent({ ca: readFileSync(certificate.authorityFile), family: 4 }),
  rewrite: (path) => path.slice(SERVER_PROXY_PATH.length),
  // A phone gets no answer at all from a server that is down.
  configure: (proxy) => proxy.on('error', (_error, _request, response) => response.destroy())
})

/** Vite's settings for the preview, whether it is served live or built for a test. */
export const previewConfig = ({ serverAddress, certificate, port }) => ({
  configFile: false,
  root: inDev(''),
  appType: 'mpa',
  mode: 'development',
  logLevel: 'warn',
  clearScreen: false,
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
    'import.meta.env.SERVER_ADDRESS': JSON.stringify(serverAddress),
    'import.meta.env.SERVER_PROXY_PATH': JSON.stringify(SERVER_PROXY_PATH)
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: {
    // A library that Vite meets only later makes it reload the page.
    entries: ['*.html', 'preview/__fixtures__/rig.jsx'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions: EXTENSIONS } }
  },
  server: {
    host: LOOPBACK,
    port,
    strictPort: true,
    proxy: { [`${SERVER_PROXY_PATH}/`]: proxyTo(serverAddress, certificate) }
  },
  preview: { port },
  build: {
    minify: false,
    rolldownOptions: { input: [inDev('index.html'), inDev('phone.html')], moduleTypes: { '.js': 'jsx' } }
  }
})
