import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, size, space } from '../../style/tokens'
import Button from '../core/Button'
import Text from '../core/Text'
import DetailsFields from './DetailsFields'
import Problems from './Problems'
import { useIngredientColumns } from './useIngredientColumns'

const ListTitle = observer(function ListTitle({ form, list, title }) {
  return (
    <View style={styles.title}>
      <Text variant='heading' role='heading' aria-level={2}>
        {title}
      </Text>
      <Problems messages={[form.listProblems[list]]} />
    </View>
  )
})

const AddButton = ({ form, list, kind, name = kind }) => (
  <Button title={`Add ${name}`} icon='plus' variant='quiet' onPress={() => form.add(list, { kind })} />
)

function ColumnLabels() {
  const columns = useIngredientColumns()
  return (
    <View aria-hidden style={[columns.row, styles.labels]}>
      {Object.entries({ quantity: 'Quantity', unit: 'Unit', name: 'Name' }).map(([key, label]) => (
        <Text key={key} variant='caption' tone='muted' style={columns[key]}>
          {label}
        </Text>
      ))}
    </View>
  )
}

export const AboveIngredients = ({ form }) => (
  <>
    <View style={styles.details}>
      <DetailsFields form={form} />
    </View>
    <ListTitle form={form} list='ingredients' title='Ingredients' />
    <ColumnLabels />
  </>
)

export const BetweenLists = ({ form }) => (
  <>
    <View style={[layout.wrap, styles.buttons]}>
      <AddButton form={form} list='ingredients' kind='ingredient' />
      <AddButton form={form} list='ingredients' kind='heading' />
    </View>
    <ListTitle form={form} list='steps' title='Steps' />
  </>
)

export const BelowSteps = ({ form, onDiscard }) => (
  <>
    <View style={[layout.wrap, styles.buttons]}>
      <AddButton form={form} list='steps' kind='step' />
      <AddButton form={form} list='steps' kind='heading' name='step heading' />
    </View>
    <View style={styles.end}>
      <Button title='Discard draft' icon='trash-can-outline' onPress={onDiscard} />
    </View>
  </>
)

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.md, paddingTop: space.lg },
  title: { paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: space.xs },
  labels: { paddingLeft: space.md, paddingRight: size.target + space.xs },
  buttons: { columnGap: 0, paddingHorizontal: space.xs },
  end: {
    alignItems: 'flex-start',
    margin: space.md,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
})
