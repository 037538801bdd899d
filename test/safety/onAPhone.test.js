import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions, FlatList } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { bread, cooked } from '../builders'
import { renderApp } from '../renderApp'
import { press } from '../steps/controls'
import { changeQuantity } from '../steps/editor'

const mockDrag = jest.fn()
jest.mock('react-native-reorderable-list', () => ({
  ...jest.requireActual('react-native-reorderable-list'),
  __esModule: true,
  useReorderableDrag: () => mockDrag,
}))

async function openEditor() {
  const document = bread()
  await renderApp({ recipes: [document], route: ['Recipe', { recipeId: document.id }] })
  await press('Edit')
  await screen.findByDisplayValue('flour')
}

test('the Library and the Recipe screen write dates as the phone does', async () => {
  const device = { locale: 'de-DE', region: 'DE', decimalMark: ',' }
  await renderApp({ recipes: [cooked(bread())], services: { device } })
  expect(await screen.findByText(/^Last cooked \d+\. März/)).toBeOnTheScreen()
  await press(/^Bread, 1 revision · Updated \d+\. März/)
  expect(await screen.findByText(/^Revision 1 · \d+\. März/)).toBeOnTheScreen()
})

test('the summary field stands above the changes, clear of the keyboard', async () => {
  // A tall phone: a short one puts the changes last anyway.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } })
  await openEditor()
  await changeQuantity('flour', '520')
  await press('Save')
  await screen.findByLabelText('Change summary')
  const inOrder = screen.getAllByText(/Change summary|520/, { includeHiddenElements: true })
  expect(inOrder.length).toBeGreaterThan(1)
  expect(inOrder[0]).toHaveTextContent('Change summary')
})

test('the Editor keeps the rows within ten screens', async () => {
  await openEditor()
  const rows = screen
    .UNSAFE_getAllByType(FlatList)
    .find(({ props }) => props.getItemLayout && props.ListFooterComponent)
  expect(rows.props.windowSize).toBeGreaterThan(20)
})

test('a hold starts a drag even if the gesture takes the finger before the press has counted as long', async () => {
  await openEditor()
  const handle = screen.getByRole('button', { name: 'Move or delete ingredient 1' })
  const pan = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .find(({ config }) => config.activateAfterLongPress)
  fireEvent(handle, 'pressOut')
  expect(mockDrag).not.toHaveBeenCalled()
  await act(async () => pan.handlers.onStart({}))
  fireEvent(handle, 'pressOut')
  expect(mockDrag).toHaveBeenCalledTimes(1)
})
