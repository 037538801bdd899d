import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import {
  abandonCook,
  applyChanges,
  findOpenSession,
  finishCook,
  finishVersions,
  hasTick,
  listJottings,
  listReadings,
  recordCooked,
  recordTicks,
  reminderTime,
  startCook,
  stepInHand,
  tickedIds,
} from '../../domain/cooking'
import { cookedScale, findRevision, linkedRevisionId, revisionInWords } from '../../domain/history'
import { photosOf } from '../../domain/photos'
import { formatDateTime, sayList } from '../../domain/words'
import { cookKey } from '../core/storedKeys'

export const NOTIFICATIONS_OFF = 'Notifications are off, so the Library shows a badge until you add notes.'

const tickKey = (session, section, rowId) => `${cookKey(session)}/${section}/${rowId}`

/**
 * Cook Mode. Ticks are stored apart from the recipe, and join it only at Finish or Share. They are read again on
 * resuming and finishing, since another tab may have added some.
 */
export class CookStore {
  // The cook that the screen shows while it is still being written down.
  opening = null
  // The cook being finished or abandoned, which the screen goes on showing until it has left.
  closing = null

  constructor({
    batches,
    changes,
    device,
    documents,
    haptics,
    navigator,
    reminders,
    stamp,
    steps,
    stored,
    timers,
    ui,
    versions,
  }) {
    makeAutoObservable(this, { opening: observableRef, closing: observableRef }, { autoBind: true })
    Object.assign(this, {
      batches,
      changes,
      device,
      documents,
      haptics,
      navigator,
      reminders,
      stamp,
      steps,
      timers,
      ui,
      versions,
    })
    this.ticks = stored.ticks
  }

  /** The session that Cook Mode shows for this recipe. */
  sessionOf(document) {
    const stored = findOpenSession(document)
    const passing = this.closing ?? this.opening
    return passing?.recipeId === document.id && passing.id !== stored?.id ? passing : stored
  }

  /** `section` is "ingredients" or "steps". A cook that came in a file starts from the ticks in it. */
  isTicked(session, section, rowId) {
    return this.ticks.get(tickKey(session, section, rowId)) ?? hasTick(session, section, rowId)
  }

  ticksOf(revision, session) {
    return tickedIds(revision, (section, rowId) => this.isTicked(session, section, rowId))
  }

  /** The step that the cook is at, in either view. `cooked` is the revision with the cook's changes. */
  stepInHand(cooked, session) {
    return stepInHand(cooked.steps, this.steps.placeOf(session), id => this.isTicked(session, 'steps', id))
  }

  /** Where the checklist opens: at the step in hand, or before any step at the last ingredient ticked, or nowhere. */
  rowToResume(revision, session) {
    if (session.state !== 'cooking') return undefined
    const cooked = applyChanges(revision, this.changes.of(session))
    const { checkedIngredientIds, checkedStepIds } = this.ticksOf(cooked, session)
    if (checkedStepIds.length || this.steps.placeOf(session)) return this.stepInHand(cooked, session)
    return cooked.ingredients.find(({ id }) => id === checkedIngredientIds.at(-1))
  }

  /** Ticks a step, unless it is ticked, and turns to another. */
  moveOn(session, stepId, nextId) {
    if (!this.isTicked(session, 'steps', stepId)) this.toggle(session, 'steps', stepId)
    this.steps.turnTo(session, nextId)
  }

  /** The document with the open cook's ticks and batch, as Share sends it. Its changes stay here until Finish. */
  withOpenTicks(document) {
    const session = findOpenSession(document)
    return session ? this.withProgress(document, session, findRevision(document, session.revisionId)) : document
  }

  withProgress(document, session, content) {
    const ticked = recordTicks(document, session.id, this.ticksOf(content, session))
    const scale = this.changes.scaleOf(session)
    return scale === cookedScale(session) ? ticked : recordCooked(ticked, session.id, { scale })
  }

