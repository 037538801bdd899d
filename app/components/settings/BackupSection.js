import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatDateTime } from '../../domain/words'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Text from '../core/Text'
import SettingsSection from './SettingsSection'

export default observer(function BackupSection() {
  const { backup, importing, services } = useStore()
  const { isLastSaved, lastMadeAt } = backup
  const when = lastMadeAt && formatDateTime(lastMadeAt, services.device.locale)
  const last = isLastSaved ? `Last saved ${when}` : `Last made ${when}. Proofbook can’t tell whether the file was kept.`
  return (
    <SettingsSection
      icon='archive-outline'
      title='Backup'
      text='Every recipe, revision, session, photo, draft, preset and setting. Restoring removes nothing.'
    >
      <Text>{lastMadeAt ? last : 'No backup has been made yet.'}</Text>
      <View style={layout.wrap}>
        <Button title='Back up everything' variant='primary' onPress={backup.backUp} />
        <Button title='Restore' label='Restore a backup' onPress={importing.pickAndImport} />
      </View>
    </SettingsSection>
  )
})
