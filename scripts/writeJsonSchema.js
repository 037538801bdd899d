// Writes the JSON Schema of a recipe file, from the schema that the app itself checks with.
import { writeFileSync } from 'node:fs'

import { recipeJsonSchema } from './support/recipeJsonSchema.js'

const target = new URL('../docs/recipe.schema.generated.json', import.meta.url)
writeFileSync(target, `${JSON.stringify(recipeJsonSchema(), null, 2)}\n`)
