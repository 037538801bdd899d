import { fold, fromTo, groupBy } from '../text/index.js'
import { likeness, termsOf } from '../words/index.js'
import { sameMeasure } from './findMeasures.js'
import { measuresIn } from './nameMeasures.js'

const bare = text => fold(text).replace(/[^\p{L}]+/gu, '')
const surroundings = ({ before, after }) => termsOf(`${before} ${after}`)

// "Bake at 220 degrees" may gain its scale, and stays the same number to follow.
const familyOf = ({ kind }) => (kind === 'degrees' ? 'temperature' : kind)
const roleOf = ({ topic, isAside }) => `${topic}/${isAside}`

const isOpposite = (left, right) => left.manner && right.manner && left.manner !== right.manner

/** Whether nothing says that the two measure different things. */
function couldBeOne(left, right) {
  if (left.isAside !== right.isAside) return false
  const shared = likeness(surroundings(left), surroundings(right))
  if (sameMeasure(left, right)) return !left.topic || !right.topic || left.topic === right.topic || shared >= 0.4
  if (left.topic && right.topic) return left.topic === right.topic
  return shared >= 0.5
}

// Each round pairs the measures that have the same key. The surest come first.
const ROUNDS = [
  { keyOf: measure => `${roleOf(measure)} ${bare(measure.before)}#${bare(measure.after)}`, accepts: () => true },
  { keyOf: measure => `${roleOf(measure)} ${measure.manner}`, accepts: couldBeOne },
  { keyOf: measure => `${roleOf(measure)} ${measure.value}`, accepts: (a, b) => !isOpposite(a, b) && couldBeOne(a, b) },
  { keyOf: roleOf, accepts: couldBeOne },
  { keyOf: measure => measure.value, accepts: (a, b) => !isOpposite(a, b) && couldBeOne(a, b) },
  { keyOf: () => '', accepts: couldBeOne },
]

/** Fills `partners` for measures of one family. */
function pairFamily(lefts, rights, partners) {
  // One bake that became two may have been split, so its time didn't become either of theirs.
  const [leftRoles, rightRoles] = [lefts, rights].map(side => groupBy(side, roleOf))
  const countOf = (roles, measure) => roles.get(roleOf(measure))?.length ?? 0
  const isSplit = (left, right) => countOf(leftRoles, left) !== countOf(rightRoles, right) && !sameMeasure(left, right)

  for (const { keyOf, accepts } of ROUNDS) {
    const [byLeft, byRight] = [lefts, rights].map(side =>
      groupBy(
        side.filter(measure => !partners.has(measure)),
        keyOf,
      ),
    )
    for (const [key, alike] of byLeft) {
      const others = byRight.get(key)
      // Several with one key pair up in order only if none of them changed.
      const fits = (left, right) => (alike.length > 1 ? sameMeasure(left, right) : !isSplit(left, right))
      if (others?.length !== alike.length) continue
      if (!alike.every((left, at) => fits(left, others[at]) && accepts(left, others[at]))) continue
      alike.forEach((left, at) => partners.set(left, others[at]).set(others[at], left))
    }
  }
}

const wordsAround = (text, measures) =>
  [...measures, { start: text.length }].map(({ start }, at) => bare(text.slice(measures[at - 1]?.end, start))).join('#')

/**
 * Which number of a step became which when it was reworded. `pairs` are `{ left, right, isChanged }`, in the order of
 * the right text. `removed` and `added` have no counterpart of their kind. `unsure` has the `left` and `right` ones that
 * may or may not belong together: show their words, and follow none of them. `read` may be a cached `measuresIn`.
 */
export function pairMeasures(leftText, rightText, read = measuresIn) {
  const [lefts, rights] = [leftText, rightText].map(text => read(text))
  const partners = new Map()
  const onlyNumbersDiffer =
    lefts.length === rights.length &&
    lefts.every((left, at) => familyOf(left) === familyOf(rights[at])) &&
    wordsAround(leftText, lefts) === wordsAround(rightText, rights)
  if (onlyNumbersDiffer) lefts.forEach((left, at) => partners.set(left, rights[at]).set(rights[at], left))
  else {
    const families = groupBy(rights, familyOf)
    groupBy(lefts, familyOf).forEach((family, key) => pairFamily(family, families.get(key) ?? [], partners))
  }

  const [loneLefts, loneRights] = [lefts, rights].map(side => side.filter(measure => !partners.has(measure)))
  const [leftFamilies, rightFamilies] = [loneLefts, loneRights].map(side => new Set(side.map(familyOf)))
  const isUnsure = measure => leftFamilies.has(familyOf(measure)) && rightFamilies.has(familyOf(measure))
  return {
    pairs: rights
      .filter(right => partners.has(right))
      .map(right => ({ left: partners.get(right), right, isChanged: !sameMeasure(partners.get(right), right) })),
    removed: loneLefts.filter(measure => !isUnsure(measure)),
    added: loneRights.filter(measure => !isUnsure(measure)),
    unsure: { left: loneLefts.filter(isUnsure), right: loneRights.filter(isUnsure) },
  }
}

/** "6→5 hours", "90 minutes→2 hours": a pair as it is written, in the form that changed and with no name. */
export function measureChange({ left, right }) {
  const changed = left.forms
    .map(form => [form, right.forms.find(other => other.unitId === form.unitId && other.text !== form.text)])
    .find(([, other]) => other)
  const [from, to] = changed ?? [left.forms[0], right.forms[0]]
  return fromTo(changed && from.figures && to.figures ? from.figures : from.text, to.text)
}
