// Native modules have no phone to run on here, so each is replaced by a stand-in.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))

jest.mock('react-native-webview', () => require('./native/webView'))

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 400, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  }
})

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (algorithm, bytes) => Uint8Array.from(require('node:crypto').hash(algorithm, bytes, 'buffer')).buffer,
  randomUUID: () => require('node:crypto').randomUUID(),
}))

jest.mock('expo-image-picker', () => require('./native/pictures'))

jest.mock('expo-image-manipulator', () => require('./native/pictures'))

require('./native/notifications').installNotifications()

jest.mock('../node_modules/expo-file-system/src/ExpoFileSystem', () => require('./native/fileSystem'))

jest.mock('expo-file-system/legacy', () => require('./native/fileSystem'))

jest.mock('expo-linking', () => require('./native/linking'))

jest.mock('../node_modules/expo-print/build/ExponentPrint', () => require('./native/print'))

jest.mock('expo-audio', () => require('./native/audio'))

jest.mock('expo-clipboard', () => require('./native/clipboard'))

jest.mock('expo-sharing', () => require('./native/sharing'))

jest.mock('expo-document-picker', () => require('./native/documentPicker'))

// Android's date dialog. Its three unused sisters are looked up on import too.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  async open({ maximumDate }) {
    const { nextDate } = require('./native/device').device
    if (!nextDate || nextDate > maximumDate) return { action: 'dismissedAction' }
    return { action: 'dateSetAction', timestamp: nextDate.getTime(), utcOffset: 0 }
  },
}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}))
