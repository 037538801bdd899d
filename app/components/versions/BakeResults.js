import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { bakeOf, listVerdicts, offerChanges, sayPreference } from '../../domain/cooking'
import { isYours } from '../../domain/files'
import { cookScore, formatScore, listTastings } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Button from '../core/Button'
import Card from '../core/Card'
import Screen from '../core/Screen'
import Stars from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import CounterNotes from '../jottings/CounterNotes'
import { describeVersion } from '../notes/describeCook'
import Tasting from '../notes/Tasting'
import VersionHead from './VersionHead'

function Result({ document, session }) {
  const { decisions, navigator, services } = useStore()
  const { device } = services
  const [score, { letter }] = [cookScore(session), bakeOf(session)]
  const label = listVerdicts(session).at(-1)?.blindLabel
  const offer = useMemo(
    () => score !== null && isYours(document, session.id) && offerChanges(document, session, device),
    [document, session, device, score],
  )
  const openNotes = () => navigator.navigate('Notes', { recipeId: document.id, sessionId: session.id })
  return (
    <Card role='group' aria-label={`Version ${letter}`} style={styles.card}>
      <VersionHead {...describeVersion(document, session, device)} />
      {(score !== null || label) && (
        <View style={layout.wrap}>
          {score !== null && <Text variant='strong'>{formatScore(score, device.decimalMark)}</Text>}
          {score !== null && <Stars rating={score} size={20} />}
          {label && <Tag title={`Was number ${label}`} />}
        </View>
      )}
      <CounterNotes session={session} />
      {listTastings(session).map(tasting => (
        <Tasting key={tasting.id} tasting={tasting} caption={tasting.name} lines={4} style={styles.tasting} />
      ))}
      <View style={styles.actions}>
        <Button title='Notes' label={`Notes on ${letter}`} variant='quiet' onPress={openNotes} />
        {offer && (
          <Button title={`Keep ${letter}…`} variant='quiet' onPress={() => decisions.decide(document, offer)} />
        )}
      </View>
    </Card>
  )
}

/** What each version of a bake was and what was said of it, with the two ways to taste them. */
export default function BakeResults({ document, cooks }) {
  const { panels } = useStore()
  const preference = sayPreference(cooks)
  const footer = (
    <>
      <Button title='Taste openly' onPress={() => panels.start(cooks, false)} style={styles.action} />
      <Button
        title='Taste blind'
        icon='eye-off-outline'
        variant={preference ? 'secondary' : 'primary'}
        onPress={() => panels.start(cooks, true)}
        style={styles.action}
      />
    </>
  )
  return (
    <Screen scroll title='Taste them together' subtitle={document.title} footer={footer}>
      {preference !== '' && (
        <Text variant='heading' role='heading' aria-level={2}>
          {preference}
        </Text>
      )}
      <Text variant='small' tone='muted'>
        {preference
          ? 'One tasting is a hint, not proof. You can taste them again, with others or on another day.'
          : 'Any number of people can rate them, one after another. Tasted blind, they go by numbers until every verdict is in.'}
      </Text>
      {cooks.map(session => (
        <Result key={session.id} {...{ document, session }} />
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.xs },
  tasting: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  actions: { ...layout.wrap, justifyContent: 'space-between', marginHorizontal: -space.sm },
  action: { flexGrow: 1 },
})
