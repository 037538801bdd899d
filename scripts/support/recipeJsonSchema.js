import { toJsonSchema } from '@valibot/to-json-schema'

import { LIMITS } from '../../app/domain/content/index.js'
import { documentSchemaOf } from '../../app/domain/document/schema.js'

export const recipeJsonSchema = () => ({
  title: 'Proofbook recipe',
  description: 'The shape of a recipe file. file-format.md adds the rules that JSON Schema cannot state.',
  ...toJsonSchema(documentSchemaOf(LIMITS), {
    typeMode: 'input',
    ignoreActions: ['check', 'to_lower_case'],
  }),
})
