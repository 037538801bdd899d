export const loadReaders = () => import('../domain/importing')
