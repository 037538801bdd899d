import { findSession, finishedSessions } from '../../domain/cooking'
import {
  acceptImport,
  acceptMerge,
  claim,
  claimByName,
  isYours,
  settleLosses,
  withTheirs,
  yourIdsIn,
} from '../../domain/files'
import { cookedAt, findRevision, revisionLabel } from '../../domain/history'
import { formatDate } from '../../domain/words'

const KEEP = { value: 'yours', label: 'Keep mine', variant: 'primary' }
const KEEP_REST = { value: 'rest', label: 'Keep mine in all the rest too' }
const BOTH = { value: 'both', label: 'Keep both' }

/** Whose cooks and tastings are whose, as files come and go. */
export class OwnershipStore {
  constructor({ device, documents, library, recipes, stamp, stored, ui }) {
    Object.assign(this, { device, documents, library, recipes, sent: stored.sentCooks, stamp, ui })
  }

  /** The ids known to be yours in a recipe that has left this device, or is still `held` here. */
  idsFor(recipeId, held) {
    return [...new Set([...(this.sent.get(recipeId) ?? []), ...(held ? yourIdsIn(held) : [])])]
  }

  /** Call it for a recipe that is being shared, so that your cooks are yours when the file comes back. */
  async noteSent(document) {
    const ids = this.idsFor(document.id, document)
    // Failing costs only a "This was me" later, which is no reason to stop a share.
    if (ids.length) await this.sent.set(document.id, ids).catch(() => {})
  }

  /** A file's recipe, ready to be added or copied. `held` is the stored recipe with its id, if there is one. */
  acceptImport(incoming, held) {
    return claim(acceptImport(incoming, this.stamp().authorLabel), this.idsFor(incoming.id, held))
  }

  /** The recipe to store for a merge's `result`, given the answers of `askAboutLosses`. */
  acceptMerge(result, answers) {
    const stamp = this.stamp()
    const merged = claim(acceptMerge(result, stamp.authorLabel), this.idsFor(result.document.id))
    return settleLosses(merged, result.losses, answers, stamp)
  }

  /** Shows each of a merge's `losses` beside what would replace it. Resolves to the answers, or null to stop. */
  async askAboutLosses(local, losses) {
    const answers = []
    for (const [at, loss] of losses.entries()) {
      const keep = await this.ui.ask(questionAbout(local, loss, [at + 1, losses.length], this.device.locale))
      if (!keep) return null
      if (keep === KEEP_REST.value) return [...answers, ...losses.slice(at).map(loss => ({ loss, keep: 'yours' }))]
      answers.push({ loss, keep })
    }
    return answers
  }

  /** "This was me", for cooks or tastings. */
  async claim(recipeId, ids) {
    const change = how =>
      this.ui.attempt('That couldn’t be saved.', () => this.documents.update(recipeId, stored => how(stored, ids)))
    if (await change(claim))
      this.ui.toast('Marked as yours.', { action: { label: 'Undo', onPress: () => change(withTheirs) } })
  }

  /** Offers to claim the other cooks under the same name too, as on a new phone. */
  async claimCook(document, session) {
    const isAlike = ({ id, authorLabel }) => authorLabel === session.authorLabel && !isYours(document, id)
    const alike = finishedSessions(document)
      .filter(isAlike)
      .map(({ id }) => id)
    const who = session.authorLabel ? `by ${session.authorLabel}` : 'with no name'
    const ids =
      alike.length < 2
        ? [session.id]
        : await this.ui.ask({
            title: 'Were the others you too?',
            message: `This recipe has ${alike.length} cooks ${who}.`,
            choices: [
              { value: [session.id], label: 'Only this one' },
              { value: alike, label: `All ${alike.length}` },
            ],
          })
    if (ids) await this.claim(document.id, ids)
  }

  /** For a name that was set after the recipe arrived. */
  async claimNamed(document) {
    const named = stored => claimByName(stored, this.stamp().authorLabel)
    if (named(document) === document) return
    await this.ui.attempt('Your cooks couldn’t be marked as yours.', () => this.documents.update(document.id, named))
  }

  /** The same for every cooked recipe, once a new name is whole: half of "Benjamin" is someone else's. */
  async claimAllNamed() {
    for (const { id } of this.library.summaries.filter(({ lastCookedAt }) => lastCookedAt)) {
      const document = await this.recipes.load(id).catch(() => null)
      if (document) await this.claimNamed(document)
    }
  }
}

function questionAbout(local, { sessionId, tastingId, yours, theirs }, [position, count], locale) {
  const session = findSession(local, sessionId)
  const cook = `${revisionLabel(findRevision(local, session.revisionId))}, cooked ${formatDate(cookedAt(session), locale)}`
  const what = `The file would ${theirs ? 'replace' : 'remove'} your ${tastingId ? 'tasting' : 'notes'}`
  return {
    title: count > 1 ? `${what} (${position} of ${count})` : what,
    message: theirs ? `${cook}. Keeping both adds the file’s as another tasting.` : `${cook}.`,
    quotes: [
      { ...yours, label: 'Yours' },
      { ...(theirs ?? { notes: 'Deleted' }), label: 'In the file' },
    ],
    choices: [
      KEEP,
      theirs && BOTH,
      { value: 'theirs', label: theirs ? 'Take the file’s' : 'Delete mine' },
      position < count && KEEP_REST,
    ].filter(Boolean),
    cancelLabel: 'Don’t merge',
  }
}
