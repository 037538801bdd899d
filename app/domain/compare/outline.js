import { isBlank, ROW_NAMES, rowHeading } from '../recipe/index.js'
import { sayCount } from '../words/index.js'
import { isChange } from './compareRevisions.js'
import { latestSide } from './rowText.js'
import { SECTION_NAMES, sectionEntries, SECTIONS } from './sections.js'

/** Each change alone, and each stretch of unchanged rows together. */
function stretchesOf(entries) {
  const runs = []
  for (const entry of entries) {
    const last = runs.at(-1)
    if (last && !isChange(last[0].row) && !isChange(entry.row)) last.push(entry)
    else runs.push([entry])
  }
  return runs
}

function outlineList(entries, section, isOpen) {
  const items = []
  const headings = entries.filter(entry => entry.section === 'heading')
  const renamed = new Map(headings.flatMap(({ row }) => row.rowIds.map(id => [id, row.to])))
  let group = ''
  for (const run of stretchesOf(entries)) {
    const key = `fold:${run[0].key}`
    // A lone ingredient takes no more room than its fold would.
    if (!isChange(run[0].row) && !isOpen(key) && (run.length > 1 || section === 'steps')) {
      items.push({ type: 'fold', key, text: sayCount(run.length, `unchanged ${ROW_NAMES[section]}`) })
      continue
    }
    for (const entry of run) {
      const isHeading = entry.section === 'heading'
      // A removed row whose heading changed stands among the others.
      const ownGroup = isHeading
        ? entry.row.to
        : (renamed.get(entry.row.id) ?? rowHeading(section, latestSide(entry.row)))
      if (ownGroup !== group && !isHeading) {
        items.push({ type: 'group', key: `group:${entry.key}`, text: ownGroup || 'Other' })
      }
      group = ownGroup
      items.push({ type: 'row', ...entry })
    }
  }
  return items
}

/**
 * A comparison as one flat list of `section` and `group` headings, `row` entries and, with `changesOnly`, a `fold` for
 * each run of unchanged rows whose key isn't in `unfolded`.
 */
export function makeOutline(comparison, { changesOnly, unfolded = new Set() }) {
  return SECTIONS.flatMap(section => {
    const entries = sectionEntries(comparison, section)
    const items = ROW_NAMES[section]
      ? outlineList(entries, section, key => !changesOnly || unfolded.has(key))
      : entries
          .filter(({ row }) => (changesOnly ? isChange(row) : !isBlank(row.left) || !isBlank(row.right)))
          .map(entry => ({ type: 'row', ...entry }))
    const heading = {
      type: 'section',
      key: `section:${section}`,
      section,
      text: SECTION_NAMES[section],
      isList: section in ROW_NAMES,
    }
    return items.length ? [heading, ...items] : []
  })
}

/** Every changed row of a comparison, in order, as `{ key, section, row }`. */
export const listChanges = comparison =>
  SECTIONS.flatMap(section => sectionEntries(comparison, section).filter(({ row }) => isChange(row)))
