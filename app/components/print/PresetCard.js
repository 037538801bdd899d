import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { paperName } from '../../domain/print'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Card from '../core/Card'
import MenuButton from '../core/MenuButton'
import Tag from '../core/Tag'
import Text from '../core/Text'
import PresetNameSheet from './PresetNameSheet'
import PresetThumbnail from './PresetThumbnail'

const summaryOf = ({ paper, ownSize, landscape, fontPt, typeface, ingredientColumns, ingredientPlacement }) =>
  [
    paperName({ paper, ownSize }),
    ...(landscape ? ['landscape'] : []),
    `${fontPt} pt ${typeface}`,
    `${sayCount(ingredientColumns, 'column')} ${ingredientPlacement === 'side' ? 'at the side' : 'on top'}`,
  ]
    .map(phrase => phrase.replaceAll(' ', '\u00a0'))
    .join(' · ')

export default observer(function PresetCard({ preset }) {
  const { presets, printing } = useStore()
  const [isRenaming, setRenaming] = useState(false)
  const isInUse = printing.preset === preset
  const items = [
    !isInUse && { label: 'Use for printing', icon: 'printer-outline', onPress: () => printing.choose(preset) },
    !preset.isBuiltIn && { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenaming(true) },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => presets.duplicate(preset) },
    !preset.isBuiltIn && {
      label: 'Delete',
      icon: 'trash-can-outline',
      danger: true,
      onPress: () => presets.remove(preset),
    },
  ]
  return (
    <Card style={styles.card}>
      <PresetThumbnail preset={preset} />
      <View style={styles.words}>
        <Text variant='heading'>{preset.name}</Text>
        <Text variant='caption' tone='muted'>
          {summaryOf(preset)}
        </Text>
        {isInUse && (
          <View style={layout.wrap}>
            <Tag title='In use' icon='check' highlighted />
          </View>
        )}
      </View>
      <MenuButton label={`More for ${preset.name}`} title={preset.name} items={items.filter(Boolean)} />
      <PresetNameSheet
        visible={isRenaming}
        preset={preset}
        onSave={name => presets.rename(preset, name)}
        onClose={() => setRenaming(false)}
      />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1, gap: space.xs },
})
