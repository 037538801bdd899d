import Text from '../core/Text'
import { usePhotoRoom } from '../photos/usePhotoRoom'
import SettingsSection from './SettingsSection'

export default function PhotosSection() {
  const room = usePhotoRoom()
  if (!room) return null
  return (
    <SettingsSection
      icon='image-outline'
      title='Photos'
      text='They are kept without their location. A deleted one gives up its room when Proofbook next starts.'
    >
      <Text>{`${room} on this device`}</Text>
    </SettingsSection>
  )
}
