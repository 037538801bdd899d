import { StyleSheet, useWindowDimensions } from 'react-native'

import { space } from '../../style/tokens'

const LETTER = 9.5
const PADDING = 18
const [FEWEST_LETTERS, MOST_LETTERS] = [4, 12]

// A Chinese or Japanese character is as wide as two letters.
const lettersIn = text => text.replace(/[\u3000-\u9fff]/g, 'xx').length

/**
 * The styles that line up a `quantity`, a `unit` and a `name` in their `row`. `texts` widens a column for a long quantity
 * or unit, and the name drops to a line of its own when it has no room, as with large text.
 */
export function useIngredientColumns(texts = {}) {
  const { fontScale } = useWindowDimensions()
  const widthOf = letters => PADDING + Math.min(letters, MOST_LETTERS) * LETTER * fontScale
  const amount = (text = '') => [
    styles.amount,
    { flexBasis: widthOf(FEWEST_LETTERS), minWidth: widthOf(lettersIn(text)), maxWidth: widthOf(MOST_LETTERS) },
  ]
  const name = [styles.name, { flexBasis: widthOf(8) }]
  return { row: styles.row, quantity: amount(texts.quantity), unit: amount(texts.unit), name }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.xs },
  amount: { flexGrow: 1 },
  name: { flexGrow: 12 },
})
