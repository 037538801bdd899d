import { action, computed, makeObservable, observableRef } from 'mobx'

import { fieldText } from '../../domain/editing'

/** One row of a DraftForm. Each is observed by itself, so that a keystroke redraws no other. */
export class DraftRow {
  problems = {}
  wantedField = null
  /** For a row that was turned from another kind: `{ row, at, says }`, the old one, its place and this one's first text. */
  formerly = undefined

  constructor(form, list, { id, kind, saved, typed, deleted }) {
    Object.assign(this, { form, list, id, kind, saved, typed, deleted })
    // Annotated by hand and unbound, since a draft makes up to a thousand rows at once.
    makeObservable(this, {
      typed: observableRef,
      deleted: observableRef,
      problems: observableRef,
      wantedField: observableRef,
      isActive: computed,
      number: computed,
      type: action,
      want: action,
      showProblems: action,
      setDeleted: action,
    })
  }

  get isActive() {
    return this.form.activeRow === this
  }

  /** Its place among the rows of its kind, from 1. */
  get number() {
    return this.form.numbers.get(this)
  }

  get isFirst() {
    return this.form[this.list][0] === this
  }

  get isLast() {
    return this.form[this.list].at(-1) === this
  }

  text(field) {
    return fieldText(this, field, this.form.decimalMark)
  }

  type(fields) {
    this.typed = { ...this.typed, ...fields }
    this.form.changed()
  }

  /** Asks the screen to put the focus in a field. */
  want(field) {
    this.wantedField = field
  }

  showProblems(problems) {
    this.problems = problems
  }

  setDeleted(deleted) {
    this.deleted = deleted
    this.form.changed()
  }

  toPlain() {
    const { id, kind, saved, typed, deleted } = this
    return { id, kind, saved, typed, deleted }
  }
}
