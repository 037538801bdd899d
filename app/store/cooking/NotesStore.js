import {
  areNotesEdited,
  correctCook,
  deleteCook,
  draftNotes,
  findSession,
  logCook,
  noteCook,
  skipNotes,
  undoDeleteCook,
} from '../../domain/cooking'
import { isYours } from '../../domain/files'
import { findHomeLine, findRevision, placeNewRevision, revisionLabel } from '../../domain/history'
import { cookKey } from '../core/storedKeys'

/** The log of cooks and its notes form. Whatever is typed is kept as a draft until it is saved or discarded. */
export class NotesStore {
  constructor({ documents, drafts, navigator, stamp, stored, ui }) {
    Object.assign(this, { documents, drafts, navigator, stamp, ui })
    Object.assign(this, { typed: stored.notesDrafts, typedTastings: stored.tastingDrafts })
  }

  /** For a link to a cook that the recipe doesn't have. */
  leaveLostCook() {
    this.ui.toast('That cook is no longer here.')
    this.navigator.popTo('Library')
  }

  hasDraft(session) {
    return Boolean(this.unsavedOf(session))
  }

  draftOf(session) {
    return this.unsavedOf(session) ?? draftNotes(session)
  }

  // An app that closes in the middle of a save leaves a draft of what was saved.
  unsavedOf(session) {
    const draft = this.typed.get(cookKey(session))
    return draft && areNotesEdited({ ...draft, basis: session }) ? draft : undefined
  }

  /** `changes` has `notes`, `rating` or both. */
  edit(session, changes) {
    const draft = { ...this.draftOf(session), ...changes }
    if (!areNotesEdited(draft)) return this.discard(session)
    const key = cookKey(session)
    return this.ui.attempt('These notes won’t be kept if the app closes.', () => this.typed.set(key, draft), {
      about: key,
    })
  }

  discard(session) {
    this.ui.withdraw(cookKey(session))
    return this.typed.remove(cookKey(session))
  }

  async askToDiscard(session) {
    const confirmed = await this.ui.ask({
      title: 'Discard these changes?',
      message: 'The notes and rating go back to what was last saved.',
      choices: [{ value: true, label: 'Discard', variant: 'danger' }],
    })
    if (confirmed) await this.discard(session)
  }

  /** Resolves to whether the notes were saved. */
  save(session) {
    const draft = this.draftOf(session)
    const save = async () => {
      await this.changeOwn(session, stored => noteCook(stored, session.id, draft, this.stamp()))
      // Anything typed during the save stays a draft.
      if (this.typed.get(cookKey(session)) === draft) this.discard(session)
    }
    return this.ui.attempt('The notes couldn’t be saved.', save, { about: cookKey(session) })
  }

  changeOwn({ id, recipeId }, change) {
    return this.documents.update(recipeId, stored => {
      if (!isYours(stored, id)) throw new Error('This is someone else’s cook.')
      return change(stored)
    })
  }

  skip(session) {
    return this.ui.attempt('That couldn’t be saved.', () =>
      this.changeOwn(session, stored => skipNotes(stored, session.id)),
    )
  }

  /** `facts` are `{ date, revisionId, scale }`. Resolves to the new cook's id, unless it failed. */
  async log(recipeId, facts) {
    let loggedId
    await this.ui.attempt('The cook couldn’t be logged.', async () => {
      const logged = await this.documents.update(recipeId, stored => logCook(stored, facts, this.stamp()))
      loggedId = logged.sessions.at(-1).id
    })
    return loggedId
  }

  correct(session, facts) {
    return this.ui.attempt('The cook couldn’t be changed.', () =>
      this.changeOwn(session, stored => correctCook(stored, session.id, facts, this.stamp())),
    )
  }

  /** The form closes first, since one that is open on a deleted cook counts as lost. */
  remove(session, closeForm) {
    closeForm()
    return this.ui.attempt('The cook couldn’t be deleted.', async () => {
      let original
      await this.changeOwn(session, stored => {
        original = findSession(stored, session.id)
        return deleteCook(stored, session.id, this.stamp())
      })
      const drafts = [this.typed, this.typedTastings].flatMap(map =>
        map.under(cookKey(session)).map(entry => [map, entry]),
      )
      await Promise.all(drafts.map(([map, [key]]) => map.remove(key)))
      if (!original) return
      this.ui.offerUndo('Cook deleted.', 'The cook couldn’t be brought back.', async () => {
        await this.documents.update(original.recipeId, stored => undoDeleteCook(stored, original, this.stamp()))
        await Promise.all(drafts.map(([map, entry]) => map.set(...entry)))
      })
    })
  }

  /** Opens the Editor with these notes alongside, saving them first. `closeForm` keeps Back from leading to it again. */
  async apply(document, session, closeForm) {
    if (isYours(document, session.id) && this.hasDraft(session) && !(await this.save(session))) return
    const parentRevisionId = await this.chooseParent(document, session)
    if (!parentRevisionId) return
    closeForm()
    await this.drafts.open({ recipeId: document.id, parentRevisionId, sessionId: session.id })
  }

  chooseParent(document, session) {
    const cooked = findRevision(document, session.revisionId)
    const { current } = findHomeLine(document, cooked.id)
    if (cooked === current) return current.id
    // An edit of a one-off try goes on from where the try began.
    const branches = placeNewRevision(document, { parentRevisionId: cooked.id }).parentRevisionId !== current.id
    const warning = branches ? ` Starting from ${revisionLabel(cooked)} makes a branch.` : ''
    return this.ui.ask({
      title: 'Start from which revision?',
      message: `You cooked ${revisionLabel(cooked)}, but ${revisionLabel(current)} is current now.${warning}`,
      choices: [
        { value: current.id, label: `${revisionLabel(current)}, the current one`, variant: 'primary' },
        { value: cooked.id, label: `${revisionLabel(cooked)}, the one you cooked` },
      ],
    })
  }
}
