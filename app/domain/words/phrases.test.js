import { formatDate } from './dates.js'
import { fold } from './fold.js'
import { sayCount } from './phrases.js'

test.each([
  ['Crème Brûlée', 'creme brulee'],
  ['SOẞE', 'sosse'],
  ['Smørrebrød', 'smorrebrod'],
  ['İmam bayıldı', 'imam bayildi'],
  ['Baba’s', "baba's"],
])('a search finds %s by %s', (written, typed) => expect(fold(written)).toBe(fold(typed)))

test('a count takes the plural unless it is one', () => {
  expect([0, 1, 2].map(count => sayCount(count, 'step'))).toEqual(['0 steps', '1 step', '2 steps'])
})

test('a date follows the locale', () => {
  expect(formatDate('2025-03-04T12:00:00Z', 'en-US')).toBe('Mar 4, 2025')
  expect(formatDate('2025-03-04T12:00:00Z', 'de-DE')).toBe('4. März 2025')
})
