import fc from 'fast-check'

import { caseCount } from '../../../test/builders/generate.js'
import { bread, cooked, ingredient, newId, step } from '../../../test/builders/index.js'
import { combineRevisions, openBranches } from '../combine/index.js'
import { compareRevisions } from '../compare/index.js'
import { draftNotes, noteCook } from '../cooking/index.js'
import {
  addRevision,
  currentRevision,
  findHeads,
  findRevision,
  isFinished,
  layOutTimeline,
  listParentIds,
  restoreRevision,
} from '../history/index.js'
import { contentKey, revisionContent } from '../recipe/index.js'
import { tellStory } from '../tries/index.js'
import { mergeDocuments } from './mergeDocuments.js'
import { readDocument } from './readDocument.js'
import { writeDocument } from './writeDocument.js'

const SETTINGS = { seed: 20270106, numRuns: caseCount(200) }
const nth = (items, number) => items[number % items.length]
const replaceNth = (rows, number, change) =>
  rows.map(row => (row === nth(rows, number) ? { ...row, ...change(row) } : row))
const insertAt = (rows, number, row) => rows.toSpliced(number % (rows.length + 1), 0, row)
const dropNth = (rows, number) => (rows.length > 1 ? rows.toSpliced(number % rows.length, 1) : rows)

const EDITS = [
  ({ ingredients }, a, b) => ({ ingredients: replaceNth(ingredients, a, () => ({ quantity: b })) }),
  ({ ingredients }, a, b) => ({ ingredients: replaceNth(ingredients, a, () => ({ note: `note ${b}` })) }),
  ({ ingredients }, a, b) => ({ ingredients: insertAt(ingredients, a, ingredient(b, 'g', `food ${b}`)) }),
  ({ ingredients }, a) => ({ ingredients: dropNth(ingredients, a) }),
  ({ steps }, a, b) => ({ steps: insertAt(steps, a, step(`Do this ${b} times. Then wait.`)) }),
  ({ steps }, a) => ({ steps: dropNth(steps, a) }),
  ({ steps }, a, b) => ({
    steps: replaceNth(steps, a, ({ text }) => ({ text: insertAt(text.split(' '), b, `w${b}`).join(' ') })),
  }),
  ({ steps }, a, b) => ({ steps: insertAt(steps.toSpliced(a % steps.length, 1), b, nth(steps, a)) }),
  (_, a, b) => ({ title: `Bread ${a % 3}`, servings: b % 3 || null }),
  ({ tags }, a, b) => ({ tags: [...new Set([...dropNth(tags, a), `tag ${b % 3}`])] }),
]

const small = fc.nat(40)
const edits = fc.array(fc.tuple(fc.nat(EDITS.length - 1), small, small), { minLength: 1, maxLength: 5 })
const edited = (revision, list) =>
  list.reduce((content, [edit, a, b]) => ({ ...content, ...EDITS[edit](content, a, b) }), revisionContent(revision))

// The clock is drawn afresh for each action, from few enough hours that it often ties or runs backwards.
const stampAt = (hour, milliseconds = 0) => ({ now: new Date(Date.UTC(2026, 0, 1, hour, 0, 0, milliseconds)), newId })
const save = (document, parent, list, stamp = stampAt(0)) =>
  addRevision(document, edited(parent, list), { parentRevisionId: parent.id }, stamp)
const send = document => readDocument(writeDocument(document))

function combine(document, leftId, rightId, choose, stamp = stampAt(0)) {
  const choices = {}
  for (;;) {
    const { collisions, content } = combineRevisions(document, leftId, rightId, choices)
    if (content) return addRevision(document, content, { parentRevisionId: leftId, mergedRevisionId: rightId }, stamp)
    collisions.forEach((collision, at) => (choices[collision.key] = choose(at, collision)))
  }
}

