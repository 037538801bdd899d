import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { space } from '../../style/tokens'

const LETTER = 9.5
const PADDING = 18
const [FEWEST_LETTERS, MOST_LETTERS] = [4, 12]

// A Chinese or Japanese character is as wide as two letters.
const lettersIn = text => text.replace(/[\u3000-\u9fff]/g, 'xx').length

/**
 * Lines up quantities, units and names. `texts` widens a column for a long quantity or unit, and the name drops to a
 * line of its own when it has no room, as with large text.
 */
export default function IngredientColumns({ quantity, unit, name, texts = {} }) {
  const { fontScale } = useWindowDimensions()
  const widthOf = letters => PADDING + Math.min(letters, MOST_LETTERS) * LETTER * fontScale
  const amount = (text = '') => [
    styles.amount,
    { flexBasis: widthOf(FEWEST_LETTERS), minWidth: widthOf(lettersIn(text)), maxWidth: widthOf(MOST_LETTERS) },
  ]
  return (
    <View style={styles.columns}>
      <View style={amount(texts.quantity)}>{quantity}</View>
      <View style={amount(texts.unit)}>{unit}</View>
      <View style={[styles.name, { flexBasis: widthOf(8) }]}>{name}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  amount: { flexGrow: 1 },
  name: { flexGrow: 12 },
})
