import { computed } from 'mobx'
import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import Button from '../core/Button'
import { usePagesSoon } from './usePreviewFeed'

export default observer(function PrintActions({ printing, pages }) {
  const made = usePagesSoon(pages)
  // So that a changed setting doesn't redraw the buttons.
  const isUnfinished = computed(() => made.get().progress !== undefined).get()
  const action = job => ({
    busy: printing.job === job,
    disabled: isUnfinished,
    onPress: () => printing.send(job, pages.get()),
    style: styles.action,
  })
  return (
    <>
      {printing.canPrint && <Button title='Print' icon='printer-outline' {...action('print')} />}
      <Button title='Save PDF' icon='tray-arrow-down' variant='primary' {...action('savePdf')} />
    </>
  )
})

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
})
