// The app's own face model, run in Node by LiteRT's WebAssembly build.
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { compileFunction } from 'node:vm'

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core'

import { FACE_INPUT_SIZE, inspectFrame } from '../../src/face'

const MODEL_FILE = path.join(__dirname, '../../assets/models/face128.tflite')
const WASM_FOLDER = path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm')

// The script is CommonJS inside a package of ES modules, so neither `require` nor `import` can load it.
function importWasmLoader (file) {
  const runScript = compileFunction(`${readFileSync(file, 'utf8')}\nreturn ModuleFactory`, ['require', '__dirname'])
  globalThis.self.ModuleFactory = runScript(require, WASM_FOLDER)
}

function printIfError (line) {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line)
}

// LiteRT starts as it would in a web worker, so it borrows a worker's globals.
// Its warning that Node has no GPU is muted.
async function startLiteRt () {
  const { self, importScripts, console } = globalThis
  Object.assign(globalThis, {
    self: { Module: { printErr: printIfError } },
    importScripts: importWasmLoader,
    console: { ...console, warn () {} }
  })
  try {
    await loadLiteRt(WASM_FOLDER)
  } finally {
    Object.assign(globalThis, { self, importScripts, console })
  }
}

/** Call once in a process. Its `runModel` and `readFrame` are the phone's, but answer promises. */
export async function loadFaceModel () {
  await startLiteRt()
  const model = await loadAndCompile(new Uint8Array(readFileSync(MODEL_FILE)), { accelerator: 'wasm' })

  async function runModel (input) {
    const tensor = new Tensor(input, [1, FACE_INPUT_SIZE, FACE_INPUT_SIZE, 3])
    const [output] = await model.run(tensor)
    const vector = Array.from(output.toTypedArray())
    tensor.delete()
    output.delete()
    return vector
  }

  async function readFrame (frame, faces) {
    const { reading, input } = inspectFrame(frame, faces)
    return { ...reading, vector: input && await runModel(input) }
  }

  return { runModel, readFrame }
}
