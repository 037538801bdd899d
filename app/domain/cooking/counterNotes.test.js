import { bread, cooked, newId, stamp, step } from '../../../test/builders/index.js'
import { mergeDocuments, readDocument, withoutNotes, writeDocument } from '../files/index.js'
import {
  abandonCook,
  captionJottings,
  deleteCook,
  deleteJotting,
  findTimeToRecord,
  listJottings,
  readingFields,
  readReadingFields,
  saveJotting,
  saveReadings,
  sayReadings,
  undoDeleteCook,
} from './index.js'

const lastOf = document => document.sessions.at(-1)
const formOf = (document, typed) => readReadingFields(readingFields(document, lastOf(document)), typed)

function take(document, name, text) {
  const field = readingFields(document, lastOf(document)).find(other => other.name === name)
  const { readings, problems } = formOf(document, { [field?.id ?? 'new']: { name, text } })
  if (problems.size) throw new Error([...problems.values()][0].message)
  return saveReadings(document, lastOf(document).id, readings, stamp())
}

const jot = (document, text, fields) =>
  saveJotting(document, lastOf(document).id, { id: newId(), text, ...fields }, stamp())

describe('a reading as it is typed', () => {
  test.each([
    ['21 °C', '21 °C'],
    ['21C', '21 °C'],
    [' 21,5 c ', '21.5 °C'],
    ['70 degrees F', '70 °F'],
    ['-18 °C', '-18 °C'],
    ['4 f', '4 °F'],
    ['840g', '840 g'],
    ['1,200 g', '1200 g'],
    ['5 h 10', '5 h 10 min'],
    ['5 h 10 min', '5 h 10 min'],
    ['90 minutes', '1 h 30 min'],
    ['4/5', '4 of 5'],
    ['3.5 out of 10', '3.5 of 10'],
    ['4/5 stars', '4 of 5'],
    ['4 stars', '4 of 5'],
    ['45m', '45 min'],
    ['5:10 h', '5 h 10 min'],
    ['~21 C', '21 °C'],
    ['about -18 C', '-18 °C'],
    ['ca. 840g', '840 g'],
    ['+75%', '75%'],
    ['pH 4.2', '4.2 pH'],
    ['65 %', '65%'],
    ['4.2', '4.2'],
    ['12 Brix', '12 Brix'],
  ])('%s is %s', (typed, shown) => {
    expect(sayReadings(lastOf(take(cooked(bread()), 'it', typed)))).toEqual([`it ${shown}`])
  })

  test.each([
    ['warm', /Give one number/],
    ['20-22 °C', /Give one number/],
    ['21°', /Add C or F/],
    ['6 of 5', /runs from 0 to 5/],
    ['1.125 g', /thousands separator/],
  ])('%s is refused with its cause', (typed, message) => {
    expect(() => take(cooked(bread()), 'it', typed)).toThrow(message)
  })

  test('may be typed whole into the field for its name', () => {
    const said = name => sayReadings(lastOf(take(cooked(bread()), name, '')))
    expect(['room 70F', 'loaf 2: 840 g', 'crumb 4 of 5'].flatMap(said)).toEqual([
      'room 70 °F',
      'loaf 2 840 g',
      'crumb 4 of 5',
    ])
    expect(said('dough - 25 C')).toEqual(['dough 25 °C'])
    expect(() => said('loaf 2')).toThrow(/Give one number/)
  })

  test('a bare number takes the unit of last time, unless that was a time', () => {
    const second = cooked(take(take(take(cooked(bread()), 'room', '70 F'), 'crumb', '3/5'), 'rise', '4 h'))
    expect(readingFields(second, lastOf(second)).map(({ name, text }) => name + text)).toEqual([
      'crumb',
      'rise',
      'room',
    ])
    expect(sayReadings(lastOf(take(take(second, 'Room ', '75'), 'crumb', '4')))).toEqual(['crumb 4 of 5', 'Room 75 °F'])
    expect(() => take(second, 'rise', '5')).toThrow(/hours or minutes/)
  })

  test('an emptied field deletes it, and a second of one name replaces nothing', () => {
    const document = take(cooked(bread()), 'room', '21 C')
    expect(sayReadings(lastOf(take(document, 'room', ' ')))).toEqual([])
    expect(() => take(document, 'ROOM', '30')).toThrow(/that name already/)
  })
})

