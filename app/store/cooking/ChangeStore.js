import { formatFactor } from '../../domain/amounts'
import {
  changesBetween,
  correctCook,
  findFollowed,
  keepCooked,
  keepUsed,
  listUsed,
  moveChanges,
  readChange,
  recordChanges,
  skipRow,
  withoutChange,
} from '../../domain/cooking'
import { remember } from '../../domain/helpers'
import { amountChoices, cookedScale, findRevision, isFinished } from '../../domain/history'
import { clip, isolate } from '../../domain/words'
import { cookKey } from '../core/storedKeys'

const NONE = Object.freeze([])
const LONGEST_LIST = 300

// Under the revision as well, so that changes which were saved just before the app was killed aren't made twice.
const changesKey = session => `${cookKey(session)}/${session.revisionId}`

/**
 * What a cook does differently from the revision: its batch, and its changes. Like ticks they are stored apart from the
 * recipe until Finish, so they cost the same however long its history is. A finished cook can be given changes too.
 */
export class ChangeStore {
  moved = new WeakMap()

  constructor({ device, documents, navigator, settings, stamp, stored, ui }) {
    Object.assign(this, { device, documents, navigator, settings, stamp, ui })
    Object.assign(this, { scales: stored.cookScales, changes: stored.cookChanges })
  }

  /** Picks up what another tab has done. */
  reload() {
    return Promise.all([this.scales.load(), this.changes.load()])
  }

  scaleOf(session) {
    return (session.state === 'cooking' && this.scales.get(cookKey(session))?.scale) || cookedScale(session)
  }

  setScale(session, scale) {
    const key = cookKey(session)
    return this.ui.attempt('That batch won’t be kept if the app closes.', () => this.scales.set(key, { scale }), {
      about: key,
    })
  }

  /** How a cook's amounts are shown, as options of `showRow`. */
  showingOf(session) {
    const document = this.documents.get(session.recipeId)
    const choices = document && amountChoices(document)
    return { ...this.device, scale: this.scaleOf(session), units: this.settings.unitDisplay, choices }
  }

  /** Whether the amounts of some changes stay as they are in another batch. False if they have none, and null to cancel. */
  async askWhetherKept(session, scale, ...changed) {
    const showing = this.showingOf(session)
    const [used, scaled] = [showing, { ...showing, scale }].map(options =>
      changed.flatMap(([revision, changes]) => listUsed(revision, changes, options)),
    )
    if (!used.length || scale === showing.scale) return false
    const [from, to] = [showing.scale, scale].map(factor => formatFactor(factor, showing.decimalMark))
    const listed = clip(used.map(({ text, name }) => `${text} ${isolate(clip(name))}`).join(', '), LONGEST_LIST)
    const isOne = used.length === 1
    return this.ui.ask({
      title: 'What did you really use?',
      message: `You noted ${listed} at ${from}, and are changing the batch to ${to}.`,
      choices: [
        { value: true, label: isOne ? `Still ${used[0].text}` : 'Still these amounts', variant: 'primary' },
        { value: false, label: isOne ? `Scale it to ${scaled[0].text}` : 'Scale them with the batch' },
      ],
    })
  }

  /** Sets the batch of a cook under way, once it is known what becomes of any amounts that were typed. */
  async changeBatch(revision, session, scale) {
    const isKept = await this.askWhetherKept(session, scale, [revision, this.of(session)])
    if (isKept) this.take(session, { changes: keepUsed(revision, this.of(session), scale, this.showingOf(session)) })
    if (isKept !== null) await this.setScale(session, scale)
  }

  /** The same for corrected `facts` of a finished cook. `save` is given the change to make to the recipe. */
  async correct(session, facts, save) {
    const document = this.documents.get(session.recipeId) ?? (await this.documents.open(session.recipeId))
    const showing = this.showingOf(session)
    const { scale = showing.scale, revisionId = session.revisionId } = facts
    const [followed, cooked] = [findFollowed(document, session), findRevision(document, session.revisionId)]
    // Another revision brings its own amounts.
    const recorded = revisionId === cooked.id ? changesBetween(followed, cooked) : []
    const unsaved = this.of(session)
    const isKept = await this.askWhetherKept(session, scale, [followed, recorded], [cooked, unsaved])
    if (isKept === null) return false
    const changes = isKept && recorded.length ? keepCooked(followed, cooked, scale, showing) : []
    const isSaved = await save(stored => {
      const corrected = correctCook(stored, session.id, facts, this.stamp())
      return recordChanges(corrected, session.id, { revisionId, changes }, this.stamp(), this.device)
    })
    if (isSaved && isKept && unsaved.length) this.take(session, { changes: keepUsed(cooked, unsaved, scale, showing) })
    return isSaved
  }

  of(session) {
    return this.changes.get(changesKey(session)) ?? this.fromEarlierRevision(session)
  }

  /** What was typed before the cook's revision was corrected, here or by a merge. */
  fromEarlierRevision(session) {
    // What lies deeper was typed for one of its versions.
    const isOwn = ([key]) => key.split('/').length === 3
    const [key, changes] = (isFinished(session) && this.changes.under(cookKey(session)).find(isOwn)) || []
    const document = key && this.documents.get(session.recipeId)
    const from = document && findRevision(document, key.split('/').at(-1))
    if (!from) return NONE
    const moved = remember(this.moved, changes, () => new Map())
    return remember(moved, session.revisionId, () => moveChanges(document, from, session.revisionId, changes))
  }

  /** Takes in the `texts` typed for a row. Returns the problem with them, if there is one. */
  type(revision, session, list, row, texts) {
    const typed = { list, row, texts, scale: this.scaleOf(session) }
    return this.take(session, readChange(revision, this.of(session), typed, this.showingOf(session)))
  }

  /** Returns the problem with leaving the row out, if there is one. */
  skip(revision, session, list, row) {
    return this.take(session, skipRow(revision, this.of(session), list, row))
  }

  undo(session, list, rowId) {
    this.take(session, { changes: withoutChange(this.of(session), list, rowId) })
  }

  take(session, { changes, problem }) {
    if (problem) return problem
    const key = changesKey(session)
    const store = async () => {
      const earlier = this.changes.under(cookKey(session)).filter(([other]) => other !== key)
      await this.changes.set(key, changes.length ? changes : undefined)
      await Promise.all(earlier.map(([other]) => this.changes.remove(other)))
    }
    this.ui.attempt('That change won’t be kept if the app closes.', store, { about: key })
  }

  /** The document with the cook moved to a revision that has its changes. */
  recordedIn(document, session, stamp) {
    const made = { revisionId: session.revisionId, changes: this.of(session) }
    return recordChanges(document, session.id, made, stamp, this.device)
  }

  forget(session) {
    return Promise.all([this.scales.clear(cookKey(session)), this.changes.clear(cookKey(session))])
  }

  /** Opens the screen on which a finished cook is given its changes. */
  recall({ recipeId, id }) {
    this.navigator.navigate('Changes', { recipeId, sessionId: id })
  }

  /** Saves a finished cook's changes, and resolves to whether it could. */
  saveAfterwards(session) {
    return this.ui.attempt('The changes couldn’t be saved.', async () => {
      await this.documents.update(session.recipeId, stored => this.recordedIn(stored, session, this.stamp()))
      this.navigator.popTo('Notes', { recipeId: session.recipeId, sessionId: session.id })
      this.forget(session)
    })
  }
}
