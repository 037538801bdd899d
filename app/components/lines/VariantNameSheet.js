import { useState } from 'react'

import Button from '../core/Button'
import Field from '../core/Field'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'
import { useSubmit } from './useSubmit'

function NameForm({ message, option, action, initialName = '', check, onSave, onClose }) {
  const [name, setName] = useState(initialName)
  const [isWanted, setWanted] = useState(true)
  const problem = isWanted ? check(name) : null
  const { submit, isSaving, wasTried } = useSubmit(problem, () => onSave(isWanted ? name : undefined), onClose)
  return (
    <>
      {message && <Text>{message}</Text>}
      {option && <SwitchRow label={option} value={isWanted} onChange={setWanted} />}
      {isWanted && (
        <Field
          label='Variant name'
          placeholder='Such as “Gluten-free”'
          value={name}
          error={wasTried ? problem : null}
          autoFocus={!option}
          selectTextOnFocus
          returnKeyType='done'
          submitBehavior='submit'
          onChangeText={setName}
          onSubmitEditing={submit}
        />
      )}
      <Button title={action} variant='primary' busy={isSaving} onPress={submit} />
    </>
  )
}

/**
 * Asks for a variant's name, which `check` gives a problem or null for. With an `option`, a switch of that label lets
 * the cook do without. It stays open unless `onSave` resolves to true.
 */
export default function VariantNameSheet({ visible, title, ...props }) {
  return (
    <Sheet visible={visible} title={title} onClose={props.onClose}>
      <NameForm {...props} />
    </Sheet>
  )
}
