import fc from 'fast-check'

import { caseCount } from '../../../test/builders/generate.js'
import { salt, twoBranches } from '../../../test/builders/histories.js'
import { bread, cooked, newId, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import { canCombine, combineRevisions, mainChangesFor, openBranches } from '../combine/index.js'
import { recallLastTime } from '../cooking/index.js'
import { planSave, saveDraft } from '../editing/index.js'
import { copyDocument, mergeDocuments, previewMerge, readDocument, writeDocument } from '../files/index.js'
import { searchHits, searchRecipes, sortRecipes, summarizeDocument } from '../library/index.js'
import { addRevision, addTry } from './addRevision.js'
import {
  isSummaryEdited,
  pinKeeper,
  relabelRevision,
  revisionName,
  revisionSummary,
  unpinKeeper,
} from './keepersAndNames.js'
import { findHomeLine, lineName, listLines, listVariants, mainLine } from './lines.js'
import { currentRevision } from './lookup.js'
import { bestRatedRevisions } from './ratings.js'
import { restoreRevision } from './restore.js'
import { layOutTimeline } from './timelineLanes.js'
import { bringBack, keepAsVariant, makeMain, putAway, renameVariant, startVariant } from './variants.js'

const last = document => document.revisions.at(-1)
const numbers = revisions => revisions.map(({ number }) => number)
const amounts = revision => revision.ingredients.map(({ quantity }) => quantity)
const water = quantity => setIngredient('water', { quantity })
const flour = quantity => setIngredient('flour', { quantity })
const sent = document => readDocument(writeDocument(document))
const merged = (local, other) => mergeDocuments(local, sent(other)).document
const variantOf = document => listVariants(document)[0]
const outline = document =>
  listLines(document).map(line => `${lineName(line)}: ${numbers(line.revisions)} at ${line.current.number}`)
const tried = (document, change, parent = currentRevision(document)) =>
  addTry(document, { ...parent, ...change(parent) }, { parentRevisionId: parent.id }, stamp())

/** r1 is the main recipe, and r3 of the variant has 400 g of water. */
function withVariant() {
  const start = bread()
  const started = startVariant(start, start.currentRevisionId, 'Wet', stamp())
  return revise(started, revision => ({ ...water(400)(revision), title: 'Wet bread' }), { from: last(started).id })
}

function combined(document, left, right, at = stamp()) {
  const { collisions } = combineRevisions(document, left.id, right.id)
  const choices = Object.fromEntries(collisions.map(({ key }) => [key, 'left']))
  const { content } = combineRevisions(document, left.id, right.id, choices)
  return addRevision(document, content, { parentRevisionId: left.id, mergedRevisionId: right.id }, at)
}

const withMainChanges = (document, line = variantOf(document), at) =>
  combined(document, line.current, mainChangesFor(document, line), at)

describe('a variant or a one-off try', () => {
  test('displaces nothing and opens no branch, here or after a swap', () => {
    const document = tried(withVariant(), salt(5))
    for (const held of [document, merged({ ...document, revisions: document.revisions.slice(0, 1) }, document)]) {
      expect(outline(held)).toEqual(['Main recipe: 1 at 1', 'Wet: 2,3 at 3', 'One-off try: 4 at 4'])
      expect(held).toMatchObject({ title: 'Bread', currentRevisionId: document.revisions[0].id })
      expect(held.revisions.flatMap(({ id }) => openBranches(held, id))).toEqual([])
      expect(listVariants(held)).toHaveLength(1)
    }
  })

  test('has branches, restores and a keeper of its own', () => {
    let document = withVariant()
    const [main, first] = document.revisions
    document = pinKeeper(revise(document, salt(7), { from: first.id }), main.id, stamp())
    expect(numbers(openBranches(document, first.id))).toEqual([3])
    expect(openBranches(document)).toEqual([])
    document = pinKeeper(restoreRevision(document, first.id, stamp()), first.id, stamp())
    expect(outline(document)).toEqual(['Main recipe: 1 at 1', 'Wet: 2,3,4,5 at 5'])
    expect(listLines(document).map(line => numbers(line.keepers))).toEqual([[1], [2]])
  })

  test('an edit of a try goes on with the line that it was tried from', () => {
    let document = tried(bread(), salt(5))
    const [first, oneOff] = document.revisions
    document = revise(document, water(360), { from: oneOff.id })
    expect(currentRevision(document)).toMatchObject({
      number: 3,
      parentRevisionId: first.id,
      mergedRevisionId: oneOff.id,
    })
    expect(amounts(currentRevision(document))).toEqual([500, 360, 5])
    expect(numbers(mainLine(document).heads)).toEqual([3])
  })

  test('can be chosen at save, even with no change, under a name that is free', () => {
    const document = withVariant()
    const [parent] = document.revisions
    const origin = variantName => ({ parentRevisionId: parent.id, changeSummary: '', variantName })
    expect(planSave(document, parent, origin(' wét ')).nameProblem).toBe('This recipe already has “Wet”.')
    expect(() => saveDraft(document, parent, origin(' '), stamp())).toThrow('Give the variation a name.')
    expect(outline(saveDraft(document, parent, origin('Rye'), stamp())).at(-1)).toBe('Rye: 4 at 4')
  })

  test('the longest name still makes a file that opens', () => {
    const start = bread()
    const document = startVariant(start, start.currentRevisionId, 'ß'.repeat(300), stamp())
    expect(sent(makeMain(document, variantOf(document).id, {}, stamp())).revisions).toHaveLength(3)
  })

  test('doesn’t take "best" from the revision that it starts as', () => {
    const start = cooked(bread(), { rating: 5 })
    expect(numbers(bestRatedRevisions(startVariant(start, start.currentRevisionId, 'Rye', stamp())))).toEqual([1])
  })

  test('is told from one of the same name, alike on both devices', () => {
    const start = bread()
    const named = (document, name) => startVariant(document, start.currentRevisionId, name, stamp())
    const namesIn = document => listVariants(document).map(({ name }) => name)
    const [first, second] = [named(named(start, 'Rye'), 'Rye 2'), named(start, 'rye')]
    for (const end of [merged(first, second), merged(second, first)]) {
      expect(namesIn(end)).toEqual(['Rye', 'Rye 2', 'rye 3'])
    }
    expect(previewMerge(second, mergeDocuments(second, first)).changes).toContainEqual({
      text: 'Your variation “rye” will show as “rye 3”',
    })
    const { id } = variantOf(second)
    expect(namesIn(bringBack(named(putAway(second, id, stamp()), 'Rye'), id, stamp()))).toEqual(['rye', 'Rye 2'])
  })

  test('is cooked against its own last cook, or else the latest of any', () => {
    const onMain = cooked(withVariant())
    const [main, , wet] = onMain.revisions
    expect(recallLastTime(onMain, wet).revision).toBe(main)
    const both = cooked(cooked(onMain, { revisionId: wet.id }))
    expect([main, wet].map(revision => recallLastTime(both, revision).revision)).toEqual([main, wet])
  })

  test('has a graph of its own in the timeline, with no lane that leads out of it', () => {
    const varied = withVariant()
    const document = tried(withMainChanges(revise(varied, salt(8))), salt(5), last(varied))
    const { entries, laneCount } = layOutTimeline(document, variantOf(document))
    expect(entries.map(({ revision, lane, on }) => [revision.number, lane, on])).toEqual([
      [6, 1, [1]],
      [5, 0, [0]],
      [3, 0, [0]],
      [2, 0, []],
    ])
    expect(laneCount).toBe(2)
  })

  test('stays put away until someone goes on with it', () => {
    const document = withVariant()
    const away = putAway(document, variantOf(document).id, stamp())
    expect(listVariants(merged(away, document))).toEqual([])
    expect(listVariants(merged(away, revise(document, salt(9), { from: last(document).id })))).toHaveLength(1)
  })
})

test('the main line’s changes come into a variant once each, and what the variant undid stays undone', () => {
  let document = withVariant()
  expect(mainChangesFor(document, variantOf(document))).toBeNull()
  document = withMainChanges(revise(document, salt(8)))
  expect(amounts(last(document))).toEqual([500, 400, 8])
  expect(mainChangesFor(document, variantOf(document))).toBeNull()
  expect(canCombine(document, last(document).id, document.currentRevisionId)).toBe(false)
  document = withMainChanges(revise(revise(document, salt(10), { from: last(document).id }), flour(520)))
  expect([last(document), currentRevision(document)].map(amounts)).toEqual([
    [520, 400, 10],
    [520, 350, 8],
  ])
  expect(outline(document)).toEqual(['Main recipe: 1,4,7 at 7', 'Wet: 2,3,5,6,8 at 8'])
})

describe('making a variant the main recipe', () => {
  const start = withVariant()
  const promote = (document, formerName) => makeMain(document, variantOf(document).id, { formerName }, stamp())

  test('changes no revision, carries the pin, and reaches the other device', () => {
    const made = promote(pinKeeper(start, last(start).id, stamp()), 'Original')
    for (const held of [made, merged(start, made)]) {
      expect(held.revisions.slice(0, 3)).toEqual(start.revisions)
      expect(held.title).toBe('Wet bread')
      expect(mainLine(held).keepers).toEqual([currentRevision(held)])
      expect(listVariants(held).map(({ name, current }) => [name, amounts(current)])).toEqual([
        ['Original', [500, 350, 10]],
      ])
      expect(openBranches(held)).toEqual([])
    }
  })

  test.each([
    [[1], [[], [], [5]]],
    [
      [1, 3],
      [[4], [], [5]],
    ],
  ])('takes the pins on %p along with their recipes', (pinned, keepers) => {
    const before = pinned.reduce((held, number) => pinKeeper(held, start.revisions[number - 1].id, stamp()), start)
    expect(listLines(promote(before, 'Original')).map(line => numbers(line.keepers))).toEqual(keepers)
  })

  test('on both devices is foretold as no branch, and says whose keeper arrives', () => {
    const pinned = pinKeeper(start, start.currentRevisionId, stamp())
    const [here, there] = [promote(pinned), promote(pinned, 'Original')]
    const { current, changes } = previewMerge(here, mergeDocuments(here, there))
    expect(current).toBe('r5 will be current, in place of r4.')
    expect(changes).toContainEqual({ text: 'r6 is now the favourite of “Original”' })
  })

  test('the former main recipe is offered only what changes afterwards', () => {
    const made = promote(start, 'Original')
    expect(mainChangesFor(made, variantOf(made))).toBeNull()
    expect(amounts(last(withMainChanges(revise(made, salt(8)))))).toEqual([500, 350, 8])
  })

  test('on both devices at once opens no branch, but against an edit of the main recipe it does', () => {
    expect(openBranches(merged(promote(start), promote(start)))).toEqual([])
    expect(openBranches(merged(promote(start), revise(start, salt(8))))).toHaveLength(1)
  })
})

describe('an open branch', () => {
  test.each([
    [2, ['Main recipe: 1,3 at 3', 'Other: 2 at 2']],
    [3, ['Main recipe: 1,2 at 2', 'Other: 3 at 3']],
  ])('r%d can be kept as a variant, on both devices', (number, expected) => {
    const document = twoBranches()
    const kept = keepAsVariant(document, document.revisions[number - 1].id, 'Other', stamp())
    for (const held of [kept, merged(document, kept), merged(kept, document)]) {
      expect(outline(held)).toEqual(expected)
      expect(currentRevision(held)).toBe(mainLine(held).current)
      expect(openBranches(held)).toEqual([])
    }
  })

  test('kept as a variant takes along what another cook has added to it meanwhile, and keeps its changes', () => {
    const document = twoBranches()
    const both = merged(keepAsVariant(document, last(document).id, 'Mild', stamp()), revise(document, water(360)))
    expect(outline(both)).toEqual(['Main recipe: 1,2 at 2', 'Mild: 3,4 at 4'])
    expect(amounts(last(withMainChanges(both)))).toEqual([520, 360, 6])
  })

  test('is none if it reads as the revision where the two parted', () => {
    const start = bread()
    const restored = restoreRevision(revise(start, salt(5)), start.currentRevisionId, stamp())
    expect(openBranches(revise(restored, water(360), { from: start.currentRevisionId }))).toEqual([])
    expect(numbers(openBranches(revise(restored, water(360), { from: restored.revisions[1].id })))).toEqual([3])
  })
})

describe('a file from an app that knows no lines', () => {
  test('opens on the main line, though that app made the variant current', () => {
    const document = withVariant()
    const read = sent({ ...document, currentRevisionId: last(document).id, title: 'Wet bread' })
    expect(read).toMatchObject({ title: 'Bread', currentRevisionId: document.currentRevisionId })
  })

  test('goes on with the main line by way of a variant without opening a branch', () => {
    const document = withVariant()
    const { variantId, ...edit } = { ...last(document), id: newId(), number: 4, parentRevisionId: last(document).id }
    const held = merged(document, { ...document, revisions: [...document.revisions, edit] })
    expect(numbers(mainLine(held).heads)).toEqual([4])
  })

  test('that dropped the lines merges, both ways, into the lines as they were', () => {
    const document = withVariant()
    const bare = { ...document, markVersions: [], revisions: document.revisions.map(({ variantId, ...rest }) => rest) }
    for (const held of [merged(document, bare), merged(sent(bare), document)])
      expect(outline(held)).toEqual(outline(document))
  })

  test.each([[{ sku: 4 }], ['sku-4'], [newId()]])('keeps %j as its own variantId, on one line', variantId => {
    const start = revise(bread(), salt(8))
    const foreign = sent({ ...start, revisions: start.revisions.map(revision => ({ ...revision, variantId })) })
    const held = merged(revise(foreign, salt(9)), foreign)
    expect(outline(held)).toEqual(['Main recipe: 1,2,3 at 3'])
    expect(held.revisions[1].variantId).toEqual(variantId)
  })
})

test('pinning unpins the others of the line, and a merge may leave two', () => {
  const start = tried(revise(bread(), salt(8)), salt(7))
  const pin = (document, number) => pinKeeper(document, start.revisions[number - 1].id, stamp())
  const both = merged(pin(pin(start, 1), 2), pin(start, 3))
  expect(numbers(mainLine(both).keepers)).toEqual([3, 2])
  expect(numbers(mainLine(pin(both, 1)).keepers)).toEqual([1])
})

test('a corrected summary shows as edited until it is put back, and leaves the revision as it was', () => {
  const start = revise(bread(), salt(8), { changeSummary: 'Les salt' })
  const revision = last(start)
  const read = document => [
    revisionName(document, revision),
    revisionSummary(document, revision),
    isSummaryEdited(document, revision),
  ]
  const edited = relabelRevision(start, revision.id, { name: ' Mild ', summary: 'Less salt' }, stamp())
  expect(read(merged(start, edited))).toEqual(['Mild', 'Less salt', true])
  expect(edited.revisions).toBe(start.revisions)
  expect(read(relabelRevision(edited, revision.id, { name: '', summary: 'Les salt' }, stamp()))).toEqual([
    '',
    'Les salt',
    false,
  ])
})

test('a copy has the same lines, keepers and variants put away', () => {
  let document = twoBranches()
  document = pinKeeper(keepAsVariant(document, last(document).id, 'Mild', stamp()), last(document).id, stamp())
  document = putAway(tried(document, salt(1)), variantOf(document).id, stamp())
  const copy = sent(copyDocument(document, stamp(), { withSessions: true }))
  expect(outline(copy)).toEqual(['Main recipe: 1,2 at 2', 'Mild: 3 at 3', 'One-off try: 4 at 4'])
  expect(listLines(copy)[1]).toMatchObject({ isPutAway: true, keepers: [{ number: 3 }] })
})

test('the Library rates a recipe by its keeper, or else its best, sorts by that, and finds a variant’s name', () => {
  const rated = cooked(revise(cooked(withVariant(), { rating: 3 }), salt(8)), { rating: 5 })
  const summaries = [bread(), pinKeeper(rated, rated.revisions[0].id, stamp()), rated].map(summarizeDocument)
  expect(sortRecipes(summaries, 'rating').map(({ rating }) => rating)).toEqual([
    { average: 5, isKeeper: false },
    { average: 3, isKeeper: true },
    undefined,
  ])
  expect(searchRecipes(summaries, 'wet')).toEqual(summaries.slice(1))
  expect(searchHits(summaries[2], 'bread wet').variants).toEqual([{ name: 'Wet', revisionId: rated.revisions[2].id }])
})

describe('three devices with wrong clocks, swapping in any order', () => {
  const nth = (items, number) => items[number % items.length]
  const onVariant = act => (document, pick, at) => {
    const line = nth(
      listLines(document).filter(({ kind }) => kind === 'variant'),
      pick,
    )
    return line ? act(document, line, at) : document
  }
  const onRevision = act => (document, pick, at) => act(document, nth(document.revisions, pick), at)
  const fresh = () => `Name ${newId().slice(-6)}`
  const edited = (revision, at) => ({ ...revision, ...salt(at.count)(revision) })
  const editing = (document, parent, at) =>
    addRevision(document, edited(parent, at), { parentRevisionId: parent.id }, at)
  // These leave every line with one head, as long as only one device uses them.
  const STRAIGHT = [
    (document, pick, at) => editing(document, findHomeLine(document, nth(document.revisions, pick).id).current, at),
    onRevision((document, { id }, at) => restoreRevision(document, id, at)),
    onVariant((document, line, at) =>
      makeMain(document, line.id, { formerName: at.count % 2 ? fresh() : undefined }, at),
    ),
    onVariant((document, line, at) =>
      mainChangesFor(document, line) ? withMainChanges(document, line, at) : document,
    ),
  ]
  // These never do anything to a line's heads.
  const HARMLESS = [
    onRevision((document, { id }, at) => startVariant(document, id, fresh(), at)),
    onRevision((document, parent, at) => addTry(document, edited(parent, at), { parentRevisionId: parent.id }, at)),
    onRevision((document, { id }, at) => pinKeeper(document, id, at)),
    onRevision((document, { id }, at) => unpinKeeper(document, id, at)),
    onRevision((document, { id }, at) => relabelRevision(document, id, { name: fresh(), summary: fresh() }, at)),
    onVariant((document, { id }, at) => renameVariant(document, id, fresh(), at)),
    onVariant((document, { id }, at) => putAway(document, id, at)),
    onVariant((document, { id }, at) => bringBack(document, id, at)),
  ]
  const onBranch = act =>
    onRevision((document, { id }, at) => {
      const [branch] = openBranches(document, id)
      return branch ? act(document, findHomeLine(document, id).current, branch, at) : document
    })
  const BRANCHING = [
    onRevision(editing),
    onRevision(editing),
    onBranch(combined),
    onBranch((document, current, branch, at) => keepAsVariant(document, branch.id, fresh(), at)),
    onBranch((document, current, branch, at) => keepAsVariant(document, current.id, fresh(), at)),
  ]

  const ids = revisions => revisions.map(({ id }) => id).sort()
  const stateOf = document => ({
    current: [document.currentRevisionId, document.title],
    lines: listLines(document).map(({ revisions, heads, keepers, current, ...line }) => ({
      ...line,
      current: current.id,
      members: [revisions, heads, keepers, openBranches(document, current.id)].map(ids),
    })),
    labels: document.revisions
      .map(each => [each.id, revisionName(document, each), revisionSummary(document, each)])
      .sort(),
  })

  const moves = fc.array(fc.tuple(fc.nat(2), fc.nat(999), fc.nat(999), fc.option(fc.nat(2), { freq: 2 })), {
    minLength: 10,
    maxLength: 30,
  })

  /** Plays the moves, each maybe after taking another device's file, and then has all three swap. */
  function play(script, actionsOf) {
    const start = bread()
    const devices = [start, start, start]
    const files = []
    script.forEach(([who, action, pick, from], count) => {
      if (from !== null) devices[who] = merged(devices[who], devices[from])
      const now = new Date(Date.UTC(2031 - who, 0, 1, count))
      devices[who] = nth(actionsOf(who), action)(devices[who], pick, { now, newId, count })
      expect(mainLine(devices[who]).current).toBe(currentRevision(devices[who]))
      files.push(devices[who])
    })
    const [a, b, c] = devices
    return {
      files,
      ends: [
        [a, b, c],
        [b, c, a],
        [c, b, a],
      ].map(order => order.reduce(merged)),
    }
  }

  const settings = { seed: 20270115, numRuns: caseCount(50) }

  test('end with the same lines, names and keepers, which no older file undoes', () => {
    const agree = (script, pick) => {
      const { ends, files } = play(script, () => [...STRAIGHT, ...HARMLESS, ...BRANCHING])
      for (const end of ends.slice(1)) expect(stateOf(end)).toEqual(stateOf(ends[0]))
      expect(merged(ends[0], nth(files, pick))).toBe(ends[0])
    }
    fc.assert(fc.property(moves, fc.nat(99), agree), settings)
  })

  test('see no branch while only one of them edits', () => {
    const stayStraight = script => {
      const { ends } = play(script, who => (who ? HARMLESS : [...STRAIGHT, ...STRAIGHT, ...HARMLESS]))
      for (const line of ends.flatMap(listLines)) expect(line.heads).toEqual([line.current])
    }
    fc.assert(fc.property(moves, stayStraight), settings)
  })
})
