import { makeAutoObservable, observableRef } from 'mobx'

import {
  blankRow,
  checkForm,
  describeExcess,
  formTags,
  isBlankRow,
  ROW_FIELDS,
  rowSaying,
  rowText,
  splitUnit,
} from '../../domain/editing'
import { EXTRAS, ROW_NAMES } from '../../domain/recipe'
import { DraftRow } from './DraftRow'

const keysOf = fields => fields.map(({ key }) => key)

// The order in which Return visits the details.
const DETAILS = ['title', 'servings', 'yieldUnit', 'newTags', ...keysOf(EXTRAS)]

function messagesByRow(problems) {
  const byRowId = {}
  for (const { rowId, field, message } of problems) byRowId[rowId] = { [field]: message, ...byRowId[rowId] }
  return byRowId
}

/** The rows that the Editor shows, and where the cook is among them. */
export class DraftForm {
  activeRow = null
  /** `{ id }` of a row or a list, until the screen has scrolled to it. */
  target = null
  listProblems = {}

  constructor(form, { decimalMark, newId, onChange }) {
    Object.assign(this, { decimalMark, newId, onChange })
    this.fill(form)
    const lists = { ingredients: observableRef, steps: observableRef, hiddenDetails: observableRef }
    makeAutoObservable(this, { ...lists, target: observableRef, listProblems: observableRef }, { autoBind: true })
  }

  fill({ details, ingredients, steps }) {
    this.details = new DraftRow(this, 'ingredients', details)
    this.ingredients = ingredients.map(row => new DraftRow(this, 'ingredients', row))
    this.steps = steps.map(row => new DraftRow(this, 'steps', row))
    this.hiddenDetails = keysOf(ROW_FIELDS.details.filter(({ key, sparse }) => sparse && !this.details.text(key)))
  }

  /** Shows another form in this one's place, as after a paste or its Undo. */
  replace(form) {
    this.fill(form)
    this.activeRow = null
    this.changed()
  }

  get numbers() {
    const counts = { heading: 0, ingredient: 0, step: 0 }
    const rows = [...this.ingredients, ...this.steps].filter(row => !row.deleted)
    return new Map(rows.map(row => [row, ++counts[row.kind]]))
  }

  get tags() {
    return this.details.typed.tags ?? this.details.saved.tags
  }

  toPlain() {
    const plain = row => row.toPlain()
    return { details: plain(this.details), ingredients: this.ingredients.map(plain), steps: this.steps.map(plain) }
  }

  changed() {
    if (Object.keys(this.listProblems).length) this.listProblems = {}
    this.recheckShownProblems()
    this.onChange()
  }

  /** A change to one field or row can settle another's problem. No new one is raised before Save. */
  recheckShownProblems() {
    const shown = [this.details, ...this.ingredients, ...this.steps].filter(row =>
      Object.values(row.problems).some(Boolean),
    )
    if (!shown.length) return
    const byRowId = messagesByRow(checkForm(this.toPlain(), this.decimalMark).problems)
    for (const row of shown) {
      const stillTrue = Object.entries(byRowId[row.id] ?? {}).filter(([field]) => row.problems[field])
      row.showProblems(Object.fromEntries(stillTrue))
    }
  }

  type(row, field, text) {
    row.type({ [field]: text })
    const excess = describeExcess(row.kind, field, text)
    if (excess || row.problems[field]) row.showProblems({ ...row.problems, [field]: excess })
  }

  /** "200g" typed as a quantity fills the unit. */
  settleQuantity(row) {
    const parts = row.typed.quantity && splitUnit(row.typed.quantity, this.decimalMark)
    if (parts) row.type(parts)
    return Boolean(parts)
  }

  showAllDetails() {
    const [first] = this.hiddenDetails
    this.hiddenDetails = []
    this.focus(this.details, first)
  }

  /** The boxes of a row that are in sight, in order. */
  fieldsOf({ kind }) {
    return kind === 'details' ? DETAILS.filter(key => !this.hiddenDetails.includes(key)) : keysOf(ROW_FIELDS[kind])
  }

  setTags(tags, newTags = this.details.text('newTags')) {
    this.details.type({ tags, newTags })
    this.details.showProblems({ ...this.details.problems, tags: undefined })
  }

  addTypedTags() {
    if (this.details.text('newTags')) this.setTags(formTags(this.details), '')
  }

  activate(row) {
    this.activeRow = row
  }

  focus(row, field = this.fieldsOf(row)[0]) {
    this.activeRow = row
    row.want(field)
  }

