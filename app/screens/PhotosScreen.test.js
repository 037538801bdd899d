import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Image } from 'react-native'

import { bread, cooked } from '../../test/builders'
import { cameraFile } from '../../test/builders/pictures'
import { withPhotos } from '../../test/builders/withPhotos'
import { device } from '../../test/native/device'
import { renderApp } from '../../test/renderApp'
import { press, type } from '../../test/steps/controls'
import PhotoStage from '../components/photos/PhotoStage'

test('a picked card is shown from its file as the cover, with its caption, and Undo brings it back', async () => {
  const recipe = bread()
  const { services } = await renderApp({ recipes: [recipe], route: ['Photos', { recipeId: recipe.id }] })
  device.pictures = [cameraFile('card')]
  await press('Add a photo')
  if (services.camera.canTake) await press('Choose from your photos')
  await press('More for this photo')
  await press('Add a caption')
  await type('Caption', 'Gran’s card')
  await press('Save caption')
  await press('More for this photo')
  await press('Delete photo')
  expect(await screen.findByText('No photos')).toBeOnTheScreen()
  await press('Undo')
  expect(await screen.findByText('Cover')).toBeOnTheScreen()

  const [stage] = screen.UNSAFE_getByType(PhotoStage).children
  fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } })
  expect(await screen.findByLabelText('Gran’s card, photo of Bread')).toHaveStyle({ width: 400, height: 300 })
  await waitFor(() => expect(stage.findByType(Image).props.source.uri).toMatch(/\/photos\/[\da-f]{64}\.jpg$/))
})

test('a recipe’s photos include those of the session that is being cooked', async () => {
  const cooking = cooked(bread(), { state: 'cooking', finishedAt: null })
  const recipe = withPhotos(cooking, 1, cooking.sessions[0].id)
  await renderApp({ recipes: [recipe], route: ['Photos', { recipeId: recipe.id }] })
  expect(await screen.findByText('Cooking now')).toBeOnTheScreen()
})
