export const SPACE = 8
export const CORNER = 4
export const TOUCH_TARGET = 56
export const MAIN_ACTION_HEIGHT = 72
