export const FONT = 'System'
