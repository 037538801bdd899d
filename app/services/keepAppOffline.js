/** A phone's own build already holds all its files. */
export function keepAppOffline() {}
