import { makeAutoObservable, observableShallow, runInAction } from 'mobx'

import { closeLoop } from '../../domain/cooking'
import { makeForm, parentOfDraft, saveDraft, unpackForm } from '../../domain/editing'
import { ascending } from '../../domain/helpers'
import {
  createDocument,
  currentRevision,
  findHomeLine,
  findRevision,
  linkedRevisionId,
  revisionInWords,
} from '../../domain/history'
import { Draft, draftsKeyOf } from './Draft'

const DISCARD = { value: 'discard', label: 'Discard', variant: 'danger' }

const newestFirst = entries =>
  entries
    .map(([storedKey, stored]) => ({ ...stored, storedKey }))
    .sort((a, b) => ascending(b.keptAt ?? '', a.keptAt ?? ''))

function questionAboutDraft({ recipeId, content }) {
  const resume = { value: 'continue', label: 'Continue the draft' }
  const keep = { value: 'keep', label: 'Keep it and start another' }
  const [first, second] = content ? [keep, resume] : [resume, keep]
  const found = recipeId ? 'This recipe has changes that were never saved.' : 'A new recipe was never saved.'
  return {
    title: 'You have an unsaved draft',
    message: content ? `${found} What you have just prepared becomes a draft of its own, whichever you choose.` : found,
    choices: [{ ...first, variant: 'primary' }, second, { value: 'replace', label: 'Discard it and start again' }],
  }
}

/** Unsaved work: each draft is backed up under a key of its own as it is typed, so none overwrites another. */
export class DraftStore {
  /** The drafts that an Editor is showing: at most one a recipe, and one new recipe. */
  opened = new Map()

  constructor({ device, documents, navigator, newId, now, stamp, stored, ui }) {
    makeAutoObservable(this, { opened: observableShallow }, { autoBind: true })
    Object.assign(this, { backups: stored.drafts, documents, navigator, newId, now, stamp, ui, isOpening: false })
    this.makeDraft = (...details) => new Draft({ backUp: this.backUp, device, documents, newId }, ...details)
  }

  get(recipeId) {
    return this.opened.get(draftsKeyOf(recipeId))
  }

  /** The drafts that were left unsaved and are not open. */
  get offers() {
    return newestFirst([...this.backups.entries]).filter(({ recipeId, storedKey }) => {
      const open = this.get(recipeId)
      return storedKey !== open?.key && storedKey !== open?.formerKey
    })
  }

  /** A recipe's backed-up drafts as they are now, other tabs' too. */
  async storedFor(recipeId) {
    // Those read at launch will do if the storage can't be read now.
    await this.backups.load().catch(() => {})
    return newestFirst(this.backups.under(draftsKeyOf(recipeId)))
  }

  /**
   * Opens the Editor, first asking about any draft in the way. With no `recipeId` it starts a new recipe.
   * `content` replaces the parent revision's as the starting point, and `sessionId` shows a cook's notes alongside.
   * Resolves to "started", to "kept" if `content` waits as a draft while another is continued, or else to null.
   */
  async open(request = {}) {
    const { recipeId, sessionId } = request
    const shown = this.get(recipeId)?.holdsWork() ? this.get(recipeId) : null
    const [offer] = shown ? [] : await this.storedFor(recipeId)
    const choice = shown || offer ? await this.ui.ask(questionAboutDraft(request)) : 'keep'
    if (!choice) return null
    if (choice === 'continue') {
      const isKept = request.content && (await this.keepForLater(request))
      await this.show(recipeId, async () => (shown ?? (await this.reopen(offer))).withNotes(sessionId))
      return isKept ? 'kept' : null
    }
    const isShown = await this.show(recipeId, async () => {
      const draft = await this.create(request)
      if (choice === 'replace') await (shown ? this.drop(shown) : this.backups.remove(offer.storedKey))
      return draft
    })
    return isShown ? 'started' : null
  }

  async keepForLater(request) {
    let isSafe = false
    await this.ui.attempt('The new draft couldn’t be made.', async () => {
      isSafe = await this.backUp(await this.create(request))
    })
    if (isSafe) this.ui.toast('The other draft waits in the Library.')
    return isSafe
  }

  resume(offer) {
    return this.show(offer.recipeId, () => this.reopen(offer))
  }

  /** For an Editor that was reached by its address, as after a reload. */
  async attach({ recipeId, draftId, parentRevisionId, sessionId }) {
    const recover = async () => {
      const stored = (await this.storedFor(recipeId)).find(offer => !draftId || offer.draftId === draftId)
      return stored ? this.unpack(stored) : this.create({ recipeId, draftId, parentRevisionId, sessionId })
    }
    if (!(await this.hold(recover))) this.navigator.popTo('Library')
  }

  /** The Editor has gone: what it held is offered again, unless it was saved or discarded. */
  release(draft) {
    draft.backUpSoon.flush()
    if (this.get(draft.recipeId) === draft) this.opened.delete(draftsKeyOf(draft.recipeId))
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
    const { recipeId, settled, origin, sessionId, triedIdeaIds } = draft
    const addDraft = document => {
      const saved = saveDraft(document, settled.content, origin, this.stamp())
      return saved === document ? saved : closeLoop(saved, { sessionId, triedIdeaIds }, this.stamp())
    }
    await this.freeze(draft, () => this.documents.update(recipeId, addDraft))
  }

