import * as v from 'valibot'

import { FORMAT_VERSION, LIMITS, STORED_LIMITS } from '../content/index.js'
import { isSound } from '../marks/index.js'
import {
  absentWhenEmpty,
  amount,
  date,
  id,
  list,
  oneOf,
  optional,
  record,
  requiredText,
  string,
  text,
  whole,
} from './values.js'

const emptyList = () => []
const asItIs = schema => schema

const titleOf = limits => requiredText(limits.title)

const tagsOf = limits =>
  v.pipe(
    list(text(limits.tag), limits.tags),
    v.transform(written => [...new Set(written)].filter(tag => tag.trim())),
  )

function ingredientOf(limits) {
  const quantity = amount(limits.quantity, limits.fineness)
  return v.pipe(
    record(5, {
      id,
      quantity: optional(quantity, null),
      quantityMax: optional(quantity),
      unit: optional(text(limits.unit), ''),
      name: requiredText(limits.name),
      note: optional(text(limits.note), ''),
      group: optional(text(limits.group)),
    }),
    v.forward(
      v.check(
        row => row.quantityMax == null || row.quantityMax >= (row.quantity ?? Infinity),
        'needs a lower quantity',
      ),
      ['quantityMax'],
    ),
    absentWhenEmpty('quantityMax', 'group'),
  )
}

const stepOf = limits => record(5, { id, text: requiredText(limits.step) })

const rowsOf = (limits, eachRow) => ({
  servings: optional(amount(limits.servings, limits.fineness), null),
  ingredients: optional(list(eachRow(ingredientOf(limits)), limits.rows), emptyList),
  steps: optional(list(eachRow(stepOf(limits)), limits.rows), emptyList),
})

export const summarySchema = text(LIMITS.changeSummary)

const revisionOf = (limits, eachRow) =>
  v.pipe(
    record(3, {
      id,
      recipeId: optional(id),
      number: whole(limits.revisionNumber),
      parentRevisionId: optional(id, null),
      mergedRevisionId: optional(id),
      restoredFromId: optional(id),
      authorLabel: optional(text(limits.author)),
      createdAt: date,
      changeSummary: optional(summarySchema, ''),
      title: optional(text(limits.title)),
      tags: optional(tagsOf(limits)),
      ...rowsOf(limits, eachRow),
    }),
    absentWhenEmpty('mergedRevisionId', 'restoredFromId', 'authorLabel'),
  )

function markVersionsOf(limits, depth) {
  const version = v.pipe(
    record(depth, {
      kind: requiredText(limits.name),
      on: optional(id),
      at: date,
      supersedes: optional(list(date, limits.noteVersions)),
      authorLabel: optional(text(limits.author)),
      value: optional(v.unknown(), null),
    }),
    v.forward(v.check(isSound, 'doesn’t suit its kind'), ['value']),
    absentWhenEmpty('on', 'supersedes', 'authorLabel'),
  )
  return optional(list(version, limits.noteVersions))
}

function sessionOf(limits) {
  const ticks = optional(list(id, limits.ticks), emptyList)
  const noteFields = {
    notes: optional(text(limits.sessionNotes), ''),
    rating: optional(whole(5), null),
    notedAt: optional(date),
    supersedes: optional(list(date, limits.noteVersions)),
  }
  return v.pipe(
    record(3, {
      id,
      recipeId: optional(id),
      revisionId: id,
      authorLabel: optional(text(limits.author)),
      startedAt: date,
      finishedAt: optional(date, null),
      checkedIngredientIds: ticks,
      checkedStepIds: ticks,
      state: oneOf(['cooking', 'awaiting_notes', 'noted', 'abandoned'], 'is not a known state'),
      reminderAt: optional(date, null),
      notificationId: optional(string, null),
      ...noteFields,
      noteVersions: optional(list(record(5, noteFields), limits.noteVersions)),
      firstFinishedAt: optional(date),
      markVersions: markVersionsOf(limits, 5),
    }),
    absentWhenEmpty('authorLabel', 'notedAt', 'supersedes', 'noteVersions', 'firstFinishedAt', 'markVersions'),
  )
}

/** A recipe file within `limits`. `eachRow` wraps the schema of an ingredient and that of a step. */
export const documentSchemaOf = (limits, eachRow = asItIs) =>
  v.pipe(
    record(1, {
      formatVersion: v.literal(FORMAT_VERSION, `is not ${FORMAT_VERSION}`),
      id,
      title: titleOf(limits),
      tags: optional(tagsOf(limits), emptyList),
      createdAt: date,
      updatedAt: date,
      currentRevisionId: id,
      revisions: list(revisionOf(limits, eachRow), limits.revisions),
      sessions: optional(list(sessionOf(limits), limits.sessions), emptyList),
      deletedSessions: optional(list(sessionOf(limits), limits.sessions)),
      markVersions: markVersionsOf(limits, 3),
    }),
    absentWhenEmpty('deletedSessions', 'markVersions'),
  )

const contentSchemaOf = limits => record(3, { title: titleOf(limits), tags: tagsOf(limits), ...rowsOf(limits, asItIs) })

/** What a cook writes: the part of a revision that the Editor edits and Compare compares. */
const contentSchema = contentSchemaOf(LIMITS)
const storedContentSchema = contentSchemaOf(STORED_LIMITS)

const holds = (holder, value) =>
  typeof holder === 'object' && holder ? Object.values(holder).some(inner => holds(inner, value)) : holder === value

/**
 * The issues that keep typed content from being saved. A value that stands anywhere in `saved`, the rows that the
 * Editor opened on, may be past a limit that is newer than it.
 */
export function contentIssues(content, saved) {
  const issuesIn = schema => v.safeParse(schema, content).issues ?? []
  const issues = issuesIn(contentSchema)
  if (!issues.length) return issues
  const unstorable = new Set(issuesIn(storedContentSchema).map(v.getDotPath))
  return issues.filter(issue => unstorable.has(v.getDotPath(issue)) || !holds(saved, issue.input))
}
