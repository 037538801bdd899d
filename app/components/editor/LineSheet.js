import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Button from '../core/Button'
import Chip from '../core/Chip'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import { KINDS, spellLine } from './PastedLines'

const FROM_HERE = [
  { change: 'ingredientsStart', title: 'The ingredients start here', icon: 'format-list-bulleted' },
  { change: 'stepsStart', title: 'The steps start here', icon: 'format-list-numbered' },
  { change: 'dropRest', title: 'Drop this and all below', icon: 'content-cut' },
]

/** Asks what a pasted `line` is, and whether a list starts or the recipe ends there. */
export default function LineSheet({ line, onChange, onClose }) {
  const choose = change => () => {
    onClose()
    onChange([line.at], change)
  }
  return (
    <Sheet visible={Boolean(line)} title='What is this line?' onClose={onClose}>
      <Text numberOfLines={4} style={styles.quote}>
        {line && spellLine(line)}
      </Text>
      <View role='radiogroup' aria-label='This line' style={[layout.wrap, styles.kinds]}>
        {Object.entries(KINDS).map(([kind, title]) => (
          <Chip key={kind} role='radio' title={title} selected={kind === line?.kind} onPress={choose(kind)} />
        ))}
      </View>
      <View style={styles.fromHere}>
        {FROM_HERE.map(({ change, ...button }) => (
          <Button key={change} variant='quiet' {...button} onPress={choose(change)} />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.brand },
  kinds: { rowGap: 0 },
  fromHere: { alignItems: 'flex-start', paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
})
