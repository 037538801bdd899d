import { parseISO } from 'date-fns/parseISO'
import * as v from 'valibot'

import { FORMAT_VERSION, LIMITS } from './limits.js'

export const MISSING = 'is missing'

// Each message finishes a sentence that starts with the field's name.
// `v.metadata` restates a hand-written check for the generated JSON Schema.
const string = v.string('is not text')
// A character is one or two UTF-16 units, so only texts between those bounds need counting.
const fits = (value, max) => value.length <= max || (value.length <= max * 2 && [...value].length <= max)
const fitting = max => [
  v.check(value => fits(value, max), `is longer than ${max} characters`),
  v.metadata({ maxLength: max }),
]
const text = max => v.pipe(string, ...fitting(max))
const requiredText = max => v.pipe(string, ...fitting(max), v.regex(/\S/, MISSING))
const id = v.pipe(string, v.uuid('is not a UUID'), v.toLowerCase())
const number = v.number('is not a number')
const amount = v.pipe(number, v.minValue(0, 'is below 0'), v.maxValue(Number.MAX_VALUE, 'is too large'))
const whole = max =>
  v.pipe(number, v.integer('is not a whole number'), v.minValue(1, 'is below 1'), v.maxValue(max, `is above ${max}`))

const ISO_DATE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d{1,9})?)?(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)$/
// parseISO knows that 30 February is no date, but is too slow for the dates that are already as the app writes them.
const inUtc = written => (new Date(written).toJSON() === written ? written : (parseISO(written).toJSON() ?? ''))
const date = v.pipe(
  string,
  v.regex(ISO_DATE, 'is not an ISO date and time with a time zone'),
  v.transform(inUtc),
  v.length('2025-03-01T09:00:00.000Z'.length, 'is not a real date'),
)

const list = item => v.array(item, 'is not a list')
const shortList = (item, max) => v.pipe(list(item), v.maxLength(max, `has more than ${max} entries`))
const emptyList = () => []

const nestsWithin = (value, levels) =>
  typeof value !== 'object' ||
  value === null ||
  (levels > 0 && Object.values(value).every(inner => nestsWithin(inner, levels - 1)))

/** An object `depth` levels into the file, which keeps the fields that the app doesn't know. */
function record(depth, entries) {
  const shallow = v.check(value => nestsWithin(value, LIMITS.nesting - depth), `nests over ${LIMITS.nesting} deep`)
  return v.objectWithRest(entries, v.pipe(v.unknown(), shallow), issue => (issue.path ? MISSING : 'is not an object'))
}

const absentWhenEmpty = (...keys) =>
  v.transform(fields => {
    for (const key of keys) if (key in fields && (fields[key] == null || fields[key].length === 0)) delete fields[key]
    return fields
  })

const title = requiredText(LIMITS.title)
const tags = v.pipe(
  shortList(string, LIMITS.tags),
  v.transform(written => [...new Set(written)].filter(tag => tag.trim())),
)

export const ingredientSchema = v.pipe(
  record(5, {
    id,
    quantity: v.nullish(amount, null),
    quantityMax: v.nullish(amount),
    unit: v.nullish(text(LIMITS.unit), ''),
    name: requiredText(LIMITS.name),
    note: v.nullish(text(LIMITS.note), ''),
    group: v.nullish(text(LIMITS.group)),
  }),
  v.forward(
    v.check(row => row.quantityMax == null || row.quantityMax >= (row.quantity ?? Infinity), 'needs a lower quantity'),
    ['quantityMax'],
  ),
  absentWhenEmpty('quantityMax', 'group'),
)

export const stepSchema = record(5, { id, text: requiredText(LIMITS.step) })

const rowsOf = (ingredient, step) => ({
  servings: v.nullish(amount, null),
  ingredients: v.nullish(shortList(ingredient, LIMITS.rows), emptyList),
  steps: v.nullish(shortList(step, LIMITS.rows), emptyList),
})

/** What a cook writes: the part of a revision that the Editor edits and Compare compares. */
export const contentSchema = record(3, { title, tags, ...rowsOf(ingredientSchema, stepSchema) })

export const summarySchema = text(LIMITS.changeSummary)

const revisionWith = rows =>
  v.pipe(
    record(3, {
      id,
      recipeId: v.nullish(id),
      number: whole(Number.MAX_SAFE_INTEGER),
      parentRevisionId: v.nullish(id, null),
      mergedRevisionId: v.nullish(id),
      restoredFromId: v.nullish(id),
      authorLabel: v.nullish(string),
      createdAt: date,
      changeSummary: v.nullish(summarySchema, ''),
      title: v.nullish(text(LIMITS.title)),
      tags: v.nullish(tags),
      ...rows,
    }),
    absentWhenEmpty('mergedRevisionId', 'restoredFromId', 'authorLabel'),
  )

const noteFields = {
  notes: v.nullish(string, ''),
  rating: v.nullish(whole(5), null),
  notedAt: v.nullish(date),
  supersedes: v.nullish(list(date)),
}

const session = v.pipe(
  record(3, {
    id,
    recipeId: v.nullish(id),
    revisionId: id,
    authorLabel: v.nullish(string),
    startedAt: date,
    finishedAt: v.nullish(date, null),
    checkedIngredientIds: v.nullish(list(id), emptyList),
    checkedStepIds: v.nullish(list(id), emptyList),
    state: v.picklist(['cooking', 'awaiting_notes', 'noted', 'abandoned'], 'is not a known state'),
    reminderAt: v.nullish(date, null),
    notificationId: v.nullish(string, null),
    ...noteFields,
    noteVersions: v.nullish(list(record(5, noteFields))),
  }),
  absentWhenEmpty('authorLabel', 'notedAt', 'supersedes', 'noteVersions'),
)

/** The whole document, given the schemas that its rows are to meet. */
export const documentSchemaWith = (ingredient, step) =>
  v.pipe(
    record(1, {
      formatVersion: v.literal(FORMAT_VERSION, `is not ${FORMAT_VERSION}`),
      id,
      title,
      tags: v.nullish(tags, emptyList),
      createdAt: date,
      updatedAt: date,
      currentRevisionId: id,
      revisions: list(revisionWith(rowsOf(ingredient, step))),
      sessions: v.nullish(list(session), emptyList),
      quietSessionIds: v.nullish(list(id)),
    }),
    absentWhenEmpty('quietSessionIds'),
  )
