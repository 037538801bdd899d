import { EventEmitter } from 'node:events'

import { Platform } from 'react-native'

import { device } from './device'

/*
 * Stands in for the Swift and Kotlin of expo-notifications, so that the library's own JavaScript still runs.
 * Each refusal and silent drop below is one that the native source makes.
 */
const events = new EventEmitter()
const isAndroid = () => Platform.OS === 'android'
const IOS_MOST_PENDING = 64

/** The phone's side: what a test sets, reads and does. It outlives a relaunch of the app. */
export const notifications = {
  reset() {
    events.removeAllListeners('onDidReceiveNotificationResponse')
    Object.assign(this, {
      permission: 'undetermined',
      answerToPrompt: 'granted',
      prompts: 0,
      allowsExactAlarms: true,
      channels: new Set(),
      pending: new Map(),
      tray: new Map(),
      lastResponse: null,
      failure: null,
    })
  },

  /** Moves a pending notification to the tray, as when its time comes. */
  deliver(identifier) {
    this.tray.set(identifier, this.pending.get(identifier))
    this.pending.delete(identifier)
  },

  tap(identifier) {
    const notification = { request: serialize(this.tray.get(identifier)) }
    this.tray.delete(identifier)
    this.lastResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification }
    events.emit('onDidReceiveNotificationResponse', this.lastResponse)
  },

  /** Resolves to how the app wants a notification shown while it is in the foreground. */
  behaviourInForeground(identifier) {
    const notification = { request: serialize(this.pending.get(identifier)) }
    return new Promise(resolve => {
      events.once('handled', resolve)
      events.emit('onHandleNotification', { id: identifier, notification })
    })
  },
}
notifications.reset()

// Android hands the data over as text.
function serialize(request) {
  const { data, ...content } = request.content
  return isAndroid() ? { ...request, content: { ...content, dataString: JSON.stringify(data) } } : request
}

function permissionResponse() {
  const { permission } = notifications
  // Android 13 says "denied" even before it has asked.
  const status = isAndroid() && permission === 'undetermined' ? 'denied' : permission
  return { status, granted: permission === 'granted', canAskAgain: permission !== 'denied', expires: 'never' }
}

const refusal = cause =>
  Object.assign(new Error(`Failed to schedule notification, ${cause}`), {
    code: 'ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE',
  })

const emitter = name => ({
  __expo_module_name__: name,
  emit: () => {},
  addListener(event, listener) {
    events.on(event, listener)
    return { remove: () => events.off(event, listener) }
  },
})

const nativeModules = {
  NotificationPermissionsModule: {
    getPermissionsAsync: async () => permissionResponse(),
    async requestPermissionsAsync() {
      if (notifications.permission === 'undetermined') {
        notifications.prompts++
        notifications.permission = notifications.answerToPrompt
      }
      return permissionResponse()
    },
  },
  NotificationChannelManager: {
    async setNotificationChannelAsync(id) {
      if (device.inExpoGo) throw new Error('null cannot be cast to non-null type NotificationsChannelsProvider')
      notifications.channels.add(id)
    },
  },
  NotificationChannelGroupManager: {},
  NotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const { pending, tray, failure } = notifications
      const request = { identifier, content, trigger, ...(!notifications.allowsExactAlarms && { isInexact: true }) }
      if (failure) throw refusal(failure)
      if (trigger?.type !== 'date') tray.set(identifier, request)
      else if (trigger.timestamp > Date.now()) pending.set(identifier, request)
      else if (isAndroid()) pending.delete(identifier)
      else throw refusal('time interval must be greater than 0')
      if (!isAndroid() && pending.size > IOS_MOST_PENDING) pending.delete(pending.keys().next().value)
      return identifier
    },
    cancelScheduledNotificationAsync: async identifier => void notifications.pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...notifications.pending.values()].map(serialize),
  },
  NotificationPresenterModule: {
    dismissNotificationAsync: async identifier => void notifications.tray.delete(identifier),
    getPresentedNotificationsAsync: async () => [...notifications.tray.values()].map(r => ({ request: serialize(r) })),
  },
  NotificationsEmitterModule: {
    ...emitter('ExpoNotificationsEmitter'),
    getLastNotificationResponse: () => notifications.lastResponse,
    clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  },
  NotificationsHandlerModule: {
    ...emitter('ExpoNotificationsHandlerModule'),
    handleNotificationAsync: async (id, behaviour) => void events.emit('handled', behaviour),
  },
  // Importing the library reads this, and contacts a push server only if it finds a registration.
  ServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
}

/** Puts the stand-ins in place. Call it before anything imports expo-notifications. */
export function installNotifications() {
  // The preset passes for Expo Go, where the library warns about push on import.
  jest.doMock('expo/src/environment/ExpoGo', () => ({
    isRunningInExpoGo: () => false,
    getExpoGoProjectConfig: () => null,
  }))
  globalThis.expo.modules.ExactAlarms = { areAllowed: () => notifications.allowsExactAlarms }
  for (const [file, module] of Object.entries(nativeModules))
    jest.doMock(`expo-notifications/build/${file}`, () => module)
}
