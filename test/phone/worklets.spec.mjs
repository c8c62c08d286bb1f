import assert from 'node:assert/strict'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { describe, it } from 'node:test'

import { findWorkletFaults } from './worklets.mjs'

function faultsIn (camera, otherFiles = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'adit-worklets-'))
  for (const [name, code] of Object.entries({ camera, ...otherFiles })) {
    writeFileSync(path.join(folder, `${name}.js`), code)
  }
  const faults = findWorkletFaults(path.join(folder, 'camera.js'))
  rmSync(folder, { recursive: true })
  return faults.map(fault => fault.split(': ')[1])
}

const worklet = body => `export function onFrame (frame) { 'worklet'; ${body} }`
const PLAIN_ALIGN = 'export function align () {}'
const WORKLET_ALIGN = "export function align () { 'worklet' }"

describe('the worklet check', () => {
  it('passes a call to a worklet in another file', () => {
    assert.deepEqual(faultsIn(`import { align } from './face'; ${worklet('align()')}`, { face: WORKLET_ALIGN }), [])
  })

  it('finds a call to a plain function in the same file', () => {
    assert.deepEqual(faultsIn(`${PLAIN_ALIGN}; ${worklet('align()')}`), ['align is not a worklet'])
  })

  it('follows renamed and starred re-exports to a plain function', () => {
    const files = { face: "export { align as crop } from './all'", all: "export * from './own'", own: PLAIN_ALIGN }

    assert.deepEqual(faultsIn(`import { crop } from './face'; ${worklet('crop()')}`, files), ['crop is not a worklet'])
  })

  it('finds a plain function that is passed on instead of called', () => {
    assert.deepEqual(faultsIn(`${PLAIN_ALIGN}; ${worklet('frame.faces.map(align)')}`), ['align is not a worklet'])
  })

  it('finds a plain function inside a constant', () => {
    assert.deepEqual(faultsIn(`const by = { yuv: () => 1 }; ${worklet('by.yuv()')}`), ['by is not a worklet'])
  })

  it('finds a call into an ordinary library', () => {
    assert.deepEqual(faultsIn(`import { add } from 'date-fns'; ${worklet('add()')}`), ['add is not a worklet'])
  })

  it('finds a worklet that is used above its definition', () => {
    const faults = faultsIn(`${worklet('align()')}; ${WORKLET_ALIGN}`)

    assert.deepEqual(faults, ['align is defined below the worklet that uses it'])
  })

  it("finds a direct call to the screen's callback", () => {
    const faults = faultsIn("export const reader = onReading => () => { 'worklet'; onReading() }")

    assert.deepEqual(faults, ['onReading may not be a worklet'])
  })

  it('passes a plain function that is sent back to the app to be called', () => {
    const imports = "import { scheduleOnRN } from 'react-native-worklets'"

    assert.deepEqual(faultsIn(`${imports}; ${PLAIN_ALIGN}; ${worklet('scheduleOnRN(align)')}`), [])
  })
})
