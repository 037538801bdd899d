import { findRevision, furtherTastings } from '../app/domain/history/index.js'
import { cookies } from '../test/builders/cookies.js'
import { choose, openRecipe, press, storedRecipe } from './support/app.js'
import { changeVersion } from './support/legs/sideBySide.js'
import { expect, test } from './support/test.js'

// Stars for A, B and C.
const VERDICTS = { Ana: [3, 5, 2], Ben: [3, 4, 1], Cyd: [5, 4, 3] }

test('three doughs are baked together and tasted blind by three people', async ({ page }) => {
  const recipe = cookies()
  await openRecipe(page, recipe)
  await press(page, /^More for/, 'Cook versions side by side', 'Add a version')
  await changeVersion(page, 'B', /^150 g brown sugar/, 'Quantity', '200')
  await changeVersion(page, 'C', /^Step 3/, 'Step', 'Bake at 180 °C for 15 minutes.')
  await press(page, 'Cook them')
  await expect(page.getByRole('checkbox', { name: /300 g flour/ })).toHaveCount(1)
  await expect(page.getByRole('checkbox', { name: /g brown sugar/ })).toHaveCount(3)
  await choose(page, 'checkbox', 'B: 200 g brown sugar')
  await press(page, 'Finish', 'Taste them now', 'Taste blind')
  await expect(page.getByText(/^\d{3}$/)).toHaveCount(3)
  const numbers = await page.getByText(/^\d{3}$/).allTextContents()
  await press(page, 'Hide this and start tasting')

  for (const [name, stars] of Object.entries(VERDICTS)) {
    if (name !== 'Ana') await press(page, 'Next taster')
    await page.getByRole('textbox', { name: 'Who is tasting' }).fill(name)
    for (const [at, number] of numbers.entries())
      await choose(page.getByRole('group', { name: `Number ${number}` }), 'radio', `${stars[at]} star`)
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/\b[ABC]\b|sugar|minutes|[Rr]evision/)
    if (name === 'Ben') await page.reload()
  }
  await press(page, 'Reveal', 'Save and reveal')
  await expect(page.getByRole('heading', { name: '2 of 3 tasters preferred B, tasting blind' })).toBeVisible()

  const stored = await storedRecipe(page, recipe.id)
  const baked = stored.sessions.map(session => {
    const { ingredients, steps } = findRevision(stored, session.revisionId)
    const said = furtherTastings(session).map(({ name, rating }) => `${name} ${rating}`)
    return [ingredients[2].quantity, steps[2].text.match(/\d+ minutes/)[0], ...said]
  })
  expect(baked).toEqual([
    [150, '12 minutes', 'Ana 3', 'Ben 3', 'Cyd 5'],
    [200, '12 minutes', 'Ana 5', 'Ben 4', 'Cyd 4'],
    [150, '15 minutes', 'Ana 2', 'Ben 1', 'Cyd 3'],
  ])
})
