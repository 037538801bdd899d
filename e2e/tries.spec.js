import { bread, cooked, revise, setIngredient } from '../test/builders/index.js'
import { cookEveryRevision, twelveTries } from '../test/builders/twelveTries.js'
import { generateRecipe } from '../test/builders/generate.js'
import { button, choose, openRecipe, press } from './support/app.js'
import { expect, test } from './support/test.js'

const head = (page, label) => page.getByRole('button', { name: new RegExp(`^${label},`) })

test('200 tries open on the latest, and names, heads and the reference stay in sight at the far corner', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openRecipe(page, cookEveryRevision(generateRecipe({ revisions: 200 })), '/tries')
  await expect(head(page, 'r200')).toBeInViewport({ ratio: 0.9 })
  await choose(page, 'radio', /^Best r/)
  await page.mouse.wheel(-30000, 0)
  await expect(head(page, 'r3')).toBeInViewport({ ratio: 0.9 })
  // The notes were out of sight meanwhile, and must catch up.
  await page.mouse.wheel(0, 30000)
  await expect(page.getByText('Notes', { exact: true })).toBeInViewport({ ratio: 1 })
  expect(await head(page, 'r\\d+').count()).toBeLessThan(12)
  await expect(page.getByText('Loaf 3.').first()).toBeInViewport()
  await page.mouse.wheel(30000, 0)
  await expect(page.getByText('Loaf 200.')).toBeInViewport()
  await expect(button(page, /The reference/)).toBeInViewport({ ratio: 0.9 })
})

test('a row is as tall before its tallest cell comes as after, and only as tall as that needs', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  let document = bread()
  for (let number = 2; number <= 20; number++) {
    const note = number === 2 ? 'flaky, and crushed between the fingers' : ''
    document = revise(document, setIngredient('salt', { quantity: 10 + number, note }))
  }
  await openRecipe(page, document, '/tries')
  const salt = button(page, 'The story of salt')
  const heightOf = async () => (await salt.boundingBox()).height
  const atFirst = await heightOf()
  await page.getByText('The try before').hover()
  await page.mouse.wheel(-30000, 0)
  await expect(salt.getByText('10 g').first()).toBeInViewport()
  expect(await heightOf()).toBe(atFirst)
  await page.setViewportSize({ width: 390, height: 568 })
  await expect.poll(heightOf).toBeLessThan(atFirst)
})

test('one tap says that a batch is none, and another takes that back', async ({ page }) => {
  const doubled = ({ ingredients }) => ({
    ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })),
  })
  await openRecipe(page, revise(revise(bread(), doubled), setIngredient('salt', { quantity: 16 })), '/tries')
  const salt = button(page, 'The story of salt')
  await expect(salt).toContainText(/20 g.*20 g.*16 g/)
  await press(page, 'It isn’t. r2 isn’t a bigger batch of r1.')
  await expect(salt).toContainText(/10 g.*20 g.*16 g/)
  await expect(button(page, /^It is\./)).toBeFocused()
  await press(page, /^It is\./)
  await expect(salt).toContainText(/20 g.*20 g.*16 g/)
})

test('cooks that were only rated leave no empty row of notes', async ({ page }) => {
  const salted = revise(cooked(bread(), { rating: 3 }), setIngredient('salt', { quantity: 12 }))
  await openRecipe(page, cooked(salted, { rating: 4 }), '/tries')
  await expect(page.getByText('Score', { exact: true })).toBeVisible()
  await expect(page.getByText('Notes', { exact: true })).toBeHidden()
})

test('three ticks open the table on those tries, and two columns lead to Compare', async ({ page }) => {
  const document = twelveTries()
  await openRecipe(page, document, '/timeline')
  for (const label of ['r13', 'r12', 'r11']) await choose(page, 'checkbox', `Pick ${label}`)
  await press(page, 'Compare 3 in a table')
  await expect(page.getByText('3 tries · Country loaf')).toBeVisible()
  await expect(button(page, 'The story of salt')).toContainText('22 g')
  await expect(button(page, 'The story of water')).toBeHidden()
  await head(page, 'r13').click()
  await press(page, 'Compare with another try')
  await head(page, 'r11').click()
  await expect(page).toHaveURL(new RegExp(`leftId=${document.revisions[10].id}&rightId=${document.revisions[12].id}`))
})
