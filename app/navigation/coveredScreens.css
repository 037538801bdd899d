/*
 * On web the stack takes a covered screen out of the layout. A FlashList on it then measures its items as empty and
 * draws every one. Invisible instead, the screen keeps its size and is still out of reach of keyboard and screen reader.
 */
[aria-hidden='true'][style*='display: none']:has([role='main'], main) {
  display: flex !important;
  visibility: hidden;
}
