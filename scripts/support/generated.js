// What the generated files should hold, going by the source.
import { toJsonSchema } from '@valibot/to-json-schema'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { makeDocumentSchema } from '../../app/domain/files/schema.js'
import { LIMITS } from '../../app/domain/recipe/index.js'

export const recipeJsonSchema = () => ({
  title: 'Proofbook recipe',
  description: 'The shape of a recipe file. file-format.md adds the rules that JSON Schema cannot state.',
  ...toJsonSchema(makeDocumentSchema(LIMITS), {
    typeMode: 'input',
    ignoreActions: ['check', 'to_lower_case'],
  }),
})

export const ICON_SOURCE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons'

/** The glyph of every icon whose name stands in quotes in a component or screen. A chance match costs a few bytes. */
export function iconsInUse() {
  const glyphs = JSON.parse(readFileSync(`${ICON_SOURCE}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'))
  const words = ['app/components', 'app/screens']
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(name => join(folder, name)))
    .filter(path => path.endsWith('.js') && !path.endsWith('.test.js'))
    .flatMap(path => readFileSync(path, 'utf8').match(/(?<=')[a-z\d-]+(?=')/g) ?? [])
  const names = [...new Set(words)].filter(word => Object.hasOwn(glyphs, word)).sort()
  return Object.fromEntries(names.map(name => [name, glyphs[name]]))
}
