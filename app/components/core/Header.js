import { useNavigation, useRoute } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, space } from '../../style/tokens'
import IconButton from './IconButton'
import Text from './Text'

export default function Header({ title, titleLines = 1, subtitle, leading, actions }) {
  const navigation = useNavigation()
  const atHome = useRoute().name === 'Library'
  const insets = useSafeAreaInsets()
  // Its ground runs on under a notch at the side, which the screen keeps clear of.
  const edges = {
    paddingTop: insets.top + space.xs,
    paddingLeft: insets.left + space.xs,
    paddingRight: insets.right + space.xs,
    marginLeft: -insets.left,
    marginRight: -insets.right,
  }
  return (
    <View role='banner' style={[styles.header, edges]}>
      {leading ??
        (!atHome && <IconButton icon='arrow-left' tone='ink' label='Back' onPress={() => navigation.goBack()} />)}
      <View style={[styles.titles, atHome && styles.first]}>
        <Text
          variant='title'
          role='heading'
          aria-level={1}
          tabIndex={-1}
          numberOfLines={titleLines}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant='caption' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, backgroundColor: colors.surface },
  titles: { flex: 1, minHeight: 48, justifyContent: 'center', paddingHorizontal: space.xs },
  first: { paddingLeft: space.md },
})
