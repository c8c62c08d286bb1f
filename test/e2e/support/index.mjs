export { openHandset } from './handset.mjs'
export { startStack } from './stack.mjs'
