import { formHeading, questionsOf, sheetCode, TEST_FORM } from '../../cooking/index.js'
import { amountChoices, findRevision, listTastings, tallyForTry, titleAt } from '../../history/index.js'
import { oneLine, sayCount } from '../../words/index.js'
import { writeBatchText } from '../text/writeBatchText.js'

export const PLEASE = 'Please fill this in and send it back.'
export const SAID_SO_FAR = 'What others have said'

/** The recipe as a test sheet has it. */
export function writeSent(document, { revisionId, scale, units, region }) {
  const revision = findRevision(document, revisionId)
  const content = { ...revision, title: titleAt(document, revision), tags: [] }
  return writeBatchText(content, { scale, units, region, choices: amountChoices(document) })
}

const sayVerdict = ({ name, rating, notes }) =>
  `- ${[name, rating && sayCount(rating, 'star'), oneLine(notes)].filter(Boolean).join(' · ')}`

/** A test sheet as text for a message: the recipe, and a form to type into. */
export function writeTestSheet(document, sheet, { withVerdicts } = {}) {
  const verdicts = withVerdicts ? tallyForTry(document, sheet.revisionId).sessions.flatMap(listTastings) : []
  const heading = `${formHeading(findRevision(document, sheet.revisionId))} (ref ${sheetCode(document.id, sheet.id)})`
  const parts = [
    [writeSent(document, sheet).trimEnd()],
    ...(verdicts.length ? [[SAID_SO_FAR, ...verdicts.map(sayVerdict)]] : []),
    [heading, PLEASE],
    Object.values(TEST_FORM).map(label => `${label}: `),
    ...questionsOf(sheet).map(question => [question]),
  ]
  return `${parts.map(lines => lines.join('\n')).join('\n\n')}\n`
}
