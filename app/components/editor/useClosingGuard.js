/** A phone closes an app without asking it, so there the draft's backup is the only guard. */
export function useClosingGuard() {}
