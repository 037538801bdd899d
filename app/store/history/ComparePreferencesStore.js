import { makeAutoObservable, observableShallow } from 'mobx'

/** How the cook likes to read comparisons. It lasts from one pair to the next, until the app closes. */
export class ComparePreferencesStore {
  changesOnly = true
  // Null until the cook chooses: the width of the screen decides.
  sideBySide = null
  bases = new Map()
  /** The keys of the changes picked to take back, by pair. They outlast the screen. */
  picks = new Map()

  constructor() {
    makeAutoObservable(this, { bases: observableShallow, picks: observableShallow }, { autoBind: true })
  }

  setChangesOnly(changesOnly) {
    this.changesOnly = changesOnly
  }

  setSideBySide(sideBySide) {
    this.sideBySide = sideBySide
  }

  setPicks(pairKey, keys) {
    this.picks.set(pairKey, keys)
  }

  basisKindOf(recipeId) {
    return this.bases.get(recipeId) ?? 'written'
  }

  setBasisKind(recipeId, kind) {
    this.bases.set(recipeId, kind)
  }
}
