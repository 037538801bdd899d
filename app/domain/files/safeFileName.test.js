import fc from 'fast-check'

import { safeFileName } from './safeFileName.js'

test.each([
  ['Crème brûlée', 'Crème brûlée.json'],
  ['食パン 🍞', '食パン 🍞.json'],
  ['50/50 rye: "the best?"', '50 50 rye the best.json'],
  ['../../secrets', 'secrets.json'],
  ['.hidden', 'hidden.json'],
  ['Rye [v2] ^', 'Rye (v2).json'],
  ['two\nlines', 'two lines.json'],
  ['Bread\u202efdp.exe', 'Bread fdp.exe.json'],
  ['..', 'Recipe.json'],
  ['CON', 'Recipe.json'],
  ['🍞'.repeat(300), `${'🍞'.repeat(37)}.json`],
])('%s', (title, name) => {
  expect(safeFileName(title, 'json')).toBe(name)
})

test('the suffix survives a long title', () => {
  expect(safeFileName('a'.repeat(300), 'pdf', 'r12')).toBe(`${'a'.repeat(150)} r12.pdf`)
})

test('any title gives one short, visible path segment that a URL can hold', () => {
  const character = fc.oneof(fc.constantFrom(...'./\\ :*\0', '\ud83c'), fc.string({ unit: 'binary', maxLength: 1 }))
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 300, size: 'max' }), title => {
      const name = safeFileName(title, 'json')
      expect(name).toMatch(/^(?![. ])[^/\\:*?"<>|[\]^\p{Cc}\p{Cs}]+\.json$/u)
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(155)
    }),
    { seed: 1, numRuns: 500 },
  )
})
