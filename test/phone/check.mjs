// All that can be checked of the phone build without Xcode or the Android SDK.
import { spawnSync } from 'node:child_process'
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { findWorkletFaults } from './worklets.mjs'

const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe'
}[`${process.platform}-${process.arch}`]

process.chdir(path.join(import.meta.dirname, '../..'))
const scratch = mkdtempSync(path.join(tmpdir(), 'adit-phone-'))
process.on('exit', () => rmSync(scratch, { recursive: true }))

function failOn (faults) {
  if (faults.length === 0) return
  console.error(faults.join('\n'))
  process.exit(1)
}

function run (command, ...args) {
  const { status, stdout, stderr, error } = spawnSync(command, args, { encoding: 'utf8', maxBuffer: Infinity })
  if (status !== 0) failOn([error, stdout, stderr].filter(Boolean))
  return stdout
}

const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args)
const filesUnder = folder => readdirSync(folder, { recursive: true }).map(file => path.join(folder, file))
const readJson = file => JSON.parse(readFileSync(file, 'utf8'))

function checkWorklets () {
  run(process.execPath, '--test', 'test/phone/worklets.spec.mjs')
  failOn(filesUnder(path.resolve('src')).filter(file => /\.jsx?$/.test(file)).flatMap(findWorkletFaults))
}

// A native library that only another library asks for is installed and bundled, but not linked.
function checkLinking (platform) {
  const { dependencies } = JSON.parse(reactNative('config', '--platform', platform))
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms[platform]).map(({ root }) => root)
  const unlinked = Object.keys(readJson('package-lock.json').packages)
    .filter(folder => folder.includes('node_modules') && existsSync(path.join(folder, 'android/src')))
    .filter(folder => !linked.includes(path.resolve(folder)))
  failOn(unlinked.map(folder => `${folder} has native code that is not linked`))
}

function generateBindings (platform) {
  reactNative('codegen', '--platform', platform, '--outputPath', path.join(scratch, `${platform}-codegen`))
}

function bundle (platform, bundleFile) {
  const assets = path.join(scratch, `${platform}-assets`)
  reactNative('bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false',
    '--bundle-output', bundleFile, '--assets-dest', assets)
  if (!filesUnder(assets).some(file => file.endsWith('face128.tflite'))) failOn(['The face model is not in the bundle'])
}

function compile (bundleFile) {
  if (!HERMESC) return console.log('  skipped: Hermes has no compiler for this kind of computer')
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, '-O', '-w', '-emit-binary', '-out', `${bundleFile}.hbc`, bundleFile)
}

console.log('Worklets use only worklets')
checkWorklets()

for (const platform of ['android', 'ios']) {
  const bundleFile = path.join(scratch, `${platform}.bundle`)
  console.log(`${platform}: every native library is linked`)
  checkLinking(platform)
  console.log(`${platform}: native bindings are generated`)
  generateBindings(platform)
  console.log(`${platform}: the release bundle builds, with the face model`)
  bundle(platform, bundleFile)
  console.log(`${platform}: Hermes compiles it`)
  compile(bundleFile)
}
console.log('All phone checks passed')
