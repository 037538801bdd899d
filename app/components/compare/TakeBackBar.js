import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import Button from '../core/Button'

export default observer(function TakeBackBar({ store }) {
  const count = store.picked?.size ?? 0
  return (
    <>
      <Button title={store.hasPickedAll ? 'Pick none' : 'Pick all'} onPress={store.toggleAllPicked} />
      <Button
        title={count ? `Take back ${count}` : 'Take back'}
        variant='primary'
        disabled={!count}
        onPress={store.takeBackPicked}
        style={styles.main}
      />
    </>
  )
})

const styles = StyleSheet.create({ main: { flexGrow: 1 } })
