import { useState } from 'react'

import { useStore } from '../../context/StoreContext'

/** The fields `typed` in a sheet. They wait under `key` until `forget`, so that a stray swipe loses nothing. */
export function useTyping(key) {
  const { typing } = useStore().ui
  const [typed, setTyped] = useState(typing.get(key) ?? {})
  const type = fields => {
    typing.set(key, { ...typed, ...fields })
    setTyped(typing.get(key))
  }
  return { typed, type, forget: () => typing.delete(key) }
}

/** The same, with a `submit` that saves once at a time unless `problemOf` finds one, and closes if `save` gives true. */
export function useSheetForm(key, { problemOf, save, close }) {
  const { typed, type, forget } = useTyping(key)
  const [wasTried, setTried] = useState(false)
  const [isSaving, setSaving] = useState(false)
  const submit = async () => {
    setTried(true)
    if (problemOf(typed) || isSaving) return
    setSaving(true)
    if (!(await save(typed))) return setSaving(false)
    forget()
    close()
  }
  return { typed, type, submit, isSaving, wasTried }
}
