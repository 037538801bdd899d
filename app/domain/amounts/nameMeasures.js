import { groupBy } from '../helpers.js'
import { splitSentences } from '../words/index.js'
import { actionsIn } from './actions.js'
import { findMeasures } from './findMeasures.js'
import { AMOUNTS } from './readUnit.js'

const CLAUSE_BREAK = /[,;](?!\d)|[，；、]|\b(?:then|dann|danach)\b|然后/gi
const VERB_COMES_LAST = /[\u3041-\u3096äöüß]|\b(?:und|bei|im|auf|minuten|stunden?|grad|lassen|etwa|ca)\b/i

// What a temperature is of. The first outranks any action, and the second only an action that doesn't cook.
const PROBED =
  /\b(?:internal|inside|core|kerntemperatur|dough temperature|teigtemperatur)\b|中心温度|内部温度|油温|水温/i
const HEATED = /\b(?:oven|water|milk|oil|syrup|fridge|(?:back)?ofen|wasser|milch)\b|烤箱|オーブン|温水|牛奶|水|油/gi
const LIQUID_BEFORE = /\b(water|milk|oil|wasser|milch) (?:at|mit|von) $/i
const LIQUID_AFTER = /^ ?(?:warm(?:e[ms])? |的 ?)?(?:纯净|[温热清])?(water|milk|wasser|milch|水|牛奶)/i
const OVEN = /\b(?:oven|fridge|(?:back)?ofen|kühlschrank)\b/i
const OVEN_HEAT = /oven|ofen|烤箱|オーブン/i
const COOKING = ['bake', 'fry', 'simmer', 'blanch', 'steam', 'rise', 'rest']

const EVERY = /(?:\b(every|alle)|(每隔|间隔|每)) ?$/i
const MANNERS = [
  ['uncovered', /\b(?:uncover(?:ed)?|lid off|without (?:the |a )?lid|remove the lid|ohne deckel|offen)\b|开盖/i],
  ['covered', /\b(?:cover(?:ed)?|lid on|with (?:the |a )?lid|mit deckel|[za][ub]gedeckt)\b|盖上/i],
]
const FAN_BEFORE = /\b(fan|convection|umluft)\W*$/i
const FAN_AFTER = /^ ?(?:\((?=\w+\)))?(fan|convection|umluft)\b/i

const THING_AFTER = /^ ?(?:(?:of|the|more|de[rs]|vom) |[的の杯] ?)*(\p{L}[\p{L}-]*(?: \p{L}[\p{L}-]*){0,2})/u
const THING_BEFORE = /((?:(?![和与及])[\p{L}/])+) ?[(（:：]? ?$/u
const NO_THING =
  /(?:^| )(?:and|or|to|in|into|with|for|at|on|over|until|per|each|if|as|about|around|add|a|the|und|oder|mit|zu|dazu\S*|hinzu\S*|ca)(?: .*|$)|^.*(?:加入|放入|倒入|放上|涂抹|烧开|将|的)|(?:放入|加入|倒入|[和与及或を]|[中里]\S|搅|翻|抓|再|提前|混合).*$/gi

const lastOf = items => items.at(-1)

/** The ingredient that an amount is of: "10 g salt", "盐 10g", "oil (2 tbsp)". */
function thingOf(before, after) {
  const named = match =>
    (/(?:^| )([A-ZÄÖÜ]\S+)/.exec(match?.[1]) ?? match)?.[1].replace(NO_THING, '').trim().slice(0, 24)
  return (
    named(THING_AFTER.exec(after)) || (/[(（\u3041-\u9fff] ?$/.test(before) && named(THING_BEFORE.exec(before))) || ''
  )
}

function temperatureOf({ before, after, earlier }, action) {
  const liquid = LIQUID_BEFORE.exec(before) ?? LIQUID_AFTER.exec(after)
  if (liquid) return liquid[1]
  const probed = PROBED.exec(before)?.[0]
  if (probed) return probed
  if (COOKING.includes(action?.action) && !/(?:oven to|ofen auf) $/i.test(before)) return ''
  return (
    lastOf(before.match(HEATED) ?? ((action?.action ?? 'heat') === 'heat' ? (earlier.match(HEATED) ?? []) : [])) ?? ''
  )
}

/** The action that a measure belongs to: in its own clause if there is one, and else the last before it. */
function actionOf(measure, { start, end }, actions, verbComesLast) {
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
function suits(action, kind) {
  if (kind === 'length' || kind === 'pieces') return action === 'cut'
  return !AMOUNTS.includes(kind) && (action !== 'cut' || kind === 'count')
}

/** What a measure is about, in a form that stays the same through a rewording. Empty where that isn't known. */
function topicOf(thing, action = 'any') {
  if (thing) return OVEN_HEAT.test(thing) ? 'bake' : thing.toLowerCase()
  return action === 'any' ? '' : action
}

function describeSentence(sentence, measures) {
  const actions = actionsIn(sentence)
  const breaks = Array.from(sentence.matchAll(CLAUSE_BREAK), match => match.index)
  const verbComesLast = VERB_COMES_LAST.test(sentence)
  return measures.map((measure, index) => {
    const clause = clauseAround(measure, breaks, sentence.length)
    const before = sentence.slice(Math.max(clause.start, measures[index - 1]?.end ?? 0), measure.start)
    const after = sentence.slice(measure.end, Math.min(clause.end, measures[index + 1]?.start ?? Infinity))
    const isAmount = AMOUNTS.includes(measure.kind)
    const isHeat = measure.kind === 'temperature' || measure.kind === 'degrees'
    // In Chinese the heat comes before its verb, and the time after.
    const looksAhead = verbComesLast || (isHeat && /^ ?[\u4e00-\u9fff]/.test(after))
    const action = actionOf(
      measure,
      clause,
      actions.filter(({ action }) => suits(action, measure.kind)),
      looksAhead,
    )
    const words = { before, after, earlier: sentence.slice(0, measure.start) }
    const thing = isHeat ? temperatureOf(words, action) : isAmount ? thingOf(before, after) : ''
    const fan = isHeat && (FAN_BEFORE.exec(before) ?? FAN_AFTER.exec(after))?.[1]
    const aside = fan || (measure.kind === 'time' && EVERY.exec(before)?.[0].trim().toLowerCase())
    const place = sentence.slice(clause.start, clause.end)
    return {
      name: [thing || action?.word || (measure.kind === 'time' && OVEN.exec(sentence)?.[0]), aside]
        .filter(Boolean)
        .join(' '),
      topic: topicOf(thing, action?.action),
      isAside: Boolean(aside),
      manner: MANNERS.find(([, pattern]) => pattern.test(place))?.[0] ?? '',
      before,
      after,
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

const LABEL = /^(?!optional|note|tip)(\p{L}[\p{L} -]{1,23})[:：]/iu

/**
 * The times, temperatures and other measured numbers in a step, in order. Each is
 * `{ kind, name, text, start, end, unit, value, valueMax }`. The values of one kind compare: they are in minutes, °C,
 * grams, millilitres or millimetres, and equal unless it is a range. `name` is empty where the step gives none.
 */
export function measuresIn(text) {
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
    const places = own.map(({ kind, ...place }) => ({ kind, start: place.start - start, end: place.end - start }))
    const described = own.length ? describeSentence(sentence, places) : []
    named.push(...own.map((measure, at) => ({ ...measure, ...described[at], name: described[at].name || label })))
    start = end
  }
  return tellApart(named)
}
