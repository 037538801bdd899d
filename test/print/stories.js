import { compareRevisions } from '../../app/domain/compare/index.js'
import { attributeChanges, explainFork, forkOf } from '../../app/domain/describe/index.js'

/** Two revisions as Compare holds them, with amounts as written. */
export function viewOf(document, left = document.revisions[0], right = document.revisions.at(-1)) {
  const pair = { left, right }
  const ancestor = forkOf(document, pair)
  return {
    document,
    pair,
    comparison: compareRevisions(left, right),
    editsOf: ancestor ? attributeChanges(document, ancestor, pair, { kind: 'written' }) : () => [],
    notes: ancestor ? [explainFork(ancestor, pair)] : [],
  }
}
