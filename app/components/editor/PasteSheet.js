import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { Keyboard, StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'
import Field from '../core/Field'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

const NEW = {
  title: 'Paste a recipe',
  about: 'From a web page, a note or a message. It opens as rows for you to check.',
}
const OVER = {
  title: 'Paste a new version',
  about: 'Paste this recipe as someone has edited it. Compare will show just what they changed.',
}

const PasteForm = observer(function PasteForm({ about, draft, onDone }) {
  const { pasting } = useStore()
  const read = async () => {
    Keyboard.dismiss()
    if (await pasting.read(draft)) onDone()
  }
  return (
    <>
      <Text variant='small' tone='muted'>
        {about}
      </Text>
      <Field
        label='The recipe’s text'
        hideLabel
        placeholder='Paste the text here'
        multiline
        autoFocus
        autoCorrect={false}
        value={pasting.text}
        error={pasting.problem}
        onChangeText={pasting.setText}
        inputStyle={styles.box}
      />
      <Button title='Read the text' variant='primary' busy={pasting.isReading} onPress={read} />
    </>
  )
})

/** The sheet for pasting a recipe, over `draft` if there is one. `children({ label, onPress })` draws its button. */
export default function PasteSheet({ draft, children }) {
  const [open, setOpen] = useState(false)
  const { title, about } = draft?.parent ? OVER : NEW
  const close = () => setOpen(false)
  return (
    <>
      {children({ label: title, onPress: () => setOpen(true) })}
      <Sheet visible={open} title={title} onClose={close}>
        <PasteForm about={about} draft={draft} onDone={close} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({ box: { height: 160 } })
