import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import MergePreview from '../merge/MergePreview'
import Button from './Button'
import Card from './Card'
import Sheet from './Sheet'
import Stars from './Stars'
import Text from './Text'

/** Shows the question of `ui.ask`. */
export default observer(function Prompt() {
  const { ui } = useStore()
  const { question } = ui
  if (!question) return null
  const cancel = () => ui.answer(question, null)
  const choices = question.choices.map(({ value, label, variant }) => (
    <Button key={label} title={label} variant={variant} onPress={() => ui.answer(question, value)} />
  ))
  return (
    <Sheet key={question.key} visible title={question.title} onClose={cancel}>
      {question.message && <Text>{question.message}</Text>}
      {question.quotes.map(({ label, rating, notes }) => (
        <Card key={label}>
          <View style={layout.wrap}>
            <Text variant='label' tone='muted'>
              {label}
            </Text>
            {rating ? <Stars rating={rating} /> : null}
          </View>
          {notes ? <Text selectable>{notes}</Text> : null}
        </Card>
      ))}
      {question.merge ? <MergePreview {...question.merge}>{choices}</MergePreview> : choices}
      <Button title={question.cancelLabel} variant={question.choices.length ? 'quiet' : 'primary'} onPress={cancel} />
    </Sheet>
  )
})
