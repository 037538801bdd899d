import { generateRecipe } from '../test/builders/generate.js'
import { bread, cooked, ingredient, step } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, libraryCard, openApp, press } from './support/app.js'
import { changeQuantity, field, ingredientNames, saveRevision, writeRecipe } from './support/editor.js'
import { expect, test } from './support/test.js'

async function edit(page, document = bread()) {
  await openApp(page, { recipes: [document] })
  await libraryCard(page, document.title).click()
  await button(page, 'Edit').click()
  await field(page, 'Title').waitFor()
}

const leavePrompt = page => page.getByRole('dialog', { name: 'Leave without saving?' })

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Holds a row's handle, moves it level with `target` and lets go. */
async function drag(page, row, target) {
  const from = await centreOf(button(page, `Move or delete ${row}`))
  const to = await centreOf(target)
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await page.waitForTimeout(600)
  await page.mouse.move(from.x, to.y, { steps: 30 })
  await page.waitForTimeout(100)
  await page.mouse.up()
  await page.waitForTimeout(600)
}

test('Acceptance check 2: a new recipe is listed with 1 revision', async ({ page }) => {
  await openApp(page)
  await writeRecipe(page, {
    title: 'Bread',
    ingredients: [
      ['500', 'g', 'flour'],
      ['1 1/2', 'cups', 'water'],
      ['', '', 'salt'],
    ],
    steps: ['Mix.', 'Bake.'],
  })
  await expect(page.getByText('1½ cups')).toBeVisible()
  await button(page, 'Back').click()
  await expect(libraryCard(page, 'Bread')).toContainText('1 revision')
  await page.reload()
  await expect(libraryCard(page, 'Bread')).toContainText('1 revision')
  await expect(page.getByText('Unsaved draft')).toBeHidden()
})

test('Acceptance check 3: after an edit, the picker shows r2 as current, and r1', async ({ page }) => {
  await edit(page)
  // A tap selects the old quantity, so that typing replaces it.
  await field(page, 'Ingredient 1 quantity').click()
  await page.keyboard.type('520')
  await saveRevision(page, 'more flour')
  await expect(page.getByText('520 g', { exact: true })).toBeVisible()
  await button(page, 'History').click()
  await expect(page.getByRole('radio', { name: /^r2, current, more flour/ })).toBeChecked()
  await page.getByRole('radio', { name: /^r1, / }).click()
  await expect(page.getByText('500 g')).toBeVisible()
})

test('Acceptance check 5: a blank title blocks the save and shows an error', async ({ page }) => {
  await edit(page, generateRecipe({ ingredients: 20 }))
  await field(page, 'Title').fill(' ')
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 900)
  await expect(field(page, 'Title')).not.toBeInViewport()
  await button(page, 'Save').click()
  await expect(field(page, 'Title')).toBeFocused()
  await expect(field(page, 'Title')).toHaveAccessibleDescription('The title is missing.')
  await expect(page.getByText('The title is missing.')).toBeInViewport()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expectAccessible(page)
})

test('a whole recipe can be typed with Return alone', async ({ page }) => {
  await openApp(page)
  await button(page, 'New Recipe').click()
  await expect(field(page, 'Title')).toBeFocused()
  const ingredients = Array.from({ length: 16 }, (_, index) => `${index + 1}\ng\nspice ${index}\n\n`).join('')
  await page.keyboard.type(`Soup\n4\nquick, warm\n\n2-3\n\nleeks\nsliced\n${ingredients}\n\n\n\nChop.\nSimmer.\n`)
  await expect(field(page, 'Step 3')).toBeFocused()
  await expect(field(page, 'Step 3')).toBeInViewport()
  await button(page, 'Save').press('Enter')
  await button(page, 'Edit').waitFor()
  for (const text of ['warm', '2–3', 'sliced', 'spice 0']) await expect(page.getByText(text).last()).toBeVisible()
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 3000)
  for (const text of ['spice 15', '16 g', 'Chop.', 'Simmer.']) await expect(page.getByText(text)).toBeVisible()
})

