import { cached, groupBy } from '../helpers.js'
import { anyOfList, pattern, splitSentences } from '../words/index.js'
import { actionsIn, hasVerbLast } from './actions.js'
import { findMeasures } from './scanAmounts.js'
import { findUnit } from './units.js'

const CLAUSE_BREAK = pattern('g')`[,;](?!\d)|[，；、]|${anyOfList('then')}`

// What a temperature is of. The first outranks any action, and the second only an action that doesn't cook.
const PROBED = pattern()`${anyOfList('insides')}`
const HEATED = pattern('g')`${anyOfList('ovens', 'fridges', 'liquids')}`
const LIQUID_BEFORE = pattern()`(${anyOfList('liquids')}) ${anyOfList('prepositions', 'of')} $`
const LIQUID_AFTER = pattern()`^ ?(?:${anyOfList('warmth', 'of')} ?){0,2}(${anyOfList('liquids')})`
const OVEN = pattern()`${anyOfList('ovens')}`
const OVEN_TO = pattern()`${anyOfList('ovens')} ${anyOfList('to', 'prepositions')} $`
const PLACE = pattern()`${anyOfList('ovens', 'fridges')}`
const COOKING = ['bake', 'fry', 'simmer', 'blanch', 'steam', 'rise', 'rest']
const EVERY = pattern()`${anyOfList('every')}(?= ?$)`
const MANNERS = ['uncovered', 'covered'].map(manner => [manner, pattern()`${anyOfList(manner)}`])

