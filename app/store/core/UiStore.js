import { makeAutoObservable, observableRef } from 'mobx'

/** Toasts, questions and the stack of open sheets. */
export class UiStore {
  message = null
  /** Earlier messages whose action is the only way back, oldest first. A later message doesn't replace them. */
  lasting = []
  questions = []
  sheetIds = []
  asked = 0
  /** What was typed in sheets that closed unsaved, for `useTyping`. */
  typing = new Map()
  said = 0

  constructor() {
    makeAutoObservable(
      this,
      {
        message: observableRef,
        lasting: observableRef,
        questions: observableRef,
        sheetIds: observableRef,
        typing: false,
      },
      { autoBind: true },
    )
  }

  toast(text, { action } = {}) {
    this.say({ text, action })
  }

  /** Says what was deleted, with its Undo. `bringBack` may throw, and is then offered again. */
  offerUndo(text, whatFailed, bringBack) {
    const action = label => ({
      label,
      lasts: true,
      onPress: () => this.attempt(whatFailed, bringBack, { about: bringBack, action: action('Try again') }),
    })
    this.toast(text, { action: action('Undo') })
  }

  say(message) {
    if (this.message?.action?.lasts) this.lasting = [...this.lasting, this.message]
    this.message = { ...message, key: this.said++ }
  }

  get messages() {
    return this.message ? [...this.lasting, this.message] : this.lasting
  }

  /** `whatFailed` is a sentence; the error's own message follows it as the cause. */
  fail(whatFailed, error, { about, action } = {}) {
    this.say({
      text: [whatFailed, error?.message].filter(Boolean).join('\n'),
      about,
      action,
      whatFailed,
      failed: true,
    })
  }

  /**
   * Resolves to whether `work` succeeded. A failure is shown until the same thing succeeds, or it is dismissed.
   * `options.about` says which thing, where several can fail in the same words.
   */
  async attempt(whatFailed, work, options) {
    const before = this.message
    try {
      await work()
    } catch (error) {
      this.fail(whatFailed, error, options)
      return false
    }
    // A failure reported meanwhile is another attempt's.
    if (this.message === before && before?.whatFailed === whatFailed) this.withdraw(options?.about)
    return true
  }

  /** Takes down a failure that is `about` something which has been settled another way. */
  withdraw(about) {
    if (this.message?.failed && this.message.about === about) this.dismissMessage()
  }

  dismissMessage(message = this.message) {
    this.lasting = this.lasting.filter(other => other !== message)
    if (message === this.message) this.message = null
  }

  /**
   * Resolves to the chosen value, or to null when cancelled. With no choices it only informs. `quotes` are notes to
   * choose between, as `{ label, rating, notes }`. `merge` is a merge to look through first, as `{ local, result }`.
   * `picks` are things to tick, as `{ value, label, detail }`; a choice that `takesPicks` resolves to the ticked values.
   */
  ask({
    title,
    message,
    quotes = [],
    picks = [],
    merge,
    choices = [],
    cancelLabel = choices.length ? 'Cancel' : 'OK',
  }) {
    // A double tap asks twice.
    if (this.questions.some(open => open.title === title && open.message === message)) return Promise.resolve(null)
    return new Promise(resolve => {
      this.questions = [
        ...this.questions,
        { key: this.asked++, title, message, quotes, picks, merge, choices, cancelLabel, resolve },
      ]
    })
  }

  get question() {
    return this.questions[0]
  }

  answer(question, value) {
    this.questions = this.questions.filter(open => open !== question)
    question.resolve(value)
  }

  /** Returns the function that takes the sheet off the stack again. */
  stackSheet(id) {
    this.sheetIds = [...this.sheetIds, id]
    return () => this.unstackSheet(id)
  }

  unstackSheet(id) {
    this.sheetIds = this.sheetIds.filter(open => open !== id)
  }

  get hasSheet() {
    return this.sheetIds.length > 0
  }

  isSheetCovered(id) {
    return this.sheetIds.includes(id) && this.sheetIds.at(-1) !== id
  }
}
