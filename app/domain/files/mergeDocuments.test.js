import { bread, cooked, newId, revise, setIngredient } from '../../../test/builders/index.js'
import { currentRevision } from '../history/index.js'
import { summarizeDocument } from '../library/index.js'
import { acceptMerge } from './acceptMerge.js'
import { describeMerge } from './describeMerge.js'
import { mergeDocuments } from './mergeDocuments.js'

const salt = quantity => setIngredient('salt', { quantity })
const day = number => new Date(Date.UTC(2026, 0, number))
const on = number => day(number).toISOString()
const merged = (local, incoming) => mergeDocuments(local, incoming).document
const salts = document => document.revisions.map(({ number, ingredients }) => [number, ingredients[2].quantity])
const withSession = (document, fields) => ({ ...document, sessions: [{ ...document.sessions[0], ...fields }] })

describe('revisions', () => {
  test('those that arrive take the next numbers by date, and the latest head is current', () => {
    const start = bread()
    const mine = revise(start, salt(8), { now: day(3) })
    const later = revise(start, () => ({ title: 'Rye', tags: ['rye'] }), { now: day(5) })
    const theirs = merged(later, revise(start, salt(6), { now: day(2) }))
    const before = structuredClone([mine, theirs])

    const result = mergeDocuments(mine, theirs)

    expect(salts(result.document)).toEqual([
      [1, 10],
      [2, 8],
      [3, 6],
      [4, 10],
    ])
    expect(result.document).toMatchObject({ currentRevisionId: later.currentRevisionId, title: 'Rye', tags: ['rye'] })
    expect(describeMerge(mine, result)).toBe('2 new revisions')
    expect([mine, theirs]).toEqual(before)
  })

  test('a wrong clock neither numbers a child before its parent nor makes the parent current', () => {
    const start = bread()
    const theirs = revise(revise(start, salt(8), { now: day(9) }), salt(6), { now: day(1) })
    const document = merged(start, theirs)
    expect(salts(document).map(([, grams]) => grams)).toEqual([10, 8, 6])
    expect(currentRevision(document).number).toBe(3)
  })

  test('equal dates are settled by id on both devices', () => {
    const start = bread()
    const [mine, theirs] = [8, 6].map(grams => revise(start, salt(grams), { now: day(1) }))
    expect(merged(mine, theirs).currentRevisionId).toBe(theirs.currentRevisionId)
    expect(merged(theirs, mine).currentRevisionId).toBe(theirs.currentRevisionId)
  })

  test('the same file again, or an older one, changes nothing', () => {
    const start = cooked(bread(), { notes: 'Good.', supersedes: [] })
    const theirs = revise(start, salt(8))
    const document = merged(start, theirs)
    for (const file of [theirs, start]) {
      const again = mergeDocuments(document, structuredClone(file))
      expect(again.document).toBe(document)
      expect(describeMerge(document, again)).toBe('')
    }
  })

  describe('a branch saved with the clock behind', () => {
    const start = bread()
    const ahead = revise(start, salt(8), { now: day(9) })
    const local = revise(ahead, salt(6), { from: start.currentRevisionId, now: day(1) })
    const { markVersions, ...asStoredBefore } = local

    test('stays current when your own file is merged, old or new, also if version 1.1 saved it', () => {
      for (const own of [local, asStoredBefore])
        for (const file of [own, ahead]) expect(merged(own, JSON.parse(JSON.stringify(file)))).toBe(own)
    })

    test('is current on a device that merges it', () => {
      expect(merged(ahead, local).currentRevisionId).toBe(local.currentRevisionId)
    })

    test('by version 1.1 gives way to a device that has seen both and chosen, and says so', () => {
      const result = mergeDocuments(asStoredBefore, merged(ahead, asStoredBefore))
      expect(describeMerge(asStoredBefore, result)).toBe('a change of current revision (r2)')
    })
  })

  test.each([
    ['an amount', salt(9)],
    ['zero for a blank', () => ({ servings: 0 })],
    ['a lost step', ({ steps }) => ({ steps: steps.slice(1) })],
    ['a new order', ({ steps }) => ({ steps: [...steps].reverse() })],
    ['the summary', () => ({ changeSummary: 'other' })],
    ['the parent', () => ({ parentRevisionId: null })],
  ])('a known revision that differs in %s is refused by its number', (_, alter) => {
    const local = revise(bread({ servings: null }), salt(8))
    const [first, second] = local.revisions
    const file = { ...local, revisions: [first, { ...second, ...alter(second), number: 7 }] }
    expect(() => mergeDocuments(local, file)).toThrow(/^Revision 2 is different in this file/)
  })

  test('number, title and tags may differ', () => {
    const local = bread()
    const file = { ...local, revisions: [{ ...local.revisions[0], number: 4, title: 'Loaf', tags: [] }] }
    expect(merged(local, file)).toBe(local)
  })

  test('another recipe is refused', () => {
    expect(() => mergeDocuments(bread(), bread())).toThrow('different recipe')
  })

  test('unknown fields survive from both sides, and the other device’s own fields stay behind', () => {
    const start = cooked(bread())
    const [first] = start.revisions
    const file = {
      ...withSession(start, { oven: 'gas' }),
      revisions: [{ ...first, photo: 'a', steps: first.steps.map(step => ({ ...step, timer: 5 })) }],
      source: 'book',
      filePath: 'theirs.json',
      quietSessionIds: [newId()],
    }
    const document = merged({ ...start, shelf: 2 }, file)
    expect(document).toEqual({ ...file, shelf: 2, filePath: undefined, quietSessionIds: undefined })
  })
})

