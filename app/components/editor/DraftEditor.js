import { observer } from 'mobx-react-lite'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { labelInLine } from '../../domain/history'
import { layout } from '../../style/layout'
import { size, space } from '../../style/tokens'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import Screen from '../core/Screen'
import NotesAlongside from './NotesAlongside'
import LeaveGuard from './LeaveGuard'
import PasteReview, { pasteTitle } from './PasteReview'
import RowList from './RowList'
import SaveSheet from './SaveSheet'

const Rows = observer(function Rows({ draft }) {
  const { drafts, pasting } = useStore()
  const { parent, session, form } = draft
  const notesBeside = useWindowDimensions().width >= size.tablet && Boolean(session)

  const submit = async () => {
    await drafts.submit(draft)
    if (draft.reviewed) Keyboard.dismiss()
  }
  return (
    <Screen
      title={parent ? 'Edit recipe' : 'New recipe'}
      subtitle={parent && `From ${labelInLine(draft.document, parent)}`}
      actions={
        <>
          <IconButton icon='content-paste' label={pasteTitle(draft)} onPress={() => pasting.open(draft)} />
          <Button title='Save' variant='primary' onPress={submit} style={styles.save} />
        </>
      }
      wide={notesBeside}
    >
      <View style={[layout.fill, notesBeside && styles.sideBySide]}>
        {session && <NotesAlongside document={draft.document} session={session} beside={notesBeside} />}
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
