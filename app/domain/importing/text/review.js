import { formatQuantity } from '../../amounts/index.js'
import { readHeading } from './looks.js'
import { restoreEscapes } from './markup.js'
import { ingredientFrom } from './readRecipeText.js'

// A paste's sorted lines, as the cook looks them over and puts them right.

const isRow = line => line.kind === 'ingredient' || line.kind === 'step'

/** The kinds that move the start of a list to the line `at`. The lines that it reaches over join the list. */
function startList(lines, at, kind) {
  const from = lines[at].kind
  // Among the description's lines it reaches to the next list, and among a list's to that list's end.
  const end = lines.findIndex((line, index) => index > at && isRow(line) && line.kind !== from)
  const reaches = (line, index) =>
    index === at ||
    (index > at &&
      (end < 0 || index < end) &&
      (isRow(line) || (from === 'note' && line.kind === from && !line.isAside)))
  return lines.map((line, index) => {
    if (reaches(line, index)) return line.kind === 'heading' ? 'heading' : kind
    if (index > at || line.kind !== kind) return line.kind
    return kind === 'step' ? 'ingredient' : 'note'
  })
}

/**
 * The lines after a correction to those at `places`. `change` is a kind of line, or else 'ingredientsStart', 'stepsStart'
 * or 'dropRest', which reach on from the first place. A line that is 'dropped' goes nowhere, and once 'kept' is what it was.
 */
export function correctLines(lines, places, change) {
  const chosen = new Set(places)
  const list = { ingredientsStart: 'ingredient', stepsStart: 'step' }[change]
  const kindAt = ({ kind, formerKind }, at) => {
    if (change === 'kept') return chosen.has(at) ? (formerKind ?? 'note') : kind
    if (change === 'dropRest') return at >= places[0] && kind !== 'caption' ? 'dropped' : kind
    return chosen.has(at) ? change : change === 'title' && kind === 'title' ? 'note' : kind
  }
  const kinds = list ? startList(lines, places[0], list) : lines.map(kindAt)
  return lines.map((line, at) =>
    kinds[at] === line.kind && !chosen.has(at)
      ? line
      : {
          ...line,
          kind: kinds[at],
          formerKind: line.kind === 'dropped' ? line.formerKind : line.kind,
          isCorrected: true,
          isGuess: false,
        },
  )
}

/** Lines that were read afresh, with the corrections of the `former` ones that still say the same. */
export function keepCorrections(lines, former) {
  const kinds = new Map(former.filter(line => line.isCorrected).map(line => [line.written, line.kind]))
  const hasTitle = lines.some(line => kinds.get(line.written) === 'title')
  return lines.map(line => {
    const kind = kinds.get(line.written) ?? (hasTitle && line.kind === 'title' && 'note')
    return kind ? { ...line, kind, isCorrected: true, isGuess: false } : line
  })
}

function wordsOf(line) {
  if (line.kind !== 'ingredient') {
    const text =
      line.kind === 'heading' ? (readHeading(line) ?? line.text) : line.kind === 'note' ? line.written : line.text
    return { text: restoreEscapes(text) }
  }
  const row = ingredientFrom(line)
  return { amount: `${formatQuantity(row)} ${row.unit}`.trim(), text: row.name, note: row.note }
}

/**
 * The lines in runs of one `part`: 'title', 'ingredient', 'step', 'note' or 'dropped'. Each is `{ part, lines }`, with its
 * lines as `{ at, kind, text, isGuess, isButton, isEnvelope }`, a step's `number`, and an ingredient's `amount` and `note`. A line
 * that gives only the yield, the source or the tags goes with the title.
 */
export function outlineLines(lines) {
  const runs = []
  const top = { part: 'title', lines: [] }
  const parts = []
  // A heading goes with the next row.
  for (let [at, below] = [lines.length - 1, 'note']; at >= 0; at--) {
    const { kind, isWhole } = lines[at]
    if (isRow(lines[at])) below = kind
    parts[at] = kind === 'heading' ? below : kind === 'note' && isWhole ? 'title' : kind
  }
  const titleAt = lines.findIndex(line => line.kind === 'title')
  let number = 0
  for (const [at, line] of lines.entries()) {
    const { kind, isGuess, isButton, isEnvelope, text } = line
    const part = parts[at]
    if (at === Math.max(0, titleAt)) runs.push(top)
    if (kind === 'caption' || !text) continue
    if (part !== 'title' && runs.at(-1)?.part !== part) runs.push({ part, lines: [] })
    const shown = {
      at,
      kind,
      isGuess,
      isButton,
      isEnvelope,
      ...wordsOf(line),
      ...(kind === 'step' && { number: ++number }),
    }
    if (at === titleAt) top.lines.unshift(shown)
    else (part === 'title' ? top : runs.at(-1)).lines.push(shown)
  }
  return runs.filter(run => run.lines.length)
}
