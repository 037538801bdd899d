import { areNotesEdited, draftNotes, isNotesDraft, noteCook } from '../domain/cooking'
import { currentRevision, revisionLabel, revisionOf } from '../domain/history'
import { StoredMap } from './StoredMap'

const draftKey = session => `${session.recipeId}/${session.id}`

/** The notes form. Whatever is typed is kept as a draft until it is saved or discarded. */
export class NotesStore {
  constructor(root) {
    this.root = root
    this.drafts = new StoredMap(root.services.keyValue, 'notes/', isNotesDraft)
  }

  start() {
    return this.drafts.load()
  }

  forgetRecipe({ id }) {
    return this.drafts.clear(`${id}/`)
  }

  /** For a link to a cook that the recipe doesn't have. */
  leaveLostCook() {
    this.root.ui.toast('That cook is no longer here.')
    this.root.navigator.popTo('Library')
  }

  hasDraft(session) {
    return Boolean(this.drafts.get(draftKey(session)))
  }

  draftOf(session) {
    return this.drafts.get(draftKey(session)) ?? draftNotes(session)
  }

  /** `changes` has `notes`, `rating` or both. */
  edit(session, changes) {
    const draft = { ...this.draftOf(session), ...changes }
    if (!areNotesEdited(draft)) return this.discard(session)
    return this.drafts
      .set(draftKey(session), draft)
      .catch(error => this.root.ui.fail('These notes won’t be kept if the app closes.', error))
  }

  discard(session) {
    return this.drafts.clear(draftKey(session))
  }

  async askToDiscard(session) {
    const confirmed = await this.root.ui.ask({
      title: 'Discard these changes?',
      message: 'The notes and rating go back to what was last saved.',
      choices: [{ value: true, label: 'Discard', variant: 'danger' }],
    })
    if (confirmed) await this.discard(session)
  }

  /** Resolves to whether the notes were saved. */
  async save(session) {
    const { documents, ui } = this.root
    const draft = this.draftOf(session)
    try {
      await documents.update(session.recipeId, stored => noteCook(stored, session.id, draft, this.root.stamp()))
    } catch (error) {
      ui.fail('The notes couldn’t be saved.', error)
      return false
    }
    // Anything typed during the save stays a draft.
    if (this.draftOf(session) === draft) this.discard(session)
    return true
  }

  /** Opens the Editor with these notes alongside, saving them first. */
  async apply(document, session) {
    if (this.hasDraft(session) && !(await this.save(session))) return
    const parentRevisionId = await this.chooseParent(document, session)
    if (parentRevisionId)
      await this.root.drafts.open({ recipeId: document.id, parentRevisionId, sessionId: session.id })
  }

  chooseParent(document, session) {
    const [cooked, current] = [revisionOf(document, session.revisionId), currentRevision(document)]
    if (cooked === current) return current.id
    return this.root.ui.ask({
      title: 'Start from which revision?',
      message: `You cooked ${revisionLabel(cooked)}, but ${revisionLabel(current)} is current now. Starting from ${revisionLabel(cooked)} makes a branch.`,
      choices: [
        { value: current.id, label: `${revisionLabel(current)}, the current one`, variant: 'primary' },
        { value: cooked.id, label: `${revisionLabel(cooked)}, the one you cooked` },
      ],
    })
  }
}