const THING_AFTER = pattern(
  'u',
)`^\.? ?(?:${anyOfList('of', 'fillers', 'further')} ?)*(\p{L}[\p{L}-]*(?: \p{L}[\p{L}-]*){0,2})`
const THING_BEFORE = /([\p{L}/]{1,40}) ?[(（:：]? ?$/u
const NO_THING = pattern(
  'g',
)`${anyOfList('and', 'or', 'of', 'to', 'until', 'prepositions', 'about', 'fillers', 'articles', 'adding')}`

const lastOf = items => items.at(-1)

/** The ingredient that an amount is of: "10 g salt", "盐 10g", "oil (2 tbsp)". A German one has a capital. */
function namedIngredient(before, after) {
  const following = THING_AFTER.exec(after)?.[1].split(NO_THING)[0].trim()
  const preceding =
    /[(（\u3041-\u9fff] ?$/.test(before) && THING_BEFORE.exec(before)?.[1].split(NO_THING).findLast(Boolean)
  return (following ? (/(?:^| )(\p{Lu}\S+)/u.exec(following)?.[1] ?? following) : preceding || '').slice(0, 24)
}

function whatIsHeated({ before, after, earlier }, action) {
  const liquid = LIQUID_BEFORE.exec(before) ?? LIQUID_AFTER.exec(after)
  if (liquid) return liquid[1]
  const probed = PROBED.exec(before)?.[0]
  if (probed) return probed
  if (COOKING.includes(action?.action) && !OVEN_TO.test(before)) return ''
  return (
    lastOf(before.match(HEATED) ?? ((action?.action ?? 'heat') === 'heat' ? (earlier.match(HEATED) ?? []) : [])) ?? ''
  )
}

/** The action that a measure belongs to: in its own clause if there is one, and else the last before it. */
function findAction(measure, { start, end }, actions, verbComesLast) {
  const before = actions.filter(({ at }) => at < measure.start).reverse()
  const inClauseBefore = before.filter(({ at }) => at >= start)
  const inClauseAfter = actions.filter(({ at }) => at >= measure.end && at < end)
  const near = verbComesLast ? [...inClauseAfter, ...inClauseBefore] : [...inClauseBefore, ...inClauseAfter]
  // "Wait 5 minutes and stir" is no time for stirring, but "leave 5 minutes to cool" is one for cooling.
  if (near[0]?.action === 'any' && !['cool', 'freeze', 'rise'].includes(near[1]?.action)) return near[0]
  const [first] = near.filter(({ action }) => action !== 'any')
  // "Simmer, and stir now and then, for 5 minutes."
  const later = verbComesLast ? actions.find(({ at }) => at >= end) : undefined
  return first ?? before.find(({ action }) => action !== 'mix') ?? later ?? before[0]
}

function clauseAround(measure, breaks, length) {
  const start = lastOf(breaks.filter(at => at < measure.start)) ?? 0
  return { start, end: breaks.find(at => at >= measure.end) ?? length }
}

/** Whether a number of this kind can be named for this action. Nothing is roasted to a thickness. */
function suits(action, { kind, unit, isAmount }) {
  if (kind === 'length' || findUnit(unit)?.list === 'pieces') return action === 'cut'
  return !isAmount && (action !== 'cut' || kind === 'count')
}

/** What a measure is about, in a form that stays the same through a rewording. Empty where that isn't known. */
function findTopic(thing, action = 'any') {
  if (thing) return OVEN.test(thing) ? 'bake' : thing.toLowerCase()
  return action === 'any' ? '' : action
}

function describeSentence(sentence, measures) {
  const actions = actionsIn(sentence)
  const breaks = Array.from(sentence.matchAll(CLAUSE_BREAK), match => match.index)
  const verbComesLast = hasVerbLast(sentence)
  return measures.map((measure, index) => {
    const clause = clauseAround(measure, breaks, sentence.length)
    const before = sentence.slice(Math.max(clause.start, measures[index - 1]?.end ?? 0), measure.start)
    const after = sentence.slice(measure.end, Math.min(clause.end, measures[index + 1]?.start ?? Infinity))
    const isHeat = measure.kind === 'temperature' || measure.kind === 'degrees'
    // In Chinese the heat comes before its verb, and the time after.
    const looksAhead = verbComesLast || (isHeat && /^ ?[\u4e00-\u9fff]/.test(after))
    const action = findAction(
      measure,
      clause,
      actions.filter(({ action }) => suits(action, measure)),
      looksAhead,
    )
    const words = { before, after, earlier: sentence.slice(0, measure.start) }
    const thing = isHeat
      ? whatIsHeated(words, action)
      : measure.isAmount && !action
        ? namedIngredient(before, after)
        : ''
    const aside = measure.kind === 'time' && EVERY.exec(before)?.[0].toLowerCase()
    const place = sentence.slice(clause.start, clause.end)
    return {
      name: [thing || action?.word || (measure.kind === 'time' && PLACE.exec(sentence)?.[0]), aside]
        .filter(Boolean)
        .join(' '),
      topic: findTopic(thing, action?.action),
      isAside: Boolean(aside),
      manner: MANNERS.find(([, pattern]) => pattern.test(place))?.[0] ?? '',
      before,
      after,
      // What the clause says besides its verbs: "the potatoes" of "boil the potatoes for".
      object: actionsIn(before).reduceRight((rest, { at, end }) => `${rest.slice(0, at)} ${rest.slice(end)}`, before),
    }
  })
}

/** Two times called "bake" become "bake covered" and "bake uncovered", or else "bake" and "bake (2)". */
function tellApart(measures) {
  const alike = groupBy(measures, ({ kind, name }) => `${kind} ${name}`)
  for (const group of alike.values()) {
    if (group.length < 2 || !group[0].name) continue
    const differInManner = new Set(group.map(({ manner }) => manner)).size === group.length
    group.forEach((measure, at) => {
      measure.name = `${measure.name} ${differInManner ? measure.manner : at ? `(${at + 1})` : ''}`.trim()
    })
  }
  return measures
}

const LABEL = pattern('u')`^(?!${anyOfList('remarks')})(\p{L}[\p{L} -]{1,23})[:：]`

/** The measures of a step, each with a `name` such as "bulk ferment", which is empty where the step gives none. */
export const nameMeasures = cached(text => {
  const found = findMeasures(text)
  if (!found.length) return found
  const label = LABEL.exec(text)?.[1].toLowerCase() ?? ''
  const named = []
  let start = 0
  for (const sentence of splitSentences(text)) {
    const end = start + sentence.length
    let last = named.length
    while (found[last]?.start < end) last++
    const own = found.slice(named.length, last)
    const places = own.map(measure => ({ ...measure, start: measure.start - start, end: measure.end - start }))
    const described = own.length ? describeSentence(sentence, places) : []
    named.push(...own.map((measure, at) => ({ ...measure, ...described[at], name: described[at].name || label })))
    start = end
  }
  return tellApart(named)
})
