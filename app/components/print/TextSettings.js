import { observer } from 'mobx-react-lite'

import { PRINT_RANGES } from '../../domain/print'
import Segmented from '../core/Segmented'
import Stepper from '../core/Stepper'
import SwitchRow from '../core/SwitchRow'

const TYPEFACES = [
  { value: 'serif', label: 'Serif' },
  { value: 'sans', label: 'Sans serif' },
]

export default observer(function TextSettings({ printing, canFit }) {
  const { bind } = printing
  const formatSpacing = spacing => spacing.toFixed(2).replace('.', printing.options.decimalMark)
  return (
    <>
      <Stepper label='Font size' {...PRINT_RANGES.fontPt} format={points => `${points} pt`} {...bind('fontPt')} />
      {canFit && (
        <SwitchRow
          label='Fit to one page'
          hint='Makes the text smaller only as far as needed'
          {...bind('fitToOnePage')}
        />
      )}
      <Segmented label='Typeface' options={TYPEFACES} {...bind('typeface')} />
      <Stepper label='Line spacing' {...PRINT_RANGES.lineSpacing} format={formatSpacing} {...bind('lineSpacing')} />
    </>
  )
})
