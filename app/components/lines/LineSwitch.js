import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { mainChangesFor } from '../../domain/combine'
import { checkVariantName, findHomeLine, lineName, listLines } from '../../domain/history'
import { space } from '../../style/tokens'
import MenuButton from '../core/MenuButton'
import LineChips from './LineChips'
import VariantNameSheet from './VariantNameSheet'

function VariantMenu({ document, line }) {
  const { history } = useStore()
  const [sheet, setSheet] = useState(null)
  const close = () => setSheet(null)
  const newer = mainChangesFor(document, line)
  const items = [
    {
      label: newer ? 'Bring in the main recipe’s changes' : 'Up to date with the main recipe',
      icon: 'source-merge',
      disabled: !newer,
      onPress: () => history.beginCombine(document, newer, line.current),
    },
    { label: 'Make it the main recipe', icon: 'arrow-up-bold-outline', onPress: () => setSheet('main') },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setSheet('rename') },
    !line.isPutAway && { label: 'Put away', icon: 'archive-outline', onPress: () => history.putAway(document, line) },
  ]
  return (
    <>
      <MenuButton
        label={`More for the variation ${line.name}`}
        title={line.name}
        items={items.filter(Boolean)}
        style={styles.menu}
      />
      <VariantNameSheet
        visible={sheet === 'rename'}
        about={line.id}
        title='Rename the variation'
        action='Rename'
        initialName={line.name}
        check={name => checkVariantName(document, name, line.id)}
        onSave={name => history.renameVariant(document, line, name)}
        onClose={close}
      />
      <VariantNameSheet
        visible={sheet === 'main'}
        about={line.id}
        title='Make it the main recipe'
        message={`The recipe will open on “${line.name}”, as a new revision. All the others stay in the history.`}
        option='Keep today’s main recipe as a variation'
        action='Make it the main recipe'
        initialName='Original'
        check={name => checkVariantName(document, name, line.id)}
        onSave={formerName => history.makeMain(document, line, formerName)}
        onClose={close}
      />
    </>
  )
}

/** Switches between the main recipe and its variants. Nothing, for a recipe that has none. */
export default function LineSwitch({ document, revision, onPick }) {
  const shown = findHomeLine(document, revision.id)
  const lines = listLines(document).filter(line => line === shown || (line.kind !== 'try' && !line.isPutAway))
  if (lines.length < 2) return null
  return (
    <View style={styles.switch}>
      <LineChips
        label='Variations'
        options={lines.map(line => ({ value: line.current.id, label: lineName(line) }))}
        value={shown.current.id}
        onChange={onPick}
      />
      {shown.kind === 'variant' && <VariantMenu document={document} line={shown} />}
    </View>
  )
}

const styles = StyleSheet.create({
  switch: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  menu: { marginRight: -space.md },
})
