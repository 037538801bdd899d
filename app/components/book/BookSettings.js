import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { BOOK_LIMITS } from '../../domain/print'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Stepper from '../core/Stepper'
import SwitchRow from '../core/SwitchRow'
import BookDetailsSheet from './BookDetailsSheet'

/** The Print Layout tab for what belongs to the book, whatever its preset. */
export default observer(function BookSettings({ book, printing }) {
  const { books } = useStore()
  const [isEditing, setEditing] = useState(false)
  const bind = name => books.bind(book, name)
  return (
    <View>
      <SwitchRow label='Title page' {...bind('titlePage')} />
      <SwitchRow label='Contents' {...bind('contents')} />
      <SwitchRow label='Index' {...bind('index')} />
      <SwitchRow
        label='Tasting notes'
        hint='Ratings and notes from every session, in this book only'
        {...bind('notes')}
      />
      {printing.layout.paper !== 'Card4x6' && (
        <>
          <Stepper
            label='Binding margin'
            {...BOOK_LIMITS.bindingMm}
            format={mm => (mm ? `${mm} mm` : 'None')}
            {...bind('bindingMm')}
          />
          <SwitchRow
            label='Facing pages'
            hint='Printed on both sides, a two-page recipe lies open. A page for notes fills the gap.'
            {...bind('facingPages')}
          />
        </>
      )}
      <View style={layout.wrap}>
        <Button title='Edit the title page' variant='quiet' icon='pencil-outline' onPress={() => setEditing(true)} />
      </View>
      <BookDetailsSheet visible={isEditing} book={book} onClose={() => setEditing(false)} />
    </View>
  )
})
