import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { PRESET_NAME_LIMIT } from '../../domain/print'
import Button from '../core/Button'
import Field from '../core/Field'
import Sheet from '../core/Sheet'

/** Asks for a name: a new one for `preset`, or the first without. It stays open unless `onSave` resolves to a preset. */
export default function PresetNameSheet({ visible, ...props }) {
  return (
    <Sheet visible={visible} title={props.preset ? 'Rename preset' : 'Save as preset'} onClose={props.onClose}>
      <NameForm {...props} />
    </Sheet>
  )
}

function NameForm({ preset, onSave, onClose }) {
  const { presets } = useStore()
  const [name, setName] = useState(preset?.name ?? '')
  const [wasRefused, setRefused] = useState(false)
  const [isSaving, setSaving] = useState(false)
  const refusal = presets.nameError(name, preset?.id)
  const save = async () => {
    if (isSaving) return
    setRefused(Boolean(refusal))
    if (refusal) return
    setSaving(true)
    if (await onSave(name)) onClose()
    else setSaving(false)
  }
  return (
    <>
      <Field
        label='Preset name'
        value={name}
        error={wasRefused ? refusal : null}
        maxLength={PRESET_NAME_LIMIT}
        autoFocus
        selectTextOnFocus
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <Button title='Save preset' variant='primary' busy={isSaving} onPress={save} />
    </>
  )
}
