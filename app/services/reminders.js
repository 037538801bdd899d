import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

const CHANNEL_ID = 'tasting-notes'

// Without a handler, a reminder that falls due while the app is open is never shown. A timer rings by itself then.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const isShown = !request.content.data?.isTimer
    return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false }
  },
})

async function readPermission() {
  if (Platform.OS === 'android') {
    const channel = { name: 'Reminders to add notes', importance: Notifications.AndroidImportance.DEFAULT }
    // Expo Go can't make a channel. Without it a reminder still shows, in a default one.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel).catch(() => {})
  }
  return Notifications.getPermissionsAsync()
}

/** Local notifications only. Each has its session's id, so scheduling one again replaces it. */
export const reminders = {
  isAvailable: true,

  /** "granted", "refused", or "open" while the system will still ask the cook. */
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    if (granted) return 'granted'
    return canAskAgain ? 'open' : 'refused'
  },

  /** Whether reminders may be shown, asking the cook if the system still allows that. */
  async askPermission() {
    const { granted, canAskAgain } = await readPermission()
    if (granted || !canAskAgain) return granted
    return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted
  },

  /** The notification's id, or null without permission. `onTap` gives the `link` back. */
  async schedule(sessionId, title, when, link) {
    if (!(await readPermission()).granted) return null
    return Notifications.scheduleNotificationAsync({
      identifier: sessionId,
      content: { body: `How did ${title} turn out? Add your notes.`, data: { link } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: when, channelId: CHANNEL_ID },
    })
  },

  /** Withdraws a notification, whether it is pending or already in the tray. */
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id)
    await Notifications.dismissNotificationAsync(id)
  },

  /** The ids of the notifications that are pending or in the tray. */
  async list() {
    const pending = await Notifications.getAllScheduledNotificationsAsync()
    const shown = await Notifications.getPresentedNotificationsAsync()
    return [...pending, ...shown.map(({ request }) => request)].map(({ identifier }) => identifier)
  },

  /** Calls `handler` with the link of each tapped reminder, starting with the one that launched the app. */
  onTap(handler) {
    const deliver = response => {
      // The system keeps the last tap, and would give it again after a reload.
      Notifications.clearLastNotificationResponse()
      const link = response?.notification.request.content.data?.link
      if (link) handler(link)
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver)
    deliver(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },
}
