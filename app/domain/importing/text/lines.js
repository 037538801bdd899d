import { anyOfList } from '../../words/index.js'
import { HASHTAGS, isOneLabel } from './captions.js'
import { shelterEscapes, splitLines, withoutMarkup } from './markup.js'

const BULLET =
  /^(?:(?:[-*+–—] +|[-*](?=[\p{L}\d])(?!.*\*)|[•◦▪▫‣⁃●○■□▢☐☑✓✔✅・]\ufe0f? *)(?:\[[ xX]\] *|[▢☐] *)?|\[[ xX]\] *|[-*]$)/u
const NUMBERED = new RegExp(
  `^(?:${anyOfList('step')} ?\\d{1,3}(?:$|[.:)]? +(?:[-–—] )?|[.:)])|\\(?\\d{1,3}[.)](?:$| +|(?=\\p{L}))|\\d{1,3}[、．](?!\\d)|\\d\\ufe0f?\\u20e3 *|[①-⑳] *)`,
  'iu',
)
const RULE = /^(?:[-=_*~—] ?){3,}$|^\|?(?: ?:?-{2,}:? ?\|)+(?: ?:?-{2,}:? ?)?$|^```\w*$/
// What a messenger puts before each message that is copied, and in the place of a picture: "<Media omitted>".
const SENDER =
  /^\u200e?(?:\[[\d/.,: \u202fAPMapm-]{5,30}\]|[\d/.]{6,10},? [\d:]{4,8}(?:\s[APap][Mm])? -)(?: [^:]{1,40}:(?: \u200e?<[^<>]{1,80}>$| |$))?/
// A baker's timetable looks the same, so this counts only in a text that opens with it.
const TIMED_SENDER = /^\d\d?:\d\d(?:\s[AP]M)? \p{Lu}[^:]{0,30}: /u

const COUNTED = /^(\d{1,3})(?:[.)]| ?[-–] ?)/
const LIKELY_AMOUNT = /^\d(?:(?:\.(?:5|25|75)| ?[-–] ?\d) |\.\d\d? ?(?:k?g|m?l)\b)/

/**
 * The lines whose list number runs into an amount, as in "2.1 onion" or "1 - 200 g flour", by their index. They are known
 * by the lines round them, which count up from 1.
 */
function numberedInRuns(raws) {
  const runs = [[]]
  for (const [at, raw] of raws.entries()) {
    if (!raw.trim()) continue
    const number = Number(COUNTED.exec(raw)?.[1])
    if (number !== runs.at(-1).length + 1 && runs.at(-1).length) runs.push([])
    if (number === runs.at(-1).length + 1) runs.at(-1).push(at)
  }
  const isDoubtful = raw => !NUMBERED.test(raw) && /^\d/.test(raw.replace(COUNTED, ''))
  const isSure = run => {
    const doubtful = run.map(at => raws[at]).filter(isDoubtful)
    return run.length > 2 && doubtful.some(raw => run.length > 4 || !LIKELY_AMOUNT.test(raw))
  }
  return new Set(runs.filter(isSure).flat())
}

/** Whether a line opens with a number that ends a broken sentence, as "180. Then bake" does, and counts no list. */
function strayIn(raws) {
  const numberOf = raw => Number(/^\s*(\d{1,3})[.)]/.exec(raw)?.[1])
  const numbers = new Set(raws.map(numberOf))
  return raw => numberOf(raw) >= 15 && !numbers.has(numberOf(raw) - 1) && !numbers.has(numberOf(raw) + 1)
}

function headingIn(text) {
  if (HASHTAGS.test(text)) return undefined
  const [, marked] =
    /^#{1,6}(?: +|(?=\p{Lu}))(.+)/u.exec(text) ?? /^(?:\*\*?|__)([^*_]+)(?:\*\*?|__):?$/.exec(text) ?? []
  return marked?.replace(/ #+$/, '')
}

function lineFrom(raw, given, { isInRun, isStray }) {
  const indent = given.indent ?? /^\s*/.exec(raw)[0].replaceAll('\t', '    ').length
  const written = raw.trim()
  if (written.startsWith('>') && !given.shape)
    return { indent, written, text: written.replace(/^> ?/, ''), mark: 'quote' }
  const heading = headingIn(written)
  const bare = withoutMarkup(heading ?? written).replace(/^\|(.+)\|$/, (all, cells) =>
    cells.replaceAll('|', '\t').trim(),
  )
  const [bullet] = BULLET.exec(bare) ?? []
  const [number] = (!isStray && NUMBERED.exec(bare.slice(bullet?.length))) || (isInRun && COUNTED.exec(bare)) || []
  const text = bare.slice((bullet?.length ?? 0) + (number?.length ?? 0)).trim()
  const mark = number ? 'number' : (given.mark ?? (heading ? 'heading' : bullet ? 'bullet' : undefined))
  return { ...given, indent, written: bare, text, mark: given.mark === 'aside' ? 'aside' : mark }
}

export const isItem = line => line.mark === 'bullet' || line.mark === 'number'
export const isUnder = (item, line) => isItem(item) && line.indent > item.indent + 1 && line.mark !== 'heading'

// Pages are copied with a bullet, a step's number or a label such as "Servings" on a line of its own.
function leadsInto(above, line) {
  if (above.mark === 'quote' || above.mark === 'aside' || line.mark === 'aside') return false
  if (line.mark && line.mark !== above.mark && !line.shape) return false
  return above.text === '' || (!isItem(above) && above.indent < 2 && isOneLabel(above.text, line.text))
}

/**
 * The lines that say something, as `{ text, written, mark, indent, afterGap }`, from a text or from `linesInPage`. `mark`
 * is 'heading', 'bullet', 'number', 'quote', 'aside' or absent, and `text` is `written` without it.
 */
export function markLines(source) {
  const isText = typeof source === 'string'
  const raws = isText ? splitLines(shelterEscapes(source)) : source.map(line => splitLines(line.raw).join(' '))
  const [numbered, isStray] = [numberedInRuns(raws), strayIn(raws)]
  const isChat = TIMED_SENDER.test(raws[0] ?? '')
  const lines = []
  let afterGap = false
  for (const [at, raw] of raws.entries()) {
    const [sender = ''] = SENDER.exec(raw) ?? (isChat ? TIMED_SENDER.exec(raw) : null) ?? []
    if (sender)
      lines.push({ text: sender.trim(), written: sender.trim(), mark: 'aside', isEnvelope: true, indent: 0, afterGap })
    const isRule = raw.length < 200 && RULE.test(raw.trim())
    const above = lines.at(-1)
    if (isRule && /^[=-]/.test(raw) && above && !afterGap && !above.mark && !above.text.includes(': '))
      above.mark = 'heading'
    const line =
      !isRule &&
      lineFrom(raw.slice(sender.length), isText ? {} : source[at], { isInRun: numbered.has(at), isStray: isStray(raw) })
    if (!line.written) afterGap = !sender || afterGap
    else if (above && leadsInto(above, line)) {
      const { shape, rank } = line
      Object.assign(above, { text: `${above.text} ${line.text}`.trim(), written: `${above.written} ${line.written}` })
      if (shape) Object.assign(above, { shape, rank, isBold: line.isBold })
      afterGap = false
    } else {
      lines.push({ ...line, afterGap })
      afterGap = false
    }
  }
  return lines.filter(line => line.text || line.mark === 'quote')
}
