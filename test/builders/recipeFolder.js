import { readdirSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

/** The recipe files in the folder named by RECIPES_DIR, as `{ name, path, text }`; none when it isn't set. */
export function recipeFolder() {
  const folder = process.env.RECIPES_DIR
  if (!folder) return []
  return readdirSync(folder)
    .filter(name => name.endsWith('.json'))
    .map(name => ({ name, path: resolve(folder, name), text: readFileSync(join(folder, name), 'utf8') }))
}
