import { useEffect, useState } from 'react'
import { Image, StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'

/** Fills its parent, which carries the name. `onMissing(hash)` says that the file isn't here, or can't be drawn. */
export default function Picture({ hash, isSmall, onMissing }) {
  const { photoFiles } = useStore().services
  const [found, setFound] = useState({})
  useEffect(
    () => photoFiles.show(hash, { isSmall }, uri => (uri ? setFound({ hash, uri }) : onMissing(hash))),
    [photoFiles, hash, isSmall, onMissing],
  )
  if (found.hash !== hash) return null
  return (
    <Image
      source={{ uri: found.uri }}
      fadeDuration={0}
      onError={() => onMissing(hash)}
      style={StyleSheet.absoluteFill}
    />
  )
}
