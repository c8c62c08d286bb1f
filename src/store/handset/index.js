export * from './actions/nameNewHandset'
export * from './handsetSlice'
