import { MISSING } from './valueSchemas.js'

/** Why a file can't be read. `reason` is a whole sentence; `isNewerFormat` means that a later app could read it. */
export class Refusal extends Error {
  constructor(reason, { isNewerFormat = false } = {}) {
    super(`This file isn't a recipe document this app can read.\n${reason}`)
    this.reason = reason
    this.isNewerFormat = isNewerFormat
  }
}

const ENTRIES = { revisions: 'revision', sessions: 'session', ingredients: 'ingredient', steps: 'step', tags: 'tag' }

const FIELDS = {
  authorLabel: 'author',
  changeSummary: 'change summary',
  checkedIngredientIds: 'list of ticked ingredients',
  checkedStepIds: 'list of ticked steps',
  createdAt: 'creation date',
  currentRevisionId: 'current revision',
  finishedAt: 'finish date',
  formatVersion: 'format version',
  ingredients: 'list of ingredients',
  notes: 'text of the notes',
  noteVersions: 'list of versions of the notes',
  parentRevisionId: 'parent',
  quantityMax: 'upper end of the range',
  revisionId: 'revision',
  revisions: 'list of revisions',
  servings: 'number of servings',
  sessions: 'list of sessions',
  startedAt: 'start date',
  steps: 'list of steps',
  tags: 'list of tags',
  updatedAt: 'update date',
}
const PLAIN_FIELDS = ['group', 'id', 'name', 'note', 'number', 'quantity', 'rating', 'state', 'text', 'title', 'unit']

function fieldName(key) {
  if (PLAIN_FIELDS.includes(key)) return key
  return Object.hasOwn(FIELDS, key) ? FIELDS[key] : `field "${[...key].slice(0, 40).join('').replace(/\s/g, ' ')}"`
}

function entryName(listKey, { key, value }) {
  // A revision goes by its own number, since a file may hold them in any order.
  const number = listKey === 'revisions' && Number.isInteger(value?.number) ? value.number : key + 1
  return `${ENTRIES[listKey] ?? `${listKey} entry`} ${number}`
}

const sentence = words => `${words[0].toUpperCase()}${words.slice(1)}.`

/** A schema issue as a cook would say it: "Revision 3, ingredient 2 has no name." */
export function describeFault({ path = [], message, input }) {
  const place = path
    .flatMap((item, index) => (typeof item.key === 'number' ? entryName(path[index - 1].key, item) : []))
    .join(', ')
  const key = path.at(-1)?.key
  if (typeof key !== 'string') return sentence(`${place || 'the recipe'} ${message}`)
  if (message === MISSING || input == null) return sentence(`${place || 'the recipe'} has no ${fieldName(key)}`)
  return sentence(`${place && `in ${place}, `}the ${fieldName(key)} ${message}`)
}
