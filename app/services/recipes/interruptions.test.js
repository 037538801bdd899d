import fs from 'node:fs'

import { bread, cooked, revise, setIngredient } from '../../../test/builders'
import { importOne } from '../../../test/builders/otherApps'
import { device } from '../../../test/native/device'
import { mergeDocuments, writeDocument } from '../../domain/files'
import { summarizeDocument } from '../../domain/library'
import { createRecipeStore } from './'

// Mostly three-byte characters, so that half a file tends to end inside one.
const original = cooked(bread({ title: '食パン' }), { notes: 'ふわふわ'.repeat(200) })
const revised = revise(original, setIngredient('flour', { quantity: 520 }))
const bystander = bread({ title: 'Rye' })
const { id } = original

// Each gives the outcome of the operation `since` places after the chosen one.
const FAULTS = {
  once: since => since === 0 && 'fail',
  'for good': since => since >= 0 && 'fail',
}
// Any other operation just fails when cut short, which the faults above have tried.
const WRITING_FAULTS = {
  ...FAULTS,
  'by half': since => since === 0 && 'half',
  'by half, then for good': since => (since === 0 ? 'half' : since > 0 && 'fail'),
}

const importing = (store, document) => importOne(store, device.receive(writeDocument(document)))

const ACTIONS = {
  'a first save': { before: null, after: original, run: store => store.save(original) },
  'a save': { before: original, after: revised, run: store => store.update(id, () => revised) },
  'a delete': { before: original, after: null, run: store => store.remove(id) },
  'an import': { before: null, after: revised, run: async store => store.save(await importing(store, revised)) },
  'a merge': {
    before: original,
    after: mergeDocuments(original, revised).document,
    async run(store) {
      const incoming = await importing(store, revised)
      await store.update(id, local => mergeDocuments(local, incoming).document)
    },
  },
}

const folder = () => device.path('documents', 'recipes')
const indexFile = () => device.path('documents', 'library-index.json')

// Latin-1 keeps every byte, also of a file cut inside a character.
function snapshot() {
  const paths = [indexFile(), ...fs.readdirSync(folder()).map(name => `${folder()}/${name}`)].filter(fs.existsSync)
  return new Map(paths.map(path => [path, fs.readFileSync(path, 'latin1')]))
}

function restore(files) {
  const present = snapshot()
  for (const path of present.keys()) if (!files.has(path)) fs.rmSync(path)
  for (const [path, bytes] of files) if (present.get(path) !== bytes) fs.writeFileSync(path, bytes, 'latin1')
}

// Many faults leave the very same bytes behind, and a launch depends on nothing else.
const reopened = new Map()

/** What a relaunched app finds, having checked that the Library and the file agree. */
async function reopen() {
  const state = [...snapshot()].join().replaceAll(device.path(), '')
  if (reopened.has(state)) return reopened.get(state)
  const store = createRecipeStore()
  const listed = await store.list()
  const found = await store.load(id)
  expect(listed.unreadableCount).toBe(0)
  expect(new Set(listed.recipes)).toEqual(new Set([bystander, found].filter(Boolean).map(summarizeDocument)))
  reopened.set(state, found)
  return found
}

/**
 * Runs `run` from the present state once for each file operation and each fault, then `check(hasSucceeded)`.
 * Leaves the device as a run with no fault does.
 */
async function atEveryPoint(run, check) {
  const start = snapshot()
  const kinds = []
  device.onOperation = kind => void kinds.push(kind)
  await run(createRecipeStore())
  const end = snapshot()
  let points = 0
  for (const [target, kind] of kinds.entries()) {
    for (const outcomeAt of Object.values(['write', 'move'].includes(kind) ? WRITING_FAULTS : FAULTS)) {
      restore(start)
      let operations = 0
      device.onOperation = () => {
        const outcome = outcomeAt(operations++ - target)
        if (outcome === 'fail') throw new Error('Input/output error')
        return outcome
      }
      const [{ status }] = await Promise.allSettled([run(createRecipeStore())])
      device.onOperation = null
      points++
      await check(status === 'fulfilled')
    }
  }
  restore(end)
  return points
}

async function startWith(document) {
  const store = createRecipeStore()
  await store.list()
  await store.save(bystander)
  // Twice, so that there is a previous file, which no fault may bring back.
  if (document) for (const title of ['Outdated', document.title]) await store.save({ ...document, title })
}

const leftovers = () => fs.readdirSync(folder()).filter(name => name.startsWith(id))
const shapeOfLeftovers = () => leftovers().map(name => `${name} ${fs.statSync(`${folder()}/${name}`).size}`)

test.each(Object.entries(ACTIONS))(
  '%s, cut off at any point, leaves the old recipe or the new',
  async (name, action) => {
    await startWith(action.before)
    const wrecks = new Map()
    let points = await atEveryPoint(action.run, async hasSucceeded => {
      const state = snapshot()
      const found = await reopen()
      expect(hasSucceeded ? [action.after] : [action.before, action.after]).toContainEqual(found)
      // Whoever is told that a change failed finds the recipe as it was.
      if (!hasSucceeded && action.before) expect(found).toEqual(action.before)
      wrecks.set(shapeOfLeftovers().join(), { state, found })
    })

    // Recovery happens in the next launch, save or delete, so cut each of those off too, from every distinct wreck.
    const next = cooked(revised, { rating: 5 })
    const followUps = [
      { run: store => store.list(), after: found => found },
      { run: store => store.save(next), after: () => next },
      { run: store => store.remove(id), after: () => null },
    ]
    for (const { state, found } of wrecks.values()) {
      for (const { run, after } of followUps) {
        restore(state)
        points += await atEveryPoint(run, async hasSucceeded => {
          expect(hasSucceeded ? [after(found)] : [found, after(found)]).toContainEqual(await reopen())
        })
        expect(await reopen()).toEqual(after(found))
      }
      expect(leftovers().filter(file => !file.includes('.damaged-'))).toEqual([])
    }
    expect(points).toBeGreaterThan(100)
    if (process.env.SHOW_FAULT_POINTS) process.stdout.write(`${name}: ${points} points\n`)
  },
)
