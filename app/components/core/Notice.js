import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from './Icon'
import IconButton from './IconButton'
import Text from './Text'

/** A banner that stays in the page. Its children are its buttons. */
export default function Notice({ icon = 'information-outline', title, message, onDismiss, children, style }) {
  return (
    <View style={[styles.notice, style]}>
      <View style={styles.top}>
        <Icon name={icon} tone='ink' />
        <View role='status' style={layout.fill}>
          {title && <Text variant='strong'>{title}</Text>}
          {message && <Text variant='small'>{message}</Text>}
        </View>
        {onDismiss && <IconButton icon='close' tone='ink' label='Dismiss' onPress={onDismiss} style={styles.dismiss} />}
      </View>
      {children && <View style={layout.wrap}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.card, backgroundColor: colors.changedTint },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  dismiss: { margin: -space.gap },
})
