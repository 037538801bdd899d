// The features must give one answer to "the same amount, row, try and batch?", and it must be the true one or none.
import { caseCount, seeded } from '../../test/builders/generate.js'
import { cooked, recipe, revise } from '../../test/builders/index.js'
import { EDITS, makeEdit, startingRecipes } from '../../test/builders/knownEdits.js'
import { convertQuantity } from './amounts/index.js'
import { combineRevisions } from './combine/index.js'
import { compareRevisions, describeChanges, explainScale, findChanges } from './compare/index.js'
import { batchBetween, tallyForTry } from './history/index.js'
import { gatherLog } from './print/log/gatherLog.js'
import { matchRows } from './recipe/index.js'
import { chartStory, findRepeatedTry, makeTable, tellStory, whatMadeADifference } from './tries/index.js'

const RECIPES = startingRecipes()
const KINDS = Object.keys(EDITS)

/** Runs a case for each seed. `SHOW_COUNTS=1` prints how often each returned true: asked, or withheld. */
function forSeeds(count, check) {
  const cases = Array.from({ length: caseCount(count) * (process.env.SHOW_COUNTS ? 5 : 1) }, (_, seed) => seed)
  const faults = []
  const unsure = cases.filter(seed => {
    const start = RECIPES[seed % RECIPES.length]
    const story = [seed, start.title]
    try {
      return check(
        start,
        seeded(seed * 7919 + 1),
        edit => story.push(`${edit.kind} ${edit.row?.name} ×${edit.factor}`) && edit,
      )
    } catch (error) {
      faults.push(`${story.join(' | ')}: ${error.message.replace(/\s+/g, ' ').slice(0, 400)}`)
      return false
    }
  })
  if (process.env.SHOW_COUNTS)
    process.stderr.write(
      `${expect.getState().currentTestName}: ${unsure.length} of ${cases.length}, ${faults.length} wrong\n`,
    )
  expect(faults.slice(0, 8)).toEqual([])
  return unsure.length / cases.length
}

// Rounding to the gram moves an amount by under 2%, and an edit by at least 4%.
const isNear = (a, b, leeway = 0.02) => Math.abs(a / b - 1) <= leeway
const saved = (document, content, options) => revise(document, () => content, options)
const storyOfRow = (document, revision, row) => chartStory(document, tellStory(document, revision.id, row.id))
const countChanges = (from, to, batch) =>
  findChanges(compareRevisions(from, to), { batch }).reduce((sum, { count }) => sum + count, 0)

test('after one plain edit every feature tells the truth, and none asks', () => {
  forSeeds(1500, (start, below, tell) => {
    const { content, count, factor } = tell(makeEdit(start, below))
    const first = cooked(recipe(start), { rating: 2 })
    const document = cooked(saved(first, content), { rating: 4 })
    const [from, to] = document.revisions
    const batch = batchBetween(document, from, to)
    expect([batch.factor, batch.isSure]).toEqual([expect.closeTo(factor, 6), true])

    const pairs = matchRows('ingredients', from.ingredients, to.ingredients).filter(({ how }) => how !== 'substituted')
    const lasting = to.ingredients.filter(({ food }) => from.ingredients.some(row => row.food === food))
    expect(pairs.map(({ left, right, how }) => left.food === right.food && how !== 'unsure')).toEqual(
      lasting.map(() => true),
    )
    expect(countChanges(from, to, batch)).toBe(count)

    const { columns } = makeTable(document)
    expect({
      ratings: tallyForTry(document, to.id).average === 3,
      saveSheet: findRepeatedTry(first, content)?.cooks.average === 2,
      table: columns.length === 1,
      findings: whatMadeADifference(document, columns).single.length === 0,
      log: gatherLog(document).table.columns.length === 1,
    }).toEqual({ ratings: !count, saveSheet: !count, table: !count, findings: !count, log: !count })

    const isScaled = factor !== 1
    const steady = lasting.filter(row => row.quantity && (isScaled || !count))
    expect({
      compare: explainScale(compareRevisions(from, to), batch)?.includes('the whole batch') ?? false,
      timeline: describeChanges(document, from, to).startsWith('×'),
      table: makeTable(document, { atOneBatch: true }).rows.some(({ id }) => id === 'size'),
      stories: steady.every(row => storyOfRow(document, to, row).levels.length === 1),
    }).toEqual({ compare: isScaled, timeline: isScaled, table: isScaled, stories: true })
  })
})

test('a batch with one more edit is found or asked about, and is never one change', () => {
  const asked = forSeeds(1000, (start, below, tell) => {
    const scaled = tell(makeEdit(start, below, ['scale']))
    const { content, count, row } = tell(makeEdit(scaled.content, below, KINDS.slice(1)))
    const document = saved(recipe(start), content)
    const batch = batchBetween(document, ...document.revisions)
    // Twice everything and then half the flour is no batch, since the flour is what it was.
    const isUndone =
      row &&
      content.ingredients.some(
        one =>
          one.food === row.food &&
          isNear(one.quantity, start.ingredients.find(({ food }) => food === row.food).quantity, 0.25),
      )
    if (batch.isSure && !(isUndone && batch.factor === 1)) expect(batch.factor).toBeCloseTo(scaled.factor, 6)
    if (count) expect(countChanges(...document.revisions, batch)).toBeGreaterThan(1)
    return !batch.isSure
  })
  expect(asked).toBeLessThan(0.05)
})

