import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { BOOK_LIMITS } from '../../domain/print'
import Button from '../core/Button'
import Field from '../core/Field'
import Sheet from '../core/Sheet'

/** What the title page says: of `book`, or without one, of a new book. */
export default function BookDetailsSheet({ visible, book, onClose }) {
  return (
    <Sheet visible={visible} title={book ? 'Title page' : 'New book'} onClose={onClose}>
      <DetailsForm book={book} onClose={onClose} />
    </Sheet>
  )
}

function DetailsForm({ book, onClose }) {
  const { books, settings } = useStore()
  const { title = '', subtitle = '', author = settings.authorLabel?.slice(0, BOOK_LIMITS.author) ?? '' } = book ?? {}
  const [details, setDetails] = useState({ title, subtitle, author })
  const [wasRefused, setRefused] = useState(false)
  const [isSaving, setSaving] = useState(false)
  const refusal = books.titleError(details.title, book?.id)
  const bind = name => ({
    value: details[name],
    maxLength: BOOK_LIMITS[name],
    onChangeText: text => setDetails({ ...details, [name]: text }),
  })
  const save = async () => {
    if (isSaving) return
    setRefused(Boolean(refusal))
    if (refusal) return
    setSaving(true)
    const trimmed = { ...details, title: details.title.trim() }
    if (await (book ? books.change(book.id, trimmed) : books.create(trimmed))) onClose()
    else setSaving(false)
  }
  const submits = { returnKeyType: 'done', submitBehavior: 'submit', onSubmitEditing: save }
  return (
    <>
      <Field label='Book name' error={wasRefused ? refusal : null} autoFocus {...bind('title')} {...submits} />
      <Field label='Subtitle (optional)' {...bind('subtitle')} {...submits} />
      <Field label='By (optional)' {...bind('author')} {...submits} />
      <Button title={book ? 'Save' : 'Choose recipes'} variant='primary' busy={isSaving} onPress={save} />
    </>
  )
}
