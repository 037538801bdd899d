import { useRecyclingState } from '@shopify/flash-list'
import { useMemo } from 'react'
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

const FOLDED_COOKS = 2
const COOKS_AT_A_TIME = 20
// More than fills four lines. `numberOfLines` alone would hide the rest only after laying it out.
const FOLDED_LENGTH = 600
const isLong = ({ notes }) => notes.length > 200 || notes.split('\n').length > 4

const sortLatestFirst = sessions =>
  sessions
    .map(session => [Date.parse(cookedAt(session)), session])
    .sort(([a], [b]) => b - a)
    .map(([, session]) => session)

/** Cooks' ratings and notes, latest first, folded if many or long. Given the `document`, each names its revision. */
export default function CookNotes({ sessions, document }) {
  const { locale } = useStore().services.device
  const [unfoldings, setUnfoldings] = useRecyclingState(0, [sessions[0]?.id])
  const latestFirst = useMemo(() => sortLatestFirst(sessions), [sessions])
  if (!sessions.length) return null
  const isOpen = unfoldings > 0
  const shown = latestFirst.slice(0, FOLDED_COOKS + unfoldings * COOKS_AT_A_TIME)
  const next = Math.min(sessions.length - shown.length, COOKS_AT_A_TIME)
  const more = next > 0 ? `Show ${countOf(next, 'more cook')}` : !isOpen && shown.some(isLong) && 'Show the whole notes'
  const unfold = () => setUnfoldings(unfoldings + 1)
  const fold = () => setUnfoldings(0)
  return (
    <View style={styles.cooks}>
      {shown.map((session, at) => (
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
              {isOpen ? session.notes : session.notes.slice(0, FOLDED_LENGTH)}
            </Text>
          )}
        </View>
      ))}
      {(more || isOpen) && (
        <View style={[layout.wrap, styles.more]}>
          {/* One button serves both ways, so that it keeps the focus. */}
          <Button title={more || 'Show less'} variant='quiet' aria-expanded={!more} onPress={more ? unfold : fold} />
          {more && isOpen && <Button title='Show less' variant='quiet' onPress={fold} />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cooks: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  more: { marginLeft: -space.sm, marginVertical: -space.sm },
})
