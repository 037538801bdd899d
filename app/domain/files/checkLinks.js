import { ancestorIds, findRevision, listParentIds, sessionsWithDeleted } from '../history/index.js'
import { Refusal } from './Refusal.js'

function refuseRepeats(values, describe) {
  if (values.length < 2 || new Set(values).size === values.length) return
  const firstAt = new Map()
  values.forEach((value, index) => {
    if (firstAt.has(value)) throw new Refusal(describe(firstAt.get(value), index))
    firstAt.set(value, index)
  })
}

const idsOf = items => items.map(item => item.id)

/** Refuses an id that stands twice among one revision's rows or one cook's ticks. */
export function checkRows({ revisions, sessions }) {
  for (const revision of revisions) {
    for (const list of ['ingredients', 'steps']) {
      const describe = (a, b) => `In revision ${revision.number}, ${list} ${a + 1} and ${b + 1} have the same id.`
      refuseRepeats(idsOf(revision[list]), describe)
    }
  }
  sessions.forEach(({ checkedIngredientIds, checkedStepIds }, index) => {
    refuseRepeats(checkedIngredientIds, () => `Session ${index + 1} ticks an ingredient twice.`)
    refuseRepeats(checkedStepIds, () => `Session ${index + 1} ticks a step twice.`)
  })
}

// Numbers rising from parent to child rule out a circle, and let every reader walk a history in list order.
function checkOrder(document, revision) {
  for (const parentId of listParentIds(revision)) {
    const parent = findRevision(document, parentId)
    if (parent.number < revision.number) continue
    throw new Refusal(
      ancestorIds(document, parentId).has(revision.id)
        ? `Revision ${revision.number} has circular parents: it descends from itself.`
        : `Revision ${revision.number} is numbered below its parent, revision ${parent.number}.`,
    )
  }
}

/** Refuses a document whose revisions and cooks don't form one sound history. */
export function checkLinks(document) {
  const { revisions } = document
  const sessions = sessionsWithDeleted(document)
  const numbers = revisions.map(revision => revision.number)
  const expectRevision = (id, reason) => {
    if (id && !findRevision(document, id)) throw new Refusal(`${reason} isn't in the file.`)
  }
  if (!revisions.length) throw new Refusal('The recipe has no revisions.')
  refuseRepeats(idsOf(revisions), (a, b) => `Revisions ${numbers[a]} and ${numbers[b]} have the same id.`)
  refuseRepeats(numbers, a => `Two revisions are numbered ${numbers[a]}.`)
  refuseRepeats(idsOf(sessions), (a, b) => `Sessions ${a + 1} and ${b + 1} have the same id.`)
  expectRevision(document.currentRevisionId, 'The current revision')
  for (const { number, parentRevisionId, mergedRevisionId, restoredFromId } of revisions) {
    expectRevision(parentRevisionId, `The parent of revision ${number}`)
    expectRevision(mergedRevisionId, `The second parent of revision ${number}`)
    expectRevision(restoredFromId, `The revision that revision ${number} restores`)
  }
  sessions.forEach(({ revisionId, markVersions = [] }, index) => {
    const corrected = markVersions.flatMap(({ kind, value }) => (kind === 'revision' ? value : []))
    for (const id of [revisionId, ...corrected]) expectRevision(id, `The revision of session ${index + 1}`)
  })
  for (const revision of revisions) checkOrder(document, revision)
}
