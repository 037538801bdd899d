import { fold } from '../text/index.js'

const searchTexts = new WeakMap()

function searchTextOf(summary) {
  if (!searchTexts.has(summary))
    searchTexts.set(summary, fold([summary.title, ...summary.tags, summary.otherWords].join('\n')))
  return searchTexts.get(summary)
}

/** The summaries whose title, tags or other details hold every word of the query. */
export function searchRecipes(summaries, query) {
  const words = fold(query).split(/\s+/).filter(Boolean)
  return words.reduce((found, word) => found.filter(summary => searchTextOf(summary).includes(word)), summaries)
}
