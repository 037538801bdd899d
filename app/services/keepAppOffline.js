/** An installed app already holds all its files. */
export function keepAppOffline() {}
