import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { finishedSessions } from '../../domain/cooking'
import { space } from '../../style/tokens'
import NoCooks from '../cook/NoCooks'
import RecycledList from '../core/RecycledList'
import SessionCard from './SessionCard'

// A newly finished cook goes on top, and should be seen there.
const FROM_THE_TOP = { disabled: true }

export default function SessionList({ document, onOpen }) {
  const sessions = useMemo(() => finishedSessions(document), [document])
  if (!sessions.length) {
    return (
      <NoCooks
        document={document}
        title='No cooks yet'
        message='Cook this recipe, then rate it here and note what to change.'
      />
    )
  }
  return (
    <RecycledList
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SessionCard document={document} session={item} onOpen={onOpen} />}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.list}
    />
  )
}

const styles = StyleSheet.create({ list: { padding: space.lg } })
