import * as v from 'valibot'

import { FORMAT_VERSION, LIMITS } from '../content/index.js'
import { optional, withFieldShortcuts } from './shortcuts.js'
import { amount, date, id, list, oneOf, record, requiredText, string, text, whole } from './values.js'

const emptyList = () => []

const absentWhenEmpty = (...keys) =>
  v.transform(fields => {
    for (const key of keys) if (key in fields && (fields[key] == null || fields[key].length === 0)) delete fields[key]
    return fields
  })

const title = requiredText(LIMITS.title)
const tags = v.pipe(
  list(string, LIMITS.tags),
  v.transform(written => [...new Set(written)].filter(tag => tag.trim())),
)

const ingredient = withFieldShortcuts(
  v.pipe(
    record(5, {
      id,
      quantity: optional(amount, null),
      // Takes no shortcut, so that a range always meets the check below.
      quantityMax: v.nullish(amount),
      unit: optional(text(LIMITS.unit), ''),
      name: requiredText(LIMITS.name),
      note: optional(text(LIMITS.note), ''),
      group: optional(text(LIMITS.group)),
    }),
    v.forward(
      v.check(
        row => row.quantityMax == null || row.quantityMax >= (row.quantity ?? Infinity),
        'needs a lower quantity',
      ),
      ['quantityMax'],
    ),
    absentWhenEmpty('quantityMax', 'group'),
  ),
)

const step = withFieldShortcuts(record(5, { id, text: requiredText(LIMITS.step) }))

const rows = {
  servings: optional(amount, null),
  ingredients: optional(list(ingredient, LIMITS.rows), emptyList),
  steps: optional(list(step, LIMITS.rows), emptyList),
}

/** What a cook writes: the part of a revision that the Editor edits and Compare compares. */
export const contentSchema = record(3, { title, tags, ...rows })

export const summarySchema = text(LIMITS.changeSummary)

const revision = v.pipe(
  record(3, {
    id,
    recipeId: optional(id),
    number: whole(Number.MAX_SAFE_INTEGER),
    parentRevisionId: optional(id, null),
    mergedRevisionId: optional(id),
    restoredFromId: optional(id),
    authorLabel: optional(string),
    createdAt: date,
    changeSummary: optional(summarySchema, ''),
    title: optional(text(LIMITS.title)),
    tags: optional(tags),
    ...rows,
  }),
  absentWhenEmpty('mergedRevisionId', 'restoredFromId', 'authorLabel'),
)

const noteFields = {
  notes: optional(string, ''),
  rating: optional(whole(5), null),
  notedAt: optional(date),
  supersedes: optional(list(date)),
}

const session = withFieldShortcuts(
  v.pipe(
    record(3, {
      id,
      recipeId: optional(id),
      revisionId: id,
      authorLabel: optional(string),
      startedAt: date,
      finishedAt: optional(date, null),
      checkedIngredientIds: optional(list(id), emptyList),
      checkedStepIds: optional(list(id), emptyList),
      state: oneOf(['cooking', 'awaiting_notes', 'noted', 'abandoned'], 'is not a known state'),
      reminderAt: optional(date, null),
      notificationId: optional(string, null),
      ...noteFields,
      noteVersions: optional(list(record(5, noteFields))),
    }),
    absentWhenEmpty('authorLabel', 'notedAt', 'supersedes', 'noteVersions'),
  ),
)

export const documentSchema = v.pipe(
  record(1, {
    formatVersion: v.literal(FORMAT_VERSION, `is not ${FORMAT_VERSION}`),
    id,
    title,
    tags: optional(tags, emptyList),
    createdAt: date,
    updatedAt: date,
    currentRevisionId: id,
    revisions: list(revision),
    sessions: optional(list(session), emptyList),
    quietSessionIds: optional(list(id)),
  }),
  absentWhenEmpty('quietSessionIds'),
)
