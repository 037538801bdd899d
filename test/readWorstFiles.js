// Reads the costliest files that fit the import limit and prints each outcome. A test runs it in a small heap.
import { readDocument } from '../app/domain/files/index.js'
import { LIMITS } from '../app/domain/recipe/index.js'
import { bread, newId } from './builders/index.js'

const ROOM = LIMITS.importBytes - 2000
const document = bread()
const SLOT = '<slot>'

const filled = (fields, json) => JSON.stringify({ ...document, ...fields }).replace(`"${SLOT}"`, json)
const emptyObjects = () => `[${'{},'.repeat(ROOM / 3)}{}]`

function history(isCircle) {
  const ids = Array.from({ length: ROOM / 160 }, newId)
  const revisions = ids.map((id, index) => ({
    id,
    number: index + 1,
    parentRevisionId: index || isCircle ? ids.at(index - 1) : null,
    createdAt: '2025-03-01T09:00+01:00',
  }))
  return JSON.stringify({ ...document, revisions, currentRevisionId: ids.at(-1) })
}

const FILES = {
  'open brackets': () => '['.repeat(ROOM),
  'deep nesting': () => filled({ extra: SLOT }, '['.repeat(ROOM / 2) + ']'.repeat(ROOM / 2)),
  'empty revisions': () => filled({ revisions: SLOT }, emptyObjects()),
  'empty rows': () => filled({ revisions: [{ ...document.revisions[0], steps: SLOT }] }, emptyObjects()),
  'a long title': () => filled({ title: 'é'.repeat(ROOM / 2) }),
  'unknown objects': () => filled({ extra: SLOT }, emptyObjects()),
  'unknown fields': () =>
    filled({ extra: SLOT }, `0${Array.from({ length: ROOM / 13 }, (_, n) => `,"k${n}":0`).join('')}`),
  'a long history': () => history(false),
  'a long circle': () => history(true),
}

function outcomeOf(text) {
  try {
    readDocument(text)
    return 'read'
  } catch (error) {
    return error.reason ?? error.stack
  }
}

const outcomes = Object.entries(FILES).map(([name, make]) => [name, outcomeOf(make())])
process.stdout.write(JSON.stringify(Object.fromEntries(outcomes)))
