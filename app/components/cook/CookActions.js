import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'
import { AddPhoto } from '../photos/CookPhotos'

/** The foot of Cook Mode. */
export default function CookActions({ document, session, onPhotos, onFinish }) {
  const { cooking } = useStore()
  return (
    <>
      <Button title='Abandon' variant='quiet' onPress={() => cooking.abandon(document)} />
      <Button title='Finish' icon='check' variant='primary' onPress={onFinish} style={styles.finish} />
      <AddPhoto document={document} sessionId={session.id} onAdded={onPhotos} />
    </>
  )
}

const styles = StyleSheet.create({ finish: { flexGrow: 1, minWidth: 120 } })
