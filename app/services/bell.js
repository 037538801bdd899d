import { requireOptionalNativeModule } from 'expo'
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import * as Notifications from 'expo-notifications'
import { AppState, Linking, Platform, Vibration } from 'react-native'

const CHANNEL_ID = 'timers'
const SOUND = 'timer.wav'
const BUZZ = [0, 600, 900]

/** Resolves to the channel as the cook has set it. Expo Go can't make one, and iOS has none. */
async function openChannel() {
  if (Platform.OS !== 'android') return null
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Timers',
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND,
    vibrationPattern: BUZZ,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  }).catch(() => null)
}

/** How a timer is heard, in the app and outside it. */
export const bell = {
  /** What would keep a timer from ringing on time outside the app, or null. */
  async hindrance() {
    const { granted, ios } = await Notifications.getPermissionsAsync()
    const { importance, sound } = (await openChannel()) ?? {}
    if (!granted || importance === Notifications.AndroidImportance.NONE) return 'notificationsOff'
    if (ios?.allowsSound === false || sound === null || importance < Notifications.AndroidImportance.DEFAULT)
      return 'muted'
    if (Platform.OS !== 'android' || Platform.Version < 31) return null
    // The module is in modules/exact-alarms, which Expo Go lacks.
    return requireOptionalNativeModule('ExactAlarms')?.areAllowed() ? null : 'inexact'
  },

  mend: hindrance =>
    hindrance === 'inexact'
      ? Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : Linking.openSettings(),

  /** As `reminders.schedule`, whose `cancel`, `list` and `onTap` serve these too. */
  async schedule({ id, title, body, when, link }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return null
    await openChannel()
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: SOUND, vibrate: BUZZ, priority: 'max', data: { link, isTimer: true } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: when, channelId: CHANNEL_ID },
    })
  },

  /** Rings and vibrates whenever the app is in front, until the returned function is called. */
  ring() {
    const player = createAudioPlayer(require('../../assets/timer.wav'))
    player.loop = true
    const follow = state => {
      if (state === 'background') return Vibration.cancel()
      Vibration.vibrate(BUZZ, true)
      player.play()
    }
    // If this fails it still rings, unless the phone is silenced.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => {})
    follow(AppState.currentState)
    const subscription = AppState.addEventListener('change', follow)
    return () => {
      subscription.remove()
      Vibration.cancel()
      player.pause()
      player.remove()
      player.release()
    }
  },

  /** Calls `handler` when the cook comes back, perhaps from the phone's settings, until the returned function is called. */
  onReturn(handler) {
    const subscription = AppState.addEventListener('change', state => state === 'active' && handler())
    return () => subscription.remove()
  },
}
