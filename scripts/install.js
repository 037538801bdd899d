// Installs the dependencies if any is missing or out of date. It needs nothing but Node.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { ROOT, runOrExit } from './support/run.js'

// `npm pack` leaves package-lock.json out, so `prepack` copies it to the second name, unless scripts were switched off.
const isLocked = ['package-lock.json', 'npm-shrinkwrap.json'].some(name => existsSync(join(ROOT, name)))

if (spawnSync('npm ls', { cwd: ROOT, shell: true }).status !== 0) {
  runOrExit(`npm ${isLocked ? 'ci' : 'install'} --no-audit --no-fund`)
}
