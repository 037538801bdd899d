import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { captionJottings, sayReadings } from '../../domain/cooking'
import { findRevision } from '../../domain/history'
import { sayCount } from '../../domain/words'
import Text from '../core/Text'

export const Jotting = ({ jotting: { caption, text }, ...props }) => (
  <Text variant='small' {...props}>
    <Text variant='caption' tone='muted'>{`${caption}  `}</Text>
    {text}
  </Text>
)

/** A cook's readings, and its jottings or the first `most` of them. Give the `document` if it isn't the one stored. */
export default function CounterNotes({ document, session, most, style }) {
  const { documents, services } = useStore()
  const { device } = services
  const readings = sayReadings(session, device)
  const recipe = document ?? documents.get(session.recipeId)
  const jottings = captionJottings(session, recipe && findRevision(recipe, session.revisionId), device.locale)
  if (!readings.length && !jottings.length) return null
  const lines = most === undefined ? undefined : 4
  return (
    <View style={[styles.notes, style]}>
      {readings.length > 0 && (
        <Text variant='label' numberOfLines={lines}>
          {readings.join(' · ')}
        </Text>
      )}
      {jottings.slice(0, most).map(jotting => (
        <Jotting key={jotting.id} jotting={jotting} numberOfLines={lines} />
      ))}
      {jottings.length > most && (
        <Text variant='caption' tone='muted'>
          {sayCount(jottings.length - most, 'more jotting')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ notes: { gap: 2 } })