  async discard(draft) {
    if (draft.holdsWork() && !(await this.confirmDiscard())) return
    await this.drop(draft)
    this.navigator.goBack()
  }

  async discardOffer({ storedKey }) {
    if (await this.confirmDiscard()) await this.backups.remove(storedKey)
  }

  async mayLeave(draft) {
    if (draft.isClosed) return true
    if (draft.isSaving) return false
    if (!draft.holdsWork()) return true
    const { title } = draft
    const choice = await this.ui.ask({
      title: 'Leave without saving?',
      message: `${title ? `“${title}”` : 'This recipe'} has unsaved changes. A draft that you keep is offered again in the Library.`,
      choices: [{ value: 'keep', label: 'Keep the draft for later' }, DISCARD],
      cancelLabel: 'Keep editing',
    })
    if (choice === 'keep') return this.backUp(draft)
    if (choice === 'discard') await this.drop(draft)
    return draft.isClosed
  }

  /** Backs up and closes a recipe's open draft, so that its Editor can go without a question. */
  async putAway(recipeId) {
    const draft = this.get(recipeId)
    if (!draft) return
    if (!(await this.backUp(draft)))
      throw new Error('Its open draft couldn’t be backed up. Save or discard that first.')
    draft.close()
  }

  /** Resolves to whether the draft is safe. */
  async backUp(draft) {
    draft.backUpSoon.cancel()
    if (draft.isClosed) return true
    const write = async () => {
      if (!draft.holdsWork()) return this.removeBackups(draft)
      await this.backups.set(draft.key, { ...draft.toStored(), keptAt: this.now().toISOString() })
      await this.removeFormerBackup(draft)
    }
    return this.ui.attempt('Your draft couldn’t be backed up. Save it before you close the app.', write, {
      about: draft.key,
    })
  }

  removeBackups(draft) {
    return Promise.all([this.backups.remove(draft.key), this.removeFormerBackup(draft)])
  }

  // Only once: a tab that still shows the draft may write under that key again.
  async removeFormerBackup(draft) {
    const removing = this.backups.remove(draft.formerKey)
    draft.forgetFormerKey()
    await removing
  }

  async create({ recipeId, parentRevisionId, content, ...origin }) {
    const document = await this.documentOf(recipeId)
    const parent = document && (findRevision(document, parentRevisionId) ?? currentRevision(document))
    const form = makeForm(content ?? parent, this.newId)
    const draft = this.makeDraft(document, form, { ...origin, parentRevisionId: parent?.id })
    if (!parent && !content?.title) draft.form.focus(draft.form.details)
    return draft
  }

  /** Another tab may have gone on with the draft since it was offered. */
  async reopen({ recipeId, draftId, storedKey }) {
    const offers = await this.storedFor(recipeId)
    const stored =
      offers.find(offer => offer.storedKey === storedKey) ?? offers.find(offer => draftId && offer.draftId === draftId)
    if (!stored) throw new Error('That draft has been saved or discarded since.')
    return this.unpack(stored)
  }

  async unpack(stored) {
    const document = await this.documentOf(stored.recipeId)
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
      if (replaced && replaced !== draft) await this.putAway(draft.recipeId)
      runInAction(() => this.opened.set(draftsKeyOf(draft.recipeId), draft))
      this.backUp(draft)
    })
  }

  async show(recipeId, makeDraft) {
    // A double tap would open the draft twice.
    if (this.isOpening) return false
    this.isOpening = true
    // A reminder can open Notes above an Editor, and Notes leads back to it.
    const go = this.get(recipeId) ? 'popTo' : 'navigate'
    const isHeld = await this.hold(makeDraft)
    this.isOpening = false
    if (!isHeld) return false
    const { id, parent, sessionId } = this.get(recipeId)
    this.navigator[go]('Editor', { recipeId, draftId: id, parentRevisionId: parent?.id, sessionId })
    return true
  }

  async freeze(draft, write) {
    if (draft.isSaving || draft.isClosed) return
    draft.setSaving(true)
    const save = async () => {
      const before = draft.document?.revisions.length
      const document = await write()
      const isNew = document.revisions.length !== before
      const shown = isNew ? document.revisions.at(-1) : findHomeLine(document, draft.parent.id).current
      this.ui.toast(
        isNew
          ? before
            ? `Saved as ${revisionInWords(shown)}. The earlier one stays in the history.`
            : 'Saved.'
          : 'Nothing had changed.',
      )
      await this.drop(draft)
      this.navigator.popTo('Recipe', { recipeId: document.id, revisionId: linkedRevisionId(document, shown.id) })
    }
    await this.ui.attempt('That couldn’t be saved. Your draft is still here.', save, { about: draft.key })
    draft.setSaving(false)
  }

  async drop(draft) {
    draft.close()
    this.ui.withdraw(draft.key)
    await this.removeBackups(draft)
  }

  confirmDiscard() {
    const message = 'Its unsaved changes will be lost.'
    return this.ui.ask({ title: 'Discard this draft?', message, choices: [DISCARD] })
  }
}
