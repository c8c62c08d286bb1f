// The app's own face model, run by LiteRT's WebAssembly build. Importing this file loads it.

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core'
import loaderUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url'
import wasmUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url'

import modelUrl from '../../../assets/models/face128.tflite?url'
import { FACE_INPUT_SIZE } from '../../../src/face'

// Emscripten's settings. LiteRT writes its notices to standard error, which would show them as errors.
window.Module = { locateFile: () => wasmUrl, printErr: console.debug }
await loadLiteRt(new URL(loaderUrl, location.href).pathname)
const model = await loadAndCompile(modelUrl, { accelerator: 'wasm' })

export async function runModel (input) {
  const tensors = [new Tensor(input, [1, FACE_INPUT_SIZE, FACE_INPUT_SIZE, 3])]
  const outputs = await model.run(tensors)
  const vector = Array.from(outputs[0].toTypedArray())
  for (const tensor of [...tensors, ...outputs]) tensor.delete()
  return vector
}
