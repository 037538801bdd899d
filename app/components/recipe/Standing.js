import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cookedTogether, findLastCooks, listIdeas, openIdeas, whoCooked } from '../../domain/cooking'
import { isCookedByYou } from '../../domain/files'
import { cookedAt, cookScore, isCurrent, tallyForTry } from '../../domain/history'
import { clip, formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import { aside } from '../cook/LastTime'
import OpenOffer from '../cook/OpenOffer'
import LinkLine from '../core/LinkLine'
import Stars, { ratingLabel } from '../core/Stars'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import IdeasSheet from '../ideas/IdeasSheet'
import { quoteCook } from '../notes/describeCook'

const LONGEST_NOTE = 200

function LastVerdict({ document, revision, session, onPress }) {
  const { locale } = useStore().services.device
  const isAlike = tallyForTry(document, revision.id).sessions.includes(session)
  const who = isCookedByYou(document, session) ? '' : `${whoCooked(document, session)} cooked it on `
  const when = `${who}${formatDate(cookedAt(session), locale)}${isAlike ? '' : ', made differently'}`
  const [score, said] = [cookScore(session), clip(quoteCook(session), LONGEST_NOTE)]
  return (
    <Touchable
      label={[!who && 'Last time', when, score && ratingLabel(score), said].filter(Boolean).join(', ')}
      onPress={onPress}
      style={aside}
    >
      <View style={[layout.wrap, styles.about]}>
        {score !== null && <Stars rating={score} />}
        <Text variant='small' tone='muted'>
          {when}
        </Text>
      </View>
      {said !== '' && (
        <Text variant='small' numberOfLines={3}>
          {said}
        </Text>
      )}
    </Touchable>
  )
}

/** What cooking has taught so far: the last verdict, a change that waits for one, and what to try next. */
export default function Standing({ document, revision }) {
  const { navigator } = useStore()
  const [showsIdeas, setShowsIdeas] = useState(false)
  const { judged, awaiting } = useMemo(() => findLastCooks(document, revision), [document, revision])
  const hasIdeas = listIdeas(document).length > 0
  if (!isCurrent(document, revision.id) || !(judged || awaiting || hasIdeas)) return null
  const ideas = openIdeas(document).map(({ text }) => text)
  const openNotes = session =>
    navigator.navigate(cookedTogether(document, session).length ? 'Taste' : 'Notes', {
      recipeId: document.id,
      sessionId: session.id,
    })
  return (
    <View style={styles.standing}>
      {awaiting && (
        <LinkLine
          icon='note-edit-outline'
          text='How did it turn out?'
          action='Rate it'
          isNews
          onPress={() => openNotes(awaiting)}
        />
      )}
      {judged && <LastVerdict {...{ document, revision }} session={judged} onPress={() => openNotes(judged)} />}
      <OpenOffer document={document} revision={revision} screen='Recipe' />
      <LinkLine
        icon='lightbulb-outline'
        title='To try next:'
        text={ideas.join(' · ')}
        action={ideas.length ? undefined : 'Add an idea'}
        onPress={() => setShowsIdeas(true)}
      />
      <IdeasSheet visible={showsIdeas} document={document} revision={revision} onClose={() => setShowsIdeas(false)} />
    </View>
  )
}

const styles = StyleSheet.create({
  standing: { gap: space.sm, marginTop: -space.sm, marginBottom: -space.xs },
  about: { rowGap: 0 },
})
