import {
  currentRevision,
  findHomeLine,
  isFinished,
  listLines,
  listTastings,
  readMarks,
  revisionLabel,
} from '../history/index.js'
import { sayCount } from '../words/index.js'
import { readCollectedDocument } from './readDocument.js'
import { Refusal } from './Refusal.js'

/** What a recipe's file holds: "14 revisions, 9 cooks with their notes". */
export function describeFile(document) {
  const cooks = document.sessions.filter(isFinished)
  const variants = listLines(document).filter(({ kind }) => kind === 'variant')
  const ideas = readMarks(document, 'idea').size
  const hasNotes = cooks.some(cook => listTastings(cook).length)
  const notes = hasNotes ? ` with ${cooks.length === 1 ? 'its' : 'their'} notes` : ''
  return [
    sayCount(document.revisions.length, 'revision'),
    variants.length && sayCount(variants.length, 'variation'),
    cooks.length && sayCount(cooks.length, 'session') + notes,
    ideas && sayCount(ideas, 'idea'),
  ]
    .filter(Boolean)
    .join(', ')
}

/** Says which revision the file opens on, unless that is the one `shown`. */
export function explainOpening(document, shown) {
  const current = currentRevision(document)
  if (shown.id === current.id) return null
  const line = findHomeLine(document, shown.id)
  const [opens, wanted] = [current, shown].map(revisionLabel)
  return line.kind === 'variant'
    ? `The file opens on the main recipe, ${opens}. “${line.name}” is in it as a variation.`
    : `The file opens on ${opens}, the current revision. ${wanted} is in its history.`
}

/** Why Import would refuse a recipe's `text` whatever its size, as for what was stored before a limit; or null. */
export function findImportProblem(text) {
  try {
    readCollectedDocument(text)
    return null
  } catch (error) {
    if (error instanceof Refusal) return error.reason
    throw error
  }
}
