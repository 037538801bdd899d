import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

/** Waits for the control, presses it, and lets what follows at once happen. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Picks the option of a Select that has this value. */
export async function select(label, value) {
  if (Platform.OS === 'ios') await press(label)
  const pickers = screen.UNSAFE_root.findAll(({ props }) => props.accessibilityLabel === label && props.onValueChange)
  await act(async () => pickers[0].props.onValueChange(value))
  if (Platform.OS === 'ios') await press('Done')
}
