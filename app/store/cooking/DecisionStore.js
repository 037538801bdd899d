import { formatFactor } from '../../domain/amounts'
import { decideChanges, findSession, isUndecided, offerChanges, withKept } from '../../domain/cooking'
import { cookedScale, formatScore, linkedRevisionId, tallyForTry } from '../../domain/history'

/** Asks, once a dish has been tasted, which of the changes made to it go into the recipe. */
export class DecisionStore {
  constructor({ device, documents, navigator, stamp, ui }) {
    Object.assign(this, { device, documents, navigator, stamp, ui })
  }

  /** Resolves to the changes to keep, which may be none, or to null if the cook won't say. */
  ask(document, { session, cooked, current, line, changes }, cancelLabel) {
    const { decimalMark } = this.device
    const [tried, recipe] = [cooked, current].map(({ id }) => tallyForTry(document, id).average)
    const [isOne, scale] = [changes.length === 1, cookedScale(session)]
    const message = [
      ...(isOne ? [changes[0].sentence, changes[0].detail] : []),
      scale !== 1 && `You made ${formatFactor(scale, decimalMark)}; amounts here are for the recipe’s own batch.`,
      tried &&
        recipe &&
        `It got ${formatScore(tried, decimalMark)} of 5, and the recipe has ${formatScore(recipe, decimalMark)}.`,
    ]
    const variant = tried && recipe && tried < recipe ? 'secondary' : 'primary'
    const into = line.name ? `“${line.name}”` : 'the recipe'
    return this.ui.ask({
      title: isOne ? 'Keep that change?' : 'Keep these changes?',
      message: message.filter(Boolean).join('\n'),
      picks: isOne ? [] : changes.map(change => ({ value: change, label: change.sentence, detail: change.detail })),
      choices: [
        { value: changes, label: `Keep ${isOne ? 'it' : 'those ticked'} in ${into}`, variant, takesPicks: !isOne },
        { value: [], label: 'No, just that once' },
      ],
      cancelLabel,
    })
  }

  /** Asks, and saves the answer. Resolves to the saved recipe if it has changed. */
  async decide(document, offer) {
    const kept = await this.ask(document, offer, 'Decide later')
    const saved = kept && (await this.save(document, offer, kept))
    if (!saved || !kept.length) return undefined
    this.ui.toast('The recipe is changed. The earlier one stays in its history.')
    return saved
  }

  async save(document, offer, kept) {
    let saved
    await this.ui.attempt('That couldn’t be saved.', async () => {
      const decide = stored => decideChanges(stored, offer, kept, this.stamp(), this.device)
      saved = await this.documents.update(document.id, decide)
    })
    return saved
  }

  /** As `decide`, on a screen that shows one revision, which then moves on to the new one. */
  async decideOn(screen, document, offer) {
    const saved = await this.decide(document, offer)
    if (!saved || !this.navigator.isShowing(screen, { recipeId: document.id })) return
    const revisionId = linkedRevisionId(saved, saved.revisions.at(-1).id)
    this.navigator.navigate(screen, { recipeId: document.id, revisionId })
  }

  /** Asks about a cook that has just been rated, unless that is settled. */
  async followRating({ recipeId, id }) {
    const document = this.documents.get(recipeId)
    const session = document && findSession(document, id)
    const offer = session && isUndecided(document, session) && offerChanges(document, session, this.device)
    if (offer) await this.decide(document, offer)
  }

  /** What the Editor starts with when a cook's notes are applied: `{ content }`, `{}` for the recipe itself, or null. */
  async chooseStart(document, session) {
    const offer = offerChanges(document, session, this.device)
    if (!offer) return {}
    const kept = await this.ask(document, offer, 'Cancel')
    if (kept?.length) return { content: withKept(offer, kept) }
    if (kept && isUndecided(document, session)) await this.save(document, offer, kept)
    return kept && {}
  }
}
