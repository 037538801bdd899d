import debounce from 'lodash.debounce'
import { makeAutoObservable, observableRef } from 'mobx'

import { compareRevisions, digestChanges, fitDigest } from '../../domain/compare'
import { openIdeas } from '../../domain/cooking'
import { hasEdits, packForm, planSave, settleDraft } from '../../domain/editing'
import { findRevision } from '../../domain/history'
import { LIMITS } from '../../domain/recipe'
import { DraftForm } from './DraftForm'

/** What the keys of a recipe's drafts start with. */
export const draftsKeyOf = recipeId => recipeId ?? 'new'

/** An unsaved revision that is open in the Editor. A new recipe's has no `document`. */
export class Draft {
  /** The checked content, while the save sheet shows it. */
  reviewed = null
  isSaving = false
  /** The recipe as the save found it, so that an Editor that is about to close isn't drawn again for its own change. */
  savedOver = null
  /** Set, even to '', while the draft is to start a variant. */
  variantName = undefined
  /** Saved or thrown away: nothing more is written for it. */
  isClosed = false

  constructor({ backUp, device, documents, newId }, document, form, origin) {
    const { draftId, storedKey, parentRevisionId, mergedRevisionId, sessionId, changeSummary, summarized } = origin
    Object.assign(this, { documents, mergedRevisionId, sessionId, summarized, writtenSummary: changeSummary })
    this.variantName = origin.variantName
    /** What the cook has said to the save sheet's questions. */
    this.answers = origin.answers ?? {}
    this.triedIdeaIds = origin.triedIdeaIds ?? []
    /** Lasts as long as the draft, so that an Editor's address finds it again. */
    this.id = draftId ?? newId()
    /** New at each opening, so that two tabs with one draft back it up apart. */
    this.key = `${draftsKeyOf(document?.id)}/${newId()}`
    /** The backup that it was opened from, until its own is written. */
    this.formerKey = storedKey
    this.opened = document
    this.recipeId = document?.id
    this.parent = document && findRevision(document, parentRevisionId)
    this.form = new DraftForm(form, { decimalMark: device.decimalMark, newId, onChange: () => this.touch() })
    this.isTouched = this.holdsWork()
    this.backUpSoon = debounce(() => backUp(this), 300, { maxWait: 1500 })
    const plain = { documents: false, opened: false, parent: false, backUpSoon: false }
    makeAutoObservable(
      this,
      {
        ...plain,
        savedOver: observableRef,
        reviewed: observableRef,
        answers: observableRef,
        triedIdeaIds: observableRef,
      },
      { autoBind: true },
    )
  }

  get document() {
    return this.savedOver ?? this.documents.get(this.recipeId) ?? this.opened
  }

  get title() {
    return this.form.details.text('title').trim()
  }

  get session() {
    return this.document?.sessions.find(({ id }) => id === this.sessionId)
  }

  /** The recipe's ideas that are still to be tried. */
  get ideas() {
    return this.document ? openIdeas(this.document) : []
  }

  get startsVariant() {
    return this.variantName !== undefined
  }

  /** What is reviewed, as it will be saved: see `settleDraft`. */
  get settled() {
    const { parent, mergedRevisionId, startsVariant } = this
    // Not the name itself, or each letter of it would settle the draft again.
    const origin = { parentRevisionId: parent.id, mergedRevisionId, variantName: startsVariant ? '' : undefined }
    return settleDraft(this.document, this.reviewed, origin, this.answers, this.form.decimalMark)
  }

  get comparison() {
    return compareRevisions(this.settled.parent, this.settled.content)
  }

  get digest() {
    const options = { decimalMark: this.form.decimalMark, batch: this.settled.batch }
    return fitDigest(digestChanges(this.comparison, options), LIMITS.changeSummary)
  }

  /**
   * What the cook wrote, if anything. `summarized` is the digest of the changes that it was written for: once those
   * are all undone it no longer counts, and where it quotes that digest it follows the new one.
   */
  get typedSummary() {
    const { writtenSummary, summarized } = this
    if (!summarized) return writtenSummary
    return this.digest ? writtenSummary.replace(summarized, () => this.digest) : undefined
  }

  /** Whether the changes have moved on in a way that the summary may not tell. */
  get isSummaryDated() {
    const { digest, summarized, typedSummary, writtenSummary } = this
    return Boolean(typedSummary) && summarized !== undefined && summarized !== digest && typedSummary === writtenSummary
  }

  get summary() {
    return this.typedSummary ?? this.digest
  }

  get origin() {
    const { parent, mergedRevisionId, summary, variantName } = this
    const { toldBatch } = this.settled
    const said = { changeSummary: summary.trim(), isSummaryMade: summary === this.digest }
    return { parentRevisionId: parent.id, mergedRevisionId, ...said, variantName, toldBatch }
  }

  get plan() {
    return planSave(this.document, this.settled.content, this.origin)
  }

  holdsWork() {
    const { form, parent, mergedRevisionId, summarized, writtenSummary } = this
    const standsAlone = !summarized && writtenSummary?.trim()
    return Boolean(mergedRevisionId || standsAlone) || hasEdits(form.toPlain(), parent, form.decimalMark)
  }

  toStored() {
    const { recipeId, parent, mergedRevisionId, sessionId, summarized, writtenSummary, form } = this
    return {
      draftId: this.id,
      recipeId,
      parentRevisionId: parent?.id,
      mergedRevisionId,
      sessionId,
      changeSummary: writtenSummary,
      summarized,
      variantName: this.variantName,
      answers: this.answers,
      triedIdeaIds: this.triedIdeaIds,
      title: this.title,
      form: packForm(form.toPlain(), parent),
    }
  }

  touch() {
    this.isTouched = true
    this.backUpSoon()
  }

  typeSummary(text) {
    this.writtenSummary = text
    this.summarized = this.digest
    this.touch()
  }

  answer({ key }, isSo) {
    this.answers = { ...this.answers, [key]: isSo }
    this.touch()
  }

  tickIdea({ id }, isTried) {
    this.triedIdeaIds = [...this.triedIdeaIds.filter(other => other !== id), ...(isTried ? [id] : [])]
    this.touch()
  }

  nameVariant(name) {
    this.variantName = name
    this.touch()
  }

  withNotes(sessionId) {
    this.sessionId = sessionId ?? this.sessionId
    return this
  }

  review(content) {
    this.reviewed = content
  }

  setSaving(isSaving) {
    this.isSaving = isSaving
    this.savedOver = isSaving || this.isClosed ? this.document : null
  }

  forgetFormerKey() {
    this.formerKey = undefined
  }

  close() {
    this.isClosed = true
    this.backUpSoon.cancel()
  }
}
