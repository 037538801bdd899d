import { countJest, countPlaywright, sayCounts } from './counts'

test('a test that passed on a retry counts as flaky, and not as passed', () => {
  const assertionResults = [
    { status: 'passed', invocations: 1 },
    { status: 'passed', invocations: 2 },
    { status: 'failed', invocations: 2 },
  ]
  const rules = { numPassedTests: 2, numFailedTests: 1, numPendingTests: 0, testResults: [{ assertionResults }] }
  const browser = { stats: { expected: 10, unexpected: 0, flaky: 2, skipped: 0 } }
  expect(sayCounts([countJest(rules), countPlaywright(browser)])).toBe('11 passed, 1 failed, 3 flaky')
})
