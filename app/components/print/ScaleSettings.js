import { observer } from 'mobx-react-lite'

import { formatFactor } from '../../domain/amounts'
import { MOST_BATCHES } from '../../domain/print'
import BatchChooser, { FINE_STEP, onStep } from '../batch/BatchChooser'
import Stepper from '../core/Stepper'
import Text from '../core/Text'

const LARGEST_BATCH = 100

/** A column of amounts for each of a few batch sizes. They are kept with the preset. */
export const BatchSettings = observer(function BatchSettings({ printing }) {
  const { value: batches, onChange } = printing.bind('batches')
  const resize = count =>
    count < batches.length ? batches.slice(0, count) : [...batches, Math.floor(batches.at(-1) ?? 0) + 1]
  return (
    <>
      <Stepper
        label='Batch columns'
        value={batches.length}
        min={0}
        max={MOST_BATCHES}
        format={count => String(count || 'None')}
        onChange={count => onChange(resize(count))}
      />
      {batches.map((batch, at) => {
        const step = wanted => (Math.max(wanted, batch) > 4 ? 1 : FINE_STEP)
        const stepTo = wanted => onStep(batch + Math.sign(wanted - batch) * step(wanted), batch, step(wanted))
        return (
          <Stepper
            key={at}
            label={`Batch ${at + 1}`}
            value={batch}
            min={FINE_STEP}
            max={LARGEST_BATCH}
            step={FINE_STEP}
            format={factor => formatFactor(factor, printing.options.decimalMark)}
            onChange={wanted => onChange(batches.map((other, place) => (place === at ? stepTo(wanted) : other)))}
          />
        )
      })}
    </>
  )
})

export default function ScaleSettings({ printing, revision, scale, onScale }) {
  return (
    <>
      <BatchChooser revision={revision} scale={scale} onScale={onScale} />
      <Text variant='small' tone='muted'>
        Only the amounts on this printout change.
      </Text>
      <BatchSettings printing={printing} />
    </>
  )
}
