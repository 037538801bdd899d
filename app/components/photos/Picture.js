import { Image, StyleSheet } from 'react-native'

/** Fills its parent, which carries the name. */
export default function Picture({ uri, onError }) {
  return <Image source={{ uri }} fadeDuration={0} onError={onError} style={StyleSheet.absoluteFill} />
}
