import { bread, revise, setIngredient, step } from '../../../test/builders/index.js'
import { reword } from '../../../test/builders/twelveTries.js'
import { compareRevisions } from './compareRevisions.js'
import { countChanges } from './countChanges.js'

const loaf = bread({ steps: [step('Mix the flour with 350 g water.'), step('Bake at 230 °C for 40 minutes.')] })
const wetter = setIngredient('water', { quantity: 380 })
const doubled = ({ ingredients }) => ({ ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })) })

test.each([
  ['', []],
  ['1 change', [wetter]],
  ['1 change, in 2 places', [wetter, reword('350 g', '380 g')]],
  ['2 changes', [wetter, reword('350 g', '300 g')]],
  ['2 changes, in 3 places', [wetter, reword('350 g', '380 g'), () => ({ title: 'Loaf' })]],
  ['1 change, in 4 places', [doubled, reword('350 g', '700 g')]],
  ['3 changes, in 2 places', [wetter, reword('230 °C for 40', '250 °C for 30')]],
  ['2 changes, in 1 place', [setIngredient('flour', { name: 'rye', quantity: 400 })]],
])('“%s”, from either side (%#)', (text, edits) => {
  const document = revise(loaf, revision => edits.reduce((held, edit) => ({ ...held, ...edit(held) }), revision))
  for (const [left, right] of [document.revisions, [...document.revisions].reverse()]) {
    expect(countChanges(document, { left, right }, compareRevisions(left, right).changeCount)).toBe(text)
  }
})
