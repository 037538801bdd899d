import { formatFactor, showAmount } from '../amounts/index.js'
import { amountText } from '../compare/index.js'
import { batchBetween } from '../history/index.js'
import { fromTo, isolate } from '../words/index.js'
import { HYDRATION } from './hydration.js'

function listCauses(document, list, { revision, parent, row, before, replaced, substitute }, options) {
  const spell = other => isolate(`${amountText(other, options)} ${other.name}`.trim())
  if (replaced) return [`In place of ${spell(replaced)}`]
  if (substitute) return [`Replaced by ${spell(substitute)}`]
  const { factor = 1, isSure } =
    list === 'ingredients' && row && before && row.id !== HYDRATION.id ? batchBetween(document, parent, revision) : {}
  return factor !== 1 && isSure ? [`The batch was scaled ${formatFactor(factor, options.decimalMark)}`] : []
}

/** "≈ 1½ cups→≈ 1⅔ cups": an ingredient's chapter in the chosen `units`, if it was written in others. */
function conversionsOf({ before, row }, options) {
  const shown = [before, row].filter(Boolean).map(amount => showAmount(amount, options))
  if (!shown.some(({ written }) => written)) return []
  const [from, to = from] = shown.map(({ text }) => text || 'no amount')
  return [from === to ? isolate(to) : fromTo(from, to)]
}

/**
 * What a chapter's row doesn't show alone: its amounts in the chosen units, and that it took another's place or changed
 * with the whole batch.
 */
export const remarksOn = (document, list, chapter, options = {}) => [
  ...(list === 'ingredients' ? conversionsOf(chapter, options) : []),
  ...listCauses(document, list, chapter, options),
]
