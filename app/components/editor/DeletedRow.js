import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Text from '../core/Text'
import { useWantedFocus } from './useWantedFocus'

const MAIN_FIELD = { heading: 'group', ingredient: 'name', step: 'text' }

export default observer(function DeletedRow({ row }) {
  const text = row.text(MAIN_FIELD[row.kind]).trim() || row.kind
  return (
    <View style={[layout.row, styles.row]}>
      <Text variant='small' tone='muted' numberOfLines={1} style={layout.fill}>
        Deleted{' '}
        <Text variant='small' tone='removed' style={styles.struck}>
          {text}
        </Text>
      </Text>
      <Button
        ref={useWantedFocus(row, 'undo')}
        title='Undo'
        label={`Undo deleting ${text}`}
        variant='quiet'
        onPress={() => row.form.undoDelete(row)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, paddingRight: space.xs },
  struck: { textDecorationLine: 'line-through' },
})
