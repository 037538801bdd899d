import { bread, cooked, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import {
  acceptImport,
  acceptMerge,
  claim,
  claimByName,
  copyDocument,
  describeMerge,
  isYours,
  mergeDocuments,
  readDocument,
  settleLosses,
  writeDocument,
} from '../files/index.js'
import { cookedAt, cookedScale, listTastings, tallyForTry, withoutOpinions } from '../history/index.js'
import { summarizeDocument } from '../library/index.js'
import { correctCook, deleteCook, logCook, undoDeleteCook } from './log.js'
import { deleteTasting, draftNotes, draftTasting, noteCook, saveTasting } from './notes.js'
import { findOpenSession, recordCooked, startCook } from './sessions.js'

const send = document => readDocument(writeDocument(document))
const merging = (local, sent) => mergeDocuments(local, send(sent))
const merge = (local, sent) => acceptMerge(merging(local, sent))
const only = document => document.sessions[0]
const day = number => new Date(Date.UTC(2025, 0, number))
const said = document => listTastings(only(document)).map(({ notes, rating }) => [notes, rating])

const recipe = revise(bread(), setIngredient('salt', { quantity: 8 }))
const [r1, r2] = recipe.revisions.map(({ id }) => id)
const logged = logCook(recipe, { revisionId: r2, date: day(5), scale: 2, notes: 'Dense.', rating: 2 }, stamp())
const { id } = only(logged)

const note = (document, fields) => noteCook(document, id, { ...draftNotes(only(document)), ...fields }, stamp())
const correct = (document, fields, when = stamp()) => correctCook(document, id, fields, when)
const taste = (document, fields, tastingId) =>
  saveTasting(document, id, { ...draftTasting(only(document), tastingId, stamp()), ...fields }, stamp())

describe('the record of a cook', () => {
  test('can be logged afterwards, and awaits notes if it has none', () => {
    expect(only(send(logged))).toMatchObject({ state: 'noted', finishedAt: day(5).toJSON(), revisionId: r2, scale: 2 })
    expect(only(logCook(recipe, { revisionId: r1, date: day(5) }, stamp())).state).toBe('awaiting_notes')
  })

  test('takes a batch while it is under way, and refuses one that is none', () => {
    const started = startCook(recipe, r2, stamp(), { scale: 0.5 })
    const rescale = scale => only(recordCooked(started, only(started).id, { scale }))
    expect(only(started).scale).toBe(0.5)
    expect(rescale(1)).not.toHaveProperty('scale')
    for (const scale of [0, -1, NaN, Infinity]) expect(() => rescale(scale)).toThrow('A batch')
  })

  test('keeps another app’s value under the name of the batch', () => {
    const session = only(send(cooked(recipe, { scale: 'double' })))
    expect([session.scale, cookedScale(session)]).toEqual(['double', 1])
  })

  test('follows a correction, which an older file doesn’t undo', () => {
    const corrected = correct(logged, { date: day(2), revisionId: r1, scale: 10 }, { now: new Date(0) })
    expect(summarizeDocument(corrected).lastCookedAt).toBe(day(2).toJSON())
    expect([r1, r2].map(revisionId => tallyForTry(corrected, revisionId).average)).toEqual([2, null])
    expect(merge(corrected, logged)).toBe(corrected)
    expect(only(merge(logged, corrected))).toEqual(only(corrected))
    expect(describeMerge(logged, merging(logged, corrected))).toBe('corrections to 1 session')
    expect(correct(corrected, { date: day(2), scale: 10 })).toBe(corrected)
  })

  test('keeps a corrected date from one device and a corrected batch from another', () => {
    const session = only(
      merge(correct(logged, { date: day(2), scale: 2 }), correct(logged, { date: day(5), scale: 1 })),
    )
    expect([cookedAt(session), cookedScale(session)]).toEqual([day(2).toJSON(), 1])
  })

  test('is copied with its corrections and tastings', () => {
    const original = taste(correct(logged, { revisionId: r1 }), { rating: 4 })
    const copy = send(copyDocument(original, stamp(), { withSessions: true }))
    expect(tallyForTry(copy, copy.revisions[0].id).average).toBe(3)
    expect(writeDocument(copy)).not.toContain(r1)
  })
})

describe('a tasting', () => {
  const tasted = taste(logged, { name: 'Day two', notes: 'Better.', rating: 4 })
  const tastingId = listTastings(only(tasted))[1].id

  test('is added, edited and deleted, and a blank one is none', () => {
    expect(describeMerge(logged, merging(logged, tasted))).toBe('1 tasting')
    expect(said(taste(tasted, { rating: null }, tastingId))).toEqual([
      ['Dense.', 2],
      ['Better.', null],
    ])
    expect(writeDocument(merge(deleteTasting(tasted, id, tastingId, stamp()), tasted))).not.toMatch(/Better|Day two/)
    expect(taste(logged, { name: 'Nobody' })).toBe(logged)
  })

  test('stays out of a file without notes, which merges back and erases nothing', () => {
    const original = correct(tasted, { scale: 3 })
    const bare = withoutOpinions(original)
    expect(writeDocument(bare)).not.toMatch(/Dense|Better|Day two|"rating": \d/)
    expect(only(send(bare)).scale).toBe(3)
    expect(merge(original, bare)).toBe(original)
    expect(merge(original, withoutOpinions(deleteCook(original, id, stamp())))).toBe(original)
    expect(said(merge(send(bare), original))).toEqual(said(original))
  })
})

describe('a deleted cook', () => {
  const tasted = taste(logged, { notes: 'Better.', rating: 4 })
  const deleted = deleteCook(tasted, id, stamp())

  test('leaves the file with all its words, and no older file brings it back', () => {
    expect(summarizeDocument(deleted).lastCookedAt).toBeNull()
    for (const document of [deleted, merge(deleted, logged), merge(deleted, tasted), merge(tasted, deleted)]) {
      expect(document.sessions).toEqual([])
      expect(writeDocument(document)).not.toMatch(/Dense|Better/)
    }
  })

  test('comes back whole with undo, also where the deletion has arrived', () => {
    const undone = undoDeleteCook(deleted, only(tasted), stamp())
    for (const document of [undone, merge(deleted, undone), merge(undone, deleted)]) {
      expect(said(document)).toEqual(said(tasted))
    }
  })

  test('can be deleted again after an undo has beaten another device’s deletion', () => {
    const bare = cooked(recipe)
    const remove = document => deleteCook(document, only(bare).id, stamp())
    const back = merge(undoDeleteCook(remove(bare), only(bare), stamp()), remove(bare))
    expect([back, remove(back)].map(({ sessions }) => sessions.length)).toEqual([1, 0])
  })

  test('and its undo don’t make another’s tasting yours', () => {
    const shared = merge(logged, tasted)
    const mine = () => stamp({ authorLabel: 'Cook A' })
    const gone = claimByName(deleteCook(shared, id, mine()), 'Cook A')
    const back = claimByName(undoDeleteCook(gone, only(shared), mine()), 'Cook A')
    expect(listTastings(only(back)).map(tasting => isYours(back, tasting.id))).toEqual([true, false])
  })

  test('stays if someone edited it meanwhile', () => {
    expect(said(merge(deleted, taste(tasted, { notes: 'Stale.' })))).toEqual([['Stale.', null]])
    expect(only(merge(correct(tasted, { scale: 3 }), deleted)).scale).toBe(3)
  })
})

describe('someone else’s cook', () => {
  const waiting = cooked(recipe, { state: 'awaiting_notes', authorLabel: 'Cook A' })
  const theirs = startCook(waiting, r2, stamp({ authorLabel: 'Cook A' }))
  const signsOf = document => [summarizeDocument(document).awaitingNotes.length, Boolean(findOpenSession(document))]

  test('raises no badge and isn’t resumed, unless it has your name or you claim it', () => {
    const imported = acceptImport(send(theirs), '')
    expect(signsOf(imported)).toEqual([0, false])
    expect(signsOf(acceptImport(send(theirs), 'cook a '))).toEqual([1, true])
    expect(signsOf(claim(imported, [only(theirs).id]))).toEqual([1, false])
  })

  test('stays open when you start your own', () => {
    const started = startCook(acceptImport(send(theirs), 'Cook B'), r1, stamp())
    expect(started.sessions.map(({ state }) => state)).toEqual(['awaiting_notes', 'cooking', 'cooking'])
    expect(findOpenSession(merge(theirs, started))).toEqual(findOpenSession(theirs))
  })

  test('can have a tasting of yours', () => {
    const tasted = taste(acceptImport(send(logged), ''), { rating: 5 })
    const ownership = document => listTastings(only(document)).map(tasting => isYours(document, tasting.id))
    expect([tasted, merge(logged, tasted)].map(ownership)).toEqual([
      [false, true],
      [true, false],
    ])
  })
})

describe('a merge that would take what was written here', () => {
  const keeping = (local, sent) => {
    const result = merging(local, sent)
    const answers = result.losses.map(loss => ({ loss, keep: 'yours' }))
    return settleLosses(acceptMerge(result), result.losses, answers, stamp())
  }

  test('shows both, and what you keep holds at the next swap', () => {
    const typedOver = note(logged, { notes: 'Lovely.', rating: 5 })
    expect(merging(logged, typedOver).losses).toEqual([
      { sessionId: id, yours: { notes: 'Dense.', rating: 2 }, theirs: { notes: 'Lovely.', rating: 5 } },
    ])
    expect(said(merge(keeping(logged, typedOver), typedOver))).toEqual([['Dense.', 2]])
  })

  test('asks about the rating when both edited, and keeps both texts', () => {
    const [mine, theirs] = [note(logged, { notes: 'Mine.', rating: 3 }), note(logged, { notes: 'Theirs.', rating: 5 })]
    expect(said(keeping(mine, theirs))).toEqual([['Mine.\n\nTheirs.', 3]])
  })

  test('lets your tasting keep a cook that its owner deleted', () => {
    const tasted = taste(acceptImport(send(logged), ''), { notes: 'Crisp.' })
    const deleted = deleteCook(merge(logged, tasted), id, stamp())
    expect(merging(tasted, deleted).losses).toMatchObject([{ yours: { notes: 'Crisp.' }, theirs: null }])
    expect(said(merge(deleted, keeping(tasted, deleted)))).toEqual([['Crisp.', null]])
  })

  test('has nothing to ask when words are only added, or the notes are someone else’s', () => {
    expect(merging(logged, note(logged, { notes: 'Dense.\n\nGood toasted.' })).losses).toEqual([])
    expect(merging(acceptImport(send(logged), ''), note(logged, { notes: 'Fine.' })).losses).toEqual([])
  })
})
