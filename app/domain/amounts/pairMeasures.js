import { groupBy } from '../helpers.js'
import { fold, fromTo, keyTerms, likeness, sharedCount } from '../words/index.js'
import { sameMeasure, wordsAround } from './findMeasures.js'
import { measuresIn } from './nameMeasures.js'
import { AMOUNTS } from './readUnit.js'

const bare = text => fold(text).replace(/[^\p{L}]+/gu, '')
const surroundings = ({ before, after }) => keyTerms(`${before} ${after}`)

// "Bake at 220 degrees" may gain its scale, and stays the same number to follow.
const familyOf = ({ kind }) => (kind === 'degrees' ? 'temperature' : kind)
const isAmount = ({ kind }) => AMOUNTS.includes(kind)
const roleOf = ({ topic, isAside }) => `${topic}/${isAside}`

const isOpposite = (left, right) => left.manner && right.manner && left.manner !== right.manner

// A limit is no time to aim for, and the time for one side is half of the whole.
const LIMIT = /(?:\b(?:up to|within|bis zu|innerhalb von)|最多|不超过) ?$/i
const PER_SIDE = /\b(?:per|each|a|pro|je|jeder) (?:side|seite)\b|每面|片面/i
const senseOf = ({ before, after }) => `${LIMIT.test(before)} ${PER_SIDE.test(`${before} ${after}`)}`

/** Whether nothing says that the two measure different things. */
function couldBeOne(left, right) {
  if (left.isAside !== right.isAside) return false
  const [lefts, rights] = [left, right].map(surroundings)
  const shared = likeness(lefts, rights)
  if (sameMeasure(left, right)) return !left.topic || !right.topic || left.topic === right.topic || shared >= 0.4
  if (senseOf(left) !== senseOf(right)) return false
  if (left.topic && right.topic) return left.topic === right.topic
  // Where no verb is known, a word that took another's place may be the verb.
  const isSwapped = !left.name && !right.name && sharedCount(lefts, rights) < Math.min(lefts.size, rights.size)
  return shared >= 0.5 && !isSwapped
}

// What a clause does something to: "fry the onions", "die Nudeln kochen", "玉ねぎを炒める", "鸡蛋炒".
const OBJECT =
  /(?<!\b(?:in|into|on|over|with|auf|für) )\b(?:the|die|den|das) (?!oven|\S*ofen)(\p{L}+)|([^\sてで]+)を|^\P{L}?[将把]?(?!.火)([\u4e00-\u9fff]{2})[\u4e00-\u9fff]{1,2} ?$/iu
// The same with no article: "boil potatoes for", "Kartoffeln ca.".
const BARE_OBJECT = /^\P{L}*(?:[a-z]+ ([a-z]+) for(?: about)?|([a-zß-ÿ]+)(?: ca\.| etwa)?) $/iu

function objectOf({ before, name }) {
  const thing = (OBJECT.exec(before) ?? BARE_OBJECT.exec(before))?.slice(1).join('').toLowerCase()
  return thing && !name.toLowerCase().includes(thing) ? thing : ''
}

/**
 * Whether two are of different actions, or done to different things. A word that is in both texts was not replaced, so
 * the other is no new word for it. Where the verb and its object both changed, nothing is left to go by.
 */
function areOfTwoThings(left, right, texts) {
  const isInBoth = word => texts.every(text => text.toLowerCase().includes(word))
  const [verb, otherVerb] = [left.name, right.name].map(name => name.toLowerCase())
  const isOtherVerb = left.kind === 'time' && !verb.includes(otherVerb) && !otherVerb.includes(verb)
  const isSame = sameMeasure(left, right)
  if (isOtherVerb && !isSame && isInBoth(verb) !== isInBoth(otherVerb)) return true
  const [one, other] = [left, right].map(objectOf)
  if (!one || !other || right.before.toLowerCase().includes(one) || left.before.toLowerCase().includes(other))
    return false
  return (isOtherVerb && !isSame) || [one, other].some(isInBoth)
}

// Each round pairs the measures that have the same key. The surest come first.
const ROUNDS = [
  { keyOf: measure => `${roleOf(measure)} ${bare(measure.before)}#${bare(measure.after)}`, accepts: () => true },
  { keyOf: measure => `${roleOf(measure)} ${measure.manner}`, accepts: couldBeOne },
  { keyOf: measure => `${roleOf(measure)} ${measure.value}`, accepts: (a, b) => !isOpposite(a, b) && couldBeOne(a, b) },
  { keyOf: roleOf, accepts: couldBeOne },
  { keyOf: measure => measure.value, accepts: (a, b) => !isOpposite(a, b) && couldBeOne(a, b) },
  { keyOf: ({ name }) => name, accepts: ({ name, topic }) => name && !topic },
  { keyOf: () => '', accepts: couldBeOne },
]

/** Fills `partners` for measures of one family. */
function pairFamily(lefts, rights, partners, texts) {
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
      const fits = (left, right) =>
        alike.length > 1 ? sameMeasure(left, right) : !isSplit(left, right) && !areOfTwoThings(left, right, texts)
      if (others?.length !== alike.length) continue
      if (!alike.every((left, at) => fits(left, others[at]) && accepts(left, others[at]))) continue
      alike.forEach((left, at) => partners.set(left, others[at]).set(others[at], left))
    }
  }
}

/** Pairs what is left of the amounts where one became another kind: "2 cups flour", then "250 g flour". */
function pairAmounts(lefts, rights, partners) {
  const [byLeft, byRight] = [lefts, rights].map(side => groupBy(side.filter(isAmount), ({ topic }) => topic))
  for (const [topic, [left, ...more]] of byLeft) {
    const [right, ...others] = byRight.get(topic) ?? []
    const isOnlyOne = topic && right && !more.length && !others.length
    if (isOnlyOne && !partners.has(left) && !partners.has(right)) partners.set(left, right).set(right, left)
  }
}

const bareWords = (text, measures) => wordsAround(text, measures).map(bare).join('#')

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
    lefts.every((left, at) => familyOf(left) === familyOf(rights[at]) || [left, rights[at]].every(isAmount)) &&
    bareWords(leftText, lefts) === bareWords(rightText, rights)
  if (onlyNumbersDiffer) lefts.forEach((left, at) => partners.set(left, rights[at]).set(rights[at], left))
  else {
    const families = groupBy(rights, familyOf)
    groupBy(lefts, familyOf).forEach((family, key) =>
      pairFamily(family, families.get(key) ?? [], partners, [leftText, rightText]),
    )
    pairAmounts(lefts, rights, partners)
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