const ACTIONS = {
  edit: (document, { list, hour }) => save(document, currentRevision(document), list, stampAt(hour)),
  branch: (document, { list, hour, pick }) => save(document, nth(document.revisions, pick), list, stampAt(hour)),
  restore: (document, { hour, pick }) => restoreRevision(document, nth(document.revisions, pick).id, stampAt(hour)),
  cook: (document, { pick }) => cooked(document, { state: nth(['awaiting_notes', 'abandoned', 'cooking'], pick) }),
  note(document, { hour, pick }, { turn, written }) {
    const session = nth(document.sessions.filter(isFinished), pick)
    const paragraph = `Note ${turn}.`
    written.push([session.id, paragraph])
    const notes = `${session.notes}\n\n${paragraph}`.trim()
    return noteCook(
      document,
      session.id,
      { ...draftNotes(session), notes, rating: pick % 6 || null },
      stampAt(hour, turn),
    )
  },
  combine(document, { hour, pick }) {
    const [other] = openBranches(document)
    const choose = at => nth(['left', 'right'], pick >> at)
    return other ? combine(document, document.currentRevisionId, other.id, choose, stampAt(hour)) : document
  },
  receive: (document, { pick }, { devices }) => mergeDocuments(document, send(nth(devices, pick))).document,
}

const lives = fc.record({
  deviceCount: fc.integer({ min: 3, max: 5 }),
  actions: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(ACTIONS), 'receive', 'receive', 'note'),
      device: small,
      pick: small,
      hour: fc.nat(6),
      list: edits,
    }),
    { maxLength: 40, size: 'max' },
  ),
})

function live({ deviceCount, actions }, afterEach = () => {}) {
  const devices = Array(deviceCount).fill(cooked(bread(), { state: 'awaiting_notes' }))
  const written = []
  actions.forEach((action, turn) => {
    const at = action.device % deviceCount
    const before = devices[at]
    devices[at] = ACTIONS[action.name](before, action, { devices, turn, written })
    afterEach(before, devices[at])
  })
  return { devices, written }
}

const gather = (first, others) => others.reduce((all, other) => mergeDocuments(all, send(other)).document, first)
const byId = items => Object.fromEntries(items.map(({ number, ...item }) => [item.id, item]))
const agreedPartOf = ({ title, tags, currentRevisionId, revisions, sessions }) => ({
  title,
  tags,
  currentRevisionId,
  revisions: byId(revisions),
  cooks: byId(sessions.filter(isFinished)),
})

describe('devices that edit, cook and swap files with wrong clocks', () => {
  const holds = (check, ...more) => fc.assert(fc.property(lives, ...more, check), SETTINGS)

  test('never change or renumber a revision, and number parents before children', () =>
    holds(life => {
      live(life, (before, after) => {
        expect(before.revisions.every((revision, at) => revision === after.revisions[at])).toBe(true)
        const { number, ...newest } = after.revisions.at(-1)
        expect(number).toBe(after.revisions.length)
        expect(listParentIds(newest).every(id => findRevision(after, id).number < number)).toBe(true)
      })
    }))

  test('lose no revision and no note', () =>
    holds(life => {
      const { devices, written } = live(life)
      const all = gather(devices[0], devices)
      expect(devices.flatMap(({ revisions }) => revisions).filter(({ id }) => !findRevision(all, id))).toEqual([])
      const sessions = byId(all.sessions)
      expect(written.filter(([id, paragraph]) => !sessions[id].notes.includes(paragraph))).toEqual([])
    }))

  test('find nothing in a file that they have merged before', () =>
    holds(life => {
      const { devices } = live(life)
      const all = gather(devices[0], devices)
      for (const device of [...devices, all]) expect(mergeDocuments(all, send(device)).document).toBe(all)
    }))

  test('agree on the revisions, the current one and the cooks, in any order of swaps', () =>
    holds(
      (life, orders) => {
        const { devices } = live(life)
        const inOrder = order => order.flatMap(at => devices[at] ?? [])
        const [first, ...rest] = devices.map((device, at) => agreedPartOf(gather(device, inOrder(orders[at]))))
        for (const other of rest) expect(other).toEqual(first)
      },
      fc.array(fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }), { minLength: 5, maxLength: 5 }),
    ))

  test('can always draw the history with unbroken lines, and tell each row’s story up to what is shown', () =>
    holds(life => {
      const { devices } = live(life)
      const all = gather(devices[0], devices)
      const sorted = (...lanes) => [...new Set(lanes.flat())].sort()
      const leaving = layOutTimeline(all).entries.reduce((above, { down, passing, on }) => {
        expect(sorted(down, passing)).toEqual(above)
        return sorted(passing, on)
      }, [])
      expect(leaving).toEqual([])
      for (const row of currentRevision(all).ingredients) {
        expect(tellStory(all, all.currentRevisionId, row.id).chapters[0].row).toEqual(row)
      }
    }))
})

