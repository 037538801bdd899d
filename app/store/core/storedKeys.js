import * as v from 'valibot'

import {
  areChanges,
  areVersions,
  isNotesDraft,
  isPanel,
  isPanelSaved,
  isTastingDraft,
  isTimer,
  readSettings,
} from '../../domain/cooking'
import { hasEdits, isStoredDraft, unpackForm } from '../../domain/editing'
import { findRevision, furtherTastings, isFinished, isScale, listParentIds, seenVersions } from '../../domain/history'
import { SORT_ORDERS } from '../../domain/library'
import { readBook, readPreset } from '../../domain/print'

const checkedBy = isValid => stored => (isValid(stored) ? stored : null)

const libraryView = v.fallback(v.looseObject({ order: v.picklist(SORT_ORDERS) }), { order: 'updated' })
const lastBackup = v.fallback(
  v.object({ madeAt: v.pipe(v.string(), v.isoTimestamp()), isSaved: v.optional(v.boolean(), false) }),
  { madeAt: null, isSaved: false },
)
const text = v.optional(v.string())
const awaitedPhoto = v.fallback(v.object({ place: v.object({ recipeId: v.string(), sessionId: text }) }), {
  place: null,
})
const draftFields = v.object({
  draftId: text,
  summarized: text,
  keptAt: v.optional(v.pipe(v.string(), v.isoTimestamp())),
})
const isDraft = value => isStoredDraft(value) && v.is(draftFields, value)
const place = v.object({ stepId: v.string(), isDone: v.boolean() })
const stepTimes = v.strictObject({
  ...v.entriesFromList(['timedAt', 'tickedAt'], v.optional(v.pipe(v.string(), v.isoTimestamp()))),
  isDeclined: v.optional(v.boolean()),
})
const sideByCollision = v.record(v.string(), v.picklist(['left', 'right', 'written', 'both']))

function isDraftUnsaved(draft, { document, here }) {
  const isAsFar = ({ draftId, keptAt }) => draftId && draftId === draft.draftId && !(keptAt < draft.keptAt)
  if (here.some(isAsFar)) return false
  if (!draft.recipeId) return true
  const parent = document && findRevision(document, draft.parentRevisionId)
  const children = parent && document.revisions.filter(revision => listParentIds(revision).includes(parent.id))
  return Boolean(parent) && children.every(child => hasEdits(unpackForm(draft.form, parent), child))
}

const isUnderWay = (_, { cook }) => cook?.state === 'cooking'
const areVersionsUnderWay = (versions, { document, cook }) =>
  cook?.state === 'cooking' && versions.every(({ revisionId }) => findRevision(document, revisionId))
const isPanelUnsaved = (panel, { document }) => Boolean(document) && !isPanelSaved(document, panel)
const isStillThere = (_, { cook }) => Boolean(cook) && cook.state !== 'abandoned'

/** Typed words are spent once they have been saved, with or without more. */
const isSavedIn = (saved, typed, isEditedSince) => isEditedSince && saved?.notes.includes(typed.notes.trim())

const areNotesUnsaved = (draft, { cook }) =>
  Boolean(cook) && isFinished(cook) && !isSavedIn(cook, draft, (cook.notedAt ?? null) !== draft.basis.notedAt)

function isTastingUnsaved(draft, { cook }) {
  if (!cook) return false
  const saved = furtherTastings(cook).find(({ id }) => id === draft.id)
  return !isSavedIn(saved, draft, seenVersions(cook, 'tasting', draft.id).length > draft.seen.length)
}

/**
 * Everything that this device keeps outside the recipe files. None of it goes into a shared recipe, and all of it goes
 * into a backup, under its name here, unless it `staysHere`.
 *
 * - One value has a `key`. Its `read(stored)` gives the default for whatever is missing or damaged.
 * - A map has a `prefix`. Its `read(stored, key)` gives null for a damaged entry, which then counts as absent.
 * - `byRecipe`: each key starts with a recipe's id, so the entries go when it is deleted and come back on Undo.
 * - `isUnfinished(value, { document, cook, here })` marks unsaved work. It is restored after the recipes, unless it has
 *   been finished since. `document` and `cook` are those that its key names, and `here` lists the values under its recipe.
 */
export const STORED_KEYS = {
  settings: { key: 'settings', read: readSettings },
  libraryView: { key: 'library', read: stored => v.parse(libraryView, stored) },
  presets: { prefix: 'preset:', read: (stored, id) => (stored.id === id ? readPreset(stored) : null) },
  books: { prefix: 'book/', read: (stored, id) => (stored.id === id ? readBook(stored) : null) },
  lastBackup: { key: 'backup', read: stored => v.parse(lastBackup, stored), staysHere: true },
  // Where the photo goes that the camera is open for.
  awaitedPhoto: { key: 'awaitedPhoto', read: stored => v.parse(awaitedPhoto, stored), staysHere: true },
  drafts: { prefix: 'drafts/', read: checkedBy(isDraft), byRecipe: true, isUnfinished: isDraftUnsaved },
  ticks: {
    prefix: 'tick/',
    read: checkedBy(value => typeof value === 'boolean'),
    byRecipe: true,
    isUnfinished: isUnderWay,
  },
  cookPlaces: {
    prefix: 'place/',
    read: checkedBy(value => v.is(place, value)),
    byRecipe: true,
    isUnfinished: isUnderWay,
  },
  stepTimes: {
    prefix: 'stepTime/',
    read: checkedBy(value => v.is(stepTimes, value)),
    byRecipe: true,
    isUnfinished: isUnderWay,
  },
  stepViews: { prefix: 'stepView/', read: checkedBy(value => value === true), byRecipe: true, staysHere: true },
  // A backup restored next week shouldn't ring.
  timers: { prefix: 'timer/', read: checkedBy(isTimer), byRecipe: true, staysHere: true },
  cookScales: {
    prefix: 'batch/',
    read: checkedBy(value => isScale(value?.scale)),
    byRecipe: true,
    isUnfinished: isUnderWay,
  },
  cookChanges: { prefix: 'changes/', read: checkedBy(areChanges), byRecipe: true, isUnfinished: isStillThere },
  cookVersions: {
    prefix: 'versions/',
    read: checkedBy(areVersions),
    byRecipe: true,
    isUnfinished: areVersionsUnderWay,
  },
  panels: { prefix: 'panel/', read: checkedBy(isPanel), byRecipe: true, isUnfinished: isPanelUnsaved },
  percentages: { prefix: 'percentages/', read: checkedBy(value => value === true), byRecipe: true },
  notesDrafts: { prefix: 'notes/', read: checkedBy(isNotesDraft), byRecipe: true, isUnfinished: areNotesUnsaved },
  tastingDrafts: {
    prefix: 'tasting/',
    read: checkedBy(isTastingDraft),
    byRecipe: true,
    isUnfinished: isTastingUnsaved,
  },
  // The ids of your cooks in each recipe that you have shared. They outlive it, for when its file comes back.
  sentCooks: { prefix: 'sentCooks/', read: checkedBy(value => v.is(v.array(v.string()), value)) },
  combineChoices: { prefix: 'combine/', read: checkedBy(value => v.is(sideByCollision, value)), byRecipe: true },
  dismissedBranches: {
    prefix: 'dismissedBranch/',
    read: checkedBy(value => value === true),
    byRecipe: true,
  },
}

/** Where a cook's entries stand in a map that is kept by recipe. */
export const cookKey = session => `${session.recipeId}/${session.id}`
