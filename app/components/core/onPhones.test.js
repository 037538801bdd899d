// What the native side needs to be told, and a browser doesn't.
import { Commands as wheelCommands } from '@react-native-picker/picker/dist/commonjs/RNCPickerNativeComponent'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, BackHandler, Platform } from 'react-native'

import { bread } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { press } from '../../../test/steps/controls'
import Button from './Button'
import TapGuard from './TapGuard'

// The picker commands its wheel only through a ref, which a bare host component doesn't give here.
jest.mock('@react-native-picker/picker/dist/commonjs/RNCPickerNativeComponent', () => ({
  __esModule: true,
  default: require('@react-native/jest-preset/jest/mockNativeComponent').default('RNCPicker'),
  Commands: { setNativeSelectedIndex: jest.fn() },
}))

const announced = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words)

async function openPageSettings() {
  const recipe = bread()
  await renderApp({ recipes: [recipe], route: ['Print', { recipeId: recipe.id }] })
  await press('Page', 'tab')
}

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear())

test('a button that stops being disabled says so, since Android keeps the last word', () => {
  render(<Button title='Go' disabled />)
  screen.rerender(<Button title='Go' disabled={false} />)
  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false)
})

test('a new recipe’s title asks for the keyboard, and its error is spoken and stays with it', async () => {
  await renderApp()
  await press('New Recipe')
  expect(await screen.findByLabelText('Title')).toHaveProp('autoFocus', Platform.OS === 'android')
  expect(screen.getByLabelText('Servings')).toHaveProp('autoFocus', false)
  await press('Save')
  const error = screen.getByLabelText('Title').props.accessibilityHint
  expect(error).toMatch(/title/)
  expect(announced()).toContain(error)
})

test('a toast is spoken once', async () => {
  const { ui } = await renderApp()
  act(() => ui.toast('Saved as r2.'))
  expect(announced()).toEqual(['Saved as r2.'])
})

test('a stepper’s value is spoken when it changes, and not before', async () => {
  await openPageSettings()
  expect(announced()).toEqual([])
  await press('Increase Margins')
  expect(announced()).toEqual([expect.stringMatching(/^\d+ mm$/)])
})

test('a sheet takes the screen reader’s focus', async () => {
  await renderApp({ recipes: [bread()] })
  await press('More for Bread')
  const sheet = expect.objectContaining({ props: expect.objectContaining({ role: 'dialog', collapsable: false }) })
  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(sheet, 'focus'))
})

if (Platform.OS === 'ios') {
  test('the picker’s wheel stays where it was turned', async () => {
    // The picker sends that command only under the renderer that phones use.
    global.nativeFabricUIManager ??= {}
    await openPageSettings()
    await press('Ingredients placement')
    const wheel = () => screen.UNSAFE_root.find(({ type }) => type === 'RNCPicker')
    const newIndex = 1 - wheel().props.selectedIndex
    fireEvent(wheel(), 'change', { nativeEvent: { newIndex, newValue: wheel().props.items[newIndex].value } })
    expect(wheel().props.selectedIndex).toBe(newIndex)
    expect(wheelCommands.setNativeSelectedIndex).not.toHaveBeenCalled()
  })
}

if (Platform.OS === 'android') {
  test('the back button leaves the full-screen preview, and not the screen', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener')
    await openPageSettings()
    await press('Full screen')
    const [, newestListener] = listen.mock.lastCall
    act(() => void newestListener())
    expect(screen.getByRole('button', { name: 'Save PDF' })).toBeOnTheScreen()
  })
}

const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true })

/** A phone reports the press first and the touch's end second, and draws after both. */
const tap = (control, pageX, pageY) =>
  act(() => {
    fireEvent.press(control)
    fireEvent(control, 'touchEnd', { target: control, nativeEvent: { pageX, pageY } })
  })

test('a toast’s Undo shields its own spot, where the next toast’s slides in', async () => {
  const { ui } = await renderApp()
  act(() => ['Rye', 'Spelt'].forEach(title => ui.offerUndo(`Deleted ${title}.`, 'It is gone.', () => {})))
  tap(screen.getAllByRole('button', { name: 'Undo' })[1], 300, 700)
  expect(shield()).toHaveStyle({ left: 300, top: 700 })
})

test('a control that stays but now does something else shields its spot, and one that is the same doesn’t', () => {
  const guarded = title => (
    <TapGuard>
      <Button title={title} onPress={() => {}} />
    </TapGuard>
  )
  render(guarded('Discard Rye'))
  tap(screen.getByRole('button'), 80, 200)
  screen.rerender(guarded('Discard Rye'))
  expect(shield()).toBeNull()
  screen.rerender(guarded('Discard Spelt'))
  expect(shield()).toHaveStyle({ left: 80, top: 200 })
})

test('a touch that opens a sheet leaves its spot shielded for a moment', async () => {
  await renderApp({ recipes: [bread()] })
  const menu = await screen.findByRole('button', { name: 'More for Bread' })
  fireEvent(menu, 'touchEnd', { target: menu, nativeEvent: { pageX: 350, pageY: 200 } })
  expect(shield()).toBeNull()
  fireEvent.press(menu)
  expect(shield()).toHaveStyle({ left: 350, top: 200 })
  await waitFor(() => expect(shield()).toBeNull())
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen()
})
