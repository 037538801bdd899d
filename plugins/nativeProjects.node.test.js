import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

const ROOT = path.join(__dirname, '..')
const project = fs.mkdtempSync(path.join(os.tmpdir(), 'proofbook-native-'))

/** A generated XML file, without the space between its tags. */
const xml = name => fs.readFileSync(path.join(project, name), 'utf8').replace(/>\s+</g, '><')
const manifest = variant => xml(`android/app/src/${variant}/AndroidManifest.xml`)
const permissionsIn = text => [...text.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(match => match[1])

// Prebuild only writes the projects' text, so it needs neither platform's SDK.
beforeAll(() => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true })
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction')
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  })
})

afterAll(() => fs.rmSync(project, { recursive: true }))

describe('the Android project', () => {
  test.each([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.RECORD_AUDIO',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from release builds', name => {
    expect(manifest('release')).toContain(`<uses-permission android:name="${name}" tools:node="remove"/>`)
  })

  test("leaves only what the camera, reminders, timers and haptics need, counting the libraries' own manifests", () => {
    const libraryManifests = Object.keys(require('../package-lock.json').packages)
      .map(folder => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
      .filter(file => fs.existsSync(file))
      .map(file => fs.readFileSync(file, 'utf8'))
    const removed = permissionsIn(manifest('release'))
    const left = [manifest('main'), ...libraryManifests].flatMap(permissionsIn).filter(name => !removed.includes(name))
    expect([...new Set(left)].sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ])
  })

  test('keeps the network for development builds', () => {
    expect(manifest('main')).toContain('<uses-permission android:name="android.permission.INTERNET"/>')
  })

  test('stays out of cloud backups, and moves with a device-to-device transfer', () => {
    expect(manifest('main')).toContain('android:allowBackup="false"')
    expect(manifest('main')).toContain('android:dataExtractionRules="@xml/data_extraction_rules"')
    const rules = xml('android/app/src/main/res/xml/data_extraction_rules.xml')
    expect(rules).toMatch(/<cloud-backup>.*<exclude domain="file" .*<exclude domain="database" .*<\/cloud-backup>/)
    expect(rules).toContain('<device-transfer/>')
  })

  test.each([
    ['expo.modules.updates.ENABLED', false],
    ['firebase_messaging_auto_init_enabled', false],
    ['android.webkit.WebView.MetricsOptOut', true],
  ])('sets %s to %s', (name, value) => {
    expect(manifest('main')).toContain(`<meta-data android:name="${name}" android:value="${value}"/>`)
  })

  test('is not mirrored on a phone set to Arabic or Hebrew', () => {
    expect(manifest('main')).toContain('android:supportsRtl="false"')
    expect(xml('android/app/src/main/res/values/strings.xml')).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</)
  })

  test('gives reminders an icon', () => {
    expect(manifest('main')).toContain(
      '"expo.modules.notifications.default_notification_icon" android:resource="@drawable/notification_icon"',
    )
    expect(fs.existsSync(path.join(project, 'android/app/src/main/res/drawable-xxhdpi/notification_icon.png'))).toBe(
      true,
    )
  })

  test('drops the address that Recents hands over again, before expo-linking sees it', () => {
    const activity = fs.readFileSync(
      path.join(project, 'android/app/src/main/java/app/proofbook/MainActivity.kt'),
      'utf8',
    )
    expect(activity).toMatch(/fun onCreate.*LAUNCHED_FROM_HISTORY.*intent\.setData\(null\).*super\.onCreate/s)
  })

  test('offers to open recipe files and collections', () => {
    expect(manifest('main')).toContain(
      '<action android:name="android.intent.action.VIEW"/><data android:scheme="content" android:mimeType="application/json"/>',
    )
    expect(manifest('main')).toContain('android:mimeType="application/zip"')
  })
})

// Expo's command line doesn't generate an iOS project on Windows.
const describeIos = process.platform === 'win32' ? describe.skip : describe

describeIos('the iOS project', () => {
  test('starts from a scene, without which a build made with Xcode 27 closes at launch', () => {
    expect(xml('ios/Proofbook/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</s,
    )
    const delegate = fs.readFileSync(path.join(project, 'ios/Proofbook/AppDelegate.swift'), 'utf8')
    expect(delegate).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/)
    expect(delegate).not.toContain('UIWindow(frame:')
  })

  test('has no push entitlement and no background mode', () => {
    expect(xml('ios/Proofbook/Proofbook.entitlements')).toContain('<plist version="1.0"><dict/></plist>')
    expect(xml('ios/Proofbook/Info.plist')).not.toMatch(/UIBackgroundModes/)
  })

  test('gives a reason for the camera and for photos, and none for the microphone or a location', () => {
    const reasons = xml('ios/Proofbook/Info.plist').match(/\w+UsageDescription/g)
    expect(reasons.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])
  })

  test('is not mirrored on a phone set to Arabic or Hebrew', () => {
    expect(xml('ios/Proofbook/Info.plist')).toContain('<key>ExpoLocalization_supportsRTL</key><false/>')
  })

  test('takes no over-the-air update', () => {
    expect(xml('ios/Proofbook/Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>')
  })

  test('declares that nothing is collected or tracked', () => {
    const declared = xml('ios/Proofbook/PrivacyInfo.xcprivacy')
    expect(declared).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>')
    expect(declared).toContain('<key>NSPrivacyTracking</key><false/>')
    expect(declared).toContain('<key>NSPrivacyTrackingDomains</key><array/>')
  })

  test('opens recipe files and collections as copies', () => {
    const info = xml('ios/Proofbook/Info.plist')
    expect(info).toContain(
      '<key>LSItemContentTypes</key><array><string>public.json</string><string>public.zip-archive</string>',
    )
    expect(info).toContain('<string>paprikarecipes</string>')
    expect(info).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>')
  })
})
