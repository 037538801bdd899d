import { groupBy } from '../helpers.js'
import { anyOfList, fold, fromTo, keyTerms, likeness, listWords, pattern, sharedCount } from '../words/index.js'
import { nameMeasures } from './nameMeasures.js'
import { sameMeasure, wordsAround } from './restated.js'

const bare = text => fold(text).replace(/[^\p{L}]+/gu, '')
const surroundings = ({ before, after }) => keyTerms(`${before} ${after}`)

// "Bake at 220 degrees" may gain its scale, and stays the same number to follow.
const family = ({ kind }) => (kind === 'degrees' ? 'temperature' : kind)
const isAmount = measure => measure.isAmount
const role = ({ topic, isAside }) => `${topic}/${isAside}`

const isOpposite = (left, right) => left.manner && right.manner && left.manner !== right.manner

// A limit is no time to aim for, and the time for one side is half of the whole.
const LIMIT = pattern()`${anyOfList('atMost')} ?$`
const PER_SIDE = pattern()`${anyOfList('perSide')}`
const sense = ({ before, after }) => `${LIMIT.test(before)} ${PER_SIDE.test(`${before} ${after}`)}`

/** Whether nothing says that the two measure different things. */
function couldBeOne(left, right) {
  if (left.isAside !== right.isAside) return false
  const [lefts, rights] = [left, right].map(surroundings)
  const shared = likeness(lefts, rights)
  if (sameMeasure(left, right)) return !left.topic || !right.topic || left.topic === right.topic || shared >= 0.4
  if (sense(left) !== sense(right)) return false
  if (left.topic && right.topic) return left.topic === right.topic
  // Where no verb is known, a word that took another's place may be the verb.
  const isSwapped = !left.name && !right.name && sharedCount(lefts, rights) < Math.min(lefts.size, rights.size)
  return shared >= 0.5 && !isSwapped
}

const NO_FOOD = keyTerms(listWords('ovens', 'covered', 'uncovered', 'further', 'every', 'warmth').join(' '))
// "In the fridge" says where, and not what.
const PLACE = pattern('g')`${anyOfList('prepositions')} (?:${anyOfList('fillers', 'articles')} )?\S+`
const foodsIn = ({ object }) => [...keyTerms(object.replace(PLACE, ' '))].filter(term => !NO_FOOD.has(term))

/**
 * Whether two are done to different things, or by different actions. "Boil potatoes" is not "boil eggs", as each names
 * what the other doesn't. And "knead" wasn't reworded as "stir" if both texts say "knead".
 */
function areOfTwoThings(left, right, texts) {
  const [lefts, rights] = [left, right].map(foodsIn)
  const hasOwn = (terms, others) => terms.some(term => !others.includes(term))
  if (!left.isAmount && hasOwn(lefts, rights) && hasOwn(rights, lefts)) return true
  const isInBoth = word => texts.every(text => text.toLowerCase().includes(word))
  const [verb, otherVerb] = [left.name, right.name].map(name => name.toLowerCase())
  const isOtherVerb = left.kind === 'time' && !verb.includes(otherVerb) && !otherVerb.includes(verb)
  return isOtherVerb && !sameMeasure(left, right) && isInBoth(verb) !== isInBoth(otherVerb)
}

// Each round pairs the measures that have the same key. The surest come first.
const ROUNDS = [
  { keyOf: measure => `${role(measure)} ${bare(measure.before)}#${bare(measure.after)}`, accepts: () => true },
  { keyOf: measure => `${role(measure)} ${measure.manner}`, accepts: couldBeOne },
  { keyOf: measure => `${role(measure)} ${measure.value}`, accepts: (a, b) => !isOpposite(a, b) && couldBeOne(a, b) },
  { keyOf: role, accepts: couldBeOne },
  { keyOf: measure => measure.value, accepts: (a, b) => !isOpposite(a, b) && couldBeOne(a, b) },
  { keyOf: ({ name }) => name, accepts: ({ name, topic }) => name && !topic },
  { keyOf: () => '', accepts: couldBeOne },
]

/** Fills `partners` for measures of one family. */
function pairFamily(lefts, rights, partners, texts) {
  // One bake that became two may have been split, so its time didn't become either of theirs.
  const [leftRoles, rightRoles] = [lefts, rights].map(side => groupBy(side, role))
  const countOf = (roles, measure) => roles.get(role(measure))?.length ?? 0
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
 * may or may not belong together: show their words, and follow none of them.
 */
export function pairMeasures(leftText, rightText, read = nameMeasures) {
  const [lefts, rights] = [leftText, rightText].map(text => read(text))
  const partners = new Map()
  const onlyNumbersDiffer =
    lefts.length === rights.length &&
    lefts.every((left, at) => family(left) === family(rights[at]) || [left, rights[at]].every(isAmount)) &&
    bareWords(leftText, lefts) === bareWords(rightText, rights)
  if (onlyNumbersDiffer) lefts.forEach((left, at) => partners.set(left, rights[at]).set(rights[at], left))
  else {
    const families = groupBy(rights, family)
    groupBy(lefts, family).forEach((members, key) =>
      pairFamily(members, families.get(key) ?? [], partners, [leftText, rightText]),
    )
    pairAmounts(lefts, rights, partners)
  }

  const [loneLefts, loneRights] = [lefts, rights].map(side => side.filter(measure => !partners.has(measure)))
  const [leftFamilies, rightFamilies] = [loneLefts, loneRights].map(side => new Set(side.map(family)))
  const isUnsure = measure => leftFamilies.has(family(measure)) && rightFamilies.has(family(measure))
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
    .map(form => [
      form,
      right.forms.find(
        other => other.unitId === form.unitId && !other.isFan === !form.isFan && other.text !== form.text,
      ),
    ])
    .find(([, other]) => other)
  // The 200 of "200/180°C fan" has no unit of its own.
  if (changed && !/\D/.test(changed[1].text)) return fromTo(left.text, right.text)
  const [from, to] = changed ?? [left, right]
  return fromTo(changed && from.figures && to.figures ? from.figures : from.text, to.text)
}
