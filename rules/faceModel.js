// Templates of different models are never compared, so a new model file needs a new id.
export const FACE_MODEL_ID = 'face128-b5fbe97e'
export const FACE_VECTOR_LENGTH = 128
