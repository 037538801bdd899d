import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { compareRevisions } from '../../domain/compare'
import { applyChanges, listTestSheets } from '../../domain/cooking'
import { amountChoices, findRevision, revisionInWords } from '../../domain/history'
import { capitalized, clip, formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import ChangeList from '../compare/ChangeList'
import CookRows from '../cook/CookRows'
import Button from '../core/Button'
import DateField from '../core/DateField'
import IconButton from '../core/IconButton'
import Notice from '../core/Notice'
import Screen from '../core/Screen'
import Sheet from '../core/Sheet'
import { useTapGuard } from '../core/TapGuard'
import Text from '../core/Text'
import OpinionFields from '../notes/OpinionFields'
import { TesterField, WhatWasCooked } from '../notes/SessionFields'

const LONGEST_QUOTE = 200
const MOST_SHEETS = 3

const Heading = props => <Text variant='heading' role='heading' aria-level={2} style={styles.heading} {...props} />

function WhichRevision({ document }) {
  const { replies, services } = useStore()
  const sent = new Map(listTestSheets(document).map(({ revisionId, sentAt }) => [revisionId, sentAt]))
  const likely = new Set([...[...sent.keys()].slice(-MOST_SHEETS), document.currentRevisionId])
  const why = id => (sent.has(id) ? `sent ${formatDate(sent.get(id), services.device.locale)}` : 'the current one')
  return (
    <Notice
      icon='help-circle-outline'
      title='Which revision did they have?'
      message='The message doesn’t say for sure.'
    >
      {[...likely].map(id => (
        <Button
          key={id}
          title={`${capitalized(revisionInWords(findRevision(document, id)))}, ${why(id)}`}
          onPress={() => replies.chooseRevision(document, id)}
        />
      ))}
    </Notice>
  )
}

const TheirChanges = observer(function TheirChanges({ document, revision, reply, onCorrect }) {
  const { changes, replies, services } = useStore()
  const made = changes.of(replies.session)
  const comparison = useMemo(
    () =>
      compareRevisions(
        revision,
        applyChanges(revision, made, { ...services.device, choices: amountChoices(document) }),
      ),
    [document, revision, made, services],
  )
  const [doubt] = reply.doubts
  const outcome = made.length
    ? `Their stars go on what they cooked. Your recipe isn’t changed unless you keep any of this.${reply.scale === 1 ? '' : ' Amounts here are unscaled.'}`
    : `No change was found, so their stars go on ${revisionInWords(revision)}.`
  return (
    <>
      <Heading>What they changed</Heading>
      {made.length > 0 && <ChangeList comparison={comparison} isWhole />}
      {doubt ? (
        <Notice icon='help-circle-outline' title='Is this a change?' message={`“${clip(doubt, LONGEST_QUOTE)}”`}>
          <Button title='Yes, put it in' onPress={() => onCorrect({ doubt, made })} />
          <Button title='Yes, add as a step' onPress={() => replies.addAsStep(document, doubt)} />
          <Button title={made.length ? 'No, or it’s above' : 'No'} onPress={() => replies.settle(doubt)} />
        </Notice>
      ) : (
        <>
          <Text variant='small' tone='muted'>
            {outcome}
          </Text>
          <Button title='Correct their changes' icon='pencil-outline' onPress={() => onCorrect({})} />
        </>
      )}
    </>
  )
})

/** All that was read from a tester's `reply`, to put right before it is stored. */
export default observer(function ReplyReview({ document, reply }) {
  const { changes, replies } = useStore()
  const [correcting, setCorrecting] = useState(null)
  const [showsMessage, setShowsMessage] = useState(false)
  const [wasTried, setTried] = useState(false)
  const { revisionId, scale } = reply
  const revision = findRevision(document, revisionId)
  const problems = wasTried ? replies.problems : {}
  useTapGuard(`${revisionId} ${reply.doubts.length} ${Boolean(correcting)}`)

  if (correcting) {
    const { doubt, made } = correcting
    const finish = () => {
      if (doubt && changes.of(replies.session) !== made) replies.settle(doubt)
      setCorrecting(null)
    }
    return (
      <Screen
        key='rows'
        title='What was different?'
        subtitle={document.title}
        leading={<IconButton icon='close' tone='ink' label='Back to the reply' onPress={finish} />}
        footer={<Button title='Done' variant='primary' onPress={finish} style={layout.fill} />}
      >
        <CookRows
          revision={revision}
          session={replies.session}
          who='they'
          header={doubt && <Text style={styles.quote}>They wrote: “{clip(doubt, LONGEST_QUOTE)}”</Text>}
          isChanging
        />
      </Screen>
    )
  }
  const save = () => {
    setTried(true)
    replies.save()
  }
  return (
    <Screen
      scroll
      title='Their reply'
      subtitle={[revision && capitalized(revisionInWords(revision)), document.title].filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton icon='email-outline' label='Show the message' onPress={() => setShowsMessage(true)} />
          <Button title='Clear' variant='quiet' onPress={replies.discard} />
        </>
      }
      footer={
        <Button
          title='Log their session'
          variant='primary'
          busy={replies.isSaving}
          onPress={save}
          style={layout.fill}
        />
      }
    >
      <TesterField
        document={document}
        value={reply.tester}
        error={problems.tester}
        onChange={tester => replies.edit({ tester })}
      />
      {revision ? (
        <TheirChanges {...{ document, revision, reply }} onCorrect={setCorrecting} />
      ) : (
        <WhichRevision document={document} />
      )}
      <Heading>What they thought</Heading>
      {!reply.rating && (
        <Text variant='small' tone='muted'>
          No stars yet. If they gave any, tap the nearest.
        </Text>
      )}
      <OpinionFields draft={reply} savedNotes={reply.notes} onChange={replies.edit} />
      {reply.rating && (
        <Button
          title='Clear rating'
          variant='quiet'
          onPress={() => replies.edit({ rating: null })}
          style={styles.clear}
        />
      )}
      <Heading>What they had</Heading>
      <WhatWasCooked
        {...{ document, revisionId, scale }}
        onRevision={id => replies.chooseRevision(document, id)}
        onScale={chosen => replies.changeBatch(revision, chosen)}
      />
      <DateField label='Cooked on' value={reply.day} error={problems.day} onChange={day => replies.edit({ day })} />
      <Sheet visible={showsMessage} title='The message' onClose={() => setShowsMessage(false)}>
        <Text variant='small' selectable>
          {reply.text}
        </Text>
      </Sheet>
    </Screen>
  )
})

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  quote: { marginBottom: space.gap },
  clear: { alignSelf: 'flex-end', marginTop: -space.sm, marginBottom: -space.gap },
})
