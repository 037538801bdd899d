import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor, formatQuantity, wordsFor } from '../../domain/amounts'
import { knownWeights } from '../../domain/cooking'
import { readYieldUnit } from '../../domain/recipe'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Segmented from '../core/Segmented'
import Stepper from '../core/Stepper'
import { PantryBatch, WeighedBatch } from './TypedBatch'

const MULTIPLIERS = [1 / 3, 1 / 2, 1, 3 / 2, 2, 3]
export const FINE_STEP = 1 / 4
const LARGEST = 20

// From a value between two steps, a stepper goes to the nearer one in its direction.
export const onStep = (next, current, step) =>
  (next > current ? Math.floor(next / step + 1e-6) : Math.ceil(next / step - 1e-6)) * step

/**
 * Chooses how much of a revision to make: by a factor, servings, a weight or what the cook has. With `onDone` it ends in
 * `children` and Done, which give way while an amount is typed, so that the one main button never drops that amount.
 */
export default function BatchChooser({ revision, scale, onScale, onDone, children }) {
  const { device } = useStore().services
  const { decimalMark } = device
  const [opened, setTyping] = useState(null)
  const hasWeight = Boolean(knownWeights(revision, device))
  const typing = opened === 'weight' && !hasWeight ? null : opened
  const { servings } = revision
  const times = factor => formatFactor(factor, decimalMark)
  const takeTyped = typed => {
    setTyping(null)
    onScale(typed)
    onDone?.()
  }
  const opener = (form, title, icon) => (
    <Button
      {...{ title, icon }}
      variant='quiet'
      aria-expanded={typing === form}
      onPress={() => setTyping(typing === form ? null : form)}
    />
  )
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
          label={readYieldUnit(revision) ? `How many ${wordsFor(2, readYieldUnit(revision))}` : 'Servings'}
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
      <View style={[layout.wrap, styles.more]}>
        {opener('pantry', 'Scale to what I have', 'scale')}
        {hasWeight && opener('weight', 'Scale to a weight', 'scale-balance')}
      </View>
      {typing === 'pantry' && <PantryBatch revision={revision} onScale={takeTyped} />}
      {typing === 'weight' && <WeighedBatch revision={revision} onScale={takeTyped} />}
      {!typing && children}
      {!typing && onDone && <Button title='Done' variant='primary' onPress={onDone} />}
    </>
  )
}

const styles = StyleSheet.create({ more: { gap: 0, marginLeft: -space.sm } })
