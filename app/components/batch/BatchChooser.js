import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor, formatQuantity } from '../../domain/amounts'
import { knownIngredients, readBatch } from '../../domain/cooking'
import { readYieldUnit } from '../../domain/recipe'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Field from '../core/Field'
import Segmented from '../core/Segmented'
import Select from '../core/Select'
import Stepper from '../core/Stepper'
import { amountKeypad } from '../editor/amountKeypad'

const MULTIPLIERS = [1 / 3, 1 / 2, 1, 3 / 2, 2, 3]
export const FINE_STEP = 1 / 4
const LARGEST = 20
const FACTOR = 'factor'

// From a value between two steps, a stepper goes to the nearer one in its direction.
export const onStep = (next, current, step) =>
  (next > current ? Math.floor(next / step + 1e-6) : Math.ceil(next / step - 1e-6)) * step

/** A batch typed as the amount of an ingredient that the cook has, or as a bare factor. */
function TypedBatch({ revision, onScale }) {
  const { device } = useStore().services
  const pantry = useMemo(() => knownIngredients(revision, device.region), [revision, device])
  const rowsOf = itemId => pantry.find(({ id }) => id === itemId)?.rows ?? []
  const picking = itemId => ({ itemId, unit: rowsOf(itemId)[0]?.unit })
  const [typed, setTyped] = useState({ ...picking(pantry[0]?.id ?? FACTOR), quantity: '' })
  const [error, setError] = useState()
  const rows = rowsOf(typed.itemId)
  const type = fields => {
    setTyped({ ...typed, ...fields })
    setError(undefined)
  }
  const apply = () => {
    const { scale, problem } = readBatch(rows, typed, device)
    setError(problem)
    if (scale) onScale(scale)
  }
  return (
    <>
      <Select
        label='Scale by'
        options={[...pantry.map(({ id, label }) => ({ value: id, label })), { value: FACTOR, label: 'Any multiplier' }]}
        value={typed.itemId}
        onChange={itemId => type(picking(itemId))}
      />
      <View style={styles.fields}>
        <Field
          label={rows.length ? 'I have' : 'Times'}
          {...amountKeypad}
          value={typed.quantity}
          error={error}
          onChangeText={quantity => type({ quantity })}
          onSubmitEditing={apply}
          style={styles.quantity}
        />
        {rows.length > 0 && (
          <Field
            label='Unit'
            autoCapitalize='none'
            autoCorrect={false}
            value={typed.unit}
            onChangeText={unit => type({ unit })}
            onSubmitEditing={apply}
            style={layout.fill}
          />
        )}
      </View>
      <Button title='Scale to this' variant='primary' onPress={apply} />
    </>
  )
}

/**
 * Chooses how much of a revision to make: by a factor, by servings, or by what the cook has. With `onDone` it ends in
 * `children` and Done, which give way while an amount is typed, so that the one main button never drops that amount.
 */
export default function BatchChooser({ revision, scale, onScale, onDone, children }) {
  const { decimalMark } = useStore().services.device
  const [isTyping, setTyping] = useState(false)
  const { servings } = revision
  const times = factor => formatFactor(factor, decimalMark)
  const takeTyped = typed => {
    setTyping(false)
    onScale(typed)
    onDone?.()
  }
  return (
    <>
      <Segmented
        label='Batch'
        options={MULTIPLIERS.map(value => ({ value, label: times(value) }))}
        value={MULTIPLIERS.find(value => Math.abs(value - scale) < 1e-6)}
        onChange={onScale}
      />
      {servings >= 1 && (
        <Stepper
          label={readYieldUnit(revision) ? `How many ${readYieldUnit(revision)}` : 'Servings'}
          value={servings * scale}
          min={1}
          max={Math.max(LARGEST, scale) * servings}
          format={quantity => formatQuantity({ quantity, unit: '' }, { decimalMark })}
          onChange={wanted => onScale(onStep(wanted, servings * scale, 1) / servings)}
        />
      )}
      <Stepper
        label='Multiplier'
        value={scale}
        min={FINE_STEP}
        max={Math.max(LARGEST, scale)}
        step={FINE_STEP}
        format={times}
        onChange={wanted => onScale(onStep(wanted, scale, FINE_STEP))}
      />
      <Button
        title='Scale to what I have'
        icon='scale'
        variant='quiet'
        aria-expanded={isTyping}
        onPress={() => setTyping(!isTyping)}
        style={styles.more}
      />
      {isTyping && <TypedBatch key={revision.id} revision={revision} onScale={takeTyped} />}
      {!isTyping && children}
      {!isTyping && onDone && <Button title='Done' variant='primary' onPress={onDone} />}
    </>
  )
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: -space.sm },
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  quantity: { flex: 2 },
})
