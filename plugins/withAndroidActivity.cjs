// Two habits of Android's that JavaScript can't change.
const { AndroidConfig, withAndroidManifest, withMainActivity, withPlugins } = require('expo/config-plugins')

// The app is in English. expo-localization's own switch is set only once React Native has started.
const withoutMirroring = config =>
  withAndroidManifest(config, mod => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false'
    return mod
  })

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {'

// Android starts a restored activity with its first intent, and expo-linking passes that address on as if it were new.
// Only here can that be told from opening the same file a second time.
const DROP_OLD_ADDRESS = `
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setData(null)`

const withoutRepeatedAddress = config =>
  withMainActivity(config, mod => {
    const { contents } = mod.modResults
    if (!contents.includes(ON_CREATE)) throw new Error(`MainActivity no longer has "${ON_CREATE}".`)
    if (!contents.includes(DROP_OLD_ADDRESS)) {
      mod.modResults.contents = contents.replace(ON_CREATE, ON_CREATE + DROP_OLD_ADDRESS)
    }
    return mod
  })

module.exports = config => withPlugins(config, [withoutMirroring, withoutRepeatedAddress])
