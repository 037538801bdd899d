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
const BOTH = { value: 'both', label: 'Keep both' }
const FOR_THE_REST = [
  { value: 'allYours', keep: 'yours', label: 'Keep mine in all the rest too' },
  { value: 'allTheirs', keep: 'theirs', label: 'Take the file’s in all the rest too' },
]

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

  /**
   * Shows each of a merge's `losses` beside what would replace it. Resolves to the answers, or null to stop.
   * An import of many recipes passes the same `run` each time, in which an answer for all the rest is remembered.
   */
  async askAboutLosses(local, losses, run = { isSingle: true }) {
    const answers = []
    for (const [at, loss] of losses.entries()) {
      // Taking the file's notes in all the rest doesn't go as far as deleting yours.
      const standing = loss.theirs || run.keep === 'yours' ? run.keep : undefined
      const place = { position: at + 1, count: losses.length, isSingle: run.isSingle }
      const choice = standing ?? (await this.ui.ask(questionAbout(local, loss, place, this.device.locale)))
      if (!choice) return null
      const forAll = FOR_THE_REST.find(({ value }) => value === choice)
      if (forAll) run.keep = forAll.keep
      answers.push({ loss, keep: forAll?.keep ?? choice })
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
            message: `This recipe has ${alike.length} sessions ${who}.`,
            choices: [
              { value: [session.id], label: 'Only this one' },
              { value: alike, label: `All ${alike.length}` },
            ],
          })
    if (ids) await this.claim(document.id, ids)
  }

  /** Follows the author name, which may have been set, changed or cleared since the recipe arrived. */
  async claimNamed(document) {
    const named = stored => claimByName(stored, this.stamp().authorLabel)
    if (named(document) === document) return
    await this.ui.attempt('Your sessions couldn’t be marked as yours.', () => this.documents.update(document.id, named))
  }

  /** The same for every cooked recipe, once a new name is whole: half of "Benjamin" is someone else's. */
  async claimAllNamed() {
    for (const { id } of this.library.summaries.filter(({ lastCookedAt }) => lastCookedAt)) {
      const document = await this.recipes.load(id).catch(() => null)
      if (document) await this.claimNamed(document)
    }
  }
}

function questionAbout(
  local,
  { sessionId, tastingId, yours, theirs, isAnswered },
  { position, count, isSingle },
  locale,
) {
  const session = findSession(local, sessionId)
  const cook = `${isSingle ? '' : `“${local.title}”, `}${revisionLabel(findRevision(local, session.revisionId))}, cooked ${formatDate(cookedAt(session), locale)}`
  const what = `The file would ${theirs ? 'replace' : 'remove'} your ${tastingId ? 'tasting' : 'notes'}`
  const both = isAnswered
    ? 'The file’s were chosen on another device. Keeping both adds yours as another tasting.'
    : 'Keeping both adds the file’s as another tasting.'
  return {
    title: count > 1 ? `${what} (${position} of ${count})` : what,
    message: theirs ? `${cook}. ${both}` : `${cook}.`,
    quotes: [
      { ...yours, label: 'Yours' },
      { ...(theirs ?? { notes: 'Deleted' }), label: 'In the file' },
    ],
    choices: [
      !isAnswered && KEEP,
      theirs && (isAnswered ? { ...BOTH, variant: 'primary' } : BOTH),
      { value: 'theirs', label: theirs ? 'Take the file’s' : 'Delete mine' },
      ...(position < count || !isSingle
        ? FOR_THE_REST.filter(({ keep }) => (keep === 'yours' ? !isAnswered : theirs))
        : []),
    ].filter(Boolean),
    cancelLabel: isSingle ? 'Don’t merge' : 'Stop importing',
  }
}
