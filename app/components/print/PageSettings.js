import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { PAPERS, PRINT_RANGES, widestMarginMm } from '../../domain/print'
import { layout } from '../../style/layout'
import Segmented from '../core/Segmented'
import Select from '../core/Select'
import Stepper from '../core/Stepper'
import Text from '../core/Text'
import { useLargeText } from '../core/useLargeText'
import { bindSetting } from './bindSetting'

const PAPER_OPTIONS = Object.entries(PAPERS).map(([value, { name }]) => ({ value, label: name }))
const ORIENTATIONS = [
  { value: false, label: 'Portrait' },
  { value: true, label: 'Landscape' },
]
const PLACEMENTS = [
  { value: 'side', label: 'At the side' },
  { value: 'top', label: 'On top' },
]

export default observer(function PageSettings() {
  const { printing } = useStore()
  const { paper, ingredientPlacement } = printing.layout
  const isLarge = useLargeText()
  const bind = name => bindSetting(printing, name)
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
      <Stepper
        label='Margins'
        {...PRINT_RANGES.marginMm}
        max={widestMarginMm(paper)}
        format={mm => `${mm} mm`}
        {...bind('marginMm')}
      />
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
      {ingredientPlacement === 'side' && (
        <Stepper
          label='Side width'
          {...PRINT_RANGES.sideWidthPercent}
          format={percent => `${percent}%`}
          {...bind('sideWidthPercent')}
        />
      )}
    </>
  )
})

const styles = StyleSheet.create({
  paper: { flexGrow: 1, flexBasis: 150 },
  placement: { flexBasis: 160 },
  wholeLine: { flexBasis: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
})
