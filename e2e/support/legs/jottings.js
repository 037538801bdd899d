import { bread, cooked, measured, revise, setIngredient } from '../../../test/builders/index.js'
import { choose, openRecipe, press } from '../app.js'

export const name = 'jottings and readings'

const type = (page, label, text) => page.getByRole('textbox', { name: label }).first().fill(text)

export async function walk(page, _, stop) {
  const warm = measured(cooked(bread(), { rating: 5 }), { room: '70 °F', crumb: '4/5' })
  const hot = measured(cooked(warm, { rating: 2 }), { room: '26 °C', crumb: '2/5' })
  const document = measured(cooked(revise(hot, setIngredient('salt', { quantity: 12 })), { rating: 4 }), {
    room: '23 C',
  })
  await openRecipe(page, document)
  await press(page, 'Cook', 'Jot something down')
  await type(page, /^What did you notice/, 'Stickier than usual')
  await stop('a jotting', 'Jot something down')
  await press(page, 'Jot it down', 'Jot something down')
  await choose(page, 'radio', 'Readings')
  await type(page, 'room', '22')
  await type(page, 'What you measured', 'baked weight')
  await type(page, 'Its value', 'heavy')
  await press(page, 'Save readings')
  await stop('readings')
  await type(page, 'Its value', '840 g')
  await press(page, 'Save readings', 'Finish', /notes now/i)
  await stop('notes with jottings', 'How did it turn out?')
  await openRecipe(page, document, '/tries')
  await stop('readings in Tries', 'Tries')
  await press(page, 'The story of room')
  await stop('a reading’s story', 'The story of room')
  await press(page, 'Close')
  await choose(page, 'radio', /What made a difference|Findings/)
  await stop('what the kitchen changed', 'Only a reading changed')
}
