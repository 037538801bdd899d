import { useState } from 'react'

import { isPaperSide, PAPER_UNITS } from '../../domain/print'
import Button from '../core/Button'
import Field from '../core/Field'
import Segmented from '../core/Segmented'
import Sheet from '../core/Sheet'

const UNITS = [
  { value: 'mm', label: 'Millimetres' },
  { value: 'in', label: 'Inches' },
]

export default function PaperSizeSheet({ visible, printing, onClose }) {
  return (
    <Sheet visible={visible} title='Page size' onClose={onClose}>
      <SizeForm printing={printing} onClose={onClose} />
    </Sheet>
  )
}

function SizeForm({ printing, onClose }) {
  const [typed, setTyped] = useState(() => printing.layout.ownSize)
  const [wasRefused, setRefused] = useState(false)
  const { unit } = typed
  const { min, max } = PAPER_UNITS[unit]
  const lengthOf = side => Number(String(typed[side]).replace(',', '.'))
  const save = () => {
    const [width, height] = ['width', 'height'].map(lengthOf)
    if (!isPaperSide(width, unit) || !isPaperSide(height, unit)) return setRefused(true)
    printing.change({ ownSize: { width, height, unit }, landscape: width > height })
    onClose()
  }
  const bind = side => ({
    value: String(typed[side]),
    error: wasRefused && !isPaperSide(lengthOf(side), unit) ? `Give a number from ${min} to ${max}.` : null,
    inputMode: 'decimal',
    maxLength: 6,
    onChangeText: text => setTyped({ ...typed, [side]: text }),
    onSubmitEditing: save,
  })
  return (
    <>
      <Segmented label='Measured in' options={UNITS} value={unit} onChange={unit => setTyped({ ...typed, unit })} />
      <Field label='Width' {...bind('width')} />
      <Field label='Height' {...bind('height')} />
      <Button title='Use this size' variant='primary' onPress={save} />
    </>
  )
}
