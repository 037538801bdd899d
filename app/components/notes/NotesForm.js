import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import { size, space } from '../../style/tokens'
import Button from '../core/Button'
import MenuButton from '../core/MenuButton'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import CookFactsForm from './CookFactsForm'
import { describeCook } from './describeCook'
import OpinionFields from './OpinionFields'
import Tastings from './Tastings'

/** One of your own cooks: its stars and notes first, and all that is rarer below them or in its menu. */
export default observer(function NotesForm({ document, session, onSaved }) {
  const { changes, notes, services } = useStore()
  const [isCorrecting, setCorrecting] = useState(false)
  const draft = notes.draftOf(session)
  const hasDraft = notes.hasDraft(session)
  const save = async () => (await notes.save(session)) && onSaved()
  const correct = async facts => (await notes.correct(session, facts)) && setCorrecting(false)
  const menu = [
    { label: 'Change date, revision or batch', icon: 'calendar-outline', onPress: () => setCorrecting(true) },
    { label: 'Delete cook', icon: 'trash-can-outline', danger: true, onPress: () => notes.remove(session, onSaved) },
  ]
  return (
    <>
      <View style={styles.about}>
        <Text variant='small' tone='muted' style={layout.fill}>
          {describeCook(document, session, services.device).join(' · ')}
        </Text>
        {hasDraft && (
          <Button title='Discard' label='Discard changes' variant='quiet' onPress={() => notes.askToDiscard(session)} />
        )}
        <MenuButton label='More for this cook' title='This cook' items={menu} />
      </View>
      <OpinionFields draft={draft} savedNotes={draft.basis.notes} onChange={edits => notes.edit(session, edits)} />
      <Button title='Save notes' variant='primary' onPress={save} />
      <Button
        title='Apply to new revision'
        icon='pencil-outline'
        onPress={() => notes.apply(document, session, onSaved)}
      />
      <Tastings document={document} session={session}>
        <Button
          title={changes.of(session).length ? 'Finish your changes' : 'I changed something'}
          variant='quiet'
          onPress={() => changes.recall(session)}
        />
        {session.state === 'awaiting_notes' && (
          <Button
            title='Nothing to say'
            variant='quiet'
            disabled={hasDraft}
            onPress={async () => (await notes.skip(session)) && onSaved()}
          />
        )}
      </Tastings>
      <Sheet visible={isCorrecting} title='What was cooked?' onClose={() => setCorrecting(false)}>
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
    marginVertical: -space.gap,
    marginRight: -space.sm,
  },
})
