export const loadReaders = () => import('../domain/collection')
