import { useState } from 'react'

/** For a sheet's form: saves once at a time unless there is a `problem`, and closes when `save` resolves to true. */
export function useSubmit(problem, save, close) {
  const [wasTried, setTried] = useState(false)
  const [isSaving, setSaving] = useState(false)
  const submit = async () => {
    setTried(true)
    if (problem || isSaving) return
    setSaving(true)
    if (await save()) close()
    else setSaving(false)
  }
  return { submit, isSaving, wasTried }
}
