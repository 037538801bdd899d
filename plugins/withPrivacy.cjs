// Undoes what the Expo template and the libraries add for networks, push and cloud backup, none of which the app uses.
const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins')

const REMOVED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
]

// Gradle merges this into release builds only: a development build needs the network to load its code.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${REMOVED_PERMISSIONS.map(name => `  <uses-permission android:name="${name}" tools:node="remove"/>`).join('\n')}
</manifest>
`

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

// From Android 12, these rules decide the two apart. An empty <device-transfer> takes everything along.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map(domain => `    <exclude domain="${domain}" path="."/>`).join('\n')}
  </cloud-backup>
  <device-transfer/>
</data-extraction-rules>
`

const withAndroidFile = (config, { name, text }) =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src', name)
      await mkdir(path.dirname(target), { recursive: true })
      await writeFile(target, text)
      return mod
    },
  ])

const withQuietApplication = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    // expo-notifications links Firebase, and the system's WebView reports usage unless told not to.
    const settings = {
      firebase_messaging_auto_init_enabled: 'false',
      firebase_data_collection_default_enabled: 'false',
      'android.webkit.WebView.MetricsOptOut': 'true',
    }
    for (const [name, value] of Object.entries(settings)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value)
    }
    return mod
  })

// expo-notifications' plugin adds the entitlement, which local reminders don't need. The first plugin listed runs last.
const withoutPush = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment']
    return mod
  })

module.exports = config =>
  withPlugins(config, [
    [withAndroidFile, { name: 'release/AndroidManifest.xml', text: RELEASE_MANIFEST }],
    [withAndroidFile, { name: 'main/res/xml/data_extraction_rules.xml', text: EXTRACTION_RULES }],
    withQuietApplication,
    withoutPush,
  ])
