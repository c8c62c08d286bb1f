export * from './actions/enrolFace'
export * from './actions/loadGallery'
export * from './selectors'
