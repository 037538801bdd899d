import { memo, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors } from '../../style/tokens'
import Icon from '../core/Icon'
import Picture from './Picture'

/** `uri` is undefined while the file is looked for, and null if it isn't here or can't be drawn. */
function useAddress(hash, isSmall) {
  const { photoFiles } = useStore().services
  const [found, setFound] = useState({})
  const uri = found.hash === hash ? found.uri : photoFiles.knownAddress(hash, { isSmall })
  useEffect(() => {
    if (uri !== undefined) return undefined
    let isWanted = true
    const settle = address => isWanted && setFound({ hash, uri: address })
    photoFiles.address(hash, { isSmall }).then(settle, () => settle(null))
    return () => (isWanted = false)
  }, [photoFiles, hash, isSmall, uri])
  return { uri, onError: () => setFound({ hash, uri: null }) }
}

/** A photo, cropped to fill the box that `style` gives it. Without a `label`, the control around it must name it. */
export default memo(function Photo({ hash, label, isSmall = true, style }) {
  const { uri, onError } = useAddress(hash, isSmall)
  const name = uri === null ? `${label}, not on this device` : label
  return (
    <View {...(label && { accessible: true, role: 'img', 'aria-label': name })} style={[styles.frame, style]}>
      {uri && <Picture key={uri} uri={uri} onError={onError} />}
      {uri === null && <Icon name='image-off-outline' />}
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.rule },
})
