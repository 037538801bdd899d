import { observer } from 'mobx-react-lite'
import { useId } from 'react'
import { StyleSheet } from 'react-native'

import { colors, space } from '../../style/tokens'
import { amountKeypad } from './amountKeypad'
import IngredientColumns from './IngredientColumns'
import Problems from './Problems'
import RowField from './RowField'

/** The note stays out of the way until the row is in use or has one. */
export default observer(function IngredientFields({ row }) {
  const problemsId = useId()
  const field = (name, props) => (
    <RowField
      row={row}
      field={name}
      label={`Ingredient ${row.number} ${name}`}
      hideLabel
      errorId={problemsId}
      autoCapitalize='none'
      inputStyle={styles.input}
      {...props}
    />
  )
  return (
    <>
      <IngredientColumns
        quantity={field('quantity', { ...amountKeypad, takesLines: true, onBlur: () => row.form.settleQuantity(row) })}
        unit={field('unit', { autoCorrect: false, takesLines: true })}
        name={field('name', { multiline: true })}
        texts={{ quantity: row.text('quantity'), unit: row.text('unit') }}
      />
      {(row.isActive || row.text('note') !== '') &&
        field('note', {
          multiline: true,
          placeholder: 'Note',
          inputStyle: [styles.input, !row.isActive && !row.problems.note && styles.resting],
        })}
      <Problems id={problemsId} messages={Object.values(row.problems)} />
    </>
  )
})

const styles = StyleSheet.create({
  input: { paddingHorizontal: space.sm },
  resting: { marginTop: -space.xs, borderColor: 'transparent', backgroundColor: 'transparent', color: colors.muted },
})
