import debounce from 'lodash.debounce'
import { makeAutoObservable, observableRef } from 'mobx'

import { compareRevisions } from '../domain/compare'
import { LIMITS } from '../domain/content'
import { digestOf, fitDigest } from '../domain/describe'
import { hasEdits, packForm, planSave } from '../domain/draft'
import { revisionOf } from '../domain/history'
import { DraftForm } from './DraftForm'

/** An unsaved revision that is open in the Editor. A new recipe's has no `document`. */
export class Draft {
  /** The checked content, while the save sheet shows it. */
  reviewed = null
  isSaving = false
  /** Saved or thrown away: nothing more is written for it. */
  isClosed = false

  constructor(
    { backUp, device, documents, newId },
    document,
    form,
    { parentRevisionId, mergedRevisionId, sessionId, changeSummary },
  ) {
    Object.assign(this, { documents, mergedRevisionId, sessionId, typedSummary: changeSummary })
    this.key = newId()
    this.opened = document
    this.recipeId = document?.id
    this.parent = document && revisionOf(document, parentRevisionId)
    this.form = new DraftForm(form, { decimalMark: device.decimalMark, newId, onChange: () => this.touch() })
    this.isTouched = this.holdsWork()
    this.backUpSoon = debounce(() => backUp(this), 300, { maxWait: 1500 })
    const plain = { documents: false, opened: false, parent: false, backUpSoon: false }
    makeAutoObservable(this, { ...plain, reviewed: observableRef }, { autoBind: true })
  }

  get document() {
    return this.documents.get(this.recipeId) ?? this.opened
  }

  get session() {
    return this.document?.sessions.find(({ id }) => id === this.sessionId)
  }

  get comparison() {
    return compareRevisions(this.parent, this.reviewed)
  }

  get digest() {
    return fitDigest(digestOf(this.comparison, this.form), LIMITS.changeSummary)
  }

  get summary() {
    return this.typedSummary ?? this.digest
  }

  get origin() {
    const { parent, mergedRevisionId, summary } = this
    return { parentRevisionId: parent.id, mergedRevisionId, changeSummary: summary.trim() }
  }

  get plan() {
    return planSave(this.document, this.reviewed, this.origin)
  }

  holdsWork() {
    const { form, parent, mergedRevisionId, typedSummary } = this
    return Boolean(mergedRevisionId || typedSummary?.trim()) || hasEdits(form.toPlain(), parent, form.decimalMark)
  }

  toStored() {
    const { recipeId, parent, mergedRevisionId, sessionId, typedSummary, form } = this
    return {
      recipeId,
      parentRevisionId: parent?.id,
      mergedRevisionId,
      sessionId,
      changeSummary: typedSummary,
      title: form.details.text('title').trim(),
      form: packForm(form.toPlain(), parent),
    }
  }

  touch() {
    this.isTouched = true
    this.backUpSoon()
  }

  typeSummary(text) {
    this.typedSummary = text
    this.touch()
  }

  showNotes(sessionId) {
    this.sessionId = sessionId ?? this.sessionId
  }

  review(content) {
    this.reviewed = content
  }

  setSaving(isSaving) {
    this.isSaving = isSaving
  }

  close() {
    this.isClosed = true
    this.backUpSoon.cancel()
  }
}