test('rows move, go and come back by keyboard, which keeps its place', async ({ page }) => {
  await edit(page)
  await button(page, 'Move or delete ingredient 1').press('Enter')
  await button(page, 'Move ingredient 1 down').press('Enter')
  await expect(button(page, 'Move ingredient 2 down')).toBeFocused()
  await page.keyboard.press('Enter')
  expect(await ingredientNames(page)).toEqual(['water', 'salt', 'flour'])
  await expect(button(page, 'Move ingredient 3 up')).toBeFocused()

  await button(page, 'Delete ingredient 3').press('Enter')
  await expect(button(page, 'Undo deleting flour')).toBeFocused()
  await expectAccessible(page)
  await page.keyboard.press('Enter')
  await expect(button(page, 'Move or delete ingredient 3')).toBeFocused()
  expect(await ingredientNames(page)).toEqual(['water', 'salt', 'flour'])
})

test('rows are dragged by their handles, and stay in their own list', async ({ page }) => {
  await edit(page)
  // Opening a row moves those below it.
  await field(page, 'Ingredient 1 name').click()
  await drag(page, 'ingredient 2', field(page, 'Ingredient 3 name'))
  await expect.poll(() => ingredientNames(page)).toEqual(['flour', 'salt', 'water'])
  await drag(page, 'ingredient 3', page.getByRole('heading', { name: 'Ingredients' }))
  await expect.poll(() => ingredientNames(page)).toEqual(['water', 'flour', 'salt'])
  await drag(page, 'step 2', field(page, 'Ingredient 3 name'))
  await expect(field(page, 'Step 1')).toHaveValue(/^Bake/)
  await drag(page, 'ingredient 1', field(page, 'Step 2'))
  await expect.poll(() => ingredientNames(page)).toEqual(['flour', 'salt', 'water'])
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true })

  test('a finger drags a row by a held handle, and otherwise scrolls', async ({ page }) => {
    await edit(page, generateRecipe({ ingredients: 20 }))
    const session = await page.context().newCDPSession(page)
    const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
    const slide = async ({ x, y }, by, holdMs) => {
      await touch('touchStart', { x, y })
      await page.waitForTimeout(holdMs)
      for (let part = 1; part <= 20; part++) await touch('touchMove', { x, y: y + (by * part) / 20 })
      await touch('touchEnd')
    }
    const [first, second, third] = await ingredientNames(page)
    await slide(await centreOf(button(page, 'Move or delete ingredient 1')), 105, 600)
    await expect.poll(async () => (await ingredientNames(page)).slice(0, 3)).toEqual([second, third, first])
    await slide({ x: 200, y: 700 }, -500, 0)
    await expect(field(page, 'Title')).not.toBeInViewport()
  })
})

