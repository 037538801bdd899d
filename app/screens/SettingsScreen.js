import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { View } from 'react-native'

import ReminderChoice from '../components/cook/ReminderChoice'
import Screen from '../components/core/Screen'
import Segmented from '../components/core/Segmented'
import AuthorField from '../components/settings/AuthorField'
import BackupSection from '../components/settings/BackupSection'
import PhotosSection from '../components/settings/PhotosSection'
import SettingsLink from '../components/settings/SettingsLink'
import SettingsSection from '../components/settings/SettingsSection'
import { useStore } from '../context/StoreContext'

const UNIT_DISPLAYS = [
  { value: 'asWritten', label: 'Don’t convert' },
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
]

export default observer(function SettingsScreen() {
  const { ownership, settings } = useStore()
  const { values } = settings
  useEffect(() => {
    const former = settings.authorLabel
    return () => {
      if (settings.authorLabel !== former) ownership.claimAllNamed()
    }
  }, [ownership, settings])
  return (
    <Screen title='Settings' scroll>
      <SettingsSection
        icon='bell-outline'
        title='Default reminder'
        text='How long after cooking you are asked for notes. You can change it each time you finish.'
      >
        <ReminderChoice
          label='Default reminder'
          value={values.defaultReminder}
          onChange={defaultReminder => settings.set({ defaultReminder })}
        />
      </SettingsSection>
      <SettingsSection
        icon='scale'
        title='Units'
        text='How amounts show in a recipe, while cooking and in print. What you wrote is never changed.'
      >
        <Segmented
          label='Units'
          options={UNIT_DISPLAYS}
          value={values.unitDisplay}
          onChange={unitDisplay => settings.set({ unitDisplay })}
        />
      </SettingsSection>
      <SettingsSection
        icon='account-outline'
        title='Author name'
        text='Optional. It goes on your new revisions and sessions, and travels in the files you share.'
      >
        <AuthorField hideLabel value={values.authorLabel} onChangeText={authorLabel => settings.set({ authorLabel })} />
      </SettingsSection>
      <BackupSection />
      <PhotosSection />
      <View>
        <SettingsLink
          icon='printer-outline'
          title='Print presets'
          description='Rename, duplicate or delete saved layouts'
          route='Presets'
        />
        <SettingsLink
          icon='information-outline'
          title='About'
          description='Privacy, and where your recipes live'
          route='About'
        />
      </View>
    </Screen>
  )
})
