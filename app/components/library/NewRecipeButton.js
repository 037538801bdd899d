import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors, radius, shadow, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'

export default function NewRecipeButton() {
  const { drafts } = useStore()
  return (
    <Touchable label='New Recipe' onPress={() => drafts.open({})} style={styles.button}>
      <Icon name='plus' size={30} tone='onAccent' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    boxShadow: shadow,
  },
})
