import { loadAsync } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import CrashGuard from './app/components/core/CrashGuard'
import { KeyboardProvider } from './app/components/core/keyboard'
import { GestureRoot } from './app/components/core/motion'
import RebuildProgress from './app/components/library/RebuildProgress'
import { StoreContext } from './app/context/StoreContext'
import Navigation from './app/navigation/Navigation'
import { fontFiles } from './app/style/fontFiles'
import { paperTheme } from './app/style/themes'

SplashScreen.preventAutoHideAsync()

export default function App({ root }) {
  const [ready, setReady] = useState(false)

  useEffect(() => {
    // Without its fonts the app still works, in the system's.
    Promise.allSettled([loadAsync(fontFiles), root.start()]).then(() => {
      setReady(true)
      SplashScreen.hide()
    })
  }, [root])

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreContext value={root}>
            <ThemeProvider theme={paperTheme}>
              <StatusBar style='dark' />
              <CrashGuard>
                {ready ? <Navigation /> : <RebuildProgress onShown={() => SplashScreen.hide()} />}
              </CrashGuard>
            </ThemeProvider>
          </StoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  )
}
