import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cookedTogether } from '../../domain/cooking'
import { findRevision, testerOf } from '../../domain/history'
import { layout } from '../../style/layout'
import { size, space } from '../../style/tokens'
import Button from '../core/Button'
import LinkLine from '../core/LinkLine'
import MenuButton from '../core/MenuButton'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import IdeasSheet from '../ideas/IdeasSheet'
import CounterNotes from '../jottings/CounterNotes'
import JotSheet from '../jottings/JotSheet'
import { AddPhoto, CookPhotos } from '../photos/CookPhotos'
import CookFactsForm from './CookFactsForm'
import { describeCook, describeTry } from './describeCook'
import OpinionFields from './OpinionFields'
import Tastings from './Tastings'

/** A session that you cooked or logged: its stars, its notes and two buttons. All that is rarer is in its menu. */
export default observer(function NotesForm({ document, session, onSaved }) {
  const { changes, navigator, notes, services, tastings } = useStore()
  const [sheet, setSheet] = useState(null)
  const [tastingForm, setTastingForm] = useState(null)
  const close = () => setSheet(null)
  const draft = notes.draftOf(session)
  const hasDraft = notes.hasDraft(session)
  const [when, revision, ...facts] = describeCook(document, session, services.device)
  const tried = describeTry(document, session)
  const correct = async chosen => (await notes.correct(session, chosen)) && close()
  const [addTasting, recall] = [() => setTastingForm({}), () => changes.recall(session)]
  const tasteTogether = () => {
    onSaved()
    navigator.navigate('Taste', { recipeId: document.id, sessionId: session.id })
  }
  const menu = [
    { label: `${testerOf(session) ? 'They' : 'I'} changed something`, icon: 'pencil-outline', onPress: recall },
    { label: 'Add an idea', icon: 'lightbulb-outline', onPress: () => setSheet('ideas') },
    { label: 'Readings and jottings', icon: 'note-plus-outline', onPress: () => setSheet('jot') },
    { label: 'Add a tasting', icon: 'account-plus-outline', onPress: addTasting },
    draft.rating && {
      label: 'Clear rating',
      icon: 'star-off-outline',
      onPress: () => notes.edit(session, { rating: null }),
    },
    hasDraft && { label: 'Discard changes', icon: 'undo', onPress: () => notes.askToDiscard(session) },
    !hasDraft &&
      session.state === 'awaiting_notes' && {
        label: 'Nothing to say',
        icon: 'check',
        onPress: async () => (await notes.skip(session)) && onSaved(),
      },
    {
      label: `Change ${testerOf(session) ? 'name, ' : ''}date, revision or batch`,
      icon: 'calendar-outline',
      onPress: () => setSheet('facts'),
    },
    {
      label: 'Delete session',
      icon: 'trash-can-outline',
      danger: true,
      onPress: () => notes.remove(session, onSaved),
    },
  ]
  return (
    <>
      <View style={styles.about}>
        <Text variant='small' tone='muted' numberOfLines={3} style={layout.fill}>
          {[[when, !tried && revision, ...facts].filter(Boolean).join(' · '), tried].filter(Boolean).join('\n')}
        </Text>
        <AddPhoto document={document} sessionId={session.id} />
        <MenuButton label='More for this session' title='This cooking session' items={menu.filter(Boolean)} />
      </View>
      {cookedTogether(document, session).length > 0 && (
        <LinkLine
          icon='silverware-fork-knife'
          text='Cooked beside other versions.'
          action='Taste them together'
          onPress={tasteTogether}
        />
      )}
      <CounterNotes session={session} />
      <CookPhotos document={document} session={session} />
      <OpinionFields draft={draft} savedNotes={draft.basis.notes} onChange={edits => notes.edit(session, edits)} />
      <Button title='Save notes' variant='primary' onPress={() => notes.submit(session, onSaved)} />
      <Button
        title='Apply to new revision'
        icon='pencil-outline'
        onPress={() => notes.apply(document, session, onSaved)}
      />
      {changes.of(session).length > 0 && <Button title='Finish your changes' variant='quiet' onPress={recall} />}
      {tastings.hasDraft(session) && <Button title='Finish your tasting' variant='quiet' onPress={addTasting} />}
      <Tastings document={document} session={session} form={tastingForm} onForm={setTastingForm} />
      <JotSheet
        visible={sheet === 'jot'}
        opensOn='readings'
        {...{ document, session }}
        revision={findRevision(document, session.revisionId)}
        onClose={close}
      />
      <IdeasSheet visible={sheet === 'ideas'} document={document} session={session} onClose={close} />
      <Sheet visible={sheet === 'facts'} title='What was cooked?' onClose={close}>
        <CookFactsForm document={document} session={session} action='Save changes' onSubmit={correct} />
      </Sheet>
    </>
  )
})

const styles = StyleSheet.create({
  about: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    marginTop: -space.gap,
    marginBottom: -space.xs,
    marginRight: -space.sm,
  },
})
