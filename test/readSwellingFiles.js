// Reads small files that would fill the memory if they were taken at their word, and prints each outcome.
// A test runs it in a small heap.
import { gzipSync } from 'node:zlib'

import { zipSync } from 'fflate'

import { readRecipes } from '../app/domain/importing/index.js'

const MB = 2 ** 20
const filled = (start, piece, megabytes) => Buffer.concat([Buffer.from(start), Buffer.alloc(megabytes * MB, piece)])
const DAL = { '@type': 'Recipe', name: 'Dal', recipeIngredient: ['1 egg'] }
const LONG = 'word '.repeat(40000)

const FILES = {
  'a gzipped page': () => gzipSync(filled('<html>', '<p>a', 12)),
  'a zipped page': () => zipSync({ a: filled('<html>', '<p>a', 12) }, { level: 0 }),
  'a gzipped document': () => gzipSync(filled('{"formatVersion":1', ' ', 6)),
  'a zipped document of empty objects': () => zipSync({ a: filled('{"formatVersion":[', '{},', 24) }, { level: 0 }),
  'a page of nothing but tags': () => filled('<html>', '<p>a', 4.5),
  'a description of nothing but tags': () => JSON.stringify({ ...DAL, description: '<p>a'.repeat(MB) }),
  'one long author, named again and again': () =>
    JSON.stringify({
      '@graph': [
        { ...DAL, author: Array(5000).fill({ '@id': 'a' }) },
        { '@id': 'a', name: LONG },
      ],
    }),
  'one long heading over many steps': () =>
    JSON.stringify({ ...DAL, recipeInstructions: { name: LONG, itemListElement: Array(4000).fill('Stir.') } }),
  'one long heading over a few steps': () =>
    JSON.stringify({ ...DAL, recipeInstructions: { name: LONG.repeat(3), itemListElement: Array(150).fill('Stir.') } }),
  'one long text under many names': () =>
    `<p itemscope itemtype="/Recipe"><i itemprop="name">Dal</i><i itemprop="recipeIngredient">1 egg</i>
    <i itemprop="${'keywords '.repeat(5000)}">${LONG}</i>`,
}

const outcomes = {}
for (const [name, make] of Object.entries(FILES)) {
  const { refusal, document } = (await readRecipes(new File([make()], 'a')).next()).value
  outcomes[name] = refusal?.reason ?? document.title
}
process.stdout.write(JSON.stringify(outcomes))
