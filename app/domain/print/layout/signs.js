import { measureParagraph } from '../type/measureParagraph.js'
import { block, findBaseline, labelMarks } from './textLines.js'

// Drawn rather than set, since neither typeface has them all. Each is a path about a square of side 1.
const PATHS = {
  added: 'M.4 0H.6V.4H1V.6H.6V1H.4V.6H0V.4H.4Z',
  removed: 'M0 .4H1V.6H0Z',
  changed: 'M.05.5a.45.45 0 0 1 .9 0a.45.45 0 0 1-.9 0ZM.23.5a.27.27 0 0 0 .54 0a.27.27 0 0 0-.54 0Z',
  moved: 'M.5-.2.9.25H.58V.75H.9L.5 1.2.1.75H.42V.25H.1Z',
  more: 'M.5.1.95.9H.05Z',
  less: 'M.5.9.05.1H.95Z',
}
const INKS = { added: 'added', removed: 'removed' }

/** In ems: the room that a sign takes before its text. */
export const SIGN_ROOM = 0.95

/** The marks of the sign for a kind of change, on a baseline `y`; none for a kind that has no sign. */
export function signMarks(kind, x, y, size) {
  const side = size * 0.55
  const place = { x, y: y - size * 0.28 - side / 2, width: side, height: side }
  return PATHS[kind] ? [{ kind: 'shape', d: PATHS[kind], ink: INKS[kind] ?? 'accent', ...place }] : []
}

/** A key to some signs, given as `[kind, words]`, in as many lines as it needs. */
export function keyBlock(entries, width, style) {
  const size = Math.min(style.smallSize, width / 12)
  const height = size * 1.5
  const y = findBaseline(height, size)
  const lines = []
  let x = Infinity
  for (const [kind, words] of entries) {
    const label = measureParagraph([style.voices.quiet(words)])
    const room = (SIGN_ROOM + label.width) * size
    if (x + room > width) {
      lines.push({ height, marks: [] })
      x = 0
    }
    lines.at(-1).marks.push(...signMarks(kind, x, y, size), ...labelMarks(label, { x: x + SIGN_ROOM * size, y, size }))
    x += room + size * 1.2
  }
  return block('key', lines, { gap: style.stepSpace })
}
