import { choose, openRecipe, press } from '../app.js'

export const name = 'Testers'

export async function walk(page, document, stop) {
  await openRecipe(page, document)
  await press(page, 'Share', 'Send it out for testing')
  await stop('test sheet', 'Send it out for testing')

  await openRecipe(page, document, '/reply')
  await stop('pasting a reply', 'Take in a reply')
  await page.getByLabel('Their message').fill('Lovely, 4 stars. I used a smaller tin.\n\nLove, Ana')
  await press(page, 'Continue')
  await stop('a reply to an unknown revision', 'Their reply')
  await choose(page, 'button', /the current one/)
  await stop('a reply', 'What they changed')
  await press(page, 'Yes, put it in')
  await stop('correcting a reply', 'What was different?')
}
