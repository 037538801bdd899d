import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'

export default function EmptyLibrary() {
  const { drafts, importing, shelf } = useStore()
  const [adding, setAdding] = useState(false)
  const addSample = () => {
    setAdding(true)
    shelf.addSample().then(() => setAdding(false))
  }
  return (
    <EmptyState
      icon='book-open-page-variant-outline'
      title='No recipes yet'
      message='Write one down, cook it, change it. Every try is kept, so you can see what made it better.'
    >
      <Button title='New Recipe' icon='plus' variant='primary' onPress={() => drafts.open({})} />
      <Button title='Import File' icon='tray-arrow-down' onPress={() => importing.pickAndImport()} />
      <Button title='Try a sample recipe' variant='quiet' busy={adding} onPress={addSample} />
    </EmptyState>
  )
}
