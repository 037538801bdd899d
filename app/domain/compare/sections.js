import { FIELDS, LISTS } from '../recipe/index.js'

export const SECTIONS = [...FIELDS.recipe.map(({ key }) => key), ...LISTS]

export const SECTION_NAMES = {
  ...Object.fromEntries(FIELDS.recipe.map(({ key, label }) => [key, label])),
  ingredients: 'Ingredients',
  steps: 'Steps',
}

/** Names one change among all of a comparison's. */
export const changeKey = (section, rowId) => (rowId ? `${section}:${rowId}` : section)

export const headingKey = ({ list, id }) => changeKey(`heading:${list}`, id)

/**
 * A section's rows as `{ key, section, row }`. Each of the recipe's own fields is one row. A changed heading stands
 * above the first of its rows, with the section 'heading'.
 */
export function sectionEntries(comparison, section) {
  const waiting = new Set(comparison.headings.filter(({ list }) => list === section))
  const headings = new Map([...waiting].flatMap(heading => heading.rowIds.map(id => [id, heading])))
  return [comparison[section]].flat().flatMap(row => {
    const entry = { key: changeKey(section, row.id), section, row }
    const heading = headings.get(row.id)
    return waiting.delete(heading) ? [{ key: headingKey(heading), section: 'heading', row: heading }, entry] : entry
  })
}
