import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import TickRow from '../cook/TickRow'
import MergePreview from '../merge/MergePreview'
import Button from './Button'
import Card from './Card'
import Sheet from './Sheet'
import Stars from './Stars'
import Text from './Text'

/** A question's buttons, under whatever it has to tick. All of that starts ticked. */
function Choices({ question: { picks, choices }, onAnswer }) {
  const [unticked, setUnticked] = useState([])
  const ticked = picks.filter(pick => !unticked.includes(pick)).map(({ value }) => value)
  return (
    <>
      {picks.map((pick, at) => (
        <TickRow
          key={at}
          label={pick.label}
          detail={pick.detail}
          ticked={!unticked.includes(pick)}
          onChange={isOn => setUnticked(isOn ? unticked.filter(other => other !== pick) : [...unticked, pick])}
        />
      ))}
      {choices.map(({ value, label, variant, takesPicks }) => (
        <Button
          key={label}
          title={label}
          variant={variant}
          disabled={takesPicks && !ticked.length}
          onPress={() => onAnswer(takesPicks ? ticked : value)}
        />
      ))}
    </>
  )
}

/** Shows the question of `ui.ask`. */
export default observer(function Prompt() {
  const { ui } = useStore()
  const { question } = ui
  if (!question) return null
  const cancel = () => ui.answer(question, null)
  const choices = <Choices question={question} onAnswer={value => ui.answer(question, value)} />
  return (
    <Sheet key={question.key} visible title={question.title} onClose={cancel}>
      {question.message ? <Text>{question.message}</Text> : null}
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
