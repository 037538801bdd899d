import { openBranches } from '../../domain/combine'
import {
  bringBack,
  combinedSummary,
  currentRevision,
  findHomeLine,
  isCurrent,
  keepAsVariant,
  keepBranch,
  linkedRevisionId,
  makeMain,
  pinKeeper,
  putAway,
  relabelRevision,
  renameVariant,
  restoreRevision,
  revisionLabel,
  setBatch,
  startVariant,
  unpinKeeper,
} from '../../domain/history'

const combineKey = (document, [left, right]) => `${document.id}/${left.id}/${right.id}`
const NO_CHOICES = {}

/** What a cook does with saved revisions: open, compare, restore, pin and name them, settle branches and keep variants. */
export class HistoryStore {
  constructor({ documents, drafts, navigator, stamp, stored, ui }) {
    Object.assign(this, { documents, drafts, navigator, stamp, ui })
    this.dismissed = stored.dismissedBranches
    this.choices = stored.combineChoices
  }

  /** The open branches of this revision's line that the banner still reports. */
  branchesToReport(document, revision) {
    return openBranches(document, revision.id).filter(({ id }) => !this.dismissed.get(`${document.id}/${id}`))
  }

  dismissBranches(document, revision) {
    return this.ui.attempt('The banner may come back.', async () => {
      await Promise.all(
        this.branchesToReport(document, revision).map(({ id }) => this.dismissed.set(`${document.id}/${id}`, true)),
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

  beginCombine(document, branch, into = findHomeLine(document, branch.id).current) {
    this.navigator.navigate('Combine', { recipeId: document.id, leftId: into.id, rightId: branch.id })
  }

  /** The side picked for each collision so far, by its key. */
  choicesFor(document, sides) {
    return this.choices.get(combineKey(document, sides)) ?? NO_CHOICES
  }

  chooseSide(document, sides, collisionKey, side) {
    const choices = { ...this.choicesFor(document, sides), [collisionKey]: side }
    // Choices against a revision that is no longer current can't be used.
    for (const [key] of this.choices.under(document.id))
      if (!isCurrent(document, key.split('/')[1])) this.choices.remove(key)
    return this.ui.attempt('Your choices won’t be kept if the app closes.', () =>
      this.choices.set(combineKey(document, sides), choices),
    )
  }

  reviewCombined(document, [left, right], content) {
    const changeSummary = combinedSummary(document, left, right)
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
      title: `Go on with ${keptLabel} only?`,
      message: `The recipe will go on as it is in ${keptLabel}, without what ${otherLabel} did differently. Both stay in the history.`,
      choices: [{ value: true, label: `Go on with ${keptLabel}`, variant: 'primary' }],
    })
    if (confirmed)
      await this.save(document, `Saved ${keptLabel}`, stored => keepBranch(stored, kept.id, other.id, this.stamp()))
  }

  setKeeper(document, revision, isPinned) {
    const label = `Revision ${revision.number}`
    return this.store(
      document,
      stored => (isPinned ? pinKeeper : unpinKeeper)(stored, revision.id, this.stamp()),
      () =>
        this.ui.toast(
          isPinned
            ? `${label} is the favourite. It stays a tap away, whatever you try next.`
            : `${label} is no longer the favourite.`,
        ),
    )
  }

  /** Says what batch of its parent a revision is. */
  setBatch(document, revision, factor) {
    return this.store(document, stored => setBatch(stored, revision.id, factor, this.stamp()))
  }

  /** `typed` has a `name`, a `summary`, both or neither. */
  relabel(document, revision, typed) {
    return this.store(document, stored => relabelRevision(stored, revision.id, typed, this.stamp()))
  }

  startVariant(document, revision, name) {
    return this.save(document, `Started “${name.trim()}”`, stored =>
      startVariant(stored, revision.id, name, this.stamp()),
    )
  }

  keepAsVariant(document, head, name) {
    return this.store(
      document,
      stored => keepAsVariant(stored, head.id, name, this.stamp()),
      saved => {
        this.show(saved, head)
        this.ui.toast(`Kept ${revisionLabel(head)} as “${name.trim()}”.`)
      },
    )
  }

  renameVariant(document, line, name) {
    return this.store(document, stored => renameVariant(stored, line.id, name, this.stamp()))
  }

  /** With no `formerName`, what was the main recipe stays only in the history. */
  makeMain(document, line, formerName) {
    return this.store(
      document,
      stored => makeMain(stored, line.id, { formerName }, this.stamp()),
      saved => {
        this.show(saved, currentRevision(saved))
        this.ui.toast(`“${line.name}” is now the main recipe.`)
      },
    )
  }

  putAway(document, line) {
    return this.store(
      document,
      stored => putAway(stored, line.id, this.stamp()),
      saved => {
        this.show(saved, currentRevision(saved))
        const action = { label: 'Undo', onPress: () => this.bringBack(saved, line) }
        this.ui.toast(`“${line.name}” is put away. It stays in the timeline.`, { action })
      },
    )
  }

  bringBack(document, line) {
    return this.store(document, stored => bringBack(stored, line.id, this.stamp()))
  }

  /** Stores a change, calls `then` with the result, and resolves to whether it could. */
  store({ id }, change, then) {
    return this.ui.attempt('That couldn’t be saved.', async () => {
      const saved = await this.documents.update(id, change)
      then?.(saved)
    })
  }

  /** Stores a change that ends in a new revision, and shows that. */
  save({ id }, done, change) {
    return this.ui.attempt('The revision couldn’t be saved.', async () => {
      const saved = await this.documents.update(id, change)
      this.show(saved, saved.revisions.at(-1))
      this.ui.toast(`${done} as ${revisionLabel(saved.revisions.at(-1))}.`)
    })
  }
}
