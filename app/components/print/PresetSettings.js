import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Notice from '../core/Notice'
import Text, { useLargeText } from '../core/Text'
import Touchable from '../core/Touchable'
import PresetNameSheet from './PresetNameSheet'
import PresetThumbnail from './PresetThumbnail'

export default observer(function PresetSettings({ printing }) {
  const { presets, navigator } = useStore()
  const [isNaming, setNaming] = useState(false)
  const isLarge = useLargeText()
  const { preset: current, isModified } = printing
  return (
    <>
      {isModified && (
        <Notice icon='pencil-outline' message={`These settings differ from “${current.name}”.`}>
          <Button title='Save as preset' variant='primary' onPress={() => setNaming(true)} />
          {!current.isBuiltIn && (
            <Button title='Update' label={`Update ${current.name}`} onPress={printing.updatePreset} />
          )}
          <Button title='Reset' onPress={printing.reset} />
        </Notice>
      )}
      <View role='radiogroup' aria-label='Preset' style={styles.tiles}>
        {presets.all.map(preset => (
          <Touchable
            key={preset.id}
            role='radio'
            label={preset.name}
            aria-checked={preset === current}
            onPress={() => printing.choose(preset)}
            style={[styles.tile, isLarge && styles.paired, preset === current && styles.chosen]}
          >
            <PresetThumbnail preset={preset} />
            <Text variant='caption' style={styles.name}>
              {preset.name}
            </Text>
          </Touchable>
        ))}
      </View>
      {presets.all.some(preset => !preset.isBuiltIn) && (
        <View style={layout.wrap}>
          <Button
            title='Manage presets'
            variant='quiet'
            icon='tune-variant'
            onPress={() => navigator.navigate('Presets')}
          />
        </View>
      )}
      <PresetNameSheet visible={isNaming} onSave={printing.saveAs} onClose={() => setNaming(false)} />
    </>
  )
})

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  tile: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  paired: { width: '50%' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  name: { maxWidth: '100%', textAlign: 'center' },
})