  /** Return goes to the next field, the next row, and then a new one. A blank last ingredient leads to the steps. */
  advance(row, field) {
    if (field === 'newTags' && row.text(field).trim()) return this.addTypedTags()
    if (field === 'quantity' && this.settleQuantity(row)) return this.focus(row, 'name')
    const fields = this.fieldsOf(row)
    const nextField = fields[fields.indexOf(field) + 1]
    if (nextField) return this.focus(row, nextField)

    const rows = this[row.list]
    const next = rows.slice(rows.indexOf(row) + 1).find(({ deleted }) => !deleted)
    if (next) this.focus(next)
    else if (row.kind !== 'ingredient' || !isBlankRow(row)) this.add(row.list)
    else this.startSteps()
  }

  startSteps() {
    const first = this.steps.find(({ deleted }) => !deleted)
    if (first) this.focus(first)
    else this.add('steps')
  }

  /** Adds a row below `above`, or else at the end of its list but before a blank row waiting there. */
  add(list, { kind = ROW_NAMES[list], above } = {}) {
    const row = new DraftRow(this, list, blankRow(kind, this.newId()))
    const rows = this[row.list]
    const last = rows.at(-1)
    const waiting = !above && last && last.kind !== 'heading' && !last.deleted && isBlankRow(last)
    if (waiting && last.kind === kind) return this.focus(last)
    this.place(row, above ? rows.indexOf(above) + 1 : rows.length - (waiting ? 1 : 0))
    this.focus(row)
  }

  addHeadingOver(below) {
    const heading = new DraftRow(this, below.list, blankRow('heading', this.newId()))
    this.place(heading, this[below.list].indexOf(below))
    this.focus(heading)
  }

  /**
   * Makes a row another `kind` of row that says the same. One that changes lists lands at the near end of the other.
   * Turned back untouched, it is the row that it was, in its old place.
   */
  turn(row, kind, readLine) {
    const [text, at] = [rowText(row, this.decimalMark), this[row.list].indexOf(row)]
    if (at < 0) return
    const list = { ingredient: 'ingredients', step: 'steps' }[kind] ?? row.list
    const former = row.formerly?.says === text ? row.formerly : { row, at }
    const isBack = former.row.kind === kind
    const turned = isBack ? former.row : new DraftRow(this, list, rowSaying(kind, this.newId(), text, readLine))
    turned.formerly = isBack ? undefined : { ...former, says: rowText(turned, this.decimalMark) }
    const nearEnd = list === 'steps' ? 0 : this.ingredients.findLastIndex(other => !isBlankRow(other)) + 1
    this[row.list] = this[row.list].filter(other => other !== row)
    this.place(turned, isBack ? former.at : list === row.list ? at : nearEnd)
    if (turned.list !== row.list) this.target = { id: turned.id }
    this.focus(turned, 'handle')
  }

  /** Puts a row at an index of its own list, or as near to it as the list goes. */
  place(row, index) {
    const rows = this[row.list].filter(other => other !== row)
    rows.splice(Math.max(0, index), 0, row)
    this[row.list] = rows
    this.changed()
  }

  move(row, by) {
    this.place(row, this[row.list].indexOf(row) + by)
    // A browser drops the focus from an element that moves or is disabled.
    row.want(row.isLast || (by < 0 && !row.isFirst) ? 'up' : 'down')
  }

  /** A row with anything in it stays in its place, struck out, until the draft is saved. */
  delete(row) {
    row.setDeleted(true)
    if (isBlankRow(row) && !row.saved.id) this[row.list] = this[row.list].filter(other => other !== row)
    else row.want('undo')
  }

  undoDelete(row) {
    row.setDeleted(false)
    this.focus(row, 'handle')
  }

  /** The content, if it can be saved. Otherwise null, with each problem shown and the first in focus. */
  check() {
    this.ingredients.forEach(this.settleQuantity)
    const { content, problems } = checkForm(this.toPlain(), this.decimalMark)
    const byRowId = messagesByRow(problems)
    const rows = [this.details, ...this.ingredients, ...this.steps]
    for (const row of rows) row.showProblems(byRowId[row.id] ?? {})
    this.listProblems = { ...byRowId.ingredients, ...byRowId.steps }
    if (!problems.length) return content

    const [{ rowId, field }] = problems
    const row = rows.find(({ id }) => id === rowId)
    this.target = { id: rowId }
    if (row) this.focus(row, field === 'tags' ? 'newTags' : field)
    return null
  }

  reachedTarget() {
    this.target = null
  }
}
