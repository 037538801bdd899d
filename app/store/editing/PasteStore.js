import debounce from 'lodash.debounce'
import { makeAutoObservable, observableRef, runInAction, when } from 'mobx'

import { checkForm, insertRows, isBlankRow, makeForm, pastedLines } from '../../domain/editing'
import { sayCount } from '../../domain/words'
import { loadReaders } from '../../services/readers'
import { draftsKeyOf } from './Draft'

// A note, a heading or a description that is pasted stays one text.
const TAKES_LINES = ['quantity', 'unit', 'name', 'text']

export const countRows = (ingredients, steps) =>
  [ingredients && sayCount(ingredients, 'ingredient'), steps && sayCount(steps, 'step')].filter(Boolean).join(' and ')

/** Pasted text on its way into the Editor. */
export class PasteStore {
  /** What is in the paste box. It stays there until it has been used. */
  text = ''
  html = ''
  /** The text's sorted lines before each correction, and last as they are now. */
  versions = []
  problem = null
  isTyping = false
  /** The key of the draft whose Editor shows the paste box in place of its rows. */
  shownFor = null

  constructor({ clipboard, drafts, library, newId, replies, ui }) {
    makeAutoObservable(this, { versions: observableRef }, { autoBind: true })
    Object.assign(this, { clipboard, drafts, library, newId, replies, ui, readers: null, sortedText: '' })
    this.sortSoon = debounce(this.sort, 300)
  }

  get lines() {
    return this.versions.at(-1) ?? []
  }

  /** The lines in runs, as `outlineLines` gives them. */
  get outline() {
    return this.lines.length ? this.readers.outlineLines(this.lines) : []
  }

  /** Once a paste has been read, its lines take the box's place. */
  get showsBox() {
    return this.isTyping || !this.lines.length
  }

  /** The recipes that the text may be a tester's reply about, as `findReplied` gives them. */
  get replied() {
    if (!this.lines.length) return { recipes: [] }
    const hasRows = this.lines.filter(({ kind }) => kind === 'ingredient').length > 2
    return this.readers.findReplied(this.library.summaries, this.sortedText ?? this.text, { hasRows })
  }

  async takeAsReply() {
    if (await this.replies.openPasted(this.replied.recipes, this.text)) this.clear()
  }

  isShownFor(draft) {
    return this.shownFor === draftsKeyOf(draft.recipeId)
  }

  /** Opens the paste box: for a new recipe, or over an open `draft`. */
  async open(draft) {
    this.shownFor = draftsKeyOf(draft?.recipeId)
    loadReaders().catch(() => {})
    if (!draft && (await this.drafts.open()) !== 'started') this.close()
  }

  close() {
    this.shownFor = null
  }

  async pasteClipboard() {
    const { text, html } = await this.clipboard.read().catch(() => ({}))
    if (text?.trim()) return this.setText(text, html)
    runInAction(
      () => (this.problem = 'Nothing came from the clipboard. Copy the recipe’s text, or paste it into this box.'),
    )
  }

  /** A change in the box. Pasted lines are read at once, with their markup. */
  async typeText(text) {
    const isPaste = pastedLines(this.text, text)
    Object.assign(this, { text, html: '', problem: null, isTyping: true })
    if (!isPaste) return void this.sortSoon()
    const html = await this.clipboard.readMarkup()
    await this.setText(this.text, html)
  }

  setText(text, html = '') {
    Object.assign(this, { text, html, problem: null, isTyping: false, sortedText: null })
    return this.sort()
  }

  editText() {
    this.isTyping = true
  }

  async sort() {
    this.sortSoon.cancel()
    try {
      this.readers ??= await loadReaders()
      if (this.sortedText === this.text) return
      const { keepCorrections, sortPaste } = this.readers
      const lines = this.text.trim() ? keepCorrections(sortPaste(this.text, { html: this.html }), this.lines) : []
      runInAction(() => Object.assign(this, { versions: [lines], sortedText: this.text }))
    } catch ({ message }) {
      runInAction(() => Object.assign(this, { versions: [], sortedText: null, problem: message }))
    }
  }

