import { isNotesDraft, readSettings } from '../domain/cooking'
import { isStoredDraft } from '../domain/draft'
import { readPreset } from '../domain/print'

const checkedBy = isValid => stored => (isValid(stored) ? stored : null)

/**
 * Everything that this device keeps outside the recipe files. None of it is ever exported.
 *
 * - One value has a `key`. Its `read(stored)` gives the default for whatever is missing or damaged.
 * - A map has a `prefix`. Its `read(stored, key)` gives null for a damaged entry, which then counts as absent.
 * - `byRecipe`: each key starts with a recipe's id, so the entries go when it is deleted and come back on Undo.
 */
export const STORED_KEYS = {
  settings: { key: 'settings', read: readSettings },
  presets: { prefix: 'preset:', read: (stored, id) => (stored.id === id ? readPreset(stored) : null) },
  drafts: { prefix: 'drafts/', read: checkedBy(isStoredDraft), byRecipe: true },
  ticks: { prefix: 'tick/', read: checkedBy(value => typeof value === 'boolean'), byRecipe: true },
  notesDrafts: { prefix: 'notes/', read: checkedBy(isNotesDraft), byRecipe: true },
  dismissedBranches: { prefix: 'dismissedBranch/', read: checkedBy(value => value === true), byRecipe: true },
}
