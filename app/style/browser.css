/* The page is an app's frame: its lists scroll, and it neither bounces nor reloads when pulled. */
html,
body,
#root {
  height: 100%;
  overscroll-behavior: none;
}

body {
  overflow: hidden;
  /* The header's cream, until the app is drawn. */
  background: #efede3;
}

#root {
  display: flex;
}

/* Two quick taps on a stepper are two steps, and no zoom. Pinching still zooms. */
* {
  touch-action: manipulation;
}

/*
 * On web the stack takes a covered screen out of the layout. A FlashList on it then measures its items as empty and
 * draws every one. Invisible instead, the screen keeps its size and is still out of reach of keyboard and screen reader.
 */
[aria-hidden='true'][style*='display: none']:has([role='main'], main) {
  display: flex !important;
  visibility: hidden;
  /* Spares the browser from restyling all that is on it. */
  content-visibility: hidden;
  contain: strict;
}

/* Drawn inside the control, where no list or card can cut it off. The browser's own ring shows on any ground. */
:focus-visible {
  outline-offset: -2px;
}

/* These take the focus only to give Tab a place to start from. */
h1:focus-visible,
[role='dialog']:focus-visible {
  outline: none;
}

/* A browser scrolls even `overflow: hidden` to show a focused control, which would push a sheet off the screen. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* react-native-web's switch slides whatever the setting. Outside the root, a transition reports the safe area. */
@media (prefers-reduced-motion: reduce) {
  #root * {
    transition: none !important;
  }
}
