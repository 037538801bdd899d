import { makeAutoObservable, observableShallow, runInAction } from 'mobx'

import { formOf, parentOfDraft, saveDraft, unpackForm } from '../domain/draft'
import { createDocument, currentRevision, revisionLabel, revisionOf } from '../domain/history'
import { Draft } from './Draft'

const keyOf = recipeId => recipeId ?? 'new'

const DISCARD = { value: 'discard', label: 'Discard', variant: 'danger' }

/** Unsaved work: at most one draft a recipe and one new recipe, each backed up as it is typed. */
export class DraftStore {
  /** The drafts that an Editor is showing. */
  opened = new Map()

  constructor({ device, documents, navigator, newId, stamp, stored, ui }) {
    makeAutoObservable(this, { opened: observableShallow }, { autoBind: true })
    Object.assign(this, { backups: stored.drafts, documents, navigator, newId, stamp, ui })
    this.makeDraft = (...details) => new Draft({ backUp: this.backUp, device, documents, newId }, ...details)
  }

  get(recipeId) {
    return this.opened.get(keyOf(recipeId))
  }

  /** The drafts that were left unsaved and are not open. */
  get offers() {
    return [...this.backups.entries.values()].filter(({ recipeId }) => !this.get(recipeId))
  }

  /**
   * Opens the Editor, first asking about any draft in the way. With no `recipeId` it starts a new recipe.
   * `content` replaces the parent revision's as the starting point, and `sessionId` shows a cook's notes alongside.
   */
  async open(request = {}) {
    const { recipeId, sessionId } = request
    if (this.backups.get(keyOf(recipeId)) || this.get(recipeId)?.holdsWork()) {
      const choice = await this.ui.ask({
        title: 'You have an unsaved draft',
        message: recipeId ? 'This recipe has changes that were never saved.' : 'A new recipe was never saved.',
        choices: [
          { value: 'continue', label: 'Continue the draft', variant: 'primary' },
          { value: 'replace', label: 'Discard it and start again' },
        ],
      })
      if (choice === 'continue') await this.resume(recipeId, sessionId)
      if (choice !== 'replace') return
    }
    await this.show(recipeId, () => this.create(request))
  }

  async resume(recipeId, sessionId) {
    await this.show(recipeId, async () => {
      const draft = await this.recover({ recipeId })
      draft.showNotes(sessionId)
      return draft
    })
  }

  /** For an Editor that was reached by its address, as after a reload. */
  async attach(params) {
    if (!(await this.hold(() => this.recover(params)))) this.navigator.popTo('Library')
  }

  /** The Editor has gone: what it held is offered again, unless it was saved or discarded. */
  release(draft) {
    draft.backUpSoon.flush()
    if (this.get(draft.recipeId) === draft) this.opened.delete(keyOf(draft.recipeId))
  }

  /** A new recipe has no changes to sum up, so it is saved at once; a revision goes to the save sheet. */
  async submit(draft) {
    const content = draft.form.check()
    if (!content) return
    if (draft.parent) draft.review(content)
    else await this.freeze(draft, () => this.documents.add(createDocument(content, '', this.stamp())))
  }

  async save(draft) {
    if (!draft.reviewed) return
    const { recipeId, reviewed, origin } = draft
    const addDraft = document => saveDraft(document, reviewed, origin, this.stamp())
    await this.freeze(draft, () => this.documents.update(recipeId, addDraft))
  }

  async discard(draft) {
    if (draft.holdsWork() && !(await this.confirmDiscard())) return
    await this.drop(draft.recipeId)
    this.navigator.goBack()
  }

  async discardOffer(recipeId) {
    if (await this.confirmDiscard()) await this.drop(recipeId)
  }

