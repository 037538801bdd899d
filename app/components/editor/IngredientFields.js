import { observer } from 'mobx-react-lite'
import { useId } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, space } from '../../style/tokens'
import { amountKeypad } from './amountKeypad'
import Problems from './Problems'
import RowField from './RowField'
import { useIngredientColumns } from './useIngredientColumns'

/** The note stays out of the way until the row is in use or has one. */
export default observer(function IngredientFields({ row, style }) {
  const problemsId = useId()
  const columns = useIngredientColumns({ quantity: row.text('quantity'), unit: row.text('unit') })
  const field = (name, props) => (
    <RowField
      row={row}
      field={name}
      label={`Ingredient ${row.number} ${name}`}
      hideLabel
      errorId={problemsId}
      autoCapitalize='none'
      inputStyle={[styles.input, columns[name]]}
      {...props}
    />
  )
  return (
    <View style={[columns.row, style]}>
      {field('quantity', { ...amountKeypad, takesLines: true, onBlur: () => row.form.settleQuantity(row) })}
      {field('unit', { autoCorrect: false, takesLines: true })}
      {field('name', { multiline: true })}
      {(row.isActive || row.text('note') !== '') &&
        field('note', {
          multiline: true,
          placeholder: 'Note',
          inputStyle: [styles.input, styles.below, !row.isActive && !row.problems.note && styles.resting],
        })}
      <Problems id={problemsId} messages={Object.values(row.problems)} style={styles.below} />
    </View>
  )
})

const styles = StyleSheet.create({
  input: { paddingHorizontal: space.sm },
  // In a row that wraps, Yoga ignores a top margin unless the child stretches.
  below: { width: '100%', alignSelf: 'stretch' },
  resting: { marginTop: -space.xs, borderColor: 'transparent', backgroundColor: 'transparent', color: colors.muted },
})
