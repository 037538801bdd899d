import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { space } from '../../style/tokens'

const AMOUNT_WIDTH = 58

/** Lines up quantities, units and names. With large text the name drops to a line of its own. */
export default function IngredientColumns({ quantity, unit, name, ...props }) {
  const width = AMOUNT_WIDTH * useWindowDimensions().fontScale
  const amount = [styles.amount, { flexBasis: width, maxWidth: 2 * width }]
  return (
    <View style={styles.columns} {...props}>
      <View style={amount}>{quantity}</View>
      <View style={amount}>{unit}</View>
      <View style={[styles.name, { flexBasis: 2 * width }]}>{name}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  amount: { flexGrow: 1 },
  name: { flexGrow: 5 },
})
