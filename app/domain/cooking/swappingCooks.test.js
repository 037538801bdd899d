import fc from 'fast-check'

import { bread, cooked, newId, revise, setIngredient } from '../../../test/builders/index.js'
import { isIdFromText } from '../files/idFrom.js'
import { acceptMerge, isYours, mergeDocuments, readDocument, settleLosses, writeDocument } from '../files/index.js'
import { listTastings, withoutOpinions } from '../history/index.js'
import { correctCook, deleteCook, logCook, undoDeleteCook } from './log.js'
import { deleteTasting, draftNotes, draftTasting, noteCook, saveTasting } from './notes.js'

const start = cooked(revise(bread(), setIngredient('salt', { quantity: 8 })), { notes: 'Undated.', rating: 3 })
const nth = (items, number) => items[number % items.length]
const day = number => new Date(Date.UTC(2025, 0, 1 + number))
const merge = (local, sent) => mergeDocuments(local, sent).document
const opinionsIn = document => document.sessions.flatMap(listTastings)
const wordsIn = document => JSON.stringify(document).match(/Note \d+\./g) ?? []

// Anyone edits any cook, as version 1.0 and "This was me" allow.
const EDITS = {
  note: (document, cook, { said }, stamp) => noteCook(document, cook.id, { ...draftNotes(cook), ...said }, stamp),
  taste(document, cook, { said, pick }, stamp) {
    const draft = draftTasting(cook, nth([{}, ...listTastings(cook)], pick >> 2).id, stamp)
    return saveTasting(document, cook.id, { ...draft, ...said }, stamp)
  },
  untaste: (document, cook, _, stamp) =>
    deleteTasting(document, cook.id, listTastings(cook).at(-1)?.id ?? cook.id, stamp),
  redate: (document, cook, { pick }, stamp) => correctCook(document, cook.id, { date: day(pick) }, stamp),
  rescale: (document, cook, { pick }, stamp) =>
    correctCook(document, cook.id, { scale: nth([0.5, 1, 2, 10], pick) }, stamp),
  move: (document, cook, { pick }, stamp) =>
    correctCook(document, cook.id, { revisionId: nth(document.revisions, pick).id }, stamp),
  delete: (document, cook, _, stamp) => deleteCook(document, cook.id, stamp),
  deleteAndUndo: (document, cook, _, stamp) => undoDeleteCook(deleteCook(document, cook.id, stamp), cook, stamp),
}

const lives = fc.array(
  fc.record({
    does: fc.constantFrom(...Object.keys(EDITS), 'note', 'taste', 'log', 'keep', 'keep', 'take', 'take', 'takeBare'),
    device: fc.nat(3),
    pick: fc.nat(40),
    hour: fc.nat(5),
  }),
  { maxLength: 40, size: 'max' },
)

/** Plays a life on four devices. Returns them, and every file that they ever held. */
function live(actions, onMerge = () => {}) {
  const devices = Array(4).fill(start)
  const files = [start]
  actions.forEach(({ does, device, pick, hour }, turn) => {
    const before = devices[device]
    const stamp = { now: new Date(Date.UTC(2026, 0, 1, hour, 0, turn)), newId }
    const said = { notes: `Note ${turn}.`, rating: pick % 6 || null }
    const cook = nth(before.sessions, pick)
    if (does === 'log') {
      devices[device] = logCook(before, { revisionId: before.currentRevisionId, date: day(pick), ...said }, stamp)
    } else if (EDITS[does]) {
      if (cook) devices[device] = EDITS[does](before, cook, { said, pick }, stamp)
    } else {
      const sent = pick % 3 ? nth(devices, pick) : nth(files, pick)
      const result = mergeDocuments(before, does === 'takeBare' ? withoutOpinions(sent) : sent)
      const answers = result.losses.map(loss => ({
        loss,
        keep: does === 'keep' ? nth(['yours', 'both'], hour) : 'theirs',
      }))
      devices[device] = settleLosses(acceptMerge(result), result.losses, answers, stamp)
      onMerge({ does, before, after: devices[device], losses: result.losses })
    }
    files.push(devices[device])
  })
  return { devices, files }
}

describe('devices that log, correct, taste and delete cooks with wrong clocks', () => {
  const holds = (check, ...more) => fc.assert(fc.property(lives, ...more, check), { seed: 20270106, numRuns: 150 })
  const cooksIn = ({ sessions }) => Object.fromEntries(sessions.map(session => [session.id, session]))

  test('agree in any order of swaps', () =>
    holds(
      (life, order) => {
        const sent = live(life).devices.map(device => readDocument(writeDocument(device)))
        expect(cooksIn(order.map(at => sent[at]).reduce(merge))).toEqual(cooksIn(sent.reduce(merge)))
      },
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    ))

  test('find nothing in an old file, with or without its notes, so no deleted cook comes back', () =>
    holds(life => {
      const { devices, files } = live(life)
      const all = devices.reduce(merge)
      expect(files.flatMap(file => [file, withoutOpinions(file)]).filter(file => merge(all, file) !== all)).toEqual([])
    }))

  test('keep no words in the file that aren’t shown', () =>
    holds(life => {
      const all = live(life).devices.reduce(merge)
      expect(new Set(wordsIn(all))).toEqual(new Set(wordsIn(opinionsIn(all))))
      expect(wordsIn(withoutOpinions(all))).toEqual([])
    }))

  test('lose no text or rating of their own unasked, and none that they choose to keep', () =>
    holds(life => {
      live(life, ({ does, before, after, losses }) => {
        const asked = does === 'take' ? losses.map(loss => loss.tastingId ?? loss.sessionId) : []
        for (const own of opinionsIn(before).filter(({ id }) => isYours(before, id) && !asked.includes(id))) {
          // "Keep both" on another device moves it to a tasting beside that device's.
          const kept = opinionsIn(after).filter(({ id }) => id === own.id || isIdFromText(id))
          expect(wordsIn(kept)).toEqual(expect.arrayContaining(wordsIn(own)))
          if (own.rating) expect(kept.map(({ rating }) => rating)).toContain(own.rating)
        }
      })
    }))
})
