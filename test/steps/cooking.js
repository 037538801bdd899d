import { act, screen } from '@testing-library/react-native'

import { bread } from '../builders'
import { renderApp } from '../renderApp'
import { press, select } from './controls'

/** Launches the app on a stored recipe and presses Cook. */
export async function startCooking(recipe = bread(), options) {
  const root = await renderApp({ recipes: [recipe], route: ['Recipe', { recipeId: recipe.id }], ...options })
  await press('Cook')
  await screen.findByRole('progressbar', { name: 'Progress' })
  return { root, recipe }
}

export async function finishCooking(root, delay) {
  await press('Finish')
  if (delay) await select('Reminder', delay)
  await press('Finish cooking')
  await screen.findByText(/^Saved[.,]/)
  await remindersSettled(root)
}

export const remindersSettled = root => act(() => root.reminders.turns.waitForUnlock())

export const storedSessions = async (root, recipe) => (await root.services.recipes.load(recipe.id)).sessions
