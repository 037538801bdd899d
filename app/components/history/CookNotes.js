import { useRecyclingState } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cookedAt, revisionLabel, revisionOf } from '../../domain/history'
import { countOf } from '../../domain/text'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Button from '../core/Button'
import Stars from '../core/Stars'
import Text from '../core/Text'
import { byline } from './byline'

const MOST_COOKS = 2
const isLong = ({ notes }) => notes.length > 200 || notes.split('\n').length > 4

/** Cooks' ratings and notes, latest first, folded if many or long. Given the `document`, each names its revision. */
export default function CookNotes({ sessions, document }) {
  const { locale } = useStore().services.device
  const [isOpen, setOpen] = useRecyclingState(false, [sessions[0]?.id])
  if (!sessions.length) return null
  const latestFirst = [...sessions].sort((a, b) => Date.parse(cookedAt(b)) - Date.parse(cookedAt(a)))
  const hidden = latestFirst.length - MOST_COOKS
  const more = hidden > 0 ? `Show ${countOf(hidden, 'more cook')}` : 'Show the whole notes'
  return (
    <View style={styles.cooks}>
      {(isOpen ? latestFirst : latestFirst.slice(0, MOST_COOKS)).map((session, at) => (
        <View key={at}>
          <View style={layout.wrap}>
            {session.rating !== null && <Stars rating={session.rating} />}
            <Text variant='caption' tone='muted'>
              Cooked {document && `${revisionLabel(revisionOf(document, session.revisionId))}, `}
              {byline(cookedAt(session), session.authorLabel, locale)}
            </Text>
          </View>
          {session.notes !== '' && (
            <Text variant='small' numberOfLines={isLong(session) && !isOpen ? 4 : undefined}>
              {session.notes}
            </Text>
          )}
        </View>
      ))}
      {(hidden > 0 || sessions.some(isLong)) && (
        <Button
          title={isOpen ? 'Show less' : more}
          variant='quiet'
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.more}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cooks: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  more: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.sm },
})
