import { bread, cooked, ingredient, revise, setIngredient, step } from './index.js'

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
