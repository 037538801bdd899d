import * as v from 'valibot'

import { FORMAT_VERSION, LIMITS } from './limits.js'

// Each message finishes a sentence that starts with the field's name.
const string = v.string('is not text')
const text = max => v.pipe(string, v.maxCodePoints(max, `is longer than ${max} characters`))
const requiredText = max => v.pipe(text(max), v.regex(/\S/, 'is missing'))
const id = v.pipe(string, v.uuid('is not a UUID'), v.toLowerCase())
const amount = v.pipe(v.number('is not a number'), v.finite('is too large'), v.minValue(0, 'is below 0'))
const whole = v.pipe(v.number('is not a number'), v.safeInteger('is not a whole number'), v.minValue(1, 'is below 1'))
const date = v.pipe(
  string,
  v.isoTimestamp('is not an ISO date'),
  v.transform(written => new Date(written).toISOString()),
)
const list = (item, max = Infinity) =>
  v.pipe(v.array(item, 'is not a list'), v.maxLength(max, `has more than ${max} entries`))
const record = entries => v.looseObject(entries, 'is missing')
const emptyList = () => []

const title = requiredText(LIMITS.title)
const tags = list(string, LIMITS.tags)

const ingredient = record({
  id,
  quantity: v.nullish(amount, null),
  quantityMax: v.nullish(amount),
  unit: v.nullish(text(LIMITS.unit), ''),
  name: requiredText(LIMITS.name),
  note: v.nullish(text(LIMITS.note), ''),
  group: v.nullish(text(LIMITS.group)),
})

const step = record({ id, text: requiredText(LIMITS.step) })

const rows = {
  servings: v.nullish(amount, null),
  ingredients: v.nullish(list(ingredient, LIMITS.rows), emptyList),
  steps: v.nullish(list(step, LIMITS.rows), emptyList),
}

/** What a cook writes: the part of a revision that the Editor edits and Compare compares. */
export const contentSchema = record({ title, tags, ...rows })

const revision = record({
  id,
  recipeId: v.nullish(id),
  number: whole,
  parentRevisionId: v.nullish(id, null),
  mergedRevisionId: v.nullish(id),
  restoredFromId: v.nullish(id),
  authorLabel: v.nullish(string),
  createdAt: date,
  changeSummary: v.nullish(text(LIMITS.changeSummary), ''),
  title: v.nullish(title),
  tags: v.nullish(tags),
  ...rows,
})

const session = record({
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
  notes: v.nullish(string, ''),
  rating: v.nullish(v.pipe(whole, v.maxValue(5, 'is above 5')), null),
  notedAt: v.nullish(date),
  supersedes: v.nullish(list(date)),
})

export const documentSchema = record({
  formatVersion: v.literal(FORMAT_VERSION, 'is not one that this app knows'),
  id,
  title,
  tags: v.nullish(tags, emptyList),
  createdAt: date,
  updatedAt: date,
  currentRevisionId: id,
  revisions: list(revision),
  sessions: v.nullish(list(session), emptyList),
})
