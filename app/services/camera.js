import { Directory, File, Paths } from 'expo-file-system'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { Linking, Platform } from 'react-native'

// At full quality the picker copies the file without decoding it, so that its size can be checked first.
// The order of tapping counts, since the first photo stands for its try.
const OPTIONS = { mediaTypes: ['images'], quality: 1, orderedSelection: true }

const picturesIn = result =>
  (result?.assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri)
    return { name: fileName, size: file.size, read: () => file.bytes() }
  })

/** Each way to get pictures resolves to a list of `{ name, size, read() }`, which is empty if it was cancelled. */
export const createCamera = () => ({
  // Before Android 10 the library wants the storage permission as well, which this app doesn't have.
  canTake: Platform.OS !== 'android' || Platform.Version >= 29,
  askPermission: async () => (await requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  take: async () => picturesIn(await launchCameraAsync(OPTIONS)),
  /** The system's own picker, which hands over only what is chosen and needs no permission. */
  pick: async most =>
    picturesIn(await launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: most > 1, selectionLimit: most })),
  /** What was taken or picked if Android ended the app meanwhile. */
  recover: async () => picturesIn(await getPendingResultAsync()),
  /** The picker's copies still hold their location. */
  dropCopies() {
    try {
      new Directory(Paths.cache, 'ImagePicker').delete()
    } catch {
      // There were none, or the next time tries again.
    }
  },
})
