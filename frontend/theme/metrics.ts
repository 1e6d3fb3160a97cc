export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { tag: 7, control: 14, card: 16, sheet: 28, pill: 999 }
export const MIN_TOUCH_TARGET = 44
export const CONTROL_HEIGHT = 52
