export const SECTIONS = ['title', 'servings', 'tags', 'ingredients', 'steps']

export const SECTION_NAMES = {
  title: 'Title',
  servings: 'Servings',
  tags: 'Tags',
  ingredients: 'Ingredients',
  steps: 'Steps',
}

/** Names one change among all of a comparison's. */
export const changeKey = (section, rowId) => (rowId ? `${section}:${rowId}` : section)

/** A section's rows as `{ key, section, row }`. The title, servings and tags are one row each. */
export const entriesOf = (comparison, section) =>
  [comparison[section]].flat().map(row => ({ key: changeKey(section, row.id), section, row }))
