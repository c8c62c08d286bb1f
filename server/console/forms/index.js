export * as field from './fields.js'
export * from './formPage.js'
export * from './readForm.js'
export * from './submitForm.js'
