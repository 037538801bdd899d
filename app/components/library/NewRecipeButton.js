import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors, radius, shadow, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** The round +, with pasting beside it so that neither costs a tap on a menu. */
export default function NewRecipeButton() {
  const root = useStore()
  return (
    <View style={styles.buttons}>
      <Touchable label='New Recipe' onPress={() => root.drafts.open({})} style={[styles.round, styles.plus]}>
        <Icon name='plus' size={30} tone='onAccent' />
      </Touchable>
      <Touchable label='Paste a recipe' onPress={() => root.pasting.open()} style={[styles.round, styles.paste]}>
        <Icon name='content-paste' size={20} tone='ink' />
        <Text variant='strong' maxFontSizeMultiplier={1.3}>
          Paste
        </Text>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    zIndex: 1,
    right: space.lg,
    bottom: space.lg,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  round: { alignItems: 'center', borderRadius: radius.round, boxShadow: shadow },
  plus: { width: 56, height: 56, backgroundColor: colors.brand },
  paste: {
    flexDirection: 'row',
    gap: space.sm,
    height: 48,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
})
