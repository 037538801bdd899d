import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils'

import { bread } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { press } from '../../../test/steps/controls'

// Nothing is laid out here. The library measures three marks, of which the last is where the sign begins.
jest.mock('react-native-reanimated/lib/module/platformFunctions/measure', () => {
  let calls = 0
  return { measure: () => ({ pageX: ++calls % 3 ? 0 : -96 }) }
})

async function swipe(translationX) {
  await screen.findByText('Bread')
  const { gesture } = screen.UNSAFE_root.find(({ props }) => props.gesture?.handlerName === 'PanGestureHandler').props
  const moves = [0, translationX / 2, translationX, translationX].map(x => ({ translationX: x, velocityX: 0 }))
  await act(async () => fireGestureHandler(gesture, moves))
}

const card = () => screen.getByRole('button', { name: /^Bread, 1 revision/ })

test('a swipe to the left asks, slides back on Cancel, and deletes on a yes', async () => {
  await renderApp({ recipes: [bread()] })
  await swipe(-120)
  await press('Cancel')
  await swipe(-120)
  await press('Delete recipe')
  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen()
})

test.each([-40, 120])('a swipe of %i asks nothing, and the card opens once it is back', async distance => {
  const { ui } = await renderApp({ recipes: [bread()] })
  await swipe(distance)
  await waitFor(() => {
    if (screen.queryByRole('button', { name: 'Cook' })) return
    fireEvent.press(card())
    throw new Error('The card has not opened.')
  })
  expect(ui.question).toBeUndefined()
})
