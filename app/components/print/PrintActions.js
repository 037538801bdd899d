import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'

export default observer(function PrintActions({ pages }) {
  const { printing } = useStore()
  const action = job => ({
    busy: printing.job === job,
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
