import {
  areNotesEdited,
  cookedTogether,
  deleteCook,
  draftNotes,
  findFollowed,
  findOwnTry,
  findSession,
  logCook,
  noteCook,
  skipNotes,
  undoDeleteCook,
} from '../../domain/cooking'
import { isYours } from '../../domain/files'
import { findHomeLine, putTryAway, revisionSummary } from '../../domain/history'
import { cookKey } from '../core/storedKeys'

/** The log of cooks and its notes form. Whatever is typed is kept as a draft until it is saved or discarded. */
export class NotesStore {
  constructor({ changes, decisions, documents, drafts, ideas, navigator, stamp, stored, ui }) {
    Object.assign(this, { changes, decisions, documents, drafts, ideas, navigator, stamp, ui })
    Object.assign(this, { typed: stored.notesDrafts, typedTastings: stored.tastingDrafts })
  }

  /** For a link to a cook that the recipe doesn't have. */
  leaveLostCook() {
    this.ui.toast('That session is no longer here.')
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

  /** Saves the notes, and then asks what follows from them, one thing at a time. */
  async submit(session, closeForm) {
    const offered = this.ideas.inNotes(session)
    if (this.submitting === session.id) return
    this.submitting = session.id
    const isSaved = await this.save(session)
    this.submitting = undefined
    if (!isSaved) return
    closeForm()
    await this.decisions.followRating(session)
    await this.ideas.offerFromNotes(session, offered)
  }

  changeOwn({ id, recipeId }, change) {
    return this.documents.update(recipeId, stored => {
      if (!isYours(stored, id)) throw new Error('This is someone else’s session.')
      return change(stored)
    })
  }

  /** A bake has one badge, so this goes for all its versions. */
  skip(session) {
    return this.ui.attempt('That couldn’t be saved.', () =>
      this.changeOwn(session, stored =>
        [session, ...cookedTogether(stored, session)].reduce((result, { id }) => skipNotes(result, id), stored),
      ),
    )
  }

  /** `facts` are `{ date, revisionId, scale }`. Resolves to the new cook's id, unless it failed. */
  async log(recipeId, facts) {
    let loggedId
    await this.ui.attempt('The session couldn’t be logged.', async () => {
      const logged = await this.documents.update(recipeId, stored => logCook(stored, facts, this.stamp()))
      loggedId = logged.sessions.at(-1).id
    })
    return loggedId
  }

  correct(session, facts) {
    const save = change => this.ui.attempt('The session couldn’t be changed.', () => this.changeOwn(session, change))
    return this.changes.correct(session, facts, save)
  }

  /** The form closes first, since one that is open on a deleted cook counts as lost. */
  async remove(session, closeForm) {
    const document = this.documents.get(session.recipeId)
    const tried = findOwnTry(document, session)
    const choice = tried ? await this.askAboutTry(revisionSummary(document, tried)) : 'session'
    if (!choice) return
    closeForm()
    return this.ui.attempt('The session couldn’t be deleted.', async () => {
      let original
      await this.changeOwn(session, stored => {
        original = findSession(stored, session.id)
        const deleted = deleteCook(stored, session.id, this.stamp())
        return choice === 'both' ? putTryAway(deleted, tried, this.stamp()) : deleted
      })
      const drafts = [this.typed, this.typedTastings].flatMap(map =>
        map.under(cookKey(session)).map(entry => [map, entry]),
      )
      await Promise.all(drafts.map(([map, [key]]) => map.remove(key)))
      if (!original) return
      this.ui.offerUndo('Session deleted.', 'The session couldn’t be brought back.', async () => {
        await this.documents.update(original.recipeId, stored => undoDeleteCook(stored, original, this.stamp()))
        await Promise.all(drafts.map(([map, entry]) => map.set(...entry)))
      })
    })
  }

  askAboutTry(summary) {
    return this.ui.ask({
      title: 'Put its try away too?',
      message: `What you changed that day is saved as a one-off try${summary && ` (${summary})`}. Put away, it shows only in the full timeline.`,
      choices: [
        { value: 'both', label: 'Delete, and put the try away', variant: 'danger' },
        { value: 'session', label: 'Delete only the session' },
      ],
    })
  }

  /**
   * Opens the Editor on the current recipe with these notes alongside, saving them first. What was changed in that cook is
   * on offer. `closeForm` keeps Back from leading to the form again.
   */
  async apply({ id: recipeId }, { id: sessionId }, closeForm) {
    const find = () => [this.documents.get(recipeId), findSession(this.documents.get(recipeId), sessionId)]
    const [before, unsaved] = find()
    if (isYours(before, sessionId) && this.hasDraft(unsaved) && !(await this.save(unsaved))) return
    const [document, session] = find()
    const start = await this.decisions.chooseStart(document, session)
    if (!start) return
    closeForm()
    const parentRevisionId = findHomeLine(document, findFollowed(document, session).id).current.id
    await this.drafts.open({ recipeId, parentRevisionId, sessionId, ...start })
  }
}
