export { openHandset } from './handset.mjs'
export { newBrowserContext, startStack } from './stack.mjs'
