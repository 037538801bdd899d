import { LIMITS } from '../../app/domain/recipe/index.js'

const LONG_WORD = 'Donaudampfschifffahrt'.repeat(6).slice(0, 120)
const RIGHT_TO_LEFT = ['קמח לחם מלא', 'اعجن العجين جيدًا ثم اتركه يرتاح']
const TITLE = `${LONG_WORD} ${'and a loaf with a very long name '.repeat(9)}`.slice(0, LIMITS.title)

/** The same history in the words hardest to lay out: the longest title, a 120-letter word, and right-to-left text. */
export function inAwkwardWords(document) {
  const reword = revision => ({
    ...revision,
    title: TITLE,
    tags: [LONG_WORD.slice(0, 60), RIGHT_TO_LEFT[0]],
    authorLabel: revision.number % 2 ? RIGHT_TO_LEFT[0] : LONG_WORD.slice(0, 60),
    changeSummary: revision.number % 2 ? RIGHT_TO_LEFT[1] : LONG_WORD,
    ingredients: revision.ingredients.map(row => ({
      ...row,
      name: { 'fine salt': LONG_WORD, water: RIGHT_TO_LEFT[0] }[row.name] ?? row.name,
    })),
    steps: revision.steps.map(row => ({
      ...row,
      text: row.text.replace('basket', LONG_WORD).replace(/^Score the top/, RIGHT_TO_LEFT[1]),
    })),
  })
  const renote = session => ({ ...session, notes: `${RIGHT_TO_LEFT[1]} ${LONG_WORD}` })
  return {
    ...document,
    title: TITLE,
    revisions: document.revisions.map(reword),
    sessions: document.sessions.map(renote),
  }
}
