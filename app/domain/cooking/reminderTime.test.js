import { execFileSync } from 'node:child_process'
import { pathToFileURL } from 'node:url'

import { reminderTime } from './reminderTime.js'

// A process has one time zone, and Jest can't change its own.
function nextMorningIn(TZ, now) {
  const script = `
    const { reminderTime } = await import(process.argv[1])
    console.log(reminderTime('morning', new Date(process.argv[2])).getTime())`
  const module = pathToFileURL(require.resolve('./reminderTime.js')).href
  const printed = execFileSync(process.execPath, ['--input-type=module', '-e', script, module, now], { env: { TZ } })
  return new Date(Number(printed))
}

test('the fixed delays count from the finish, and "none" has no time', () => {
  const now = new Date('2025-06-10T23:30:15Z')
  expect(reminderTime('1h', now)).toEqual(new Date('2025-06-11T00:30:15Z'))
  expect(reminderTime('3h', now)).toEqual(new Date('2025-06-11T02:30:15Z'))
  expect(reminderTime('none', now)).toBeNull()
})

test.each([
  ['at 23:30', 'Europe/Berlin', '2025-06-10T23:30+02:00', '2025-06-11T08:00+02:00'],
  ['at 02:00', 'Europe/Berlin', '2025-06-11T02:00+02:00', '2025-06-11T08:00+02:00'],
  ['at 06:30', 'Europe/Berlin', '2025-06-11T06:30+02:00', '2025-06-12T08:00+02:00'],
  ['exactly 3 hours before', 'Europe/Berlin', '2025-06-11T05:00+02:00', '2025-06-11T08:00+02:00'],
  ['a second later', 'Europe/Berlin', '2025-06-11T05:00:01+02:00', '2025-06-12T08:00+02:00'],
  ['at 23:30 before the clocks go forward', 'Europe/Berlin', '2025-03-29T23:30+01:00', '2025-03-30T08:00+02:00'],
  ['at 06:30 before the clocks go forward', 'America/New_York', '2025-03-08T06:30-05:00', '2025-03-09T08:00-04:00'],
  ['at 23:30 before the clocks go back', 'Europe/Berlin', '2025-10-25T23:30+02:00', '2025-10-26T08:00+01:00'],
  ['at 06:30 before the clocks go back', 'America/New_York', '2025-11-01T06:30-04:00', '2025-11-02T08:00-05:00'],
  ['at the first of two 02:00s', 'Europe/Berlin', '2025-10-26T02:00+02:00', '2025-10-26T08:00+01:00'],
  ['at the second of two 02:00s', 'Europe/Berlin', '2025-10-26T02:00+01:00', '2025-10-26T08:00+01:00'],
])('next morning, finishing %s', (name, zone, now, expected) => {
  expect(nextMorningIn(zone, now)).toEqual(new Date(expected))
})
