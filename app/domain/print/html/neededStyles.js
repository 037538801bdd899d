import { FACES } from '../type/faces.generated.js'

// No ink is lighter than a black-and-white printer renders solidly, except the rules.
const INKS = {
  ink: '#1d1a17',
  muted: '#4f4a3c',
  accent: '#a84624',
  added: '#1f5c2e',
  removed: '#9b2318',
  line: '#a39e8c',
  rule: '#cdc8b8',
}

function faceCss(face) {
  const families = FACES[face].map((_, part) => `${face}-${part}`)
  // The weight is for the device's fonts. Italic isn't asked of them, since a slant harms most other scripts.
  const weight = face.endsWith('Bold') ? 700 : 400
  return `.${face}{font-family:${families},${face.startsWith('sans') ? 'sans-serif' : 'serif'};font-weight:${weight}}`
}

const PAGE_CSS = [
  'html,body{margin:0;padding:0}',
  '.page{display:block;width:100%;height:auto;break-inside:avoid}',
  '.page+.page{break-before:page;page-break-before:always}',
  'text{font-variant-ligatures:none;text-rendering:geometricPrecision;text-spacing-trim:space-all}',
  '.end{text-anchor:end}.middle{text-anchor:middle}.rtl{direction:rtl;unicode-bidi:embed}',
  '.new{text-decoration:underline}.old{text-decoration:line-through}',
  `.box{fill:none;stroke:${INKS.muted};stroke-width:14}`,
  `.dots{fill:none;stroke:${INKS.line};stroke-width:16;stroke-linecap:round;stroke-dasharray:1 79}`,
  `.star{fill:none;stroke:${INKS.accent};stroke-width:.06;stroke-linejoin:round}`,
  ...Object.entries(INKS).map(([ink, colour]) => `.${ink}{fill:${colour}}`),
  ...Object.keys(FACES).map(faceCss),
].join('\n')

// `swap`, because iOS prints without waiting for fonts and would otherwise leave their text blank.
const FONT_CSS = Object.fromEntries(
  Object.entries(FACES).flatMap(([face, parts]) =>
    parts.map(({ woff2 }, part) => [
      `${face}-${part}`,
      `@font-face{font-family:${face}-${part};font-weight:400 700;font-display:swap;src:url(data:font/woff2;base64,${woff2})}`,
    ]),
  ),
)

/** The style sheets that these pages need, by name: the shared rules and each font in use. */
export function neededStyles(pages) {
  const styles = { page: PAGE_CSS }
  for (const { marks } of pages.flat()) {
    for (const mark of marks) mark.fonts?.forEach(font => (styles[font] = FONT_CSS[font]))
  }
  return styles
}
