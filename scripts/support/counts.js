// Each reads a runner's JSON report. A test that passed only on a retry is flaky, and isn't among the passed.

export function countJest({ numPassedTests, numFailedTests, numPendingTests, testResults }) {
  const tests = testResults.flatMap(file => file.assertionResults)
  const flaky = tests.filter(({ status, invocations }) => status === 'passed' && invocations > 1).length
  return { passed: numPassedTests - flaky, failed: numFailedTests, flaky, skipped: numPendingTests }
}

export const countPlaywright = ({ stats }) => ({
  passed: stats.expected,
  failed: stats.unexpected,
  flaky: stats.flaky,
  skipped: stats.skipped,
})

/** "12 passed, 0 failed, 1 flaky", for several runners' counts together. */
export function sayCounts(counts) {
  const total = kind => counts.reduce((sum, count) => sum + (count[kind] ?? 0), 0)
  const kinds = ['passed', 'failed', ...['flaky', 'skipped'].filter(total)]
  return kinds.map(kind => `${total(kind)} ${kind}`).join(', ')
}
