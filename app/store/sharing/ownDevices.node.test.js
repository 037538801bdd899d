import fc from 'fast-check'
import { reaction } from 'mobx'

import { bread, cooked, newId, stamp } from '../../../test/builders'
import { caseCount } from '../../../test/builders/generate'
import { movingPhone } from '../../../test/memoryApp'
import { deleteCook, deleteTasting, draftNotes, draftTasting, noteCook, saveTasting } from '../../domain/cooking'
import { isYours, withTheirs, writeDocument } from '../../domain/files'
import { mergeSessions } from '../../domain/files/mergeSessions'
import { cookedAt, furtherTastings, listTastings, setMark, valueFingerprint } from '../../domain/history'

jest.mock('../../domain/files/mergeSessions', () => ({
  mergeSessions: jest.fn(jest.requireActual('../../domain/files/mergeSessions').mergeSessions),
}))

const recipe = cooked(bread(), { rating: 3, notes: 'Dense.' })
const other = bread()
const nth = (items, number) => items[number % items.length]
const noted = (document, said, when = stamp()) => {
  const [cook] = document.sessions
  return noteCook(document, cook.id, { ...draftNotes(cook), ...said }, when)
}

/** One of your devices. It answers each question on a note with `keep`, and lists those in `asked`. */
async function device(document = recipe) {
  const root = Object.assign(await movingPhone([document, other]), { asked: [], keep: 'yours' })
  const answer = question => {
    if (!question) return
    if (question.quotes.length) root.asked.push(JSON.stringify(question.quotes))
    const offered = question.quotes.length && question.choices.find(({ value }) => value === root.keep)
    root.ui.answer(question, (offered || question.choices[0]).value)
  }
  reaction(() => root.ui.question, answer)
  return root
}

const WAYS = {
  backup: async from => ({ backup: await from.backUp() }),
  file: async from => ({ file: writeDocument(await from.load(recipe)) }),
  bulk: async from => ({ ...(await WAYS.file(from)), other: writeDocument(other) }),
}
const KEEPS = ['yours', 'both', 'theirs']

const send = async (from, to, way) => to.take(await WAYS[way](from))
const said = async root => (await root.load(recipe)).sessions.flatMap(listTastings).map(t => [t.rating, t.notes])

/** Every device takes every other's file, all of them made first. Resolves to whether any recipe changed. */
async function swapAll(devices, way) {
  const texts = () => Promise.all(devices.map(async root => valueFingerprint(await root.load(recipe))))
  const [before, files] = [await texts(), await Promise.all(devices.map(WAYS[way]))]
  for (const [at, root] of devices.entries()) for (const file of files.toSpliced(at, 1)) await root.take(file)
  return (await texts()).join() !== before.join()
}

describe('a rating corrected from 3 to 5 on the phone', () => {
  const [OLD, NEW] = [
    [3, 'Dense.'],
    [5, 'Lovely.'],
  ]
  const pair = async () => [await device(noted(recipe, { rating: 5, notes: 'Lovely.' })), await device()]

  test('reaches the tablet by a backup, with no question and no tasting', async () => {
    const devices = await pair()
    expect([await swapAll(devices, 'backup'), await swapAll(devices, 'backup')]).toEqual([true, false])
    for (const root of devices) expect([await said(root), root.asked]).toEqual([[NEW], []])
  })

  describe.each(['file', 'bulk'])('by %s', way => {
    test.each([
      ['theirs', 'yours', [NEW], [0, 1]],
      ['both', 'both', [OLD, NEW], [0, 1]],
      ['yours', 'theirs', [OLD], [1, 1]],
      ['yours', 'yours', [OLD, NEW], [1, 1]],
    ])('is settled for good by “%s” on the tablet and “%s” on the phone', async (there, here, expected, questions) => {
      const devices = (await pair()).map((root, at) => Object.assign(root, { keep: [here, there][at] }))
      for (let round = 0; round < 4; round++) await swapAll(devices, way)
      for (const root of devices) expect(await said(root)).toEqual(expected)
      expect(devices.map(({ asked }) => asked.length)).toEqual(questions)
    })
  })

  test('is one tasting when two devices each keep both', async () => {
    const devices = [...(await pair()), await device()].map(root => Object.assign(root, { keep: 'both' }))
    for (let round = 0; round < 2; round++) await swapAll(devices, 'file')
    for (const root of devices) expect(await said(root)).toEqual([OLD, NEW])
  })

  test('is merged once for its question, its answer and its summary', async () => {
    const [phone, tablet] = await pair()
    await tablet.documents.open(recipe.id)
    await tablet.load(other)
    const file = await WAYS.file(phone)
    mergeSessions.mockClear()
    await tablet.take(file)
    expect(mergeSessions).toHaveBeenCalledTimes(1)
  })
})

