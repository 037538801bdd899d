import { memo, useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findOpenSession, finishedSessions } from '../../domain/cooking'
import { space } from '../../style/tokens'
import NoCooks from '../cook/NoCooks'
import Button from '../core/Button'
import RecycledList from '../core/RecycledList'
import Text from '../core/Text'
import SessionCard from './SessionCard'

// A newly finished cook goes on top, and should be seen there.
const FROM_THE_TOP = { disabled: true }

const Key = () => (
  <Text variant='caption' tone='muted' style={styles.key}>
    Each time you cook it is a session. Tap one for its stars and notes.
  </Text>
)

export default memo(function SessionList({ document, onOpen }) {
  const { cooking } = useStore()
  const sessions = useMemo(() => finishedSessions(document), [document])
  if (!sessions.length && findOpenSession(document)) {
    return (
      <NoCooks title='You’re cooking it now' message='Finish it, then rate it here and note what to change.'>
        <Button title='Back to cooking' variant='primary' onPress={() => cooking.resume(document.id)} />
      </NoCooks>
    )
  }
  if (!sessions.length) {
    return (
      <NoCooks
        document={document}
        title='Not cooked yet'
        message='Cook this recipe, then rate it here and note what to change.'
      />
    )
  }
  return (
    <RecycledList
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SessionCard document={document} session={item} onOpen={onOpen} />}
      ListHeaderComponent={Key}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.list}
    />
  )
})

const styles = StyleSheet.create({ list: { padding: space.lg }, key: { marginBottom: space.sm } })
