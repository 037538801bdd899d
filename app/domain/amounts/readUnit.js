import { anyOfList, LETTER, matchAt, pattern } from '../words/index.js'
import { findUnit, UNIT_OPENINGS } from './units.js'

const GAP = /[ \u00a0\u202f]?(?:(-)(?=[ a-z]) ?|(\+) ?)?/iy
const ADJECTIVE = pattern('y')`(?:(${anyOfList('heaped', 'size')})|(${anyOfList('level')})|${anyOfList('further')}) ?`
const NOT_UNIT = pattern('y')`${anyOfList('notUnits')}`
const DEGREE = `(?:[°º˚]|${anyOfList('degrees')})`
const HEAT = pattern(
  'y',
)`(?:${DEGREE}\.? ?)?(?:(${anyOfList('fahrenheit')}[°º]?|℉)|(${anyOfList('celsius')}(?:[°º]c?)?|℃))|${DEGREE}`
// A closing quotation mark is no inch.
const INCH = /(?<=[\d¼-¾]-?)in\b|in(?=\.|\/)|(?<! |(?<!\d)["“][^"”]{0,40})["″”]/iy
const WORD = pattern('y')`${LETTER}+(?:\([a-z]{1,2}\)|/[ens]{1,2}\b)?(?!-?['’]|${LETTER})|[%％]`
const JOINED = pattern('y')`-(?!${anyOfList('to')})${LETTER}`
const NEXT_WORD = pattern('y')`\.? ?(?:${LETTER}+|\(${LETTER}+\))`
const UNSPACED = /[\u3041-\u30ff\u3400-\u9fff]{1,6}/y
const LEADING = pattern()`(?:(${anyOfList('gasMarks')})|(${anyOfList('dials')})|(${anyOfList('leadingUnits')})) ?$`

// "2 C flour" is cups, and "2度" is twice.
const isTooCool = (written, quantity) => written.length === 1 && quantity < (/[cf]/i.test(written) ? 30 : 4)

function heatAt(text, at, quantity) {
  const [written, fahrenheit, celsius] = matchAt(HEAT, text, at) ?? []
  if (!written) return null
  // "350 degrees" is a kind of its own, since it compares with neither scale.
  if (!fahrenheit && !celsius) return { id: '°', kind: 'degrees', size: 1, written }
  return isTooCool(written, quantity) ? null : { id: fahrenheit ? '°F' : '°C', kind: 'temperature', size: 1, written }
}

/** What might be the unit that starts here, the longest first. Without spaces, it is only the start of what follows. */
function spellingsAt(text, at) {
  if (matchAt(NOT_UNIT, text, at)) return []
  const run = matchAt(UNSPACED, text, at)?.[0]
  if (run) return [...run].map((_, cut) => run.slice(0, run.length - cut))
  const spellings = matchAt(WORD, text, at)?.slice(0, 1) ?? []
  const wordCount = UNIT_OPENINGS.has(spellings[0]?.toLowerCase()) ? 3 : 1
  for (let next; spellings[0] && spellings.length < wordCount; spellings.unshift(spellings[0] + next[0])) {
    next = matchAt(NEXT_WORD, text, at + spellings[0].length)
    if (!next) break
  }
  return spellings
}

function unitAt(text, at, quantity) {
  const inch = matchAt(INCH, text, at)?.[0]
  const special = heatAt(text, at, quantity) ?? (inch && { ...findUnit('inch'), written: inch })
  if (special) return special
  const spelling = spellingsAt(text, at).find(findUnit)
  // "1 T-bone" and "2 head-on prawns", but "1-inch-thick".
  if (!spelling || (findUnit(spelling).isAmount && matchAt(JOINED, text, at + spelling.length))) return null
  // The last stop of "c. à s." is its own, but that of "10 min." may end the sentence.
  const stop = spelling.includes('.') && text[at + spelling.length] === '.' ? '.' : ''
  return { ...findUnit(spelling), written: spelling + stop }
}

/**
 * The unit after a number that ends `at` this place, as `findUnit` gives it, with how it is `written` and its `end`; or
 * null. An `adjective` stands before it, and a `hedge` makes it other than the figure says: "1 heaped tsp", "20+ minutes".
 * `lead` is all between number and unit. One that `isHyphenated` gives the size of something else: "a 14-ounce can".
 */
export function unitAfter(text, at, quantity) {
  const [gap, hyphen, plus] = matchAt(GAP, text, at)
  const [before = '', hedge, level] = matchAt(ADJECTIVE, text, at + gap.length) ?? []
  const qualified = before && unitAt(text, at + gap.length + before.length, quantity)
  const unit = qualified || unitAt(text, at + gap.length, quantity)
  if (!unit) return null
  const adjective = (qualified && (hedge ?? level)) || ''
  return {
    ...unit,
    end: at + gap.length + (qualified ? before.length : 0) + unit.written.length,
    adjective,
    lead: qualified ? gap + before : gap,
    hedge: plus ?? (qualified && hedge ? hedge.toLowerCase() : ''),
    isHyphenated: Boolean(hyphen) && gap === '-',
  }
}

/** The unit before a number that starts `at` this place, as in "gas mark 4" and "小さじ1". It has a `start`. */
export function unitBefore(text, at) {
  const [all, gas, dial, spoon] = LEADING.exec(text.slice(Math.max(0, at - 12), at)) ?? []
  if (!all) return null
  const unit = spoon ? findUnit(spoon) : { kind: 'setting', id: gas ? 'gas mark' : dial.toLowerCase(), size: 1 }
  return { ...unit, written: gas ?? dial ?? spoon, start: at - all.length }
}
