import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { gzipSync, strToU8, zipSync } from 'fflate'

import { readRecipeText } from '../text/readRecipeText.js'
import { readRecipes } from './readRecipes.js'
import { COLLECTION_LIMITS } from './zip.js'

async function outcomes(bytes) {
  const said = []
  for await (const { refusal, document } of readRecipes(new File([bytes], 'a')))
    said.push(refusal?.reason ?? document.title)
  return said
}

const recipe = fields => JSON.stringify({ '@type': 'Recipe', name: 'Dal', recipeIngredient: ['1 egg'], ...fields })

afterEach(() => jest.restoreAllMocks())

test('small files that swell are read or refused within a 256 MB heap', () => {
  const script = path.join(__dirname, '../../../../test/readSwellingFiles.js')
  expect(JSON.parse(execFileSync(process.execPath, ['--max-old-space-size=256', script]))).toEqual({
    'a gzipped page': 'It is larger than 5 MB.',
    'a zipped page': 'It is larger than 5 MB.',
    'a gzipped document': 'It is larger than 5 MB.',
    'a zipped document of empty objects': 'It holds too much for one recipe.',
    'a page of nothing but tags': 'It holds too much for one recipe.',
    'a description of nothing but tags': 'It holds too much for one recipe.',
    'one long author, named again and again': 'Dal',
    'one long heading over many steps': 'It has more than 500 steps.',
    'one long heading over a few steps': 'Dal',
    'one long text under many names': 'Dal',
  })
})

test('what gzipped entries hold counts towards a zip’s unpacked size', async () => {
  jest.replaceProperty(COLLECTION_LIMITS, 'bytes', 2 ** 20)
  const entry = gzipSync(strToU8(recipe().padEnd(0.4 * 2 ** 20)))
  expect(await outcomes(zipSync({ a: entry, b: entry, c: entry, d: entry }))).toEqual([
    'Dal',
    'Dal',
    'It is larger than 1 MB once unpacked.',
  ])
})

describe('work grows no faster than the file', () => {
  /** The sum of `cost(receiver, argument)` over the calls of a built-in method while `work` runs. */
  async function spent(prototype, method, cost, work) {
    const builtIn = prototype[method]
    let total = 0
    prototype[method] = function (...given) {
      total += cost(this, given[0])
      return builtIn.apply(this, given)
    }
    try {
      await work()
    } finally {
      prototype[method] = builtIn
    }
    return total
  }

  // A pattern that opens with a repeat is tried again from each character.
  const retries = (text, pattern) => (/^(?:\.|\\s)[*+](?!$)/.test(pattern?.source) ? text.length ** 2 : 0)
  const marked = count => `<p itemscope itemtype="/Recipe">${'<i itemprop="recipeCategory">a</i>'.repeat(count)}`

  test.each([
    ['a long type', String.prototype, 'replace', retries, n => outcomes(recipe({ '@type': 'a'.repeat(n) }))],
    ['a long gap', String.prototype, 'split', retries, n => readRecipeText(`a${' '.repeat(n)}b`)],
    ['one property, repeated', Array.prototype, 'flat', list => list[0]?.length ?? 0, n => outcomes(marked(n))],
    [
      'many raised figures',
      String.prototype,
      'slice',
      (text, start) => (start < 0 ? text.length : 0),
      n => outcomes(recipe({ description: '1<sup>2</sup>'.repeat(n) })),
    ],
  ])('with %s', async (name, prototype, method, cost, read) => {
    const small = await spent(prototype, method, cost, () => read(100))
    expect(await spent(prototype, method, cost, () => read(1000))).toBeLessThanOrEqual(small * 12)
  })
})
