import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { cookedAt, cookedScale, cookName, findRevision, revisionLabel } from '../../domain/history'
import { clip } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Card from '../core/Card'
import PagedList from '../core/PagedList'
import Stars from '../core/Stars'
import Text from '../core/Text'
import { byline } from '../history/byline'
import CounterNotes from '../jottings/CounterNotes'

const LONGEST_NOTES = 600

/** A cook that a merge would bring, or one that is here, with what is newly `said` of it. */
export default function ArrivingCook({ document, session, isNew, said }) {
  const { locale, decimalMark } = useStore().services.device
  const label = revisionLabel(findRevision(document, session.revisionId))
  const batch = cookedScale(session) === 1 ? '' : ` ${formatFactor(cookedScale(session), decimalMark)}`
  const renderTasting = ({ id, name, tastedAt, rating, notes }) => (
    <View key={id}>
      <View style={layout.wrap}>
        {rating ? <Stars rating={rating} /> : null}
        {id !== session.id && <Text variant='caption' tone='muted'>{`Tasted ${byline(tastedAt, name, locale)}`}</Text>}
      </View>
      {notes ? <Text variant='small'>{clip(notes, LONGEST_NOTES)}</Text> : null}
    </View>
  )
  return (
    <Card style={styles.card}>
      <View style={[layout.wrap, styles.heading]}>
        <Text variant='strong'>{`${isNew ? 'New session' : 'More on a session'} of ${label}${batch}`}</Text>
        <Text variant='caption' tone='muted'>
          {byline(cookedAt(session), cookName(session), locale)}
        </Text>
      </View>
      <CounterNotes document={document} session={session} most={3} />
      <PagedList items={said} noun='tasting' renderItem={renderTasting} style={styles.said} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  heading: { rowGap: 0 },
  said: { gap: space.xs },
})
