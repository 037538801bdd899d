import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, fonts, radius, space } from '../../style/tokens'
import DeletedRow from './DeletedRow'
import DragHandle from './DragHandle'
import IngredientFields from './IngredientFields'
import RowActions from './RowActions'
import RowField from './RowField'
import StepNumber from './StepNumber'

const HeadingField = ({ row, name, style }) => (
  <RowField
    row={row}
    field='group'
    label={name}
    hideLabel
    placeholder='No heading'
    style={style}
    inputStyle={styles.heading}
  />
)

const StepField = ({ row, name, number, style }) => (
  <View style={[styles.step, style]}>
    <StepNumber number={number} style={styles.number} />
    <RowField row={row} field='text' label={name} hideLabel multiline style={layout.fill} />
  </View>
)

const KINDS = {
  heading: ['Heading', HeadingField],
  ingredient: ['Ingredient', IngredientFields],
  step: ['Step', StepField],
}

export default observer(function EditorRow({ row }) {
  if (row.deleted) return <DeletedRow row={row} />
  const [noun, Fields] = KINDS[row.kind]
  const name = `${noun} ${row.number}`
  return (
    <View style={[styles.row, row.isActive && styles.active]}>
      <Fields row={row} name={name} number={row.number} style={layout.fill} />
      <DragHandle row={row} name={name.toLowerCase()} />
      {row.isActive && <RowActions row={row} name={name.toLowerCase()} />}
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    marginHorizontal: space.xs,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  active: { backgroundColor: colors.surface },
  heading: { fontFamily: fonts.bold, borderColor: colors.rule, backgroundColor: colors.surface },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  number: { marginTop: space.sm },
})
