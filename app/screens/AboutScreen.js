import { Platform } from 'react-native'

import Screen from '../components/core/Screen'
import SettingsSection from '../components/settings/SettingsSection'

const WHERE_RECIPES_LIVE = Platform.select({
  android:
    'In this app’s private storage on this device. They stay out of cloud backups, but come along in a direct transfer to a new device. Uninstalling the app deletes them.',
  ios: 'In this app’s documents on this device, which are part of the device’s own backups. Deleting the app deletes them.',
  web: 'In this browser’s storage on this device. Clearing the site’s data, or closing a private window, deletes them.',
})

export default function AboutScreen() {
  return (
    <Screen title='About Proofbook' scroll textOnly>
      <SettingsSection
        icon='shield-check-outline'
        title='No data is collected'
        text='Proofbook has no accounts, analytics or ads, and works without a network. It sends nothing anywhere unless you share or print it.'
      />
      <SettingsSection icon='folder-outline' title='Where your recipes live' text={WHERE_RECIPES_LIVE} />
      <SettingsSection
        icon='share-variant-outline'
        title='Keeping a copy'
        text='In Settings, choose Back up everything and save the file somewhere safe. It holds every revision and note, and Restore brings them all back.'
      />
    </Screen>
  )
}
