import { StyleSheet } from 'react-native'

import { colors, radius } from '../../style/tokens'
import Icon from './Icon'
import Touchable from './Touchable'

export default function IconButton({ icon, tone = 'muted', active, style, ...props }) {
  return (
    <Touchable style={[styles.button, active && styles.active, style]} {...props}>
      <Icon name={icon} size={24} tone={active ? 'accent' : tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  active: { backgroundColor: colors.accentTint },
})
