import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { keepUsed, readCookDay, takeReply } from '../../domain/cooking'
import { findRevision, testerOf } from '../../domain/history'
import { blankFields, rowHeading, underHeading } from '../../domain/recipe'
import { calendarDay, capitalized } from '../../domain/words'
import { loadReaders } from '../../services/readers'

const UNREAD = 'That reply couldn’t be read.'
const MOST_CHOICES = 6
const AGAIN = {
  title: 'You have this reply already',
  message: 'Logged again, it would count twice.',
  choices: [{ value: true, label: 'They cooked it again' }],
}

/** A tester's message on its way to being a session of theirs. The recipe is untouched until `save`. */
export class ReplyStore {
  /** What was read, with the cook's corrections: that of `readReply`, and `{ recipeId, text, revisionId, scale, doubts }`. */
  reply = null
  isSaving = false

  constructor({ changes, decisions, device, documents, navigator, stamp, ui }) {
    makeAutoObservable(this, { reply: observableRef }, { autoBind: true })
    Object.assign(this, { changes, decisions, device, documents, navigator, stamp, ui })
  }

  of(document) {
    return this.reply?.recipeId === document.id ? this.reply : null
  }

  /** Stands in for the session until there is one, so that their changes are corrected just as your own are. */
  get session() {
    const { recipeId, revisionId, scale } = this.reply ?? {}
    return { id: 'reply', recipeId, revisionId, scale, state: 'noted', checkedIngredientIds: [], checkedStepIds: [] }
  }

  show(reply) {
    this.reply = reply
  }

  edit(fields) {
    this.show({ ...this.reply, ...fields })
  }

  /** Resolves to whether the text could be read. */
  read(recipeId, text) {
    return this.ui.attempt(UNREAD, async () => {
      const [readers, document] = await Promise.all([loadReaders(), this.documents.open(recipeId)])
      const { now } = this.stamp()
      const { sheet, ...read } = readers.readReply(document, text, { now, locale: this.device.locale })
      this.readers = readers
      this.showAgainst(
        document,
        { ...read, recipeId, text, day: read.day ?? calendarDay(now), scale: 1, doubts: [] },
        sheet,
      )
    })
  }

  showAgainst(document, reply, sheet) {
    if (!sheet) return this.show(reply)
    const { changes, ...read } = this.readers.readTheirChanges(document, reply.text, sheet, this.stamp().newId)
    this.show({ ...reply, ...read, revisionId: sheet.revisionId })
    this.changes.take(this.session, { changes })
  }

  chooseRevision(document, revisionId) {
    return this.ui.attempt(UNREAD, () =>
      this.showAgainst(document, this.reply, this.readers.sheetOf(document, revisionId)),
    )
  }

  async changeBatch(revision, scale) {
    const { changes, session } = this
    const isKept = await changes.askWhetherKept(session, scale, [revision, changes.of(session)])
    if (isKept)
      changes.take(session, { changes: keepUsed(revision, changes.of(session), scale, changes.showingOf(session)) })
    if (isKept !== null) this.edit({ scale })
  }

  settle(doubt) {
    this.edit({ doubts: this.reply.doubts.filter(other => other !== doubt) })
  }

  /** Puts a change that fits no row, such as another tin, into their try in their own words. */
  addAsStep(document, doubt) {
    const revision = findRevision(document, this.reply.revisionId)
    const blank = { id: this.stamp().newId(), ...blankFields('steps') }
    const row = underHeading('steps', blank, rowHeading('steps', revision.steps.at(-1) ?? blank))
    const problem = this.changes.type(revision, this.session, 'steps', row, { text: capitalized(doubt) })
    if (problem) this.ui.fail(problem.message)
    else this.settle(doubt)
  }

  readDay() {
    const { now } = this.stamp()
    return readCookDay(this.reply.day, now, now)
  }

  /** What must be answered before it can be saved, by field. */
  get problems() {
    if (!this.reply) return {}
    const { tester, revisionId, doubts } = this.reply
    return {
      tester: tester.trim() ? undefined : 'Say who cooked it.',
      revisionId: revisionId ? undefined : 'Choose the revision that they had.',
      doubts: doubts.length ? 'Answer the question about what they changed.' : undefined,
      day: this.readDay().problem,
    }
  }

  discard() {
    this.changes.forget(this.session)
    this.show(null)
  }

  /** Stores their session, and asks about their changes as it would about yours. */
  async save() {
    if (this.isSaving || !this.reply) return
    const { recipeId, revisionId, scale, tester, rating, notes } = this.reply
    const facts = {
      revisionId,
      scale,
      tester,
      rating,
      notes,
      date: this.readDay().date,
      changes: this.changes.of(this.session),
    }
    let saved
    this.isSaving = true
    await this.ui.attempt('The reply isn’t saved yet.', async () => {
      const problem = Object.values(this.problems).find(Boolean)
      if (problem) throw new Error(problem)
      const { sessions } = await this.documents.open(recipeId)
      const isThere = sessions.some(
        one => testerOf(one) === tester.trim() && one.notes === notes && one.rating === rating,
      )
      if (isThere && !(await this.ui.ask(AGAIN))) return
      saved = await this.documents.update(recipeId, stored => takeReply(stored, facts, this.stamp(), this.device))
    })
    runInAction(() => (this.isSaving = false))
    if (!saved) return
    if (this.navigator.isShowing('Reply', { recipeId })) this.navigator.popTo('Notes', { recipeId })
    this.discard()
    await this.decisions.followRating(saved.sessions.at(-1))
  }

  /** For a reply that was pasted as a recipe. `recipes` are those that it may be about. Resolves to whether it opened. */
  async openPasted(recipes, text) {
    const choices = recipes.slice(0, MOST_CHOICES).map(({ id, title }) => ({ value: id, label: title }))
    const recipeId =
      choices.length > 1 ? await this.ui.ask({ title: 'Which recipe is it about?', choices }) : recipes[0].id
    if (!recipeId || !(await this.read(recipeId, text))) return false
    this.navigator.popTo('Reply', { recipeId })
    return true
  }
}
