import { openBranchesOf } from '../domain/combine'
import {
  combinedSummary,
  currentRevision,
  keepBranch,
  linkedRevisionId,
  restoreRevision,
  revisionLabel,
} from '../domain/history'

const combineKey = (document, [left, right]) => `${document.id}/${left.id}/${right.id}`
const NO_CHOICES = {}

/** What a cook does with saved revisions: open, compare, restore, and settle branches. */
export class HistoryStore {
  constructor({ documents, drafts, navigator, stamp, stored, ui }) {
    Object.assign(this, { documents, drafts, navigator, stamp, ui })
    this.dismissed = stored.dismissedBranches
    this.choices = stored.combineChoices
  }

  /** The open branches that the banner still reports. */
  branchesToReport(document) {
    return openBranchesOf(document).filter(({ id }) => !this.dismissed.get(`${document.id}/${id}`))
  }

  dismissBranches(document) {
    return this.ui.attempt('The banner may come back.', async () => {
      await Promise.all(
        this.branchesToReport(document).map(({ id }) => this.dismissed.set(`${document.id}/${id}`, true)),
      )
      this.ui.toast('The branches stay in the timeline, where you can combine them later.')
    })
  }

  show(document, revision) {
    const revisionId = linkedRevisionId(document, revision.id)
    this.navigator.popTo('Recipe', { recipeId: document.id, revisionId })
  }

  /** The older of the two goes on the left. */
  compare(document, pair) {
    const [left, right] = [...pair].sort((a, b) => a.number - b.number)
    this.navigator.navigate('Compare', { recipeId: document.id, leftId: left.id, rightId: right.id })
  }

  beginCombine(document, branch) {
    this.navigator.navigate('Combine', {
      recipeId: document.id,
      leftId: document.currentRevisionId,
      rightId: branch.id,
    })
  }

  /** The side picked for each collision so far, by its key. */
  choicesFor(document, sides) {
    return this.choices.get(combineKey(document, sides)) ?? NO_CHOICES
  }

  chooseSide(document, sides, collisionKey, side) {
    // Choices against a revision that is no longer current can't be used.
    for (const [key] of this.choices.under(document.id)) if (!key.includes(`/${sides[0].id}/`)) this.choices.remove(key)
    const choices = { ...this.choicesFor(document, sides), [collisionKey]: side }
    return this.ui.attempt('Your choices won’t be kept if the app closes.', () =>
      this.choices.set(combineKey(document, sides), choices),
    )
  }

  reviewCombined(document, [left, right], content) {
    const changeSummary = combinedSummary(left, right)
    return this.drafts.open({
      recipeId: document.id,
      parentRevisionId: left.id,
      mergedRevisionId: right.id,
      content,
      changeSummary,
    })
  }

  async restore(document, revision) {
    const label = revisionLabel(revision)
    const confirmed = await this.ui.ask({
      title: `Restore ${label}?`,
      message: `A new revision will have the recipe as it was in ${label}. Every other revision stays in the history.`,
      choices: [{ value: true, label: `Restore ${label}`, variant: 'primary' }],
    })
    if (confirmed)
      await this.save(document, `Restored ${label}`, stored => restoreRevision(stored, revision.id, this.stamp()))
  }

  async keep(document, kept, other) {
    const [keptLabel, otherLabel] = [kept, other].map(revisionLabel)
    const confirmed = await this.ui.ask({
      title: `Keep ${keptLabel}?`,
      message: `A new revision will take ${keptLabel} whole and leave out the changes in ${otherLabel}. Both stay in the history.`,
      choices: [{ value: true, label: `Keep ${keptLabel}`, variant: 'primary' }],
    })
    if (confirmed)
      await this.save(document, `Kept ${keptLabel}`, stored => keepBranch(stored, kept.id, other.id, this.stamp()))
  }

  save({ id }, done, change) {
    return this.ui.attempt('The revision couldn’t be saved.', async () => {
      const saved = await this.documents.update(id, change)
      this.show(saved, currentRevision(saved))
      this.ui.toast(`${done} as ${revisionLabel(currentRevision(saved))}.`)
    })
  }
}
