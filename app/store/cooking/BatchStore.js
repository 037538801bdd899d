import { makeAutoObservable } from 'mobx'

/**
 * How the Recipe screen shows a recipe's amounts. Cook, Share and Print start from its batch, which lasts only until
 * the app closes, so that next week's loaf isn't halved by surprise. Percentages stay on.
 */
export class BatchStore {
  scales = new Map()

  constructor({ stored, ui }) {
    makeAutoObservable(this, {}, { autoBind: true })
    Object.assign(this, { percentages: stored.percentages, ui })
  }

  scaleOf(recipeId) {
    return this.scales.get(recipeId) ?? 1
  }

  setScale(recipeId, scale) {
    this.scales.set(recipeId, scale)
  }

  hasPercentages(recipeId) {
    return Boolean(this.percentages.get(recipeId))
  }

  setPercentages(recipeId, isOn) {
    return this.ui.attempt('The setting couldn’t be saved.', () => this.percentages.set(recipeId, isOn || undefined))
  }
}
