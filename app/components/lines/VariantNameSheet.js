import Button from '../core/Button'
import Field from '../core/Field'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'
import { useSheetForm } from '../core/useSheetForm'

function NameForm({ about, message, option, action, initialName = '', check, onSave, onClose }) {
  const nameIn = ({ name = initialName, isWanted = true }) => (isWanted ? name : undefined)
  const problemOf = fields => (nameIn(fields) === undefined ? null : check(nameIn(fields)))
  const form = { problemOf, save: fields => onSave(nameIn(fields)), close: onClose }
  const { typed, type, submit, isSaving, wasTried } = useSheetForm(`${action}/${about}`, form)
  const name = nameIn(typed)
  const isWanted = name !== undefined
  return (
    <>
      {message && <Text>{message}</Text>}
      {option && <SwitchRow label={option} value={isWanted} onChange={isOn => type({ isWanted: isOn })} />}
      {isWanted && (
        <Field
          label='Variation name'
          placeholder='Such as “Gluten-free”'
          value={name}
          error={wasTried ? problemOf(typed) : null}
          autoFocus={!option}
          selectTextOnFocus
          returnKeyType='done'
          submitBehavior='submit'
          onChangeText={text => type({ name: text })}
          onSubmitEditing={submit}
        />
      )}
      <Button title={action} variant='primary' busy={isSaving} onPress={submit} />
    </>
  )
}

/**
 * Asks for a variant's name, which `check` gives a problem or null for. With an `option`, a switch of that label lets
 * the cook do without. It stays open unless `onSave` resolves to true. `about` is the id of what it acts on.
 */
export default function VariantNameSheet({ visible, title, ...props }) {
  return (
    <Sheet visible={visible} title={title} onClose={props.onClose}>
      <NameForm {...props} />
    </Sheet>
  )
}
