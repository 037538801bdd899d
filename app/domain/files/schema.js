import * as v from 'valibot'

import { isSound } from '../history/index.js'
import { blankValue, FIELDS, findField, FORMAT_VERSION, LIMITS, STORED_LIMITS } from '../recipe/index.js'
import {
  absentWhenEmpty,
  amount,
  anything,
  date,
  id,
  list,
  MISSING,
  optional,
  picklist,
  record,
  requiredText,
  string,
  text,
  whole,
} from './valueSchemas.js'

const emptyList = () => []
const asItIs = schema => schema

const TYPES = {
  text: field => (field.required ? requiredText : text)(field.limit),
  number: (field, limits) => amount(limits[field.max], limits.fineness),
  tags: (field, limits) =>
    v.pipe(
      list(text(limits.tag), field.limit),
      v.transform(written => [...new Set(written)].filter(tag => tag.trim())),
    ),
}

const valueSchema = (field, limits) => TYPES[field.type](field, limits)

/** How a field of the table is checked in an object at `depth`. Only in what is typed is a late one held to its type. */
function fieldSchema(field, limits, depth, isTyped) {
  if (field.late && !isTyped) {
    const meaning = `Text of up to ${field.limit} characters. Any other value is kept, and reads as blank.`
    return v.optional(v.pipe(anything(depth), v.description(meaning)))
  }
  if (field.inherited && !isTyped) return optional(valueSchema({ ...field, required: false }, limits))
  const schema = valueSchema(field, limits)
  return field.required ? schema : optional(schema, field.sparse ? undefined : blankValue(field))
}

const entriesOf = (owner, ...rest) =>
  Object.fromEntries(FIELDS[owner].map(field => [field.key, fieldSchema(field, ...rest)]))

const sparseKeysOf = owner => FIELDS[owner].filter(field => field.sparse && !field.late).map(({ key }) => key)

const UNLIKE =
  'The id of an earlier row that the cook said is another thing. Any other value is kept, and says nothing.'

function contentEntries(limits, { eachRow = asItIs, isTyped = false }) {
  const unlikeId = v.optional(v.pipe(anything(5), v.description(UNLIKE)))
  const rowOf = owner => record(5, { id, unlikeId, ...entriesOf(owner, limits, 5, isTyped) })
  const ingredient = v.pipe(
    rowOf('ingredients'),
    v.forward(
      v.check(
        row => row.quantityMax == null || row.quantityMax >= (row.quantity ?? Infinity),
        'needs a lower quantity',
      ),
      ['quantityMax'],
    ),
    absentWhenEmpty(...sparseKeysOf('ingredients')),
  )
  return {
    ...entriesOf('recipe', limits, 3, isTyped),
    ingredients: optional(list(eachRow(ingredient), limits.rows), emptyList),
    steps: optional(list(eachRow(rowOf('steps')), limits.rows), emptyList),
  }
}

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
      ...contentEntries(limits, { eachRow }),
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
      state: picklist(['cooking', 'awaiting_notes', 'noted', 'abandoned'], 'is not a known state'),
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

const COPY_TITLE = 'On a copy, { of, title }: its title while a revision is titled `of`. Any other value is kept.'

/** A recipe file within `limits`. `eachRow` wraps the schema of an ingredient and that of a step. */
export const makeDocumentSchema = (limits, eachRow = asItIs) =>
  v.pipe(
    record(1, {
      formatVersion: v.literal(FORMAT_VERSION, `is not ${FORMAT_VERSION}`),
      id,
      title: valueSchema(findField('recipe', 'title'), limits),
      tags: optional(valueSchema(findField('recipe', 'tags'), limits), emptyList),
      titleAsCopy: v.optional(v.pipe(anything(1), v.description(COPY_TITLE))),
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

/** What a cook writes: the part of a revision that the Editor edits and Compare compares. */
const contentSchema = record(3, contentEntries(LIMITS, { isTyped: true }))
const storedContentSchema = record(3, contentEntries(STORED_LIMITS, {}))

const holds = (holder, value) =>
  holder === value || (typeof holder === 'object' && holder && Object.values(holder).some(inner => holds(inner, value)))

/**
 * The issues that keep typed content from being saved. A value that stands anywhere in `saved`, the rows that the
 * Editor opened on, may be past a limit that is newer than it.
 */
export function contentIssues(content, saved) {
  const issuesIn = schema => v.safeParse(schema, content).issues ?? []
  const issues = issuesIn(contentSchema)
  if (!issues.length) return issues
  const unstorable = new Set(issuesIn(storedContentSchema).map(v.getDotPath))
  return issues.filter(
    issue => issue.message === MISSING || unstorable.has(v.getDotPath(issue)) || !holds(saved, issue.input),
  )
}