describe('sessions', () => {
  const STATES = ['cooking', 'abandoned', 'awaiting_notes', 'noted']

  test.each([
    ['cooking', ['cooking', 'cooking', 'awaiting_notes', 'noted']],
    ['abandoned', ['abandoned', 'abandoned', 'awaiting_notes', 'noted']],
    ['awaiting_notes', ['awaiting_notes', 'awaiting_notes', 'awaiting_notes', 'noted']],
    ['noted', ['noted', 'noted', 'noted', 'noted']],
  ])('one held as %s meets each state', (held, expected) => {
    const local = cooked(bread(), { state: held })
    expect(STATES.map(state => merged(local, withSession(local, { state })).sessions[0].state)).toEqual(expected)
  })

  test('an open cook stays behind, and those that arrive bring no reminder and no badge', () => {
    const start = bread()
    const file = STATES.reduce((document, state) => cooked(document, { state, notificationId: 'theirs' }), start)
    const result = mergeDocuments(start, file)
    expect(result.document.sessions.map(({ state, notificationId }) => [state, notificationId])).toEqual(
      STATES.slice(1).map(state => [state, null]),
    )
    expect(describeMerge(start, result)).toBe('2 sessions')
    expect(summarizeDocument(acceptMerge(result)).awaitingNotes).toEqual([])
  })

  test('a reminder here is kept until the notes arrive', () => {
    const local = cooked(bread(), { state: 'awaiting_notes', notificationId: 'mine' })
    const waiting = document => summarizeDocument(document).awaitingNotes
    expect(waiting(merged(local, revise(local, salt(8))))).toMatchObject([{ notificationId: 'mine' }])
    const result = mergeDocuments(local, withSession(local, { state: 'noted', rating: 4 }))
    expect(waiting(result.document)).toEqual([])
    expect(result.document.sessions[0]).toMatchObject({ state: 'noted', rating: 4, notificationId: null })
    expect(describeMerge(local, result)).toBe('new notes on 1 session')
  })

  describe('with notes on both sides', () => {
    const start = cooked(bread(), { notes: 'Dense.', rating: 2, notedAt: on(1) })
    const edit = (document, notes, rating, notedAt) => {
      const [{ supersedes = [], notedAt: earlier }] = document.sessions
      return withSession(document, { notes, rating, notedAt, supersedes: [...supersedes, earlier] })
    }
    const bothWays = (a, b) => {
      expect(merged(a, b).sessions).toEqual(merged(b, a).sessions)
      return merged(a, b).sessions[0]
    }

    test('an edit replaces what it was made from, whatever its clock said', () => {
      const edited = edit(start, 'Fine.', null, '2001-01-01T00:00:00.000Z')
      expect(bothWays(start, edited)).toEqual(edited.sessions[0])
    })

    test('separate edits keep every paragraph once, and the later rating unless it has none', () => {
      const mine = edit(start, 'Dense.\n\nGood crust.', 3, on(2))
      expect(bothWays(mine, edit(start, 'Dense.\n\nToo salty.', 4, on(3)))).toMatchObject({
        notes: 'Dense.\n\nGood crust.\n\nToo salty.',
        rating: 4,
        notedAt: on(3),
        supersedes: [on(1), on(2)],
      })
      expect(bothWays(mine, edit(start, 'Too salty.', null, on(3))).rating).toBe(3)
    })

    test('an edit of one side’s notes leaves the other side’s in place', () => {
      const theirs = edit(start, 'Too salty.', 4, on(3))
      const joined = merged(edit(start, 'Good crust.', 3, on(2)), theirs)
      expect(bothWays(joined, edit(theirs, 'Just right.', 5, on(4))).notes).toBe('Good crust.\n\nJust right.')
    })

    test('an edit of the joined notes replaces both', () => {
      const theirs = edit(start, 'Too salty.', 4, on(3))
      const tidied = edit(merged(edit(start, 'Good crust.', 3, on(2)), theirs), 'Crusty, salty.', 4, on(4))
      expect(merged(tidied, theirs)).toBe(tidied)
      expect(merged(theirs, tidied).sessions[0].notes).toBe('Crusty, salty.')
    })

    test('notes without dates are both kept', () => {
      const undated = cooked(bread(), { notes: 'Dense.', rating: 2 })
      expect(bothWays(undated, withSession(undated, { notes: 'Salty.', rating: null }))).toMatchObject({
        notes: 'Dense.\n\nSalty.',
        rating: 2,
      })
    })
  })
})
