import { useId, useState } from 'react'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatWait, readWait } from '../../domain/cooking'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Field from '../core/Field'
import Text from '../core/Text'
import TimeWheels from './TimeWheels'

function TimeFields({ onPick }) {
  const [texts, setTexts] = useState(['', '', ''])
  const [error, setError] = useState()
  const errorId = useId()
  const submit = () => {
    const { seconds, problem } = readWait(texts)
    setError(problem)
    if (!problem) onPick(seconds)
  }
  return (
    <>
      <View style={layout.row}>
        {['Hours', 'Minutes', 'Seconds'].map((label, at) => (
          <Field
            key={label}
            {...{ label, error, errorId }}
            value={texts[at]}
            placeholder='0'
            inputMode='numeric'
            maxLength={3}
            onChangeText={typed => setTexts(texts.map((text, index) => (index === at ? typed : text)))}
            onSubmitEditing={submit}
            style={layout.fill}
          />
        ))}
      </View>
      {error && (
        <Text id={errorId} role='alert' variant='small' tone='error'>
          {error}
        </Text>
      )}
      <Button title='Start' variant='primary' onPress={submit} />
    </>
  )
}

/** Starts a timer by hand. `about` names the recipe and the step in hand. */
export default function NewTimer({ session, about }) {
  const { timers } = useStore()
  const [name, setName] = useState('')
  const start = seconds => {
    timers.start(session, { ...about, seconds, label: name.trim() || formatWait(seconds) })
    timers.closeSheet()
  }
  return (
    <>
      <Field label='Name (optional)' value={name} maxLength={40} onChangeText={setName} />
      <TimeWheels onPick={start} fallback={<TimeFields onPick={start} />} />
    </>
  )
}
