import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { sayReadings } from '../../domain/cooking'
import { isYours } from '../../domain/files'
import { cookName, cookScore, formatScore, furtherTastings, listTastings } from '../../domain/history'
import { photosOf } from '../../domain/photos'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Card from '../core/Card'
import Stars, { ratingLabel } from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import CounterNotes from '../jottings/CounterNotes'
import { CookPhotos } from '../photos/CookPhotos'
import { describeCook, describeTasting, describeTry } from './describeCook'
import Tasting from './Tasting'

// More than three lines can show; a screen reader gets the rest in the form.
const EXCERPT = 400
const TASTINGS_SHOWN = 2

const excerptOf = ({ notes }) => notes.trim().slice(0, EXCERPT)
const starsOf = ({ rating }) => rating && ratingLabel(rating)

export default observer(function SessionCard({ document, session, onOpen }) {
  const { changes, notes, services, tastings } = useStore()
  const { device } = services
  const isOwn = isYours(document, session.id)
  const [when, ...facts] = describeCook(document, session, device)
  if (!isOwn && !cookName(session)) facts.push('Someone else')
  const isUnsaved = notes.hasDraft(session) || tastings.hasAnyDraft(session) || changes.of(session).length > 0
  const status = isUnsaved ? 'Unsaved changes' : isOwn && session.state === 'awaiting_notes' && 'Awaiting notes'
  const further = furtherTastings(session)
  const shown = further.slice(0, TASTINGS_SHOWN)
  const more = further.length > shown.length && sayCount(further.length - shown.length, 'more tasting')
  const excerpt = excerptOf(session)
  const spoken = shown.flatMap(tasting => [describeTasting(tasting, device), starsOf(tasting), excerptOf(tasting)])
  const tried = describeTry(document, session)
  const score = cookScore(session)
  const rated = listTastings(session).filter(({ rating }) => rating).length
  const mean = rated > 1 && `${formatScore(score, device.decimalMark)} from ${rated} tastings`
  const label = [
    when,
    ...facts,
    starsOf({ rating: score }),
    mean,
    status,
    tried,
    excerpt,
    ...sayReadings(session, device),
    photosOf(session).length > 0 && sayCount(photosOf(session).length, 'photo'),
    ...spoken,
    more,
  ]
    .filter(Boolean)
    .join(', ')
  return (
    <Card label={label} onPress={() => onOpen(session.id)} style={styles.card}>
      <Text variant='heading'>{when}</Text>
      <View style={layout.wrap}>
        {facts.map((fact, index) => (
          <Tag key={index} title={fact} />
        ))}
        {score !== null && <Stars rating={score} size={18} />}
        {mean && (
          <Text variant='caption' tone='muted'>
            {mean}
          </Text>
        )}
        {status && <Tag title={status} icon='pencil-outline' highlighted />}
      </View>
      {tried !== '' && (
        <Text variant='small' tone='muted' numberOfLines={2}>
          {tried}
        </Text>
      )}
      {excerpt ? <Text numberOfLines={3}>{excerpt}</Text> : null}
      <CounterNotes session={session} most={TASTINGS_SHOWN} />
      <CookPhotos document={document} session={session} isStill />
      {shown.map((tasting, at) => (
        <Tasting
          key={at}
          tasting={tasting}
          caption={describeTasting(tasting, device)}
          lines={2}
          style={styles.tasting}
        />
      ))}
      {more && (
        <Text variant='caption' tone='muted'>
          {more}
        </Text>
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.gap },
  tasting: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
})
