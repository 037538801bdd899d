import { bread, cooked } from '../../test/builders'
import { twoBranches } from '../../test/builders/histories'
import { answering, failOnce, memoryDevice } from '../../test/memoryApp'
import { findOpenSession } from '../domain/cooking'
import { ROUTES, routeTo } from '../services/routes'
import { STORED_KEYS } from './core/storedKeys'

let device
beforeEach(() => void (device = memoryDevice()))

const titles = ({ library }) => library.visible.map(({ title }) => title)
const remove = (root, recipe) => answering(root, 'Delete recipe', root.shelf.remove(recipe))
const pressToast = ({ ui }) => ui.message.action.onPress()

describe('stored keys', () => {
  const starts = Object.values(STORED_KEYS).map(({ key, prefix }) => key ?? prefix)

  test('none starts another', () => {
    expect(starts.filter(start => starts.filter(other => other.startsWith(start)).length > 1)).toEqual([])
  })

  test.each(['7', '"text"', '[1]', '{"order":1,"id":"a"}'])('%s under every key reads as the default', async junk => {
    const read = ({ stored }) => Object.values(stored).map(({ value, entries }) => value ?? [...entries])
    const defaults = read(await device.launch())
    for (const { key, prefix } of Object.values(STORED_KEYS)) device.keys.set(key ?? `${prefix}a`, junk)
    const root = await device.launch()
    expect(read(root)).toMatchObject(defaults)
    expect(root.ui.message).toBeNull()
  })

  test('reading again follows other tabs, and keeps what couldn’t be stored', async () => {
    const [{ stored, services }, other] = [await device.launch(), await device.launch()]
    await stored.ticks.set('gone', true)
    failOnce(services.keyValue, 'set')
    await expect(stored.ticks.set('unstored', true)).rejects.toThrow()
    await other.stored.ticks.load()
    await Promise.all([other.stored.ticks.remove('gone'), other.stored.ticks.set('theirs', true)])
    await stored.ticks.load()
    expect([...stored.ticks.entries.keys()].sort()).toEqual(['theirs', 'unstored'])
  })
})

test('a route refuses a parameter that it lacks, and misses one that it needs', () => {
  expect(() => routeTo('Recipe', { recipeId: 'a', revisonId: 'b' })).toThrow('Recipe takes no revisonId.')
  expect(() => routeTo('Cook')).toThrow('Cook needs its recipeId.')
  expect(new Set(Object.values(ROUTES).map(({ path }) => path)).size).toBe(Object.keys(ROUTES).length)
})

describe('deleting a recipe', () => {
  test('is undone with its reminder, ticks, unsaved notes and draft', async () => {
    const recipe = bread()
    const now = () => new Date(Date.UTC(2030, 0, 1))
    const root = await device.launch({ recipes: [recipe], services: { now } })
    const { cooking, documents, drafts, notes, reminders } = root
    await cooking.begin(recipe.id, recipe.currentRevisionId)
    await notes.edit(await cooking.finish(documents.get(recipe.id), '3h'), { notes: 'Dense.' })
    await cooking.begin(recipe.id, recipe.currentRevisionId)
    cooking.toggle(findOpenSession(documents.get(recipe.id)), 'steps', recipe.revisions[0].steps[0].id)
    await drafts.open({ recipeId: recipe.id })
    const { form } = drafts.get(recipe.id)
    form.type(form.details, 'title', 'Rye')
    await drafts.backUp(drafts.get(recipe.id))
    const everything = async () => {
      await reminders.keepInStep()
      const document = await root.services.recipes.load(recipe.id)
      return { document, titles: titles(root), keys: new Map(device.keys), reminders: [...device.reminders.values()] }
    }
    const before = await everything()
    expect([before.keys.size >= 3, before.reminders.length]).toEqual([true, 1])

    await remove(root, recipe)
    expect(await everything()).toEqual({ document: null, titles: [], keys: new Map(), reminders: [] })
    await pressToast(root)
    expect(await everything()).toEqual(before)
  })

  test('each Undo outlasts later messages, until it is taken down itself', async () => {
    const recipes = [bread(), bread({ title: 'Rolls' })]
    const root = await device.launch({ recipes })
    for (const recipe of recipes) await remove(root, recipe)
    root.ui.toast('Soon replaced.')
    root.ui.fail('Something else failed.')
    const [first, ...others] = root.ui.messages
    expect(others.map(({ text }) => text)).toEqual(['Deleted “Rolls”.', 'Something else failed.'])
    root.ui.dismissMessage(first)
    await first.action.onPress()
    expect(titles(root)).toEqual(['Bread'])
    expect(root.ui.messages.map(({ text }) => text)).toEqual(['Deleted “Rolls”.', '“Bread” is back.'])
  })

  test('an Undo that fails can be tried again', async () => {
    const recipe = bread()
    const root = await device.launch({ recipes: [recipe] })
    await remove(root, recipe)
    failOnce(root.services.recipes, 'save')
    await pressToast(root)
    expect(root.ui.message).toMatchObject({ failed: true, action: { label: 'Try again' } })
    await pressToast(root)
    expect([titles(root), root.ui.message.text]).toEqual([['Bread'], '“Bread” is back.'])
  })

  test('Undo keeps what another tab has imported and cooked since', async () => {
    const shared = bread()
    const [mine, theirs] = ['Mine', 'Theirs'].map(notes => cooked(shared, { notes }))
    const root = await device.launch({ recipes: [mine] })
    await remove(root, mine)
    await device.launch({ recipes: [theirs] })
    await pressToast(root)
    const { sessions } = root.documents.get(shared.id)
    expect(sessions.map(({ notes }) => notes).sort()).toEqual(['Mine', 'Theirs'])
  })
})

