// A row is named by its section of the revision, "ingredients" or "steps", since ids are unique only within one.
const TICKED_IDS = { ingredients: 'checkedIngredientIds', steps: 'checkedStepIds' }

export const hasTick = (session, section, rowId) => session[TICKED_IDS[section]].includes(rowId)

/** A session's two lists of ticked ids, for the rows of the revision where `isTicked(section, rowId, index)`. */
export function ticksOf(revision, isTicked) {
  const tickedIn = section => revision[section].map(({ id }) => id).filter((id, at) => isTicked(section, id, at))
  return { checkedIngredientIds: tickedIn('ingredients'), checkedStepIds: tickedIn('steps') }
}
