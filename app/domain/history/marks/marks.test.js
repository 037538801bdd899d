import fc from 'fast-check'

import { bread, cooked, revise, stamp } from '../../../../test/builders/index.js'
import { copyDocument, mergeDocuments, readDocument, writeDocument } from '../../files/index.js'
import { readMark, readMarks, seenVersions, setMark } from './marks.js'

const send = document => readDocument(writeDocument(document))
const merge = (local, sent) => mergeDocuments(local, send(sent)).document
const inYear = year => ({ now: new Date(Date.UTC(year, 0)) })

const start = revise(cooked(bread()), () => ({ servings: 2 }))
const [r1, r2] = start.revisions.map(({ id }) => id)
const set = (document, kind, value, when = stamp()) => setMark(document, { kind, on: r1, value }, when)
const bothWays = (a, b, kind) => [merge(a, b), merge(b, a)].map(document => readMark(document, kind, r1))

test('an edit replaces what it has seen though its clock is behind, and the old text leaves the file', () => {
  const first = set(start, 'revisionName', 'Picnic', inYear(2030))
  const second = set(first, 'revisionName', 'Sunday', inYear(2001))
  expect(bothWays(first, second, 'revisionName')).toEqual(['Sunday', 'Sunday'])
  expect(writeDocument(merge(first, second))).not.toContain('Picnic')
  expect(merge(second, first)).toBe(second)
})

test.each([
  ['text is kept from both', 'revisionName', 'Rye', 'Dark', 'Rye / Dark'],
  ['an edit beats a later deletion', 'revisionName', 'Rye', null, 'Rye'],
  ['one choice is picked', 'flour', true, false, false],
])('of edits that haven’t seen each other, %s', (_, kind, mine, theirs, expected) => {
  const shared = kind === 'flour' ? start : set(start, kind, 'First')
  const [a, b] = [set(shared, kind, mine, inYear(2026)), set(shared, kind, theirs, inYear(2027))]
  expect(bothWays(a, b, kind)).toEqual([expected, expected])
})

test('a form that was opened before a merge doesn’t replace what the merge brought', () => {
  const seen = seenVersions(start, 'summary', r1)
  const merged = merge(start, set(start, 'summary', 'More salt'))
  const saved = setMark(merged, { kind: 'summary', on: r1, value: 'Less water', seen }, stamp())
  expect(readMark(saved, 'summary', r1)).toBe('More salt / Less water')
})

test('a merge reports the marks that it changes, and by whom', () => {
  const theirs = set(start, 'keeper', true, stamp({ authorLabel: 'Cook B' }))
  expect(mergeDocuments(start, send(theirs)).changedMarks).toEqual([
    { kind: 'keeper', on: r1, before: null, after: true, authorLabel: 'Cook B' },
  ])
})

test('a copy keeps its marks, on its own revisions', () => {
  const copy = send(copyDocument(set(start, 'keeper', true), stamp(), { withSessions: false }))
  expect([...readMarks(copy, 'keeper').keys()]).toEqual([copy.revisions[0].id])
})

test('a value that doesn’t suit its kind is neither saved nor imported; an unknown kind travels on', () => {
  const holding = (kind, value) => ({ ...start, markVersions: [{ kind, at: start.createdAt, value }] })
  expect(() => set(start, 'keeper', 'yes')).toThrow('can’t be saved')
  for (const kind of ['keeper', 'tasting', 'notes']) expect(() => send(holding(kind, 'yes'))).toThrow('suit its kind')
  expect(merge(start, holding('constructor', 1)).markVersions).toMatchObject([{ kind: 'constructor', value: 1 }])
})

test('devices with wrong clocks hold exactly the edits that nobody has edited over, in any order of swaps', () => {
  const action = fc.record({
    does: fc.constantFrom('name', 'name', 'delete', 'receive', 'receive'),
    device: fc.nat(3),
    from: fc.nat(3),
    on: fc.constantFrom(r1, r2),
    year: fc.integer({ min: 2020, max: 2024 }),
  })
  const orders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 })
  const property = fc.property(fc.array(action, { maxLength: 40, size: 'max' }), orders, (actions, order) => {
    const devices = Array(4).fill(start)
    const namesIn = (document, on) => readMark(document, 'revisionName', on)?.split(' / ') ?? []
    // The model: a name stands until someone who has it before their eyes changes it.
    const standing = { [r1]: new Set(), [r2]: new Set() }
    actions.forEach(({ does, device, from, on, year }, turn) => {
      if (does === 'receive') return (devices[device] = mergeDocuments(devices[device], devices[from]).document)
      const value = does === 'name' ? `name ${turn}` : null
      namesIn(devices[device], on).forEach(name => standing[on].delete(name))
      if (value) standing[on].add(value)
      const now = new Date(Date.UTC(year, 0, 1, 0, 0, turn))
      devices[device] = setMark(devices[device], { kind: 'revisionName', on, value }, { now })
    })
    const all = order.map(at => devices[at]).reduce(merge)
    expect(devices.reduce(merge).markVersions).toEqual(all.markVersions)
    for (const on of [r1, r2]) expect(new Set(namesIn(all, on))).toEqual(standing[on])
    for (const device of devices) expect(mergeDocuments(all, device).document).toBe(all)
  })
  fc.assert(property, { seed: 20270106, numRuns: 150 })
})
