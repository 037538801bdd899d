import { formatQuantity } from '../amounts/index.js'
import { EXTRAS, groupRows, isBlank, LISTS, readField, ROW_NAMES } from '../recipe/index.js'
import { fieldText, formRow, formTags, isBlankRow } from './form.js'

const isFree = row => row.kind !== 'heading' && !row.deleted && !row.saved.id && isBlankRow(row)

/** Puts rows after index `at`, or in its place if that row is blank. The rows below stay under their own heading. */
function inserted(list, formRows, at, rows, newId) {
  if (!rows.length) return formRows
  const [before, after] = [formRows.slice(0, at + (at >= 0 && isFree(formRows[at]) ? 0 : 1)), formRows.slice(at + 1)]
  const heading = group => formRow('heading', newId(), { group })
  const above = before.findLast(row => row.kind === 'heading' && !row.deleted)
  const outer = above ? fieldText(above, 'group') : ''
  let current = outer
  const added = groupRows(list, rows).flatMap(run => {
    const group = run.group || outer
    const opening = group === current ? [] : [heading((current = group))]
    return [...opening, ...run.rows.map(row => formRow(ROW_NAMES[list], row.id, row))]
  })
  const goesOn = current !== outer && after.some(row => !isFree(row)) && after[0].kind !== 'heading'
  return [...before, ...added, ...(goesOn ? [heading(outer)] : []), ...after]
}

/** A pasted detail fills its box if that is blank, and otherwise joins the description. */
function withDetails(details, pasted, decimalMark) {
  const texts = {
    title: pasted.title,
    servings: formatQuantity({ quantity: pasted.servings }, { decimalMark }),
    yieldUnit: pasted.yieldUnit,
    ...Object.fromEntries(EXTRAS.map(field => [field.key, readField(field, pasted)])),
  }
  const typed = { ...details.typed }
  const more = []
  for (const [key, text] of Object.entries(texts)) {
    const shown = fieldText(details, key, decimalMark).trim()
    if (!text || text === shown) continue
    if (shown) more.push(key === 'servings' ? `Yield: ${text}` : text)
    else typed[key] = text
  }
  const description = fieldText({ ...details, typed }, 'description')
  if (more.length) typed.description = [description, ...more].filter(Boolean).join('\n\n')
  if (!isBlank(pasted.tags)) typed.tags = formTags({ ...details, typed: { ...typed, newTags: pasted.tags.join() } })
  return { ...details, typed }
}

/** The form with `pasted` content added at a row. Rows of the other list go to its end. */
export function insertRows(form, rowId, pasted, { decimalMark, newId }) {
  const lists = LISTS.map(list => {
    const at = form[list].findIndex(({ id }) => id === rowId)
    return [list, inserted(list, form[list], at < 0 ? form[list].length - 1 : at, pasted[list], newId)]
  })
  return { details: withDetails(form.details, pasted, decimalMark), ...Object.fromEntries(lists) }
}
