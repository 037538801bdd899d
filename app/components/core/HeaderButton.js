import { StyleSheet } from 'react-native'

import { space } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** An icon with its word beneath, for an action that no icon says by itself. `label` replaces `title` for screen readers. */
export default function HeaderButton({ icon, title, label = title, ...props }) {
  const tone = props['aria-expanded'] ? 'accent' : 'muted'
  return (
    <Touchable label={label} style={styles.button} {...props}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant='caption' tone={tone} maxFontSizeMultiplier={1.15}>
        {title}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({ button: { alignItems: 'center', paddingHorizontal: space.sm } })
