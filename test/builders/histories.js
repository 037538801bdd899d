import { bread, cooked, ingredient, newId, revise, setIngredient, step } from './index.js'

export const salt = quantity => setIngredient('salt', { quantity })

/** Five tries at a loaf, four of them cooked. The third, with 8 g of salt, is rated best. */
export function fiveTries() {
  let document = cooked(bread(), { rating: 3, notes: 'Good crust, but a little salty.' })
  document = revise(document, salt(6), { changeSummary: 'Much less salt' })
  document = cooked(document, { rating: 2, notes: 'Bland, and it over-proofed.' })
  document = revise(document, salt(8), { changeSummary: 'Meet in the middle', authorLabel: 'Home' })
  document = cooked(cooked(document, { rating: 5, notes: 'This is the one.' }), { rating: 5, authorLabel: 'Cook A' })
  const wetter = revision => ({
    ...setIngredient('water', { quantity: 390 })(revision),
    steps: [{ ...revision.steps[0], text: 'Mix everything and rest for two hours.' }, step('Fold.'), revision.steps[1]],
  })
  document = cooked(revise(document, wetter, { changeSummary: 'Wetter dough' }), { rating: 4, notes: 'Open crumb.' })
  const bigger = revision => ({
    ingredients: [...setIngredient('flour', { quantity: 520 })(revision).ingredients, ingredient(1, 'tbsp', 'honey')],
  })
  return revise(document, bigger)
}

/** Two cooks' edits of one revision, in one document. They collide on the salt alone, and r3 is current. */
export function twoBranches() {
  const start = bread()
  const withFlour = revision => setIngredient('flour', { quantity: 520 })(salt(8)(revision))
  const mine = revise(start, withFlour, { changeSummary: 'Bigger loaf', authorLabel: 'Home' })
  const withStep = revision => ({ ...salt(6)(revision), steps: [...revision.steps, step('Cool on a rack.')] })
  return revise(mine, withStep, { from: start.currentRevisionId, changeSummary: 'Milder', authorLabel: 'Cook A' })
}

/** A line of `count` revisions, each with a later try of its own that nothing was built on. */
export function manyBranches(count) {
  const document = bread()
  const [first] = document.revisions
  const revisions = [first]
  const add = parent => {
    const number = revisions.length + 1
    const createdAt = new Date(Date.parse(first.createdAt) + number * 1000).toISOString()
    revisions.push({
      ...first,
      ...salt(10 + number)(first),
      id: newId(),
      number,
      createdAt,
      parentRevisionId: parent.id,
    })
  }
  while (revisions.length <= count) add(revisions.at(-1))
  const currentRevisionId = revisions.at(-1).id
  revisions.slice(0, count).forEach(add)
  return { ...document, revisions, currentRevisionId }
}
