import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { paperName, PAPERS, PRINT_RANGES, widestMarginMm } from '../../domain/print'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Segmented from '../core/Segmented'
import Select from '../core/Select'
import Stepper from '../core/Stepper'
import SwitchRow from '../core/SwitchRow'
import Text, { useLargeText } from '../core/Text'
import PaperSizeSheet from './PaperSizeSheet'

const PAPER_OPTIONS = Object.entries(PAPERS).map(([value, { name }]) => ({ value, label: name }))
const ORIENTATIONS = [
  { value: false, label: 'Portrait' },
  { value: true, label: 'Landscape' },
]
const PLACEMENTS = [
  { value: 'side', label: 'At the side' },
  { value: 'top', label: 'On top' },
]

/** The paper and its margins. Its children are the settings that only some printed things have. */
export default observer(function PageSettings({ printing, children }) {
  const { bind, layout: settings } = printing
  const isLarge = useLargeText()
  const [isSizing, setSizing] = useState(false)
  return (
    <>
      <View style={layout.wrap}>
        <Select
          label='Paper'
          options={PAPER_OPTIONS}
          {...bind('paper')}
          style={isLarge ? styles.wholeLine : styles.paper}
        />
        <Segmented label='Orientation' options={ORIENTATIONS} {...bind('landscape')} style={styles.grow} />
      </View>
      {settings.paper === 'Own' && (
        <Button title={`Size: ${paperName(settings)}`} icon='pencil-outline' onPress={() => setSizing(true)} />
      )}
      <PaperSizeSheet visible={isSizing} printing={printing} onClose={() => setSizing(false)} />
      <Stepper
        label='Margins'
        {...PRINT_RANGES.marginMm}
        max={widestMarginMm(settings)}
        format={mm => `${mm} mm`}
        {...bind('marginMm')}
      />
      {children}
    </>
  )
})

/** Steps through the widths that these ingredients can really have, so that every press shows. */
const SideWidth = observer(function SideWidth({ printing, pages }) {
  const range = PRINT_RANGES.sideWidthPercent
  const { value, onChange } = printing.bind('sideWidthPercent')
  const { percent, min, max } = pages.get().sideWidth ?? { ...range, percent: value }
  return (
    <Stepper
      label='Side width'
      value={percent}
      min={Math.max(min, range.min)}
      max={Math.min(max, range.max)}
      step={range.step}
      format={shown => `${shown}%`}
      onChange={wanted => onChange(Math.min(range.max, Math.max(range.min, wanted)))}
    />
  )
})

/** Where a recipe's ingredients go. A book binds `savesPages` to a switch of its own. */
export const IngredientSettings = observer(function IngredientSettings({ printing, pages, savesPages }) {
  const { bind, layout: settings } = printing
  const isLarge = useLargeText()
  if (settings.show.percentages || settings.batches.length) {
    return (
      <Text variant='small' tone='muted'>
        With percentages or batch columns, the ingredients are one table on top.
      </Text>
    )
  }
  return (
    <>
      <View style={layout.wrap}>
        <Text aria-hidden style={styles.grow}>
          Ingredients
        </Text>
        <Select
          label='Ingredients placement'
          options={PLACEMENTS}
          {...bind('ingredientPlacement')}
          style={isLarge ? styles.wholeLine : styles.placement}
        />
      </View>
      <Stepper label='Columns' {...PRINT_RANGES.ingredientColumns} {...bind('ingredientColumns')} />
      {settings.ingredientPlacement === 'side' && <SideWidth printing={printing} pages={pages} />}
      <SwitchRow
        label='Rearrange to fit'
        hint='Moves or widens the list where that saves a page. The type keeps its size.'
        {...(savesPages ?? bind('savesPages'))}
      />
    </>
  )
})

const styles = StyleSheet.create({
  paper: { flexGrow: 1, flexBasis: 150 },
  placement: { flexBasis: 160 },
  wholeLine: { flexBasis: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
})
