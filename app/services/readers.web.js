export const loadReading = () => import('../domain/reading')
export const loadCollection = () => import('../domain/collection')
