import { Picker } from '@react-native-picker/picker'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, radius, size, space, type } from '../../style/tokens'
import Button from './Button'
import Icon from './Icon'
import Sheet from './Sheet'
import Text from './Text'
import Touchable from './Touchable'

const Options = ({ label, options, value, onChange, style }) => (
  <Picker accessibilityLabel={label} selectedValue={value} onValueChange={chosen => onChange(chosen)} style={style}>
    {options.map(option => (
      <Picker.Item key={option.value} value={option.value} label={option.label} />
    ))}
  </Picker>
)

// The picker spins back unless its value follows at once, and props reach a sheet a render late.
function Wheel({ value, onChange, ...props }) {
  const [shown, setShown] = useState(value)
  const turnTo = chosen => {
    setShown(chosen)
    onChange(chosen)
  }
  return <Options {...props} value={shown} onChange={turnTo} />
}

/** One choice among many `options` of `{ value, label }`, through the platform's picker. Values are strings. */
export default function Select({ label, options, value, onChange, style }) {
  const [wheelOpen, setWheelOpen] = useState(false)
  const choice = { label, options, value, onChange }
  if (Platform.OS !== 'ios') {
    return (
      <View style={[styles.box, style]}>
        <Options {...choice} style={styles.dropdown} />
      </View>
    )
  }

  // On iOS the picker is a tall wheel, so it waits in a sheet.
  const chosenLabel = options.find(option => option.value === value)?.label
  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={chosenLabel}
        onPress={() => setWheelOpen(true)}
        style={[styles.box, layout.row, styles.face, style]}
      >
        <Text numberOfLines={1} style={layout.fill}>
          {chosenLabel}
        </Text>
        <Icon name='chevron-down' />
      </Touchable>
      <Sheet visible={wheelOpen} title={label} onClose={() => setWheelOpen(false)}>
        <Wheel {...choice} />
        <Button title='Done' variant='primary' onPress={() => setWheelOpen(false)} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  box: {
    minWidth: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
  face: { paddingLeft: space.gap, paddingRight: space.xs },
  dropdown: {
    width: '100%',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    backgroundColor: 'transparent',
    color: colors.ink,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
})
