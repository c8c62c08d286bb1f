import { openHandset } from '../../../test/e2e/support/index.mjs'

/** A handset of a live stack, with rig.jsx loaded in it. */
export async function openRig (stack, test, choices) {
  const handset = await openHandset(stack, choices)
  test.after(() => handset.page.close())

  /** Runs `work(rig, argument)` in the phone's frame. */
  async function inPhone (work, argument) {
    const rig = await handset.page.frame('phone').evaluateHandle("import('/preview/__fixtures__/rig.jsx')")
    return rig.evaluate(work, argument)
  }

  return {
    ...handset,
    inPhone,
    mount: (...args) => inPhone((rig, args) => rig.mount(...args), args),
    reports: (callback) => inPhone((rig, callback) => rig.reports[callback], callback),
    nextReport: (callback) => inPhone((rig, callback) => rig.nextReport(callback), callback)
  }
}
