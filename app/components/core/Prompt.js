import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import Button from './Button'
import Sheet from './Sheet'
import Text from './Text'

/** Shows the question of `ui.ask`. */
export default observer(function Prompt() {
  const { ui } = useStore()
  const { question } = ui
  if (!question) return null
  const cancel = () => ui.answer(question, null)
  return (
    <Sheet key={question.key} visible title={question.title} onClose={cancel}>
      {question.message && <Text>{question.message}</Text>}
      {question.choices.map(({ value, label, variant }) => (
        <Button key={label} title={label} variant={variant} onPress={() => ui.answer(question, value)} />
      ))}
      <Button title={question.cancelLabel} variant={question.choices.length ? 'quiet' : 'primary'} onPress={cancel} />
    </Sheet>
  )
})