  toggle(session, section, rowId) {
    this.haptics.tick()
    const [key, isTicked] = [tickKey(session, section, rowId), !this.isTicked(session, section, rowId)]
    this.ui.attempt('That tick couldn’t be saved.', () => this.ticks.set(key, isTicked), { about: key })
    if (section === 'steps') this.steps.noteTick(session, rowId, isTicked)
  }

  /** Ticks a row that versions share, given as `[version, rowId]`, or unticks it if all have it ticked. */
  toggleAll(section, places) {
    const open = places.filter(([version, rowId]) => !this.isTicked(version, section, rowId))
    for (const [version, rowId] of open.length ? open : places) this.toggle(version, section, rowId)
  }

  /** With `isSideBySide`, it goes on to choosing the versions. */
  begin(recipeId, revisionId, { isSideBySide } = {}) {
    return this.ui.attempt('Cooking couldn’t be started.', async () => {
      const document = await this.documents.open(recipeId)
      if (this.opening?.recipeId === recipeId) return this.navigator.navigate('Cook', { recipeId })
      const choice = findOpenSession(document) ? await this.askToResume(document, revisionId, isSideBySide) : 'start'
      if (choice === 'resume' || choice === 'beside') await this.resume(recipeId)
      if (choice === 'start') await this.startAfresh(document, revisionId)
      if (choice !== 'beside' && !(choice === 'start' && isSideBySide)) return
      await this.versions.add(findOpenSession(this.documents.get(recipeId)), revisionId)
      if (this.navigator.isShowing('Cook', { recipeId })) this.navigator.navigate('Versions', { recipeId })
    })
  }

  /** Goes back to the cook that is under way, with no question. */
  resume(recipeId) {
    return this.ui.attempt('Cooking couldn’t be resumed.', async () => {
      await this.reload()
      this.navigator.navigate('Cook', { recipeId })
    })
  }

  reload() {
    return Promise.all([this.ticks.load(), this.changes.reload(), this.steps.reload(), this.versions.reload()])
  }

  /** Cook Mode opens at once, and is left again if the cook can't be written down. */
  async startAfresh(document, revisionId) {
    const { id: recipeId } = document
    const stamp = this.stamp()
    const sessionId = stamp.newId()
    const batch = { scale: this.batches.scaleOf(recipeId) }
    const start = from => startCook(from, revisionId, { ...stamp, newId: () => sessionId }, batch)
    this.opening = findOpenSession(start(document))
    this.navigator.navigate('Cook', { recipeId })
    try {
      await this.documents.update(recipeId, start)
    } catch (error) {
      if (this.navigator.isShowing('Cook', { recipeId }))
        this.navigator.popTo('Recipe', { recipeId, revisionId: linkedRevisionId(document, revisionId) })
      throw error
    } finally {
      if (this.opening?.id === sessionId) runInAction(() => (this.opening = null))
    }
    const earlier = findOpenSession(document)
    if (!earlier) return
    const { changes, steps, ticks, timers } = this
    await Promise.all([
      ticks.clear(cookKey(earlier)),
      changes.forget(earlier),
      steps.forget(earlier),
      timers.stopAll(earlier),
      this.versions.forget(earlier),
    ])
  }

  askToResume(document, revisionId, isSideBySide) {
    const { startedAt, revisionId: openId } = findOpenSession(document)
    const [open, asked] = [openId, revisionId].map(id => revisionInWords(findRevision(document, id)))
    const started = formatDateTime(startedAt, this.device.locale)
    const isSame = openId === revisionId
    const beside = { value: 'beside', label: `Cook ${isSame ? 'another version' : asked} beside it` }
    return this.ui.ask({
      title: 'Resume cooking?',
      message: `You started cooking ${isSame ? 'this' : open} on ${started}. Starting over throws those ${this.atStake(document)} away.${this.timersAtStake(document)}`,
      choices: [
        { value: 'resume', label: 'Resume', variant: 'primary' },
        ...(isSideBySide || !isSame ? [beside] : []),
        { value: 'start', label: isSame ? 'Start over' : `Start over with ${asked}` },
      ],
    })
  }

