import { moveChanges, readChange, recordChanges, skipRow, withoutChange } from '../../domain/cooking'
import { remember } from '../../domain/helpers'
import { cookedScale, findRevision, isFinished } from '../../domain/history'
import { cookKey } from '../core/storedKeys'

const NONE = Object.freeze([])

// Under the revision as well, so that changes which were saved just before the app was killed aren't made twice.
const changesKey = session => `${cookKey(session)}/${session.revisionId}`

/**
 * What a cook does differently from the revision: its batch, and its changes. Like ticks they are stored apart from the
 * recipe until Finish, so they cost the same however long its history is. A finished cook can be given changes too.
 */
export class ChangeStore {
  moved = new WeakMap()

  constructor({ device, documents, navigator, stamp, stored, ui }) {
    Object.assign(this, { device, documents, navigator, stamp, ui })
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

  of(session) {
    return this.changes.get(changesKey(session)) ?? this.fromEarlierRevision(session)
  }

  /** What was typed before the cook's revision was corrected, here or by a merge. */
  fromEarlierRevision(session) {
    const [key, changes] = (isFinished(session) && this.changes.under(cookKey(session))[0]) || []
    const document = key && this.documents.get(session.recipeId)
    const from = document && findRevision(document, key.split('/').at(-1))
    if (!from) return NONE
    const moved = remember(this.moved, changes, () => new Map())
    return remember(moved, session.revisionId, () => moveChanges(document, from, session.revisionId, changes))
  }

  /** Takes in the `texts` typed for a row. Returns the problem with them, if there is one. */
  type(revision, session, list, row, texts) {
    const typed = { list, row, texts, scale: this.scaleOf(session) }
    return this.take(session, readChange(revision, this.of(session), typed, this.device))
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
