export * from './FaceMarkOutScreen'
