import { useRecyclingState } from '@shopify/flash-list'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { listJottings } from '../../domain/cooking'
import { cookedAt, cookName, findRevision, furtherTastings, revisionLabel } from '../../domain/history'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Button from '../core/Button'
import CounterNotes from '../jottings/CounterNotes'
import { describeBatch, describeTasting } from '../notes/describeCook'
import Tasting from '../notes/Tasting'
import { CookPhotos } from '../photos/CookPhotos'
import { byline } from './byline'

const FOLDED_COOKS = 2
const COOKS_AT_A_TIME = 20
const FOLDED_TASTINGS = 2
const isLong = ({ notes }) => notes.length > 200 || notes.split('\n').length > 4

function hasMore(session) {
  const further = furtherTastings(session)
  const jottings = listJottings(session).map(({ text }) => ({ notes: text }))
  return Math.max(further.length, jottings.length) > FOLDED_TASTINGS || [session, ...further, ...jottings].some(isLong)
}

const sortLatestFirst = sessions =>
  sessions
    .map(session => [Date.parse(cookedAt(session)), session])
    .sort(([a], [b]) => b - a)
    .map(([, session]) => session)

function Cook({ document, session, origin, isOpen }) {
  const { device } = useStore().services
  const facts = [origin, describeBatch(session, device), byline(cookedAt(session), cookName(session), device.locale)]
  const linesOf = tasting => (isLong(tasting) && !isOpen ? 4 : undefined)
  const further = furtherTastings(session).slice(0, isOpen ? undefined : FOLDED_TASTINGS)
  return (
    <View style={styles.cook}>
      <Tasting tasting={session} caption={`Cooked ${facts.filter(Boolean).join(', ')}`} lines={linesOf(session)} />
      <CounterNotes session={session} most={isOpen ? undefined : FOLDED_TASTINGS} />
      <CookPhotos document={document} session={session} />
      {further.map((tasting, at) => (
        <Tasting
          key={at}
          tasting={tasting}
          caption={describeTasting(tasting, device)}
          lines={linesOf(tasting)}
          style={styles.further}
        />
      ))}
    </View>
  )
}

/**
 * Cooks' ratings, notes and tastings, latest first, folded if many or long. Each names its revision,
 * unless that is `revisionId`.
 */
export default function CookNotes({ sessions, document, revisionId }) {
  const [unfoldings, setUnfoldings] = useRecyclingState(0, [sessions[0]?.id])
  const latestFirst = useMemo(() => sortLatestFirst(sessions), [sessions])
  if (!sessions.length) return null
  const isOpen = unfoldings > 0
  const shown = latestFirst.slice(0, FOLDED_COOKS + unfoldings * COOKS_AT_A_TIME)
  const next = Math.min(sessions.length - shown.length, COOKS_AT_A_TIME)
  const more =
    next > 0 ? `Show ${sayCount(next, 'more session')}` : !isOpen && shown.some(hasMore) && 'Show the whole notes'
  const originOf = session =>
    document && session.revisionId !== revisionId && revisionLabel(findRevision(document, session.revisionId))
  const unfold = () => setUnfoldings(unfoldings + 1)
  const fold = () => setUnfoldings(0)
  return (
    <View style={styles.cooks}>
      {shown.map((session, at) => (
        <Cook key={at} document={document} session={session} origin={originOf(session)} isOpen={isOpen} />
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
  cook: { gap: space.xs },
  further: { paddingLeft: space.sm, borderLeftWidth: 2, borderColor: colors.rule },
  more: { marginLeft: -space.sm, marginVertical: -space.sm },
})
