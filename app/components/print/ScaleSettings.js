import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { yieldUnitOf } from '../../domain/content'
import { formatQuantity } from '../../domain/quantity'
import Segmented from '../core/Segmented'
import Stepper from '../core/Stepper'
import Text from '../core/Text'

const MULTIPLIERS = [1 / 2, 1, 3 / 2, 2, 3, 4]
const FINE_STEP = 1 / 4
const LARGEST = 20

// From a value between two steps, a stepper goes to the nearer one in its direction.
const onStep = (next, current, step) =>
  (next > current ? Math.floor(next / step + 1e-6) : Math.ceil(next / step - 1e-6)) * step

export default observer(function ScaleSettings({ revision, scale, onScale }) {
  const { servings } = revision
  const { printing } = useStore()
  const format = quantity => formatQuantity({ quantity, unit: '' }, printing.options)
  const times = factor => `×${format(factor)}`
  return (
    <>
      <Segmented
        label='Scale'
        options={MULTIPLIERS.map(value => ({ value, label: times(value) }))}
        value={scale}
        onChange={onScale}
      />
      {servings >= 1 && (
        <Stepper
          label={yieldUnitOf(revision) ? `How many ${yieldUnitOf(revision)}` : 'Servings'}
          value={servings * scale}
          min={1}
          max={servings * LARGEST}
          format={format}
          onChange={wanted => onScale(onStep(wanted, servings * scale, 1) / servings)}
        />
      )}
      <Stepper
        label='Multiplier'
        value={scale}
        min={FINE_STEP}
        max={LARGEST}
        step={FINE_STEP}
        format={times}
        onChange={wanted => onScale(onStep(wanted, scale, FINE_STEP))}
      />
      <Text variant='small' tone='muted'>
        Only the amounts on this printout change. Numbers inside steps and notes stay as written.
      </Text>
    </>
  )
})
