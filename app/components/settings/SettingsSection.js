import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'

/** A heading, a sentence under it and, as children, whatever it controls. */
export default function SettingsSection({ icon, title, text, children }) {
  return (
    <View style={styles.section}>
      <View style={layout.row}>
        <Icon name={icon} />
        <Text variant='heading' role='heading' aria-level={2} style={layout.fill}>
          {title}
        </Text>
      </View>
      <Text variant={children ? 'small' : 'body'} tone={children ? 'muted' : 'ink'}>
        {text}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginBottom: space.md } })
