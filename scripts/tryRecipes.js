// npm run try-recipes -- <folder>: takes each recipe file through the main job in the running app.
import { resolve } from 'node:path'

import { runOrExit } from './support/run.js'

const [folder] = process.argv.slice(2)
if (!folder) {
  console.error('Name a folder of recipe files: npm run try-recipes -- <folder>')
  process.exit(2)
}
runOrExit('npm run --silent export:web && playwright test e2e/mainJob.spec.js', {
  RECIPES_DIR: resolve(process.env.INIT_CWD ?? '', folder),
})
