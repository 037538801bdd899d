import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'

/** Says why there is nothing here. Its children are the buttons for what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} tone='brand' />
      </View>
      <Text variant='title' role='heading' aria-level={2} style={styles.words}>
        {title}
      </Text>
      {message && (
        <Text tone='muted' style={styles.words}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.gap, padding: space.xl },
  disc: { padding: space.xl, borderRadius: radius.round, backgroundColor: colors.surface },
  words: { maxWidth: '100%', width: 340, textAlign: 'center' },
  actions: { width: 280, maxWidth: '100%', gap: space.gap, marginTop: space.md },
})
