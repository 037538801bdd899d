/** A phone reports each row's new position by itself. */
export const useRemeasure = () => ({})
