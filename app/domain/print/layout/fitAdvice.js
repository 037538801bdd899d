import { PRINT_RANGES } from '../presets/layoutSchema.js'
import { PAPERS } from '../presets/papers.js'
import { layOutAtSize } from './layOutRecipe.js'

const SMALLEST = PRINT_RANGES.fontPt.min
const MOST_SUGGESTIONS = 2

const hiding = name => layout => ({ show: { ...layout.show, [name]: false } })
const REMEDIES = [
  ['no lines for notes', hiding('writingLines')],
  ['no form for a tester', hiding('testForm')],
  ['no tasting notes', hiding('cookNotes')],
  ['no cover', () => ({ coverPlace: 'none' })],
  ['no description', hiding('description')],
  ['the narrowest margins', () => ({ marginMm: PRINT_RANGES.marginMm.min })],
  ['the tightest line spacing', () => ({ lineSpacing: PRINT_RANGES.lineSpacing.min })],
  ['the ingredients on top in 3 columns', () => ({ ingredientPlacement: 'top', ingredientColumns: 3 })],
  ['the ingredients at the side', () => ({ ingredientPlacement: 'side' })],
  ['no ingredient notes', hiding('notes')],
]
const LARGER_PAPERS = ['A5', 'A4', 'Legal'].map(paper => [`${PAPERS[paper].name} paper`, () => ({ paper })])

/** How to bring a recipe to one page. It names only changes that have been tried on what `describe(layout)` gives. */
export function fitAdvice(layout, describe, { name, setupFor } = {}) {
  const fits = ([, change]) => {
    const changed = { ...layout, ...change(layout) }
    return layOutAtSize(describe(changed), changed, { ...setupFor?.(changed), size: SMALLEST, pageLimit: 1 })
  }
  const found = [...REMEDIES.filter(fits).slice(0, MOST_SUGGESTIONS), LARGER_PAPERS.find(fits)].filter(Boolean)
  return found.length
    ? `${name ?? 'It'} would fit with ${found.map(([words]) => words).join(', or ')}.`
    : `No one setting would make ${name ?? 'it'} fit: try a larger paper with narrower margins.`
}
