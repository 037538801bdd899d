import { useEffect, useState } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { TimerPickerModal } from 'react-native-timer-picker'

import { useStore } from '../../context/StoreContext'
import { readWait } from '../../domain/cooking'
import { colors, fonts, radius, space } from '../../style/tokens'
import Button from '../core/Button'

const look = {
  backgroundColor: colors.page,
  text: { color: colors.ink, fontFamily: fonts.sans },
  contentContainer: { borderRadius: radius.card },
  buttonContainer: { gap: space.md },
}
const anyWayUp = { modalProps: { supportedOrientations: ['portrait', 'landscape'] } }

/** Wheels to pick a number of seconds. They have no names for a screen reader, which gets the `fallback`. */
export default function TimeWheels({ onPick, fallback }) {
  const { services, ui } = useStore()
  const [isOpen, setOpen] = useState(false)
  const [isSpoken, setSpoken] = useState(false)
  useEffect(() => void AccessibilityInfo.isScreenReaderEnabled().then(setSpoken), [])
  if (isSpoken) return fallback

  const open = () => {
    Keyboard.dismiss()
    setOpen(true)
  }
  const confirm = picked => {
    const { seconds, problem } = readWait([picked.hours, picked.minutes, picked.seconds])
    setOpen(false)
    if (problem) ui.toast(problem)
    else onPick(seconds)
  }
  return (
    <>
      <Button title='Choose the time' variant='primary' onPress={open} />
      <TimerPickerModal
        visible={isOpen}
        setIsVisible={setOpen}
        disableInfiniteScroll
        maximumHours={99}
        closeOnOverlayPress
        pickerFeedback={services.haptics.tick}
        cancelButton={<Button title='Cancel' />}
        confirmButton={<Button title='Start' variant='primary' />}
        onConfirm={confirm}
        modalProps={anyWayUp}
        styles={look}
      />
    </>
  )
}
