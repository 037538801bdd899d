import { readReadingFields, saveReadings } from '../../app/domain/cooking/index.js'
import { deviceFacts, withDevice } from '../../app/domain/files/index.js'
import { addRevision, createDocument, currentRevision, findRevision } from '../../app/domain/history/index.js'

let idsMade = 0
let clock = Date.UTC(2025, 2, 1, 9)

/** Counted ids and an hourly clock, so that a failure repeats. */
export const newId = () => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`
export const stamp = fields => ({ now: new Date((clock += 3600000)), newId, ...fields })

export const ingredient = (quantity, unit, name, fields) => ({ id: newId(), quantity, unit, name, note: '', ...fields })
export const step = text => ({ id: newId(), text })

export const recipe = (content, stampFields) =>
  createDocument(
    { title: 'Bread', tags: [], servings: null, ingredients: [], steps: [], ...content },
    '',
    stamp(stampFields),
  )

export const bread = content =>
  recipe({
    tags: ['baking'],
    servings: 8,
    ingredients: [ingredient(500, 'g', 'flour'), ingredient(350, 'g', 'water'), ingredient(10, 'g', 'salt')],
    steps: [step('Mix everything and rest for an hour.'), step('Bake at 230 °C for 40 minutes.')],
    ...content,
  })

/** Saves a revision. `change` takes the parent revision and returns the fields that differ. */
export function revise(document, change, { from, changeSummary, mergedRevisionId, ...stampFields } = {}) {
  const parent = from ? findRevision(document, from) : currentRevision(document)
  const origin = { parentRevisionId: parent.id, changeSummary, mergedRevisionId }
  return addRevision(document, { ...parent, ...change(parent) }, origin, stamp(stampFields))
}

/** A change for `revise`. */
export const setIngredient = (name, fields) => revision => ({
  ingredients: revision.ingredients.map(row => (row.name === name ? { ...row, ...fields } : row)),
})

/** Adds a finished, noted cook of the current revision unless `fields` say otherwise. */
export function cooked(document, { notificationId, ...fields } = {}) {
  const at = stamp().now.toISOString()
  const session = {
    id: newId(),
    recipeId: document.id,
    revisionId: document.currentRevisionId,
    startedAt: at,
    finishedAt: at,
    checkedIngredientIds: [],
    checkedStepIds: [],
    state: 'noted',
    reminderAt: null,
    notificationId: null,
    notes: '',
    rating: null,
    ...fields,
  }
  const added = { ...document, sessions: [...document.sessions, session] }
  if (!notificationId) return added
  return withDevice(added, {
    notificationIds: { ...deviceFacts(document).notificationIds, [session.id]: notificationId },
  })
}

/** Gives the last cook these readings, typed as `{ room: '21 °C' }`. */
export function measured(document, texts) {
  const typed = Object.entries(texts).map(([name, text]) => ({ name, text }))
  return saveReadings(document, document.sessions.at(-1).id, readReadingFields([], typed).readings, stamp())
}
