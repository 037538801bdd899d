import fs from 'node:fs'
import path from 'node:path'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { bread, ingredient } from '../../test/builders'
import { importOne } from '../../test/builders/otherApps'
import { failOnce } from '../../test/memoryApp'
import { device as phone } from '../../test/native/device'
import { renderApp } from '../../test/renderApp'
import { press, type } from '../../test/steps/controls'
import { startCooking } from '../../test/steps/cooking'
import { changeQuantity, saveRevision } from '../../test/steps/editor'
import { writeCollection } from '../domain/importing'

const route = ['Settings']
const quantitiesOf = revision => revision.ingredients.map(({ quantity, unit }) => `${quantity} ${unit}`)

test('the author name outlasts the app and is stamped on new revisions and cooks', async () => {
  await renderApp({ route })
  await type('Author name', ' Cook A ')
  await press('Back')
  const { root, recipe } = await startCooking()
  await press('Back')
  await press('Edit')
  await changeQuantity('salt', '12')
  await saveRevision()
  const { revisions, sessions } = await root.services.recipes.load(recipe.id)
  expect([revisions[1].authorLabel, sessions[0].authorLabel]).toEqual(['Cook A', 'Cook A'])
})

test.each([
  ['Don’t convert', ['1 lb flour', '250 ml milk']],
  ['Metric', ['≈ 455 g flour (1 lb)', '250 ml milk']],
  ['US', ['1 lb flour', '≈ 1 cup + 1 tbsp milk (250 ml)']],
])('units set to "%s" show so in Recipe and Cook Mode, and are never stored', async (choice, shown) => {
  await renderApp({ route })
  await press(choice, 'radio')
  const { root, recipe } = await startCooking(
    bread({ ingredients: [ingredient(1, 'lb', 'flour'), ingredient(250, 'ml', 'milk')] }),
  )
  for (const name of shown) expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen()
  await press('Back')
  for (const name of shown) expect(screen.getByText(name)).toBeOnTheScreen()

  await press('Edit')
  await type('Title', 'Milk bread')
  await saveRevision()
  expect(quantitiesOf(root.documents.get(recipe.id).revisions[1])).toEqual(['1 lb', '250 ml'])
})

test.each([
  ['de-DE', ',', '0,9 g yeast'],
  ['en-GB', '.', '0.9 g yeast'],
])(
  'in %s, saving twice changes no quantity, and small and fractional ones show whole',
  async (locale, decimalMark, yeast) => {
    const recipe = bread({
      ingredients: [ingredient(70, 'g', 'sugar'), ingredient(0.9, 'g', 'yeast'), ingredient(0.6666667, 'cup', 'milk')],
    })
    const device = { locale, region: locale.slice(3), decimalMark }
    const root = await renderApp({
      recipes: [recipe],
      route: ['Recipe', { recipeId: recipe.id }],
      services: { device },
    })
    await press('Edit')
    await changeQuantity('sugar', '75')
    await saveRevision()
    await press('Edit')
    await saveRevision('saved again')

    const { revisions } = await root.services.recipes.load(recipe.id)
    expect(revisions.slice(1).map(quantitiesOf)).toEqual(Array(2).fill(['75 g', '0.9 g', '0.6666667 cup']))
    await press('Cook')
    for (const name of ['75 g sugar', yeast, '⅔ cup milk'])
      expect(await screen.findByRole('checkbox', { name })).toBeOnTheScreen()
  },
)

test('a setting that can’t be stored says so', async () => {
  await renderApp({ route })
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
  await press('Metric', 'radio')
  expect(await screen.findByText(/^The setting couldn’t be saved/)).toBeOnTheScreen()
})

describe('a backup', () => {
  const recipe = bread()
  const backUp = async () => {
    const root = await renderApp({ recipes: [recipe], route })
    await press('Back up everything')
    return root
  }

  test('is in the chosen folder when the app says so, and nowhere else', async () => {
    const folder = phone.pickFolderNext()
    const { services } = await backUp()
    expect(await screen.findByText(/^Backed up 1 recipe\./)).toBeOnTheScreen()
    expect(screen.getByText(/^Last saved/)).toBeOnTheScreen()
    const [name, ...others] = fs.readdirSync(folder)
    expect([name, others]).toEqual([expect.stringMatching(/^Proofbook backup [\d-]+ [\d.]+\.zip$/), []])
    const uri = phone.receive(fs.readFileSync(path.join(folder, name)))
    expect(await importOne(services.recipes, uri)).toEqual(recipe)
    expect(fs.readdirSync(phone.path('cache'), { recursive: true }).join()).not.toContain('.zip')
  })

  test('isn’t claimed when no folder is chosen', async () => {
    await backUp()
    expect(await screen.findByText('No folder was chosen, so no backup was made.')).toBeOnTheScreen()
    expect(screen.getByText('No backup has been made yet.')).toBeOnTheScreen()
  })

  test('isn’t claimed, and leaves no half of a file, when the folder is full', async () => {
    const folder = phone.pickFolderNext()
    phone.onOperation = kind => kind === 'copy' && 'half'
    await backUp()
    expect(await screen.findByText(/^The backup couldn’t be made/)).toBeOnTheScreen()
    expect(screen.getByText('No backup has been made yet.')).toBeOnTheScreen()
    expect(fs.readdirSync(folder)).toEqual([])
  })

  test('that finds no room for a recipe isn’t headed as restored', async () => {
    const { services } = await renderApp({ route })
    const pieces = []
    for await (const zip of writeCollection([recipe, bread()], { device: {} }))
      for await (const piece of zip) pieces.push(piece)
    phone.pickNext(Buffer.concat(pieces), 'backup.zip')
    failOnce(services.recipes, 'saveIfNew')
    await press('Restore a backup')
    await press('Restore my backup')
    expect(await screen.findByText('Backup only partly restored')).toBeOnTheScreen()
  })
})

test('print presets are managed from here', async () => {
  const { navigator } = await renderApp({ route })
  await press('Print presets')
  expect(navigator.ref.getCurrentRoute().name).toBe('Presets')
})

test('About says that no data is collected, and where this platform keeps recipes', async () => {
  await renderApp({ route })
  await press('About')
  expect(await screen.findByRole('heading', { name: 'No data is collected' })).toBeOnTheScreen()
  const where = { ios: /part of the device’s own backups/, android: /out of cloud backups/ }[process.env.EXPO_OS]
  expect(screen.getByText(where)).toBeOnTheScreen()
})