describe('two branches', () => {
  function forked(mine, theirs) {
    const start = bread()
    const left = save(start, currentRevision(start), mine)
    const document = save(left, currentRevision(start), theirs)
    return { document, base: currentRevision(start), left: currentRevision(left), right: currentRevision(document) }
  }
  const gist = ({ text, name, quantity }) => text ?? `${quantity} ${name}`
  const holds = check => fc.assert(fc.property(edits, edits, check), { ...SETTINGS, numRuns: caseCount(1000) })

  test('combine to the other side when one is unchanged', () =>
    holds(list => {
      const { document, left, right } = forked(list, [])
      expect(combineRevisions(document, left.id, right.id).content).toEqual(revisionContent(left))
      expect(combineRevisions(document, right.id, left.id).content).toEqual(revisionContent(left))
    }))

  test('combine alike from either side, into a file that reads back with one head', () =>
    holds((mine, theirs) => {
      const { document, left, right } = forked(mine, theirs)
      const here = send(combine(document, left.id, right.id, () => 'left'))
      const there = combine(document, right.id, left.id, () => 'right')
      expect(contentKey(currentRevision(here))).toBe(contentKey(currentRevision(there)))
      expect(findHeads(here.revisions)).toHaveLength(1)
    }))

  test('lose no new row, amount or word of a side unless the cook chooses against it', () =>
    holds((mine, theirs) => {
      const { document, base, left, right } = forked(mine, theirs)
      const combined = currentRevision(combine(document, left.id, right.id, (_, { both }) => (both ? 'both' : 'right')))
      const rows = byId([...combined.ingredients, ...combined.steps])
      const { ingredients, steps } = compareRevisions(base, right)
      for (const { id, status, fields, right: row } of [...ingredients, ...steps]) {
        if (status === 'removed') expect(rows[id]).toBeUndefined()
        // A row that both added is there once, under the left side's id.
        if (status === 'added') expect(Object.values(rows).map(gist)).toContain(gist(row))
        if (fields.includes('quantity')) expect(rows[id].quantity).toBe(row.quantity)
        if (fields.includes('text')) for (const word of row.text.match(/w\d+/g)) expect(rows[id].text).toContain(word)
      }
    }))

  test('collide again when both cooks combined them with different choices', () =>
    holds((mine, theirs) => {
      const { document, left, right } = forked(mine, theirs)
      const here = combine(document, left.id, right.id, () => 'left')
      const there = combine(document, right.id, left.id, () => 'left')
      const [a, b] = [here, there].map(currentRevision)
      const swapped = gather(here, [there])
      const chosen = ['left', 'right'].map(side => currentRevision(combine(swapped, a.id, b.id, () => side)))
      expect(combineRevisions(swapped, a.id, b.id).collisions.length > 0).toBe(contentKey(a) !== contentKey(b))
      const rowsOf = ({ ingredients }) => ingredients.map(row => gist(row) + row.note).sort()
      expect(chosen.map(rowsOf)).toEqual([a, b].map(rowsOf))
    }))
})
