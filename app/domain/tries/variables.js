import { nameMeasures, pairMeasures, sameMeasure } from '../amounts/index.js'
import { cached, remember } from '../helpers.js'
import { listParentIds } from '../history/index.js'
import { findSwaps, isSubstitution, LISTS, matchRows, pairByWording } from '../recipe/index.js'
import { fold } from '../words/index.js'
import { findHydration, HYDRATION } from './hydration.js'

// A variable is one thing followed through a whole history, on every branch: an ingredient, a step, or a number in a
// step. It is `{ id, kind, list, latest }`, where `latest` is the newest revision that has it. A number has its `step`.

const KINDS = { ingredients: 'ingredient', steps: 'step' }
// A new row is looked for among this many of the rows that went last, and among those that read exactly like it.
const RECENT = 20

const keyOf = (list, row) => fold(list === 'steps' ? row.text : row.name)

const isLaidOutAlike = (rows, others) =>
  rows.length === others.length &&
  rows.every((row, at) => row === others[at] || (row.id === others[at].id && row.name === others[at].name))

/** Gives each revision a layout: the variables of its rows `inOrder`, their `places`, and in `doubts` those that it may have under another name. */
function followRows(revisions, list) {
  const variables = []
  const layouts = new Map()
  const seen = new Map()
  const byId = new Map()
  const byText = new Map()
  const gone = []
  const rowIn = (revision, variable) => revision[list][layouts.get(revision.id).places.get(variable)]
  const lastRowOf = variable => rowIn(variable.latest, variable)

  function layOut(revision, parents) {
    const rows = revision[list]
    const places = new Map()
    const inOrder = rows.map(() => null)
    const put = (at, variable) => {
      if (inOrder[at] || places.has(variable)) return
      inOrder[at] = variable
      places.set(variable, at)
    }
    const placeOf = new Map(rows.map(({ id }, at) => [id, at]))
    const doubts = new Map()
    for (const parent of parents) {
      const known = layouts.get(parent.id)
      const variables = new Map(parent[list].map((row, at) => [row, known.inOrder[at]]))
      for (const { left, right, how } of matchRows(list, parent[list], rows)) {
        if (how === 'kept' || how === 'retyped') put(placeOf.get(right.id), variables.get(left))
        else if (how === 'unsure') doubts.set(variables.get(left), right.id)
      }
      for (const [variable, id] of known.doubts) if (placeOf.has(id)) doubts.set(variable, id)
    }
    const unplaced = () => rows.filter((_, at) => !inOrder[at])
    for (const row of unplaced()) {
      const known = byId.get(row.id)?.findLast(variable => !isSubstitution(list, lastRowOf(variable), row))
      if (known) put(placeOf.get(row.id), known)
    }
    const dropped = parents.flatMap(({ id }) => layouts.get(id).inOrder).filter(variable => !places.has(variable))
    const strangers = unplaced()
    if (strangers.length) {
      const namesakes = strangers.flatMap(row => byText.get(keyOf(list, row))?.slice(-RECENT) ?? [])
      const absent = [...new Set([...namesakes, ...gone.slice(-RECENT), ...variables.slice(-RECENT)])]
      const lefts = absent
        .filter(variable => !places.has(variable) && !doubts.has(variable))
        .map(variable => ({ ...lastRowOf(variable), variable }))
      for (const { left, right, alike } of pairByWording(list, lefts, strangers)) {
        if (alike !== 'related') put(placeOf.get(right.id), left.variable)
      }
    }
    for (const row of strangers) {
      const at = placeOf.get(row.id)
      if (!inOrder[at]) {
        variables.push({ id: `${revision.id}/${row.id}`, kind: KINDS[list], list })
        put(at, variables.at(-1))
      }
      remember(byId, row.id, () => []).push(inOrder[at])
      remember(byText, keyOf(list, row), () => []).push(inOrder[at])
    }
    // The doubt goes both ways: the parent may have had the new row.
    for (const [variable, id] of doubts) (inOrder[placeOf.get(id)].mayBe ??= new Set()).add(variable)
    gone.push(...dropped)
    const [parent] = parents
    const swaps = list === 'ingredients' && dropped.length ? findSwaps(parent, revision) : []
    for (const { left, right, isSure } of swaps) {
      const pair = [layouts.get(parent.id).inOrder[parent[list].indexOf(left)], inOrder[placeOf.get(right.id)]]
      // Syrup for the honey that replaced the sugar stands in the sugar's place too.
      const sharers = new Set(pair.flatMap(variable => [...(variable.substitutes ?? [variable])]))
      if (isSure) for (const variable of sharers) variable.substitutes = sharers
      else pair.forEach((variable, at) => (variable.likelySubstitutes ??= new Set()).add(pair[1 - at]))
    }
    return { inOrder, places, doubts }
  }

  for (const revision of revisions) {
    const parents = listParentIds(revision).flatMap(id => seen.get(id) ?? [])
    const isAlike = parents.length > 0 && isLaidOutAlike(revision[list], parents[0][list])
    const layout = isAlike ? layouts.get(parents[0].id) : layOut(revision, parents)
    for (const variable of layout.inOrder) variable.latest = revision
    layouts.set(revision.id, layout)
    seen.set(revision.id, revision)
  }
  return layouts
}

