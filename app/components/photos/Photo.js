import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '../../style/tokens'
import Icon from '../core/Icon'
import Picture from './Picture'

/** A photo, cropped to fill the box that `style` gives it. Without a `label`, the control around it must name it. */
export default memo(function Photo({ hash, label, isSmall = true, style }) {
  const [missing, setMissing] = useState(null)
  const name = missing === hash ? `${label}, not on this device` : label
  return (
    <View {...(label && { accessible: true, role: 'img', 'aria-label': name })} style={[styles.frame, style]}>
      {missing === hash ? (
        <Icon name='image-off-outline' />
      ) : (
        <Picture hash={hash} isSmall={isSmall} onMissing={setMissing} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.rule },
})
