import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { LIMITS } from '../../domain/content'
import { layout } from '../../style/layout'
import { size, space } from '../../style/tokens'
import Button from '../core/Button'
import Field from '../core/Field'
import Text from '../core/Text'
import { describeCook } from './describeCook'
import RatingInput from './RatingInput'

export default observer(function NotesForm({ document, session, onSaved }) {
  const { notes, services } = useStore()
  const draft = notes.draftOf(session)
  const save = async () => (await notes.save(session)) && onSaved()
  return (
    <>
      <View style={[layout.row, styles.about]}>
        <Text variant='small' tone='muted' style={layout.fill}>
          {describeCook(document, session, services.device).join(' · ')}
        </Text>
        {notes.hasDraft(session) && (
          <Button title='Discard' label='Discard changes' variant='quiet' onPress={() => notes.askToDiscard(session)} />
        )}
      </View>
      <RatingInput value={draft.rating} onChange={rating => notes.edit(session, { rating })} />
      <Field
        label='Notes'
        placeholder='Taste, texture, what to change next time'
        multiline
        // A file may hold longer notes than can be typed, and Android would cut them to the limit.
        maxLength={Math.max(LIMITS.typedSessionNotes, draft.basis.notes.length)}
        value={draft.notes}
        onChangeText={text => notes.edit(session, { notes: text })}
        inputStyle={styles.notes}
      />
      <Button title='Save notes' variant='primary' onPress={save} />
      <Button
        title='Apply to new revision'
        icon='pencil-outline'
        onPress={() => notes.apply(document, session, onSaved)}
      />
    </>
  )
})

const styles = StyleSheet.create({
  // Has room for its button, so that the sheet doesn't jump at the first keystroke.
  about: { minHeight: size.target, marginVertical: -space.gap },
  // The text scrolls inside the field, so that the line being typed stays above the keyboard.
  notes: { height: 136 },
})
