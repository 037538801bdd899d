import Button from '../core/Button'
import SwitchRow from '../core/SwitchRow'
import { useTyping } from '../core/useSheetForm'
import AuthorField from '../settings/AuthorField'

/** Asks for an author name, and whether it goes on what is `unsigned` as well. A skip answers with a blank. */
export default function NameForm({ unsigned, onAnswer }) {
  const { typed, type } = useTyping('author')
  const { name = '', signsEarlier = true } = typed
  const submit = () => onAnswer(name, { signsEarlier })
  return (
    <>
      <AuthorField
        hint='So that others can tell your changes from theirs. You can change it in Settings.'
        value={name}
        onChangeText={text => type({ name: text })}
        onSubmitEditing={submit}
      />
      {unsigned ? (
        <SwitchRow
          label={`Also put it on ${unsigned}`}
          value={signsEarlier}
          onChange={isOn => type({ signsEarlier: isOn })}
        />
      ) : null}
      <Button title='Share with this name' variant='primary' disabled={!name.trim()} onPress={submit} />
      <Button title='Skip' variant='quiet' onPress={() => onAnswer('')} />
    </>
  )
}