  async mayLeave(draft) {
    if (draft.isClosed) return true
    if (draft.isSaving) return false
    if (!draft.holdsWork()) return true
    const choice = await this.ui.ask({
      title: 'Leave without saving?',
      message: 'A draft that you keep is offered again in the Library.',
      choices: [{ value: 'keep', label: 'Keep the draft for later' }, DISCARD],
      cancelLabel: 'Keep editing',
    })
    if (choice === 'keep') return this.backUp(draft)
    if (choice === 'discard') await this.drop(draft.recipeId)
    return draft.isClosed
  }

  /** Backs up and closes a recipe's open draft, so that its Editor can go without a question. */
  async putAway(recipeId) {
    const draft = this.get(recipeId)
    if (!draft) return
    await this.backUp(draft)
    draft.close()
  }

  /** Resolves to whether the draft is safe. */
  async backUp(draft) {
    draft.backUpSoon.cancel()
    if (draft.isClosed) return true
    const key = keyOf(draft.recipeId)
    return this.ui.attempt('Your draft couldn’t be backed up. Save it before you close the app.', () =>
      draft.holdsWork() ? this.backups.set(key, draft.toStored()) : this.backups.clear(key),
    )
  }

  async create({ recipeId, parentRevisionId, content, ...origin }) {
    const document = await this.documentOf(recipeId)
    const parent = document && (revisionOf(document, parentRevisionId) ?? currentRevision(document))
    const form = formOf(content ?? parent, this.newId)
    const draft = this.makeDraft(document, form, { ...origin, parentRevisionId: parent?.id })
    if (!parent) draft.form.focus(draft.form.details)
    return draft
  }

  /** The open draft, or the one backed up, or else a fresh one. */
  async recover({ recipeId, parentRevisionId, sessionId }) {
    if (this.get(recipeId)) return this.get(recipeId)
    const stored = this.backups.get(keyOf(recipeId))
    if (!stored) return this.create({ recipeId, parentRevisionId, sessionId })
    const document = await this.documentOf(recipeId)
    return this.makeDraft(document, unpackForm(stored.form, document && parentOfDraft(document, stored)), stored)
  }

  async documentOf(recipeId) {
    if (!recipeId) return undefined
    const document = await this.documents.open(recipeId)
    if (!document) throw new Error('That recipe is no longer here.')
    return document
  }

  async hold(makeDraft) {
    return this.ui.attempt('The Editor couldn’t be opened.', async () => {
      const draft = await makeDraft()
      const replaced = this.get(draft.recipeId)
      if (replaced !== draft) replaced?.close()
      runInAction(() => this.opened.set(keyOf(draft.recipeId), draft))
      // Also clears the backup of a draft that this one replaces.
      this.backUp(draft)
    })
  }

  async show(recipeId, makeDraft) {
    // A reminder can open Notes above an Editor, and Notes leads back to it.
    const go = this.get(recipeId) ? 'popTo' : 'navigate'
    if (!(await this.hold(makeDraft))) return
    const { parent, sessionId } = this.get(recipeId)
    this.navigator[go]('Editor', { recipeId, parentRevisionId: parent?.id, sessionId })
  }

  async freeze(draft, write) {
    if (draft.isSaving || draft.isClosed) return
    draft.setSaving(true)
    await this.ui.attempt('That couldn’t be saved. Your draft is still here.', async () => {
      const before = draft.document?.currentRevisionId
      const document = await write()
      const label = revisionLabel(currentRevision(document))
      this.ui.toast(document.currentRevisionId === before ? 'Nothing had changed.' : `Saved as ${label}.`)
      await this.drop(draft.recipeId)
      this.navigator.popTo('Recipe', { recipeId: document.id })
    })
    draft.setSaving(false)
  }

  async drop(recipeId) {
    this.get(recipeId)?.close()
    await this.backups.clear(keyOf(recipeId))
  }

  confirmDiscard() {
    const message = 'Its unsaved changes will be lost.'
    return this.ui.ask({ title: 'Discard this draft?', message, choices: [DISCARD] })
  }
}
