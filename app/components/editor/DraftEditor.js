import { observer } from 'mobx-react-lite'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findHomeLine, isCurrent, revisionInWords } from '../../domain/history'
import { layout } from '../../style/layout'
import { size, space } from '../../style/tokens'
import Button from '../core/Button'
import HeaderButton from '../core/HeaderButton'
import Screen from '../core/Screen'
import NotesAlongside from './NotesAlongside'
import LeaveGuard from './LeaveGuard'
import PasteReview, { pasteTitle } from './PasteReview'
import RowList from './RowList'
import SaveSheet from './SaveSheet'

const describeStart = (document, parent) =>
  [findHomeLine(document, parent.id).name, !isCurrent(document, parent.id) && `From ${revisionInWords(parent)}`]
    .filter(Boolean)
    .join(' · ')

const Rows = observer(function Rows({ draft }) {
  const { drafts, pasting } = useStore()
  const { document, parent, session, form, ideas } = draft
  const hasNotes = Boolean(session) || ideas.length > 0
  const notesBeside = useWindowDimensions().width >= size.tablet && hasNotes

  const submit = async () => {
    await drafts.submit(draft)
    if (draft.reviewed) Keyboard.dismiss()
  }
  return (
    <Screen
      title={parent ? 'Edit recipe' : 'New recipe'}
      subtitle={parent && describeStart(document, parent)}
      actions={
        <>
          <HeaderButton
            icon='content-paste'
            title='Paste'
            label={pasteTitle(draft)}
            onPress={() => pasting.open(draft)}
          />
          <Button title='Save' variant='primary' onPress={submit} style={styles.save} />
        </>
      }
      wide={notesBeside}
    >
      <View style={[layout.fill, notesBeside && styles.sideBySide]}>
        {hasNotes && <NotesAlongside session={session} ideas={ideas} beside={notesBeside} />}
        <RowList form={form} onDiscard={() => drafts.discard(draft)} />
      </View>
      <SaveSheet draft={draft} />
    </Screen>
  )
})

export default observer(function DraftEditor({ draft }) {
  const { pasting } = useStore()
  return (
    <>
      {pasting.isShownFor(draft) ? <PasteReview draft={draft} /> : <Rows draft={draft} />}
      <LeaveGuard draft={draft} />
    </>
  )
})

const styles = StyleSheet.create({
  save: { marginRight: space.sm },
  sideBySide: { flexDirection: 'row', justifyContent: 'center' },
})
