import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { knownIngredients, knownWeights, readBatch } from '../../domain/cooking'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Field from '../core/Field'
import Segmented from '../core/Segmented'
import Select from '../core/Select'
import Text from '../core/Text'
import { amountKeypad } from '../editor/amountKeypad'

const FACTOR = { id: 'factor', label: 'Any multiplier', rows: [] }

/** The amount that some `rows` should come to. `labels` names the fields to show, of `count`, `quantity` and `unit`. */
function AmountForm({ rows, labels, unit = rows[0]?.unit, hint, onScale }) {
  const { device } = useStore().services
  const [typed, setTyped] = useState({ count: '', quantity: '', unit, rows })
  const [error, setError] = useState()
  if (typed.rows !== rows) {
    setTyped({ ...typed, unit, rows })
    setError(undefined)
  }
  const apply = () => {
    const read = readBatch(rows, { ...typed, count: labels.count && typed.count }, device)
    if (read.scale) onScale(read.scale)
    else setError(read)
  }
  return (
    <>
      <View style={styles.fields}>
        {Object.entries(labels).map(([key, label]) => (
          <Field
            key={key}
            label={label}
            {...(key === 'unit' ? { autoCapitalize: 'none', autoCorrect: false } : amountKeypad)}
            value={typed[key]}
            error={key === (error?.field ?? 'quantity') ? error?.problem : undefined}
            onChangeText={text => {
              setTyped({ ...typed, [key]: text })
              setError(undefined)
            }}
            onSubmitEditing={apply}
            style={styles[key]}
          />
        ))}
      </View>
      {hint && (
        <Text variant='small' tone='muted'>
          {hint}
        </Text>
      )}
      <Button title='Scale to this' variant='primary' onPress={apply} />
    </>
  )
}

/** A batch typed as the amount of an ingredient that the cook has, or as a bare factor. */
export function PantryBatch({ revision: { ingredients }, onScale }) {
  const { region } = useStore().services.device
  const pantry = useMemo(() => [...knownIngredients({ ingredients }, region), FACTOR], [ingredients, region])
  const [itemId, setItemId] = useState()
  const { id, rows } = pantry.find(item => item.id === itemId) ?? pantry[0]
  const options = pantry.map(item => ({ value: item.id, label: item.label }))
  const labels = rows.length ? { quantity: 'I have', unit: 'Unit' } : { quantity: 'Times' }
  return (
    <>
      <Select label='Scale by' options={options} value={id} onChange={setItemId} />
      <AmountForm rows={rows} labels={labels} onScale={onScale} />
    </>
  )
}

const WAYS = [
  { value: 'total', label: 'In all', labels: { quantity: 'Total weight', unit: 'Unit' } },
  { value: 'pieces', label: 'In pieces', labels: { count: 'Pieces', quantity: 'Each', unit: 'Unit' } },
]

/** A batch typed as its total weight, or as so many pieces of so many grams. */
export function WeighedBatch({ revision: { ingredients, notParts }, onScale }) {
  const { device } = useStore().services
  const weights = useMemo(() => knownWeights({ ingredients, notParts }, device), [ingredients, notParts, device])
  const [way, setWay] = useState('total')
  const { labels } = WAYS.find(({ value }) => value === way)
  return (
    <>
      <Segmented label='Weight' options={WAYS} value={way} onChange={setWay} />
      <AmountForm {...weights[way]} labels={labels} onScale={onScale} />
    </>
  )
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  count: { flex: 3 },
  quantity: { flex: 4 },
  unit: { flex: 2 },
})