const followed = Object.fromEntries(LISTS.map(list => [list, cached(revisions => followRows(revisions, list))]))
const layoutsOf = ({ revisions }, list) => followed[list](revisions)
const placeIn = (document, variable, revision) =>
  layoutsOf(document, variable.list).get(revision.id).places.get(variable)

/** Gives each wording of a step a map from its numbers to their measures there. */
function followNumbers(document, step) {
  const numbers = []
  const wordings = new Map()
  const texts = new Map()
  const measures = new Map()
  const byName = new Map()
  const restated = new Map()
  const read = text => remember(measures, text, () => nameMeasures(text))
  const labelOf = ({ kind, name }) => name && `${kind} ${name}`
  let lastText = ''

  function reword(before, text) {
    const numberOf = new Map([...(wordings.get(before) ?? [])].map(([number, measure]) => [measure, number]))
    const { pairs, added } = pairMeasures(before, text, read)
    const found = new Map(pairs.map(({ left, right }) => [right, numberOf.get(left)]))
    for (const measure of added) {
      const returning = byName.get(labelOf(measure))
      if (returning && ![...found.values()].includes(returning)) found.set(measure, returning)
    }
    return new Map(
      read(text).map(measure => {
        const number = found.get(measure) ?? { id: `${step.id}/${numbers.length}`, kind: 'number', list: 'steps', step }
        if (!found.has(measure)) numbers.push(number)
        if (measure.name) byName.set(labelOf(measure), number)
        if (measure.forms.length > 1) remember(restated, number, () => new Map()).set(measure.text, measure)
        return [number, measure]
      }),
    )
  }

  for (const revision of document.revisions) {
    const text = revision.steps[placeIn(document, step, revision)]?.text
    if (text === undefined) continue
    const before = texts.get(revision.parentRevisionId) ?? texts.get(revision.mergedRevisionId) ?? lastText
    for (const number of remember(wordings, text, () => reword(before, text)).keys()) number.latest = revision
    texts.set(revision.id, (lastText = text))
  }
  return { numbers, wordings, restated }
}

const followedSteps = new WeakMap()
const numbersFor = (document, step) => remember(followedSteps, step, () => followNumbers(document, step))

/** The variables of one revision's ingredients or steps, in its order. */
export const variablesIn = (document, revision, list) => layoutsOf(document, list).get(revision.id).inOrder

/** Every number that a step ever had. The first call reads all its wordings, so ask only for the steps that matter. */
export const stepNumbers = (document, step) => numbersFor(document, step).numbers

/** What stands for a number's `measure`: once it was written "375°F (190°C)", that is what either half alone means. */
export function fullestForm(document, variable, measure) {
  const restated = numbersFor(document, variable.step).restated.get(variable)?.values() ?? []
  return [...restated].find(other => sameMeasure(other, measure)) ?? measure
}

/** Whether a revision lacks a variable, but has a row that may be the same thing: "bread flour" for "flour". */
export function mayHave(document, variable, revision) {
  const layout = layoutsOf(document, variable.list).get(revision.id)
  return layout.doubts.has(variable) || [...(variable.mayBe ?? [])].some(other => layout.places.has(other))
}

/** The row that stands in the place of an ingredient that a revision lacks: the honey, in the sugar's story. */
export const findSubstitute = (document, { substitutes = [], likelySubstitutes = [] }, revision) =>
  [...substitutes, ...likelySubstitutes].map(other => findIn(document, other, revision)).find(Boolean)?.row

/** Where a revision has a variable, as `{ row, place }` with a number's `measure`; null where it hasn't. */
export function findIn(document, variable, revision) {
  if (variable === HYDRATION) return findHydration(document, revision)
  const place = placeIn(document, variable.step ?? variable, revision)
  if (place === undefined) return null
  const row = revision[variable.list][place]
  if (!variable.step) return { row, place }
  const measure = numbersFor(document, variable.step).wordings.get(row.text).get(variable)
  return measure ? { row, place, measure } : null
}

/** "salt", "Step 3" or "bulk ferment, hours", as `revision` has it, or else as it was last. */
export function variableName(document, variable, revision = variable.latest) {
  const { row, place, measure } = findIn(document, variable, revision) ?? findIn(document, variable, variable.latest)
  if (!measure) return row.name ?? `Step ${place + 1}`
  const { kind, unit, unitId } = measure
  const unitName = ['time', 'temperature', 'degrees'].includes(kind) ? unitId : unit
  return `${measure.name || `step ${place + 1}`}, ${unitName}`
}

/** The Story screen's parameters for a variable, as seen from `revision` if that has it. */
export function linkToStory(document, variable, revision = variable.latest) {
  const from = findIn(document, variable, revision) ? revision : variable.latest
  const { row, measure } = findIn(document, variable, from)
  return { recipeId: document.id, revisionId: from.id, rowId: row.id, ...(measure && { at: String(measure.start) }) }
}