test('leaving asks first: by the header, by the browser and by closing the tab', async ({ page }) => {
  await edit(page)
  await changeQuantity(page, 'flour', '520')
  const address = page.url()
  await button(page, 'Back').click()
  await expect(leavePrompt(page)).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Keep editing').click()

  for (let time = 0; time < 3; time++) {
    await page.evaluate(() => history.back())
    await button(page, 'Keep editing').click()
    await expect(page).toHaveURL(address)
  }

  const asking = page.waitForEvent('dialog')
  await page.close({ runBeforeUnload: true })
  await (await asking).dismiss()
  await expect(field(page, 'Ingredient 1 quantity')).toHaveValue('520')

  await page.evaluate(() => history.back())
  await button(page, 'Discard').click()
  await expect(page.getByText('500 g')).toBeVisible()
  await expect(page).toHaveURL(/recipe\//)
})

test('a reload comes back to the draft, and a new tab offers it', async ({ page, context }) => {
  page.on('dialog', dialog => dialog.accept())
  await edit(page)
  await changeQuantity(page, 'flour', '520')
  await page.reload()
  await expect(field(page, 'Ingredient 1 quantity')).toHaveValue('520')
  await page.close()

  const next = await context.newPage()
  await openApp(next)
  await button(next, 'Continue the draft of Bread').click()
  await saveRevision(next)
  await expect(next.getByText('520 g', { exact: true })).toBeVisible()
})

test.describe('in German', () => {
  test.use({ locale: 'de-DE' })

  test('quantities use the comma, and saving twice changes none', async ({ page }) => {
    const ingredients = [ingredient(75, 'g', 'Mehl'), ingredient(1.125, 'kg', 'Äpfel'), ingredient(0.9, 'g', 'Hefe')]
    await edit(page, bread({ ingredients }))
    for (const summary of ['eins', 'zwei']) {
      await saveRevision(page, summary)
      await button(page, 'Edit').click()
    }
    for (const [index, text] of ['75', '1,125', '0,9'].entries()) {
      await expect(field(page, `Ingredient ${index + 1} quantity`)).toHaveValue(text)
    }
    await changeQuantity(page, 'Mehl', '1.000')
    await button(page, 'Save').click()
    await expect(field(page, 'Ingredient 1 quantity')).toHaveAccessibleDescription(/^Did you mean 1000 or 1\?/)
  })
})

test('the notes, the rows and the save sheet fit a 320 px phone', { tag: '@full' }, async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  const rows = [ingredient(350, 'tablespoons', 'warm water', { quantityMax: 375, group: 'Dough', note: 'at 30 °C' })]
  const document = cooked(bread({ ingredients: rows }), { rating: 3, notes: 'Too dense. '.repeat(60) })
  await openApp(page, { recipes: [document], route: `/edit/${document.id}?sessionId=${document.sessions[0].id}` })
  for (const name of ['quantity', 'unit']) {
    const isClipped = input => input.scrollWidth > input.clientWidth
    expect(await field(page, `Ingredient 1 ${name}`).evaluate(isClipped)).toBe(false)
  }
  await changeQuantity(page, 'warm water', '400')
  await expect(page.getByText(/^Too dense/)).toBeInViewport()
  await expectAccessible(page)
  for (const name of ['Title', 'Step 1', 'Step 2']) await field(page, name).fill('A good many more words. '.repeat(4))
  await button(page, 'Save').click()
  await expect(button(page, 'Save revision')).toBeInViewport()
  await expectAccessible(page)
})

test('in 1,000 rows, Save goes straight to a problem far out of sight', async ({ page }) => {
  const { revisions } = generateRecipe({ revisions: 1, ingredients: 500, steps: 499 })
  await edit(page, bread({ ...revisions[0], steps: [...revisions[0].steps, step('Serve.')] }))
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 200000)
    await expect(field(page, 'Step 500')).toBeInViewport({ timeout: 1000 })
  }).toPass()
  expect(await page.getByRole('textbox').count()).toBeLessThan(150)
  await field(page, 'Step 490').fill('x'.repeat(2001))
  await page.mouse.wheel(0, -200000)
  await expect(field(page, 'Step 490')).toBeHidden()

  await button(page, 'Save').click()
  await expect(field(page, 'Step 490')).toBeFocused()
  await expect(field(page, 'Step 490')).toBeInViewport()
  await expect(field(page, 'Step 490')).toHaveAccessibleDescription('The step is longer than 2000 characters.')
})

test('the field in use keeps the focus however far the list is scrolled', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await edit(page, bread({ steps: Array.from({ length: 70 }, (_, at) => step(`Stir, round ${at + 1}.`)) }))
  const scrollTo = async name => {
    await page.mouse.move(160, 300)
    await expect(async () => {
      await page.mouse.wheel(0, 250)
      await expect(field(page, name)).toBeAttached({ timeout: 100 })
    }).toPass({ intervals: [0] })
  }
  // The first dozen rows are never taken away.
  await scrollTo('Step 14')
  await field(page, 'Step 14').click()
  await scrollTo('Step 70')
  await expect(field(page, 'Step 14')).toBeFocused()
})

test('a heading goes straight over a row, and two drafts of one title can be told apart', async ({ page }) => {
  await edit(page)
  for (const number of [1, 2]) {
    await field(page, `Step ${number}`).click()
    await button(page, `Add a heading over step ${number}`).click()
    await page.keyboard.type(`Day ${number}`)
    await press(page, 'Back', 'Keep the draft for later')
    if (number === 1) await press(page, 'Edit', 'Keep it and start another')
  }
  await expect(button(page, 'Discard the draft of Bread, number 1 of 2')).toBeVisible()
  await press(page, 'Continue the draft of Bread, number 2 of 2')
  await saveRevision(page)
  await expect(page.getByRole('main').last()).toContainText(/Mix everything.*Day 2.*Bake/)
})
