import { createContext } from 'react'
import { TextInput } from 'react-native'

/** The text input that a Field renders: a sheet needs its own kind to stay above the keyboard. */
export const InputContext = createContext(TextInput)
