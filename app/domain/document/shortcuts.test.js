import * as v from 'valibot'

import { bread, cooked, newId } from '../../../test/builders/index.js'
import { documentSchema } from './schema.js'

function schemaWithoutShortcuts() {
  let schema
  jest.isolateModules(() => {
    jest.doMock('./shortcuts.js', () => ({
      shortcutOf: () => null,
      withShortcut: plain => plain,
      withFieldShortcuts: plain => plain,
      optional: require('valibot').nullish,
    }))
    schema = require('./schema.js').documentSchema
  })
  return schema
}

const plainSchema = schemaWithoutShortcuts()

function outcome(schema, file) {
  const { output, issues } = v.safeParse(schema, file)
  return issues?.map(issue => `${v.getDotPath(issue)} ${issue.message}`) ?? output
}

const expectSameOutcome = file => expect(outcome(documentSchema, file)).toEqual(outcome(plainSchema, file))

const DATE = '2025-03-01T09:00:00.000Z'
const TEXTS = ['', ' ', '\u3000\ufeff', 'noted', DATE, newId(), 'ABCDEF01-2345-4ABC-8DEF-0123456789AB', `${newId()}\n`]
const LENGTHS = [60, 120, 200, 300, 2000].flatMap(max => ['x'.repeat(max), 'x'.repeat(max + 1), '🍞'.repeat(max)])
const SCALARS = [undefined, null, true, -1, 0, 1, 4.5, 5, 6, 600, NaN, Infinity, ...TEXTS, ...LENGTHS]
const VALUES = [...SCALARS, [], {}, ...TEXTS.map(text => [text]), [null]]
const UNUSED_FIELDS = ['quantityMax', 'group', 'authorLabel', 'notedAt', 'supersedes', 'noteVersions', 'unknown']

test('a usual row or cook is passed on uncopied', () => {
  const file = cooked(bread())
  const { revisions, sessions } = v.parse(documentSchema, file)
  expect(revisions[0].ingredients).toBe(file.revisions[0].ingredients)
  expect(sessions).toBe(file.sessions)
  expect(v.parse(plainSchema, file).sessions).not.toBe(file.sessions)
})

test('shortcuts change no outcome, whatever any field holds', () => {
  const file = cooked(bread())
  const [revision] = file.revisions
  for (const holder of [revision, revision.ingredients, revision.ingredients[0], revision.steps[0], file.sessions[0]]) {
    for (const key of [...Object.keys(holder), ...(Array.isArray(holder) ? [] : UNUSED_FIELDS)]) {
      const sound = holder[key]
      for (const value of VALUES) {
        holder[key] = value
        expectSameOutcome(file)
      }
      delete holder[key]
      expectSameOutcome(file)
      if (sound !== undefined) holder[key] = sound
    }
  }
})

test('shortcuts change no outcome on any day of any month', () => {
  const file = bread()
  const twoDigits = count => Array.from({ length: count }, (_, number) => String(number).padStart(2, '0'))
  for (const year of [2024, 2025]) {
    for (const month of twoDigits(14)) {
      for (const day of twoDigits(33))
        expectSameOutcome({ ...file, createdAt: `${year}-${month}-${day}T23:59:59.999Z` })
    }
  }
})
