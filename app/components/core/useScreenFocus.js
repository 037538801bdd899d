/** A phone's own stack moves the screen reader's focus. */
export function useScreenFocus() {}
