import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { space } from '../../style/tokens'
import Button from '../core/Button'
import QuietLine from '../core/QuietLine'
import { useTapShield } from '../core/TapGuard'

/**
 * What the app took something to be, with one tap to say otherwise; or while `answer` is undefined, its `question`.
 * `yes` and `no` are the line once it is answered so, and `actions` the buttons that turn it to each. Other props reach those.
 */
export default function Guess({
  icon,
  question,
  yes,
  no,
  actions = ['It is', 'It isn’t'],
  answer,
  onAnswer,
  ...props
}) {
  const shield = useTapShield()
  // The button that was pressed stays, as the way back, so that it keeps the focus.
  const [pressed, setPressed] = useState(false)
  const isOpen = answer === undefined
  const button = (isSo, key) => {
    const title = (isOpen ? ['Yes', 'No'] : actions)[isSo ? 0 : 1]
    const label = `${title}. ${isSo ? yes : no}`
    const press = () => {
      shield()
      setPressed(key)
      onAnswer(isSo)
    }
    return <Button key={key} variant='quiet' onPress={press} style={styles.button} {...{ title, label }} {...props} />
  }
  return (
    <QuietLine icon={isOpen ? 'help-circle-outline' : icon} title={isOpen ? question : answer ? yes : no}>
      {isOpen ? [button(true, true), button(false, false)] : [button(!answer, pressed)]}
    </QuietLine>
  )
}

const styles = StyleSheet.create({ button: { marginLeft: space.xs } })
