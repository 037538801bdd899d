import * as v from 'valibot'

import { areChanges, isNotesDraft, isTastingDraft, readSettings } from '../../domain/cooking'
import { isStoredDraft } from '../../domain/editing'
import { isScale } from '../../domain/history'
import { SORT_ORDERS } from '../../domain/library'
import { readBook, readPreset } from '../../domain/print'

const checkedBy = isValid => stored => (isValid(stored) ? stored : null)

const libraryView = v.fallback(v.looseObject({ order: v.picklist(SORT_ORDERS) }), { order: 'updated' })
const lastBackup = v.fallback(v.object({ madeAt: v.pipe(v.string(), v.isoTimestamp()) }), { madeAt: null })
const text = v.optional(v.string())
const backupFields = v.object({
  draftId: text,
  summarized: text,
  keptAt: v.optional(v.pipe(v.string(), v.isoTimestamp())),
})
const isBackup = value => isStoredDraft(value) && v.is(backupFields, value)
const sideByCollision = v.record(v.string(), v.picklist(['left', 'right', 'written', 'both']))

/**
 * Everything that this device keeps outside the recipe files. None of it goes into a shared recipe.
 *
 * - One value has a `key`. Its `read(stored)` gives the default for whatever is missing or damaged.
 * - A map has a `prefix`. Its `read(stored, key)` gives null for a damaged entry, which then counts as absent.
 * - `byRecipe`: each key starts with a recipe's id, so the entries go when it is deleted and come back on Undo.
 * - `inBackup`: a backup holds it, under its name here.
 */
export const STORED_KEYS = {
  settings: { key: 'settings', read: readSettings, inBackup: true },
  libraryView: { key: 'library', read: stored => v.parse(libraryView, stored), inBackup: true },
  presets: { prefix: 'preset:', read: (stored, id) => (stored.id === id ? readPreset(stored) : null), inBackup: true },
  books: { prefix: 'book/', read: (stored, id) => (stored.id === id ? readBook(stored) : null), inBackup: true },
  lastBackup: { key: 'backup', read: stored => v.parse(lastBackup, stored) },
  drafts: { prefix: 'drafts/', read: checkedBy(isBackup), byRecipe: true },
  ticks: { prefix: 'tick/', read: checkedBy(value => typeof value === 'boolean'), byRecipe: true },
  cookScales: { prefix: 'batch/', read: checkedBy(value => isScale(value?.scale)), byRecipe: true },
  cookChanges: { prefix: 'changes/', read: checkedBy(areChanges), byRecipe: true },
  percentages: { prefix: 'percentages/', read: checkedBy(value => value === true), byRecipe: true, inBackup: true },
  notesDrafts: { prefix: 'notes/', read: checkedBy(isNotesDraft), byRecipe: true },
  tastingDrafts: { prefix: 'tasting/', read: checkedBy(isTastingDraft), byRecipe: true },
  // The ids of your cooks in each recipe that you have shared. They outlive it, for when its file comes back.
  sentCooks: { prefix: 'sentCooks/', read: checkedBy(value => v.is(v.array(v.string()), value)), inBackup: true },
  combineChoices: { prefix: 'combine/', read: checkedBy(value => v.is(sideByCollision, value)), byRecipe: true },
  dismissedBranches: {
    prefix: 'dismissedBranch/',
    read: checkedBy(value => value === true),
    byRecipe: true,
    inBackup: true,
  },
}

/** Where a cook's entries stand in a map that is kept by recipe. */
export const cookKey = session => `${session.recipeId}/${session.id}`
