import { useLayoutEffect, useRef } from 'react'

/** A ref for one of a row's controls, which takes the focus when the form asks for it. Call it in an observer. */
export function useWantedFocus(row, field) {
  const control = useRef(null)
  const wanted = row.wantedField === field
  useLayoutEffect(() => {
    if (!wanted) return
    control.current.focus()
    row.want(null)
  }, [row, wanted])
  return control
}
