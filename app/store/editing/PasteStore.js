import { makeAutoObservable, runInAction } from 'mobx'

import { checkForm, insertRows, isBlankRow, makeForm, pastedLines } from '../../domain/editing'
import { sayCount } from '../../domain/words'
import { loadReaders } from '../../services/readers'

// A note, a heading or a description that is pasted stays one text.
const TAKES_LINES = ['quantity', 'unit', 'name', 'text']

const countsOf = ({ ingredients, steps }) =>
  [ingredients.length && sayCount(ingredients.length, 'ingredient'), steps.length && sayCount(steps.length, 'step')]
    .filter(Boolean)
    .join(' and ')

/** Pasted text on its way into the Editor. */
export class PasteStore {
  /** What is in the paste box. It stays there until it has been used. */
  text = ''
  problem = null
  isReading = false

  constructor({ drafts, newId, ui }) {
    makeAutoObservable(this, {}, { autoBind: true })
    Object.assign(this, { drafts, newId, ui })
  }

  setText(text) {
    Object.assign(this, { text, problem: null })
  }

  /** Reads the box into a new recipe, or over an open `draft`. Resolves to whether it was used. */
  async read(draft) {
    if (this.isReading) return false
    this.isReading = true
    try {
      const { readPaste, pasteOver } = await loadReaders()
      const pasted = readPaste(this.text, this)
      if (draft) this.layOver(draft, pasted, pasteOver)
      else {
        const outcome = await this.drafts.open({ content: pasted })
        if (!outcome) return false
        if (outcome === 'started') this.report(pasted)
      }
      this.setText('')
      return true
    } catch ({ message }) {
      runInAction(() => (this.problem = message))
      return false
    } finally {
      runInAction(() => (this.isReading = false))
    }
  }

  layOver({ form, parent }, pasted, pasteOver) {
    const { content } = checkForm(form.toPlain(), form.decimalMark)
    this.show(form, makeForm(pasteOver(content, pasted, parent), this.newId), pasted)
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
      const { readPaste } = await loadReaders()
      const pasted = readPaste(lines.text, { newId: this.newId, list: isWhole ? undefined : row.list })
      const plain = form.toPlain()
      // The first pasted step is this one, rewritten.
      const [first, ...steps] =
        field === 'text' && lines.replaces && before.trim() ? pasted.steps : [null, ...pasted.steps]
      const rewritten = each => (first && each.id === row.id ? { ...each, typed: { text: first.text } } : each)
      const base = { ...plain, steps: plain.steps.map(rewritten) }
      this.show(form, insertRows(base, row.id, { ...pasted, steps }, form), pasted)
    })
  }

  show(form, changed, pasted) {
    const before = form.toPlain()
    form.replace(changed)
    const after = JSON.stringify(form.toPlain())
    const undo = async () => {
      const draft = [...this.drafts.opened.values()].find(open => open.form === form)
      if (!draft) return
      // The save sheet would otherwise go on showing the paste.
      draft.review(null)
      const isUntouched = JSON.stringify(form.toPlain()) === after
      if (isUntouched || (await this.ui.ask(UNDO_MORE))) form.replace(before)
    }
    this.report(pasted, { label: 'Undo', onPress: undo })
  }

  report(pasted, action) {
    const counts = countsOf(pasted)
    const text = counts ? `Read ${counts}. Check them, then save.` : 'No ingredients or steps were found in that text.'
    this.ui.toast(text, { action })
  }
}

const UNDO_MORE = {
  title: 'Undo the paste?',
  message: 'What you have changed since will be undone too.',
  choices: [{ value: true, label: 'Undo both', variant: 'danger' }],
}