  /** Empties the box. Returns the function that fills it again. */
  clear() {
    const { text, html, versions, sortedText } = this
    Object.assign(this, { text: '', html: '', versions: [], sortedText: '', problem: null })
    return () => runInAction(() => Object.assign(this, { text, html, versions, sortedText }))
  }

  discard() {
    this.ui.toast('Cleared.', { action: { label: 'Undo', onPress: this.clear() } })
    const { message } = this.ui
    // Undo would write over the next paste.
    when(
      () => this.text !== '',
      () => this.ui.dismissMessage(message),
    )
  }

  /** `change` is as for `correctLines`. */
  correct(places, change) {
    this.versions = [...this.versions, this.readers.correctLines(this.lines, places, change)]
  }

  undoCorrection() {
    if (this.versions.length > 1) this.versions = this.versions.slice(0, -1)
  }

  /** Lays what was read over the `draft`, and shows its rows. Undo leads back to the box. */
  async use(draft) {
    const { form, parent } = draft
    await this.sort()
    if (!this.lines.length) return
    try {
      const pasted = this.readers.readPaste(this.lines, this.newId)
      const { content } = checkForm(form.toPlain(), form.decimalMark)
      const changed = makeForm(this.readers.pasteOver(content, pasted, parent), this.newId)
      const refill = this.clear()
      this.show(form, changed, pasted, () => {
        refill()
        this.open(draft)
      })
      if (!form.details.text('title')) form.focus(form.details)
      this.close()
    } catch ({ message }) {
      // A toast, since the box may be far up the screen.
      this.ui.fail(message)
    }
  }

  /** A change to one of the Editor's boxes: typing, or several lines that become rows. */
  async type(row, field, text) {
    const { form } = row
    const isWhole = field === 'title' && [...form.ingredients, ...form.steps].every(isBlankRow)
    // These two hold a word at most, so lines in them are all pasted.
    const before = field === 'quantity' || field === 'unit' ? '' : row.text(field)
    const lines = (isWhole || TAKES_LINES.includes(field)) && pastedLines(before, text)
    if (!lines) return form.type(row, field, text)
    await this.ui.attempt('That couldn’t be pasted.', async () => {
      const { readPaste, sortPaste } = await loadReaders()
      const about = isWhole ? { html: await this.clipboard.readMarkup() } : { list: row.list }
      const pasted = readPaste(sortPaste(lines.text, about), this.newId)
      const plain = form.toPlain()
      // The first pasted step is this one, rewritten.
      const [first, ...steps] =
        field === 'text' && lines.replaces && before.trim() ? pasted.steps : [null, ...pasted.steps]
      const rewritten = each => (first && each.id === row.id ? { ...each, typed: { text: first.text } } : each)
      const base = { ...plain, steps: plain.steps.map(rewritten) }
      this.show(form, insertRows(base, row.id, { ...pasted, steps }, form), pasted)
    })
  }

  /** Makes a row of the Editor another `kind` of row. */
  turn(row, kind) {
    return this.ui.attempt('That row couldn’t be changed.', async () =>
      row.form.turn(row, kind, (await loadReaders()).readIngredientLine),
    )
  }

  show(form, changed, pasted, afterUndo = () => {}) {
    const before = form.toPlain()
    form.replace(changed)
    const after = JSON.stringify(form.toPlain())
    const undo = async () => {
      const draft = [...this.drafts.opened.values()].find(open => open.form === form)
      if (!draft) return
      // The save sheet would otherwise go on showing the paste.
      draft.review(null)
      const isUntouched = JSON.stringify(form.toPlain()) === after
      if (!isUntouched && !(await this.ui.ask(UNDO_MORE))) return
      form.replace(before)
      afterUndo()
    }
    const counts = countRows(pasted.ingredients.length, pasted.steps.length)
    const text = counts ? `Read ${counts}.` : 'No ingredients or steps were found in that text.'
    this.ui.toast(text, { action: { label: 'Undo', onPress: undo } })
  }
}

const UNDO_MORE = {
  title: 'Undo the paste?',
  message: 'What you have changed since will be undone too.',
  choices: [{ value: true, label: 'Undo both', variant: 'danger' }],
}