test('two ratings that haven’t seen each other are asked about, also in a backup', async () => {
  const devices = [await device(noted(recipe, { rating: 4 })), await device(noted(recipe, { rating: 5 }))]
  for (let round = 0; round < 3; round++) await swapAll(devices, 'backup')
  for (const root of devices) expect(await said(root)).toEqual([[4, 'Dense.']])
  expect(devices.map(({ asked }) => asked.length)).toEqual([1, 0])
})

describe('what version 1.1 doubled', () => {
  /** As it kept both at each swap: its own rating again, over the file's, and the file's as a tasting. */
  function keptBoth(document, rating, tasting) {
    const [when, [cook]] = [stamp(), document.sessions]
    const value = { name: 'From a merged file', tastedAt: cookedAt(cook), rating: null, notes: '', ...tasting }
    const [rated] = noted(document, { rating }, when).sessions
    const on = newId()
    return withTheirs({ ...document, sessions: [setMark(rated, { kind: 'tasting', on, value }, when)] }, [on])
  }

  test.each([
    ['by restoring', rating => ({ notes: `Rated ${rating} of 5 in the file.` })],
    ['by “Keep both”', rating => ({ rating })],
  ])('%s is asked about once, and cleared by the answer', async (_, told) => {
    const [cook] = recipe.sessions
    const sams = { ...draftTasting(cook, null, stamp()), name: 'Sam', rating: 5 }
    let [onPhone, onTablet] = [noted(saveTasting(recipe, cook.id, sams, stamp()), { rating: 5 })]
    for (let round = 0; round < 3; round++) {
      onPhone = onTablet ? keptBoth(onTablet, 5, told(3)) : onPhone
      onTablet = keptBoth(onPhone, 3, told(5))
    }
    const devices = [await device(onPhone), await device(onTablet)]
    expect(await said(devices[1])).toHaveLength(7)
    for (let round = 0; round < 3; round++) await swapAll(devices, 'backup')
    for (const root of devices)
      expect(await said(root)).toEqual([
        [5, 'Dense.'],
        [5, ''],
      ])
    expect(devices.flatMap(({ asked }) => asked)).toHaveLength(1)
  })
})

test('your devices agree, whatever they edit, send and answer, and then ask and add nothing', async () => {
  const ownTastings = (document, cook) => furtherTastings(cook).filter(({ id }) => isYours(document, id))
  const EDITS = {
    note: (document, _, opinion, when) => noted(document, opinion, when),
    rate: (document, _, { rating }, when) => noted(document, { rating }, when),
    taste(document, cook, opinion, when) {
      const draft = draftTasting(cook, ownTastings(document, cook)[0]?.id, when)
      return saveTasting(document, cook.id, { ...draft, ...opinion }, when)
    },
    untaste: (document, cook, _, when) =>
      deleteTasting(document, cook.id, ownTastings(document, cook)[0]?.id ?? cook.id, when),
    delete: (document, cook, _, when) => deleteCook(document, cook.id, when),
  }
  const way = fc.constantFrom(...Object.keys(WAYS))
  const keep = fc.constantFrom(...KEEPS)
  const does = fc.oneof(way, fc.constantFrom('note', 'note', 'rate', 'taste', ...Object.keys(EDITS)))
  const life = fc.array(fc.record({ does, keep, at: fc.nat(2), pick: fc.nat(30) }), { maxLength: 14, size: 'max' })

  async function agree(actions, lastWay, lastKeeps) {
    const devices = [await device(), await device(), await device()]
    for (const [turn, { does, keep, at, pick }] of actions.entries()) {
      const root = Object.assign(devices[at], { keep })
      const when = { now: new Date(Date.UTC(2026, 0, 1, pick % 5, 0, turn)), newId }
      const opinion = { notes: `Note ${turn}.`, rating: 1 + (pick % 5) }
      const edit = stored => (stored.sessions[0] ? EDITS[does](stored, stored.sessions[0], opinion, when) : stored)
      await (WAYS[does]
        ? send(nth(devices.toSpliced(at, 1), pick), root, does)
        : root.documents.update(recipe.id, edit))
    }
    devices.forEach((root, at) => Object.assign(root, { keep: lastKeeps[at], asked: [] }))
    let rounds = 0
    while (await swapAll(devices, lastWay)) expect(++rounds).toBeLessThan(6)

    const [first, ...rest] = await Promise.all(devices.map(async root => (await root.load(recipe)).sessions))
    for (const sessions of rest) expect(sessions).toEqual(first)
    for (const asked of devices.map(root => root.asked.splice(0))) expect(asked).toEqual([...new Set(asked)])
    for (const each of Object.keys(WAYS)) expect(await swapAll(devices, each)).toBe(false)
    expect(devices.flatMap(({ asked }) => asked)).toEqual([])
  }

  await fc.assert(fc.asyncProperty(life, way, fc.tuple(keep, keep, keep), agree), { seed: 23, numRuns: caseCount(150) })
})
