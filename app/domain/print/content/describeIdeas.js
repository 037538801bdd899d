import { listIdeas } from '../../cooking/index.js'
import { formatScore, revisionInWords } from '../../history/index.js'
import { isolate } from '../../words/index.js'
import { measureParagraph } from '../type/measureParagraph.js'

/** A recipe's ideas as paragraphs: those that are `open`, and those that were `tried`, each with how it went. */
export function describeIdeas(document, { voices, decimalMark }) {
  const describe = ({ text, revision, score }) => {
    const outcome = score ? `${formatScore(score, decimalMark)} of 5 stars` : 'not rated yet'
    return measureParagraph([
      voices.plain(isolate(text)),
      revision && voices.aside(` (${revisionInWords(revision)}, ${outcome})`),
    ])
  }
  const ideas = listIdeas(document)
  return {
    open: ideas.filter(({ revision }) => !revision).map(describe),
    tried: ideas.filter(({ revision }) => revision).map(describe),
  }
}