test('the best amount of a long history is the true one, at the batch shown', () => {
  forSeeds(500, (start, below, tell) => {
    let [document, content, size] = [cooked(recipe(start), { rating: 3 }), start, 1]
    const sizes = [1]
    for (let count = 0; count < 7; count++) {
      const edit = tell(makeEdit(content, below, [...KINDS, 'resize', 'resize', 'scale']))
      ;[content, size] = [edit.content, size * edit.factor]
      document = cooked(saved(document, content), { rating: 1 + below(5) })
      sizes.push(size)
    }
    const shown = document.revisions.at(-1)
    const followed = shown.ingredients.filter(
      row => row.quantity && start.ingredients.some(({ food }) => food === row.food),
    )
    return followed.some(row => {
      const { levels, best, unknown } = storyOfRow(document, shown, row)
      const truths = document.revisions.map(({ ingredients }, at) => {
        const { quantity, unit } = ingredients.find(({ food }) => food === row.food)
        return (convertQuantity(quantity, unit, row.unit) * size) / sizes[at]
      })
      for (const { revisions, value } of levels) {
        const own = truths[revisions[0].number - 1]
        const alike = document.revisions.filter((one, at) => isNear(truths[at], own) && !unknown.includes(one))
        expect([row.name, ...revisions.map(({ number }) => number)]).toEqual([
          row.name,
          ...alike.map(({ number }) => number),
        ])
        expect(isNear(convertQuantity(value.amount.quantity, value.amount.unit, row.unit), own)).toBe(true)
      }
      expect(best[0].cooks.average).toBe(Math.max(...levels.map(({ cooks }) => cooks.average)))
      return unknown.length > 0
    })
  })
})

const sizeIn = (unit, row) => convertQuantity(row.quantity, row.unit, unit)

test('Combine neither drops a change nor doubles a row unasked, and asks nothing of separate plain edits', () => {
  forSeeds(2000, (start, below, tell) => {
    const sides = [0, 1].map(() => {
      const first = tell(makeEdit(start, below))
      return below(2) ? [first] : [first, tell(makeEdit(first.content, below, KINDS.slice(1)))]
    })
    const root = recipe(start)
    const document = sides.reduce(
      (held, edits) => saved(held, edits.at(-1).content, { from: root.currentRevisionId }),
      root,
    )
    const { content, collisions } = combineRevisions(document, ...document.revisions.slice(1).map(({ id }) => id))
    const [mine, theirs] = sides
    const isPlain = ({ kind }) => !['scale', 'add', 'typeOver', 'swap'].includes(kind)
    const areSeparate =
      sides.every(edits => edits.length === 1 && edits.every(isPlain)) && mine[0].row !== theirs[0].row
    if (areSeparate) expect(collisions.map(({ key }) => key)).toEqual([])
    if (!content) return true

    const factors = sides.map(([{ factor }]) => factor)
    const factor = factors.find(one => one !== 1) ?? 1
    const versions = food =>
      [start, ...sides.map(edits => edits.at(-1).content)].map(({ ingredients }) =>
        ingredients.find(row => row.food === food),
      )
    const foods = new Set(
      sides.flatMap(edits => [...start.ingredients, ...edits.at(-1).content.ingredients].map(({ food }) => food)),
    )
    for (const [base, ...rows] of [...foods].map(versions)) {
      const { food, name, unit } = base ?? rows.find(Boolean)
      // Both cooks may have added the same food.
      const kept = content.ingredients.filter(row =>
        base ? row.food === food : row.name.toLowerCase().endsWith(name.toLowerCase()),
      )
      const isEdited = (row, at) =>
        row?.quantity && (!base || Math.abs(sizeIn(unit, row) / factors[at] / base.quantity - 1) > 0.02)
      expect([name, kept.length]).toEqual([name, base && rows.includes(undefined) && !rows.some(isEdited) ? 0 : 1])
      rows.forEach((row, at) => {
        const wanted = isEdited(row, at)
          ? (sizeIn(unit, row) / factors[at]) * factor
          : !rows.some(isEdited) && base?.quantity * factor
        if (wanted && kept.length) expect([name, sizeIn(unit, kept[0]) / wanted]).toEqual([name, expect.closeTo(1, 1)])
      })
    }
    const text = content.steps.map(row => row.text).join(' ')
    for (const edits of sides) {
      const { steps, heat } = edits.at(-1).content
      if (heat !== start.heat) expect(text).toContain(steps.at(-1).text)
      if (edits.some(({ kind }) => kind === 'reword')) expect(text).toContain('Take care.')
    }
    return false
  })
})
