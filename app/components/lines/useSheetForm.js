import { useState } from 'react'

import { useStore } from '../../context/StoreContext'

/**
 * A sheet's form. What is `typed` waits under `key` until it is saved, so a stray swipe loses nothing. `submit` saves
 * once at a time unless `problemOf` finds one, and closes when `save` resolves to true.
 */
export function useSheetForm(key, { problemOf, save, close }) {
  const { typing } = useStore().ui
  const [typed, setTyped] = useState(typing.get(key) ?? {})
  const [wasTried, setTried] = useState(false)
  const [isSaving, setSaving] = useState(false)
  const type = fields => {
    typing.set(key, { ...typed, ...fields })
    setTyped(typing.get(key))
  }
  const submit = async () => {
    setTried(true)
    if (problemOf(typed) || isSaving) return
    setSaving(true)
    if (!(await save(typed))) return setSaving(false)
    typing.delete(key)
    close()
  }
  return { typed, type, submit, isSaving, wasTried }
}
