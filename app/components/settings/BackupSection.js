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
  const { lastMadeAt } = backup
  return (
    <SettingsSection
      icon='archive-outline'
      title='Backup'
      text='One file with every recipe, revision, cook, preset and setting. Restoring it removes nothing.'
    >
      <Text>
        {lastMadeAt
          ? `Last made ${formatDateTime(lastMadeAt, services.device.locale)}`
          : 'No backup has been made yet.'}
      </Text>
      <View style={layout.wrap}>
        <Button title='Back up everything' variant='primary' onPress={backup.backUp} />
        <Button title='Restore' label='Restore a backup' onPress={importing.pickAndImport} />
      </View>
    </SettingsSection>
  )
})
