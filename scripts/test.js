// Lint, Jest, then Playwright against a fresh web export. It ends with one count of all three.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'

import { run } from './support/run.js'

const STAGES = [
  { command: 'npm run --silent lint' },
  {
    command: 'jest --json --outputFile build/jest.json',
    report: 'build/jest.json',
    count: ({ numPassedTests, numFailedTests, numPendingTests }) => [numPassedTests, numFailedTests, numPendingTests],
  },
  {
    command: 'npm run --silent export:web && playwright test',
    report: 'build/playwright.json',
    count: ({ stats }) => [stats.expected, stats.unexpected, stats.skipped],
  },
]

mkdirSync('build', { recursive: true })
const total = { passed: 0, failed: 0, skipped: 0 }
for (const { command, report, count } of STAGES) {
  if (report) rmSync(report, { force: true })
  const status = run(command)
  const [passed, failed, skipped] = report && existsSync(report) ? count(JSON.parse(readFileSync(report))) : [0, 0, 0]
  total.passed += passed
  total.skipped += skipped
  // A stage that breaks before any test fails still counts as a failure.
  total.failed += failed || Number(status !== 0)
}

console.log(`\n${total.passed} passed, ${total.failed} failed${total.skipped ? `, ${total.skipped} skipped` : ''}`)
process.exit(total.failed ? 1 : 0)
