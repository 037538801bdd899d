import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import Chip from '../core/Chip'
import IconButton from '../core/IconButton'
import Text from '../core/Text'

const FEWEST_TO_STEP = 3

/** Folds the unchanged rows away, and moves from change to change. */
export default observer(function ChangeStepper({ store, onStep }) {
  const { changesOnly } = useStore().compare
  const count = store.changes.length
  return (
    <>
      <Chip title='Changes only' selected={changesOnly} onPress={() => store.setChangesOnly(!changesOnly)} />
      {count >= FEWEST_TO_STEP && (
        <View style={styles.stepper}>
          <Text variant='small' tone='muted' role='status' aria-live='polite'>
            {store.position ? `${store.position} of ${count}` : ''}
          </Text>
          <IconButton icon='arrow-up' tone='ink' label='Previous change' onPress={() => onStep(-1)} />
          <IconButton icon='arrow-down' tone='ink' label='Next change' onPress={() => onStep(1)} />
        </View>
      )}
    </>
  )
})

const styles = StyleSheet.create({ stepper: { ...layout.row, flexGrow: 1, justifyContent: 'flex-end', gap: 0 } })
