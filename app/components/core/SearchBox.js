import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Field from './Field'
import Icon from './Icon'
import IconButton from './IconButton'
import { useLargeText } from './Text'

const PAUSE_MS = 120

/** Keeps the typed text itself and reports it after a pause, so `onSearch` must be a stable function. */
export default function SearchBox({ label, isNarrow, initialText = '', onSearch, style }) {
  const [text, setText] = useState(initialText)
  const placeholder = useLargeText() || isNarrow ? 'Search' : label
  const report = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch])
  useEffect(() => report.flush, [report])

  const enter = typed => {
    setText(typed)
    report(typed)
    if (!typed) report.flush()
  }
  return (
    <View style={[styles.box, style]}>
      <Icon name='magnify' />
      <Field
        role='searchbox'
        label={label}
        hideLabel
        placeholder={placeholder}
        value={text}
        onChangeText={enter}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        style={layout.fill}
        inputStyle={styles.input}
      />
      {text !== '' && <IconButton icon='close' label='Clear search' onPress={() => enter('')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  input: { minHeight: 48, borderWidth: 0, borderRadius: radius.card, backgroundColor: 'transparent' },
})
