import { addTry, addVariant, currentRevision, pinKeeper, restoreRevision } from '../../app/domain/history/index.js'
import { cooked, ingredient, recipe, revise, setIngredient, stamp, step } from './index.js'

/** A change for `revise`. */
export const reword = (from, to) => revision => ({
  steps: revision.steps.map(row => (row.text.includes(from) ? { ...row, text: row.text.replace(from, to) } : row)),
})

const together =
  (...changes) =>
  revision =>
    changes.reduce((content, change) => ({ ...content, ...change(content) }), revision)

const grams = (name, quantity) => setIngredient(name, { quantity })

const firstLoaf = () =>
  recipe({
    title: 'Country loaf',
    servings: 8,
    ingredients: [
      ingredient(450, 'g', 'bread flour'),
      ingredient(50, 'g', 'whole wheat flour'),
      ingredient(350, 'g', 'water'),
      ingredient(100, 'g', 'starter'),
      ingredient(9, 'g', 'salt'),
    ],
    steps: [
      step('Mix the flours and water, and rest for 30 minutes.'),
      step('Add the starter and salt, and fold until smooth.'),
      step('Bulk ferment for 4 hours.'),
      step('Shape, and proof in a basket for 90 minutes.'),
      step('Bake at 230 °C for 45 minutes.'),
    ],
  })

/** Twelve tries at a loaf, with a restored one, a variant, a one-off, a double batch and a keeper. */
export function twelveTries() {
  let document = firstLoaf()
  const cook = (...opinions) => {
    const revisionId = document.revisions.at(-1).id
    for (const [rating, notes] of opinions) document = cooked(document, { revisionId, rating, notes })
  }
  const next = (change, ...opinions) => {
    document = revise(document, change)
    cook(...opinions)
  }
  cook([3, 'Bland, and a little tight.'])
  next(grams('salt', 11), [4, 'Much more flavour.'], [5, 'Gone by lunch.'])
  next(grams('water', 400), [2, 'Spread like a pancake. Too wet to shape.'])
  document = restoreRevision(document, document.revisions[1].id, stamp())
  next(reword('4 hours', '5 hours'), [4, 'More open crumb.'])
  next(together(reword('230 °C', '245 °C'), reword('45 minutes', '40 minutes')), [4, 'Darker crust, good ear.'])
  next(together(grams('water', 370), reword('90 minutes', '1½ hours')), [5, 'The best so far.'], [5, ''])
  document = pinKeeper(document, document.currentRevisionId, stamp())
  const keeper = currentRevision(document)
  const branch = (add, change, origin) => {
    document = add(document, { ...keeper, ...change(keeper) }, { parentRevisionId: keeper.id, ...origin }, stamp())
  }
  const seeds = ({ ingredients }) => ({ ingredients: [...ingredients, ingredient(60, 'g', 'sunflower seeds')] })
  branch(addVariant, seeds, { variantName: 'Seeded' })
  cook([4, 'Nutty. Toast the seeds next time.'])
  branch(addTry, setIngredient('whole wheat flour', { name: 'rye flour' }))
  cook([3, 'Out of whole wheat. Sticky.'])
  next(reword('in a basket for 1½ hours', 'in the fridge for 12 hours'), [5, 'Sour and blistered.'], [4, ''])
  next(({ steps }) => ({ steps: [...steps, step('Cool on a rack before slicing.')] }), [4, 'Less gummy.'])
  next(
    ({ ingredients }) => ({
      servings: 16,
      ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })),
    }),
    [4, 'Two loaves. The second was paler.'],
  )
  next(together(grams('starter', 150), grams('salt', 20)), [null, 'Given away before I could taste it.'])
  return document
}

/** Adds a rated cook of each revision. */
export const cookEveryRevision = document =>
  document.revisions.reduce(
    (held, { id, number }) =>
      cooked(held, { revisionId: id, rating: 1 + ((number * 7) % 5), notes: `Loaf ${number}.` }),
    document,
  )
