// Lint, Jest, and Playwright on a fresh web export, side by side. `--full` adds the repeats. It ends with one count.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'

import { countJest, countPlaywright, sayCounts } from './support/counts.js'
import { runAside } from './support/run.js'

const env = { QUICK_TESTS: process.argv.includes('--full') ? '' : '1' }

const STAGES = [
  { name: 'Lint', command: 'npm run --silent lint' },
  {
    name: 'Jest',
    // Rendering makes much short-lived garbage, which a larger nursery collects far less often.
    command:
      'node --max-semi-space-size=64 node_modules/jest/bin/jest.js --maxWorkers 50% --json --outputFile build/jest.json',
    report: 'build/jest.json',
    count: countJest,
  },
  {
    name: 'Playwright',
    command: 'node scripts/exportWeb.js && playwright test',
    report: 'build/playwright.json',
    count: countPlaywright,
  },
]

async function runStage({ name, command, report, count }) {
  if (report) rmSync(report, { force: true })
  const log = `build/${name.toLowerCase()}.log`
  console.log(`${name} is running, and writes to ${log}`)
  const status = await runAside(command, env, log)
  console.log(`\n${readFileSync(log)}${name} ${status ? 'failed' : 'passed'} after ${Math.round(process.uptime())} s`)
  const counts = report && existsSync(report) ? count(JSON.parse(readFileSync(report))) : {}
  // A stage that breaks before any test fails still counts as a failure.
  return { ...counts, failed: counts.failed || Number(status !== 0) }
}

mkdirSync('build', { recursive: true })
const counts = await Promise.all(STAGES.map(runStage))

console.log(`\n${sayCounts(counts)}`)
process.exitCode = counts.some(({ failed }) => failed) ? 1 : 0