  atStake(document) {
    const session = this.sessionOf(document)
    const made = session && {
      versions: this.versions.of(session),
      changes: this.changes.of(session),
      jottings: listJottings(session),
      readings: listReadings(session),
      photos: photosOf(session),
    }
    const names = Object.keys(made ?? {}).filter(name => made[name].length)
    return sayList(['ticks', ...names])
  }

  timersAtStake(document) {
    const session = this.sessionOf(document)
    return session ? this.timers.sayStopping(this.timers.of(session)) : ''
  }

  async abandon(document) {
    const confirmed = await this.ui.ask({
      title: 'Abandon cooking?',
      message: `Your ${this.atStake(document)} will be thrown away, and it won’t count as cooked.${this.timersAtStake(document)}`,
      choices: [{ value: true, label: 'Abandon it', variant: 'danger' }],
      cancelLabel: 'Keep cooking',
    })
    if (!confirmed) return
    await this.close(document, 'Cooking couldn’t be abandoned.', async session => {
      await this.documents.update(document.id, stored => abandonCook(stored, session.id))
      await this.timers.stopAll(session)
      return linkedRevisionId(document, session.revisionId)
    })
  }

  /**
   * Resolves to the finished session, or to nothing if it couldn't be saved. Any changes become a one-off try.
   * It is all one write, so an interrupted Finish leaves the cook under way, whole.
   */
  finish(document, delay) {
    const { changes, device, documents, reminders, ui } = this
    return this.close(document, 'The session couldn’t be saved.', async session => {
      const notify = delay !== 'none' && (await reminders.askPermission())
      await this.reload()
      const stamp = this.stamp()
      const reminderAt = reminderTime(delay, stamp.now)
      const cooked = applyChanges(findRevision(document, session.revisionId), changes.of(session))
      const versions = this.versions.of(session).map(version => this.asCooked(document, version))
      const saved = await documents.update(document.id, stored => {
        if (versions.length) return finishVersions(stored, session.id, versions, { reminderAt, notify }, stamp, device)
        const kept = changes.recordedIn(this.withProgress(stored, session, cooked), session, stamp)
        return finishCook(kept, session.id, { reminderAt, notify }, stamp)
      })
      await this.timers.outlive(session)
      const alone = changes.of(session).length ? 'Saved, with what you changed.' : 'Saved.'
      const done = versions.length ? `Saved ${versions.length} versions.` : alone
      if (notify) ui.toast(`${done} Reminder set for ${formatDateTime(reminderAt, device.locale)}.`)
      else if (reminderAt && reminders.isAvailable) ui.toast(`${done} ${NOTIFICATIONS_OFF}`)
      else ui.toast(`${done} Add your notes any time.`)
      return linkedRevisionId(saved, session.revisionId)
    })
  }

  /** A version with its batch, changes and ticks. */
  asCooked(document, version) {
    const changes = this.changes.of(version)
    const ticks = this.ticksOf(applyChanges(findRevision(document, version.revisionId), changes), version)
    return { ...version, scale: this.changes.scaleOf(version), changes, ticks }
  }

  async finishWithNotes(document) {
    const open = this.sessionOf(document)
    const screen = open && this.versions.of(open).length ? 'Taste' : 'Notes'
    const session = await this.finish(document, 'none')
    if (!session) return
    this.ui.dismissMessage()
    this.navigator.navigate(screen, { recipeId: document.id, sessionId: session.id })
  }

  /** `save` resolves to the id that the Recipe screen is then to show. */
  async close(document, whatFailed, save) {
    const session = this.sessionOf(document)
    if (this.closing || !session) return
    this.closing = session
    const isClosed = await this.ui.attempt(whatFailed, async () => {
      const revisionId = await save(session)
      this.navigator.popTo('Recipe', { recipeId: document.id, revisionId })
      this.ticks.clear(document.id)
      this.changes.forget(session)
      this.steps.forget(session)
      this.versions.forget(session)
    })
    runInAction(() => (this.closing = null))
    return isClosed ? session : undefined
  }
}
