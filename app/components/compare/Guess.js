import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { space } from '../../style/tokens'
import Button from '../core/Button'
import QuietLine from '../core/QuietLine'
import { useTapShield } from '../core/TapGuard'

/**
 * What the app took something to be, with one tap to say otherwise; or while `answer` is undefined, its `question`.
 * `yes` and `no` are each `{ says, action }`: the line once that is so, and the button that makes it so. `about` tells a
 * screen reader which guess a button is for. Other props reach the buttons.
 */
export default function Guess({ icon, question, about, yes, no, answer, onAnswer, ...props }) {
  const shield = useTapShield()
  // The button that was pressed stays, as the way back, so that it keeps the focus.
  const [pressed, setPressed] = useState(false)
  const isOpen = answer === undefined
  const button = (isSo, key) => {
    const { action } = isSo ? yes : no
    const press = () => {
      shield()
      setPressed(key)
      onAnswer(isSo)
    }
    const title = isOpen ? (isSo ? 'Yes' : 'No') : action
    const label = `${isOpen ? `${title}, ${action.toLowerCase()}` : action}: ${about}`
    return <Button key={key} variant='quiet' onPress={press} style={styles.button} {...{ title, label }} {...props} />
  }
  return (
    <QuietLine icon={isOpen ? 'help-circle-outline' : icon} title={isOpen ? question : (answer ? yes : no).says}>
      {isOpen ? [button(true, true), button(false, false)] : [button(!answer, pressed)]}
    </QuietLine>
  )
}

const styles = StyleSheet.create({ button: { marginLeft: space.xs } })
