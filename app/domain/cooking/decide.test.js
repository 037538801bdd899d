import { caseCount, seeded } from '../../../test/builders/generate.js'
import { bread, cooked, ingredient, recipe, stamp, step } from '../../../test/builders/index.js'
import { makeEdit, startingRecipes } from '../../../test/builders/knownEdits.js'
import { openBranches } from '../combine/index.js'
import { compareRevisions, findChanges } from '../compare/index.js'
import { readDocument, writeDocument } from '../files/index.js'
import { addTry, currentRevision } from '../history/index.js'
import { decideChanges, offerChanges } from './decide.js'
import { ideasInNotes } from './ideas.js'

/** A recipe that was cooked once, as `change` says, and rated. */
function triedAs(content, change) {
  const start = recipe(content)
  const written = currentRevision(start)
  const tried = addTry(start, { ...written, ...change(written) }, { parentRevisionId: written.id }, stamp())
  return cooked(tried, { revisionId: tried.revisions[1].id, rating: 4 })
}
const offerOf = document => offerChanges(document, document.sessions[0])
const rowsOf = ({ ingredients, steps }) => [
  ...ingredients.map(({ quantity, unit, name }) => `${quantity} ${unit} ${name}`),
  ...steps.map(({ text }) => text),
]

test('a swap goes with the step that names it, and an oven with each step that sets it', () => {
  const cake = {
    ingredients: [ingredient(200, 'g', 'flour'), ingredient(100, 'g', 'butter')],
    steps: ['Heat the oven to 180 °C.', 'Stir in the butter.', 'Bake at 180 °C.'].map(step),
  }
  const document = triedAs(cake, ({ ingredients: [flour, butter], steps }) => ({
    ingredients: [
      { ...flour, quantity: 220 },
      { ...butter, name: 'oil' },
    ],
    steps: steps.map(row => ({ ...row, text: row.text.replace('180', '170').replace('butter', 'oil') })),
  }))
  const offer = offerOf(document)
  const newRowsWith = change =>
    rowsOf(currentRevision(decideChanges(document, offer, [change], stamp()))).filter(
      row => !rowsOf(cake).includes(row),
    )
  expect(offer.changes.map(newRowsWith)).toEqual([
    ['220 g flour'],
    ['100 g oil', 'Stir in the oil.'],
    ['Heat the oven to 170 °C.', 'Bake at 170 °C.'],
  ])
})

test('a swap says which steps still name the old food, and a weight that followed is said once', () => {
  const ingredients = [
    { ...ingredient(2, 'cups', 'flour'), note: '212g' },
    ingredient(85, 'g', 'molasses'),
    ingredient(50, 'g', 'brown sugar'),
    ingredient(20, 'g', 'icing sugar'),
  ]
  const steps = ['Mix the flour and brown sugar.', 'Stir in the molasses.', 'Dust with icing sugar.'].map(step)
  const document = triedAs({ ingredients, steps }, ({ ingredients: [flour, molasses, brown, icing] }) => ({
    ingredients: [
      { ...flour, quantity: 3, note: '318g' },
      { ...molasses, name: 'honey' },
      { ...brown, name: 'jaggery' },
      icing,
    ],
  }))
  expect(offerOf(document).changes.map(({ sentence, detail }) => [sentence, detail])).toEqual([
    ['You used 3 cups of flour (318g), not 2 cups (212g).', undefined],
    ['You used honey, not molasses.', 'Step 2 still names the molasses.'],
    ['You used jaggery, not brown sugar.', 'Step 1 still names the brown sugar.'],
  ])
})

test('keeping changes one at a time, in any order, ends at what was cooked, with no branch', () => {
  const [below, starts] = [seeded(28), startingRecipes()]
  for (let count = 0; count < caseCount(100); count++) {
    const edit = content => makeEdit(content, below)?.content ?? content
    let document = triedAs(starts[below(starts.length)], written => {
      const { ingredients, steps } = edit(edit(edit(written)))
      return { ingredients, steps }
    })
    for (let left = offerOf(document)?.changes.length, offer; (offer = offerOf(document)); left--) {
      expect(left).toBeGreaterThan(0)
      document = decideChanges(document, offer, [offer.changes[below(offer.changes.length)]], stamp())
    }
    const { revisions } = readDocument(writeDocument(document))
    expect(findChanges(compareRevisions(currentRevision(document), revisions[1])).filter(each => each.count)).toEqual(
      [],
    )
    expect(openBranches(document)).toEqual([])
  }
})

test.each([
  ['Soggy. Next time: blind bake', ['Blind bake']],
  ['Less salt next time. Lovely crust.', ['Less salt next time']],
  ['Next time:\n- more lemon\n- 5 min. longer\n\nSam had seconds.', ['More lemon', '5 min. longer']],
  ['Try rye. Pastry was trying.', ['Try rye']],
  ['Zu süß. Nächstes Mal weniger Zucker.', ['Weniger Zucker']],
  ['Better than last time. Gone the next day.', []],
])('the notes %j offer %j', (notes, ideas) => {
  const document = cooked(bread(), { notes })
  expect(ideasInNotes(document, document.sessions[0]).map(({ text }) => text)).toEqual(ideas)
})
