import { makeAutoObservable, observableRef } from 'mobx'

import {
  attributeChanges,
  baseIdsAcross,
  basisProblem,
  chosenBaseIds,
  compareBy,
  compareDoughs,
  compareRevisions,
  countChanges,
  countInBase,
  explainBasis,
  explainFork,
  explainScale,
  findFork,
  listChanges,
  makeOutline,
  nameBase,
  notPartsOf,
  resetBase,
  revisionsBetween,
  takeBack,
  writeComparison,
} from '../../domain/compare'
import { safeFileName } from '../../domain/files'
import { amountChoices, batchBetween, revisionLabel, servingsAtBatch } from '../../domain/history'

const NO_EDITS = () => []
// With changes only, a long step keeps about this many characters on each side of an edit.
const CONTEXT = 80

function toggled(set, key) {
  const next = new Set(set)
  if (!next.delete(key)) next.add(key)
  return next
}

/** One pair of revisions on the Compare screen: what is unfolded, the change in view, and those picked to take back. */
export class OpenComparison {
  unfolded = new Set()
  showsBetween = false
  currentKey = null

  constructor({ compare, device, documents, drafts, shareSheet, stamp, ui }, document, pair) {
    this.document = document
    this.pair = pair
    this.written = compareRevisions(pair.left, pair.right)
    this.ancestor = findFork(document, pair)
    this.between = revisionsBetween(document, pair)
    const fixed = { document: false, pair: false, written: false, ancestor: false, between: false }
    makeAutoObservable(this, { ...fixed, unfolded: observableRef }, { autoBind: true })
    Object.assign(this, {
      compare,
      device,
      documents,
      drafts,
      shareSheet,
      stamp,
      ui,
      pairKey: `${document.id}/${pair.left.id}/${pair.right.id}`,
    })
  }

  /** Null unless the cook is picking changes to take back. */
  get picked() {
    return this.compare.picks.get(this.pairKey) ?? null
  }

  get isPicking() {
    return this.picked !== null
  }

  get chosenBasis() {
    const kind = this.compare.basisKindOf(this.document.id)
    return {
      kind,
      servingsIn: revision => servingsAtBatch(this.document, revision),
      baseIdsIn: content => chosenBaseIds(this.document, content),
      choices: amountChoices(this.document),
      notParts: notPartsOf(this.document),
      region: this.device.region,
      decimalMark: this.device.decimalMark,
    }
  }

  get baseIds() {
    return baseIdsAcross(this.document, [this.pair.left, this.pair.right])
  }

  get batch() {
    return batchBetween(this.document, this.pair.left, this.pair.right)
  }

  get problem() {
    return basisProblem(this.chosenBasis, this.pair)
  }

  // What is taken back is the written amount, so that is what picking shows.
  get basis() {
    return this.isPicking || this.problem ? { kind: 'written' } : this.chosenBasis
  }

  get comparison() {
    return compareBy(this.basis, this.written, this.pair.left, this.pair.right)
  }

  get changes() {
    return listChanges(this.comparison)
  }

  get count() {
    return countChanges(this.document, this.pair, this.changes.length)
  }

  // While picking, each row shows what would be undone in the right-hand revision, whichever side made the change.
  get editsOf() {
    return this.ancestor && !this.isPicking
      ? attributeChanges(this.document, this.ancestor, this.pair, this.basis)
      : NO_EDITS
  }

  get wording() {
    const baseName =
      this.basis.kind === 'base' ? nameBase([this.pair.left, this.pair.right], this.basis.baseIdsIn) : null
    return { ...this.device, baseName }
  }

  get display() {
    return this.compare.changesOnly ? { ...this.wording, context: CONTEXT } : this.wording
  }

  get notes() {
    if (this.isPicking) return []
    return [
      this.ancestor && explainFork(this.ancestor, this.pair),
      explainScale(this.written, this.batch, this.wording.decimalMark),
      this.problem ?? explainBasis(this.basis, this.written),
      ...(this.basis.kind === 'base' ? compareDoughs(this.document, this.pair, this.device) : []),
    ].filter(Boolean)
  }

  get items() {
    const between = this.showsBetween && !this.isPicking ? this.between : []
    return [
      ...between.map(revision => ({ type: 'revision', key: revision.id, revision })),
      ...makeOutline(this.comparison, { changesOnly: this.compare.changesOnly, unfolded: this.unfolded }),
    ]
  }

  /** The current change's number, from 1; 0 before any has been stepped to. */
  get position() {
    return this.changes.findIndex(({ key }) => key === this.currentKey) + 1
  }

  setBasisKind(kind) {
    this.compare.setBasisKind(this.document.id, kind)
  }

  toggleBase(id) {
    const choice = { id, counts: !this.baseIds.includes(id) }
    return this.saveBase(stored => countInBase(stored, [this.pair.left, this.pair.right], choice, this.stamp()))
  }

  resetBase() {
    return this.saveBase(stored => resetBase(stored, this.stamp()))
  }

  saveBase(change) {
    return this.ui.attempt('The base couldn’t be saved.', () => this.documents.update(this.document.id, change))
  }

  toggleBetween() {
    this.showsBetween = !this.showsBetween
  }

  unfold(key) {
    this.unfolded = toggled(this.unfolded, key)
  }

  setChangesOnly(changesOnly) {
    this.unfolded = new Set()
    this.compare.setChangesOnly(changesOnly)
  }

  /**
   * Makes the next (1) or previous (-1) change current, going round at the ends, and returns its place in `items`.
   * Given the places in sight, it starts from those if the cook has scrolled away from the current change.
   */
  step(direction, inSight) {
    const keys = new Set(this.changes.map(({ key }) => key))
    const places = this.items.flatMap(({ key }, place) => (keys.has(key) ? place : []))
    let from = this.items.findIndex(({ key }) => key === this.currentKey)
    if (from < 0 || (inSight && (from < inSight.startIndex || from > inSight.endIndex))) {
      from = (inSight?.startIndex ?? 0) - (direction > 0 ? 1 : 0)
    }
    const place =
      direction > 0 ? (places.find(at => at > from) ?? places[0]) : (places.findLast(at => at < from) ?? places.at(-1))
    this.currentKey = this.items[place].key
    return place
  }

  startPicking() {
    this.compare.setPicks(this.pairKey, new Set())
  }

  stopPicking() {
    this.compare.setPicks(this.pairKey, null)
  }

  togglePicked(key) {
    this.compare.setPicks(this.pairKey, toggled(this.picked, key))
  }

  get hasPickedAll() {
    return this.picked?.size === this.changes.length
  }

  toggleAllPicked() {
    this.compare.setPicks(this.pairKey, new Set(this.hasPickedAll ? [] : this.changes.map(({ key }) => key)))
  }

  async takeBackPicked() {
    const content = takeBack(this.written, this.picked)
    const request = { recipeId: this.document.id, parentRevisionId: this.pair.right.id, content }
    if (await this.drafts.open(request)) this.stopPicking()
  }

  async share() {
    const { left, right } = this.pair
    const name = safeFileName(right.title, 'txt', `${revisionLabel(left)}-${revisionLabel(right)}`)
    await this.ui.attempt('The comparison couldn’t be shared.', () =>
      this.shareSheet.shareText(writeComparison(this, this.wording), name),
    )
  }
}