test('a jotting keeps its time and its step', () => {
  const start = cooked(bread(), { state: 'cooking', finishedAt: null })
  const [revision] = start.revisions
  const jottedAt = new Date(2025, 2, 1, 14, 20).toISOString()
  const one = jot(start, ' Sticky ', { stepId: revision.steps[1].id, jottedAt })
  const captions = document => captionJottings(lastOf(document), revision, 'en-GB').map(({ caption }) => caption)
  expect(captions(one)).toEqual(['14:20, step 2'])
  const two = jot(one, 'Risen', { jottedAt: new Date(2025, 2, 2, 10, 5).toISOString() })
  expect(captions(two)).toEqual(['Sat 14:20, step 2', 'Sun 10:05'])
  expect(writeDocument(abandonCook(two, lastOf(two).id))).not.toMatch(/Sticky|Risen/)
})

describe('jottings and readings', () => {
  const shared = take(jot(cooked(bread()), 'Sticky'), 'room', '21 C')
  const said = document => [...listJottings(lastOf(document)).map(({ text }) => text), ...sayReadings(lastOf(document))]

  test('merge alike from either side', () => {
    const ours = take(jot(shared, 'Slow'), 'room', '22')
    const [{ id }] = listJottings(lastOf(shared))
    const theirs = readDocument(
      writeDocument(take(deleteJotting(shared, lastOf(shared).id, id, stamp()), 'loaf', '840 g')),
    )
    for (const pair of [
      [ours, theirs],
      [theirs, ours],
    ])
      expect(said(mergeDocuments(...pair).document)).toEqual(['Slow', 'loaf 840 g', 'room 22 °C'])
  })

  test('stay out of a file without notes', () => {
    expect(writeDocument(shared)).toMatch(/Sticky/)
    expect(writeDocument(withoutNotes(shared, { withOwnWords: true }))).not.toMatch(/Sticky|room/)
  })

  test('go with their cook, and come back with it', () => {
    const gone = deleteCook(shared, lastOf(shared).id, stamp())
    expect(writeDocument(gone)).not.toMatch(/Sticky|room/)
    expect(said(undoDeleteCook(gone, lastOf(shared), stamp()))).toEqual(['Sticky', 'room 21 °C'])
  })
})

describe('the time that a step took', () => {
  const steps = [step('Mix for 5 minutes.'), step('Bulk ferment for 4 hours.'), step('Bake for 40–50 minutes.')]
  const document = cooked(bread({ steps }), { state: 'cooking', finishedAt: null })
  const at = minutes => new Date(Date.UTC(2025, 2, 1, 8, minutes)).toISOString()
  const offerFor = (times, from = document) =>
    findTimeToRecord(steps, lastOf(from), id => times[steps.findIndex(other => other.id === id)] ?? {})
  const ticked = (...minutes) => minutes.map(minute => ({ tickedAt: at(minute) }))

  test('is offered from the ticks, or from its timer', () => {
    expect(offerFor(ticked(0, 310)).text).toBe('Bulk ferment took 5 h 10 min, not 4 h?')
    expect(offerFor([{ tickedAt: at(0) }, { timedAt: at(130), tickedAt: at(310) }]).text).toMatch(/took 3 h, not/)
  })

  test('isn’t offered when on time, ticked in one go, or declined', () => {
    expect(offerFor(ticked(0, 250, 303))).toBeUndefined()
    expect(offerFor(ticked(300, 300, 301))).toBeUndefined()
    expect(offerFor([{ tickedAt: at(0) }, { tickedAt: at(310), isDeclined: true }])).toBeUndefined()
  })

  test('becomes a reading only when it is taken up', () => {
    const recorded = saveReadings(document, lastOf(document).id, [offerFor(ticked(0, 310)).reading], stamp())
    expect(sayReadings(lastOf(recorded))).toEqual(['Bulk ferment time 5 h 10 min'])
    expect(offerFor(ticked(0, 310), recorded)).toBeUndefined()
  })
})
