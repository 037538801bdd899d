import { useState } from 'react'

import Field from '../core/Field'

/** A field that hands on each change as it is typed, so that leaving it in any way loses nothing. */
export default function KeptField({ value, onChange, lines, ...props }) {
  const [text, setText] = useState(value)
  const enter = typed => {
    setText(typed)
    onChange(typed)
  }
  const tall = lines && { multiline: true, inputStyle: { minHeight: lines * 28, maxHeight: 280 } }
  return <Field value={text} onChangeText={enter} {...tall} {...props} />
}
