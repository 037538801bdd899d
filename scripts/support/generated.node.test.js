import Ajv from 'ajv'

import { writeDocument } from '../../app/domain/files/index.js'
import bundled from '../../app/style/icons.generated.json'
import published from '../../docs/recipe.schema.generated.json'
import { generateRecipe } from '../../test/builders/generate.js'
import { iconsInUse, recipeJsonSchema } from './generated.js'

test('every icon in use is in the bundled font; if not, run `npm run icons:subset`', () => {
  expect(bundled).toMatchObject(iconsInUse())
})

test('the published JSON Schema is current (npm run schema)', () => {
  expect(published).toEqual(recipeJsonSchema())
})

test('it takes what the app exports, and refuses a name that the app refuses', () => {
  const isValid = new Ajv({ validateFormats: false }).compile(published)
  const file = JSON.parse(writeDocument({ ...generateRecipe(), source: 'a neighbour' }))
  expect(isValid(file)).toBe(true)
  for (const name of [' ', 'x'.repeat(121), undefined]) {
    file.revisions[0].ingredients[0].name = name
    expect(isValid(file)).toBe(false)
  }
})
