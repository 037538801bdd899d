import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import Button from '../components/core/Button'
import Field from '../components/core/Field'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Text from '../components/core/Text'
import ReplyReview from '../components/replies/ReplyReview'
import { useStore } from '../context/StoreContext'
import { layout } from '../style/layout'

function PasteReply({ document }) {
  const { replies, services } = useStore()
  const [text, setText] = useState('')
  const [wasEmpty, setWasEmpty] = useState(false)
  const hasText = text.trim() !== ''
  const read = async () => {
    const pasted = hasText ? text : (await services.clipboard.read().catch(() => ({}))).text
    if (pasted?.trim()) await replies.read(document.id, pasted)
    else setWasEmpty(true)
  }
  return (
    <Screen
      scroll
      title='Take in a reply'
      subtitle={document.title}
      footer={
        <Button
          title={hasText ? 'Continue' : 'Paste from the clipboard'}
          variant='primary'
          onPress={read}
          style={layout.fill}
        />
      }
    >
      <Text tone='muted'>Copy a tester’s whole message. You’ll see how it was read before anything is saved.</Text>
      <Field
        label='Their message'
        hideLabel
        placeholder='Paste the message here'
        multiline
        autoCorrect={false}
        value={text}
        error={wasEmpty && !hasText ? 'Nothing came from the clipboard. Paste the message into this box.' : undefined}
        onChangeText={setText}
        inputStyle={styles.box}
      />
    </Screen>
  )
}

const Reply = observer(function Reply({ document }) {
  const reply = useStore().replies.of(document)
  return reply ? <ReplyReview document={document} reply={reply} /> : <PasteReply document={document} />
})

export default function ReplyScreen({ route }) {
  return <RecipeLoader recipeId={route.params.recipeId}>{document => <Reply document={document} />}</RecipeLoader>
}

const styles = StyleSheet.create({ box: { height: 200 } })
