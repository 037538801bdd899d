import { checkTasting, deleteTasting, draftTasting, saveTasting } from '../../domain/cooking'
import { furtherTastings } from '../../domain/history'
import { calendarDay } from '../../domain/words'
import { cookKey } from '../core/storedKeys'

const draftKey = (session, tastingId = 'new') => `${cookKey(session)}/${tastingId}`

/** The form of a further tasting, which is new where no `tastingId` is given. What is typed is kept, as notes are. */
export class TastingStore {
  constructor({ documents, stamp, stored, ui }) {
    Object.assign(this, { documents, stamp, typed: stored.tastingDrafts, typedNotes: stored.notesDrafts, ui })
  }

  /** What the form opens with, when nothing was left in it. */
  begin(session, tastingId) {
    const draft = draftTasting(session, tastingId, this.stamp())
    return { ...draft, day: calendarDay(draft.tastedAt) }
  }

  draftOf(session, tastingId) {
    return this.typed.get(draftKey(session, tastingId))
  }

  hasDraft(session, tastingId) {
    return Boolean(this.draftOf(session, tastingId))
  }

  hasAnyDraft(session) {
    return this.hasDraft(session) || furtherTastings(session).some(({ id }) => this.hasDraft(session, id))
  }

  edit(session, tastingId, draft) {
    const key = draftKey(session, tastingId)
    return this.ui.attempt('This tasting won’t be kept if the app closes.', () => this.typed.set(key, draft), {
      about: key,
    })
  }

  /** Notes left unsaved on what is someone else's cook can still become your tasting of it. */
  async adoptNotes(session) {
    const left = this.typedNotes.get(cookKey(session))
    if (!left || this.hasDraft(session)) return
    const draft = { ...this.begin(session), notes: left.notes, rating: left.rating }
    if (await this.edit(session, undefined, draft)) await this.typedNotes.remove(cookKey(session))
  }

  discard(session, tastingId) {
    this.ui.withdraw(draftKey(session, tastingId))
    return this.typed.remove(draftKey(session, tastingId))
  }

  /** Resolves to whether it was discarded. */
  async askToDiscard(session, tastingId) {
    const confirmed = await this.ui.ask({
      title: tastingId ? 'Discard these changes?' : 'Discard this tasting?',
      choices: [{ value: true, label: 'Discard', variant: 'danger' }],
    })
    if (confirmed) await this.discard(session, tastingId)
    return confirmed
  }

  /** Resolves to whether it was saved. */
  async save(session, tastingId, draft) {
    const { tasting } = checkTasting(draft, session, this.stamp().now)
    if (!tasting) return false
    const save = async () => {
      await this.write(session, tasting)
      // Anything typed during the save stays a draft.
      if (this.draftOf(session, tastingId) === draft) this.discard(session, tastingId)
    }
    return this.ui.attempt('The tasting couldn’t be saved.', save, { about: draftKey(session, tastingId) })
  }

  write({ recipeId, id }, tasting) {
    return this.documents.update(recipeId, stored => saveTasting(stored, id, tasting, this.stamp()))
  }

  /** Resolves to whether it was deleted. */
  remove(session, tastingId) {
    const tasting = furtherTastings(session).find(({ id }) => id === tastingId)
    return this.ui.attempt('The tasting couldn’t be deleted.', async () => {
      await this.documents.update(session.recipeId, stored =>
        deleteTasting(stored, session.id, tastingId, this.stamp()),
      )
      this.discard(session, tastingId)
      if (!tasting) return
      this.ui.offerUndo('Tasting deleted.', 'The tasting couldn’t be brought back.', () => this.write(session, tasting))
    })
  }
}
