// A browser's live regions work by themselves.
export { Text as default } from 'react-native'
