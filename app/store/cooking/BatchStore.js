import { computed, makeAutoObservable } from 'mobx'
import { deepEqual } from 'fast-equals'

import { quoteAmount } from '../../domain/amounts'
import { setPart } from '../../domain/compare'
import { amountChoices, chooseFollows } from '../../domain/history'

const TAKEN_AS = {
  follows: 'It follows the batch.',
  fixed: 'It stays the same in any batch.',
  unsure: 'It isn’t clear whether it follows the batch, so it is shown for ×1.',
}

/**
 * How the Recipe screen shows a recipe's amounts. Cook, Share and Print start from its batch, which lasts only until
 * the app closes, so that next week's loaf isn't halved by surprise. Percentages stay on.
 */
export class BatchStore {
  scales = new Map()

  constructor({ documents, stamp, stored, ui }) {
    makeAutoObservable(this, { choicesOf: false }, { autoBind: true })
    Object.assign(this, { documents, percentages: stored.percentages, stamp, ui })
  }

  scaleOf(recipeId) {
    return this.scales.get(recipeId) ?? 1
  }

  setScale(recipeId, scale) {
    this.scales.set(recipeId, scale)
  }

  /** Compared by value, so that no row is drawn again for a change to the rest of the recipe. */
  choicesOf(recipeId) {
    const read = () => this.documents.get(recipeId) && amountChoices(this.documents.get(recipeId))
    return computed(read, { equals: deepEqual }).get()
  }

  setFollows(recipeId, choice) {
    const change = document => chooseFollows(document, choice, this.stamp())
    return this.ui.attempt('Your choice couldn’t be saved.', () => this.documents.update(recipeId, change))
  }

  /** Shows an amount among a row's words as it was written, and lets the cook say whether it follows the batch. */
  async askWhetherFollows(recipeId, row, amount) {
    const choices = [
      { value: true, label: 'Follow the batch' },
      { value: false, label: 'Stay as written' },
    ]
    const takenAs = amount.isUnsure ? 'It can be read in two ways, so it is never scaled.' : TAKEN_AS[amount.scaling]
    const follows = await this.ui.ask({
      title: `Written as ${amount.text}`,
      message: `${quoteAmount(row, amount)}\n\n${takenAs}`,
      choices: amount.isUnsure ? [] : choices,
    })
    if (follows !== null) await this.setFollows(recipeId, { rowId: row.id, key: amount.key, follows })
  }

  hasPercentages(recipeId) {
    return Boolean(this.percentages.get(recipeId))
  }

  setPercentages(recipeId, isOn) {
    return this.ui.attempt('The setting couldn’t be saved.', () => this.percentages.set(recipeId, isOn || undefined))
  }

  /** The cook's word on whether a row stands for the group that it is named like. */
  setPart(document, row, isPart) {
    return this.ui.attempt('The choice couldn’t be saved.', () =>
      this.documents.update(document.id, stored => setPart(stored, row, isPart, this.stamp())),
    )
  }
}
