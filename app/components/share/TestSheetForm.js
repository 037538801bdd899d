import { useStore } from '../../context/StoreContext'
import { listTestSheets } from '../../domain/cooking'
import { listTastings, MARK_LIMITS, tallyForTry } from '../../domain/history'
import Button from '../core/Button'
import Field from '../core/Field'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'
import { useTyping } from '../core/useSheetForm'

/** What a tester is asked, and how the sheet goes. `shown` names the revision and its batch. */
export default function TestSheetForm({ document, revision, shown, onDone }) {
  const { sharing } = useStore()
  const { typed, type, forget } = useTyping(`testSheet/${document.id}`)
  const { questions = listTestSheets(document).at(-1)?.questions ?? '', withVerdicts = false } = typed
  const send = asPdf => () => {
    forget()
    onDone()
    sharing.sendForTesting(document, revision, { asPdf, questions, withVerdicts })
  }
  return (
    <>
      <Text variant='small' tone='muted'>
        They get {shown}, with room for their name, the date, stars and what they changed. When they answer, copy the
        message and tap Paste in the Library.
      </Text>
      <Field
        label='Your own questions'
        hint='One to a line, if you have any.'
        placeholder='Was any step unclear?'
        multiline
        maxLength={MARK_LIMITS.summary}
        value={questions}
        onChangeText={text => type({ questions: text })}
        inputStyle={{ height: 96 }}
      />
      {tallyForTry(document, revision.id).sessions.some(session => listTastings(session).length) && (
        <SwitchRow
          label='Include what has been said'
          hint='Names, stars and notes, which may sway them'
          value={withVerdicts}
          onChange={value => type({ withVerdicts: value })}
        />
      )}
      <Button title='Send as text' icon='text' variant='primary' onPress={send(false)} />
      <Button title='Send as PDF' icon='printer-outline' onPress={send(true)} />
    </>
  )
}
