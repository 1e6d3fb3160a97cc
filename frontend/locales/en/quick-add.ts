export const quickAdd = {}
