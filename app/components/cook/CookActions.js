import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'

/** The foot of Cook Mode. */
export default function CookActions({ document, onFinish, children }) {
  const { cooking } = useStore()
  return (
    <>
      <Button title='Abandon' variant='quiet' onPress={() => cooking.abandon(document)} />
      <Button title='Finish' icon='check' variant='primary' onPress={onFinish} style={styles.finish} />
      {children}
    </>
  )
}

const styles = StyleSheet.create({ finish: { flexGrow: 1, minWidth: 120 } })
