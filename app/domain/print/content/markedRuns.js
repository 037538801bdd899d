import { spell, wordsOn } from '../../compare/index.js'

// Each mark has a line as well as a colour, for printers that have none.
const MARKS = { added: { ink: 'added', underline: true }, removed: { ink: 'removed', struck: true } }
const LONG = 80
const BARE = /^(\s*)([^]*\S)(\s*)$/

export const marked = (run, status) => ({ ...run, ...MARKS[status] })

/** Whether a long text was replaced whole. Lines through all of it would mark nothing, and make it hard to read. */
export const isRewritten = ({ words, isList }) =>
  !isList && words.length === 2 && words.every(({ status }) => status !== 'same') && spell(words).length > LONG

function runsOf(words, voice) {
  return words.flatMap(({ status, text }, at) => {
    if (status === 'same') return voice(text)
    // A line under white space alone is all that can show of it.
    const [, before = '', bare = '\u00a0', after = text.includes('\n') ? '\n' : ''] = BARE.exec(text) ?? []
    const gap = after || (words[at + 1]?.status === 'added' ? ' ' : '')
    return [voice(before), marked(voice(bare), status), voice(gap)]
  })
}

function amountRuns({ from, ...amount }, side, { strong }) {
  if (from === undefined) return [strong(`${amount[side ?? 'right']} `)]
  const halves = [
    side !== 'right' && marked(strong(amount.left), 'removed'),
    side !== 'left' && marked(strong(amount.right), 'added'),
  ]
  return halves.filter(Boolean).flatMap(run => [run, strong(' ')])
}

/**
 * A row of `describeRow` as runs, with removed words struck out and added ones underlined. With a `side`, it is that
 * side's half. A row that came or went whole takes only the colour, and needs a sign beside it.
 */
export function markedRuns(line, side, voices, voice = voices.plain) {
  const { mark, amount, words, noteWords, isList } = line
  const [own, note] = [words, noteWords].map(all => wordsOn(side, all))
  const parted = isList ? own.flatMap((word, at) => (at ? [{ status: 'same', text: '\u00a0· ' }, word] : word)) : own
  const runs = [
    ...(amount ? amountRuns(amount, side, voices) : []),
    ...(side && isRewritten(line) ? [{ ...voice(own[0].text), ink: own[0].status }] : runsOf(parted, voice)),
    ...(note.length ? [voices.aside(', '), ...runsOf(note, voices.aside)] : []),
  ]
  return MARKS[mark] ? runs.map(run => ({ ...run, ink: MARKS[mark].ink })) : runs
}