describe('the Library', () => {
  test('ends a search that would hide a new recipe, and no other', async () => {
    const root = await device.launch({ recipes: [bread()] })
    root.library.search('rye')
    await root.documents.add(bread({ title: 'Rye' }))
    expect(titles(root)).toEqual(['Rye'])
    await root.documents.add(bread({ title: 'Soup' }))
    expect([root.library.query, titles(root)]).toEqual(['', ['Soup', 'Rye', 'Bread']])
  })

  test('ends its search when it is emptied', async () => {
    const recipe = bread()
    const root = await device.launch({ recipes: [recipe] })
    root.library.search('bread')
    await remove(root, recipe)
    expect(root.library.query).toBe('')
  })

  test('keeps its order over a restart', async () => {
    const root = await device.launch({ recipes: ['Apple pie', 'Soup'].map(title => bread({ title })) })
    await root.library.sortBy('title')
    expect(titles(await device.launch())).toEqual(['Apple pie', 'Soup'])
  })
})

test('a failure to save notes goes when those notes are saved, and not before', async () => {
  const recipe = cooked(cooked(bread()))
  const [first, second] = recipe.sessions
  const { notes, services, ui } = await device.launch({ recipes: [recipe] })
  await Promise.all([first, second].map(session => notes.edit(session, { notes: 'Dense.' })))
  failOnce(services.recipes, 'update')
  await notes.save(first)
  await notes.save(second)
  expect(ui.message.text).toBe('The notes couldn’t be saved.\nThe disk is full.')
  await notes.save(first)
  expect(ui.message).toBeNull()
})

test('Combine’s choices outlast its screen and a restart', async () => {
  const document = twoBranches()
  const sides = document.revisions.slice(-2)
  const { history } = await device.launch({ recipes: [document] })
  await history.chooseSide(document, sides, 'first', 'left')
  await history.chooseSide(document, sides, 'second', 'right')
  expect((await device.launch()).history.choicesFor(document, sides)).toEqual({ first: 'left', second: 'right' })
})

test('a deleted book whose name has been taken since comes back under another', async () => {
  const root = await device.launch()
  await root.books.create({ title: 'Ours' })
  await root.books.remove(root.books.all[0])
  await root.books.create({ title: 'ours' })
  await pressToast(root)
  expect(root.books.all.map(({ title }) => title)).toEqual(['ours', 'Ours copy'])
})

describe('print presets', () => {
  test('unsaved settings outlast a tap on any tile', async () => {
    const { presets, printing, ui } = await device.launch()
    const [everyday, other] = presets.builtIn
    printing.change({ fontPt: 19 })
    printing.choose(everyday)
    expect([printing.layout.fontPt, ui.message]).toEqual([19, null])
    printing.choose(other)
    expect([printing.layout.fontPt, ui.message.text]).toEqual([other.fontPt, expect.stringContaining(everyday.name)])
    printing.choose(everyday)
    expect(printing.layout.fontPt).toBe(19)

    await printing.saveAs('Large')
    printing.choose(everyday)
    expect(printing.isModified).toBe(false)
  })

  test('Undo never gives two presets one name', async () => {
    const root = await device.launch()
    const { presets } = root
    await presets.remove(await presets.duplicate(presets.builtIn[0]))
    await presets.duplicate(presets.builtIn[0])
    await pressToast(root)
    const names = (await device.launch()).presets.own.map(({ name }) => name)
    expect(names).toEqual(['Everyday copy', 'Everyday copy 2'])
  })
})
