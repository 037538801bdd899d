import { contentIssues } from '../files/index.js'
import { FIELDS, LISTS, NO_CONTENT, readsTheSame } from '../recipe/index.js'
import { fieldIn } from './form.js'
import { keptRows, readForm } from './readForm.js'

const SUBJECTS = { tags: 'list of tags', ingredients: 'list of ingredients', steps: 'list of steps', yieldUnit: 'name' }
const ALL_FIELDS = Object.values(FIELDS).flat()
const FIELD_ORDER = ALL_FIELDS.map(({ key }) => key)

const subjectOf = key => SUBJECTS[key] ?? ALL_FIELDS.find(field => field.key === key)?.label.toLowerCase() ?? key

function headingsById(rows) {
  let heading
  return new Map(rows.map(row => [row.id, (heading = row.kind === 'heading' ? row.id : heading)]))
}

function schemaProblems(form, content) {
  const headings = new Map(LISTS.flatMap(list => [...headingsById(keptRows(form[list]))]))
  const saved = [form.details, ...form.ingredients, ...form.steps].map(row => row.saved)
  return contentIssues(content, saved).map(({ path, message }) => {
    const [part, index, field = part] = path.map(step => step.key)
    const rowId = LISTS.includes(part) ? (content[part][index]?.id ?? part) : form.details.id
    return {
      rowId: field === 'group' ? headings.get(rowId) : rowId,
      field,
      message: `${part === 'tags' && index >= 0 ? 'A tag' : `The ${subjectOf(field)}`} ${message}.`,
    }
  })
}

/**
 * The form's content, and whatever keeps it from being saved, from the top of the form down. A problem is
 * `{ rowId, field, message }`; one about a whole list has the list's name for its row and field.
 */
export function checkForm(form, decimalMark) {
  const { content, problems } = readForm(form, decimalMark)
  problems.push(...schemaProblems(form, content))
  if (!content.ingredients.length && !content.steps.length) {
    problems.push({ rowId: 'ingredients', field: 'ingredients', message: 'Add at least one ingredient or step.' })
  }
  const ids = [form.details.id, ...LISTS.flatMap(list => [list, ...form[list].map(row => row.id)])]
  const places = new Map(ids.map((id, place) => [id, place]))
  problems.sort(
    (a, b) => places.get(a.rowId) - places.get(b.rowId) || FIELD_ORDER.indexOf(a.field) - FIELD_ORDER.indexOf(b.field),
  )
  return { content, problems }
}

/** How far a text that is being typed runs past its field's limit, in words; undefined if it doesn't. */
export function describeExcess(kind, key, text) {
  const { limit } = fieldIn(kind, key) ?? {}
  const excess = text.length > limit ? [...text.trim()].length - limit : 0
  if (excess <= 0) return undefined
  return `The ${subjectOf(key)} is longer than ${limit} characters, by ${excess}.`
}

/** Whether the form holds anything that its parent revision doesn't. */
export function hasEdits(form, parent = NO_CONTENT, decimalMark) {
  const { content, problems } = readForm(form, decimalMark)
  return problems.length > 0 || !readsTheSame(parent, content)
}
