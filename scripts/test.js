// Lint, Jest, and Playwright on a fresh web export, side by side. `--full` adds the repeats. It ends with one count.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'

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
    count: ({ numPassedTests, numFailedTests, numPendingTests }) => [numPassedTests, numFailedTests, numPendingTests],
  },
  {
    name: 'Playwright',
    command: 'node scripts/exportWeb.js && playwright test',
    report: 'build/playwright.json',
    count: ({ stats }) => [stats.expected + stats.flaky, stats.unexpected, stats.skipped],
  },
]

const total = { passed: 0, failed: 0, skipped: 0 }

async function runStage({ name, command, report, count }) {
  if (report) rmSync(report, { force: true })
  const log = `build/${name.toLowerCase()}.log`
  console.log(`${name} is running, and writes to ${log}`)
  const status = await runAside(command, env, log)
  console.log(`\n${readFileSync(log)}${name} ${status ? 'failed' : 'passed'} after ${Math.round(process.uptime())} s`)
  const [passed, failed, skipped] = report && existsSync(report) ? count(JSON.parse(readFileSync(report))) : [0, 0, 0]
  total.passed += passed
  total.skipped += skipped
  // A stage that breaks before any test fails still counts as a failure.
  total.failed += failed || Number(status !== 0)
}

mkdirSync('build', { recursive: true })
await Promise.all(STAGES.map(runStage))

console.log(`\n${total.passed} passed, ${total.failed} failed${total.skipped ? `, ${total.skipped} skipped` : ''}`)
process.exitCode = total.failed ? 1 : 0
