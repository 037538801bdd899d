import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import CrashGuard from '../components/core/CrashGuard'
import Overlays from '../components/core/Overlays'
import MovingSheets from '../components/moving/MovingSheets'
import { useStore } from '../context/StoreContext'
import { navigationTheme } from '../style/themes'
import { followOutsideLinks } from './followOutsideLinks'
import { linking, screens } from './screens'

const Stack = createNativeStackNavigator()

const tabTitle = {
  formatter: (_, route) => (route && route.name !== 'Library' ? `${route.name} · Proofbook` : 'Proofbook'),
}

const guardScreen = ({ children, navigation }) => (
  <CrashGuard onReset={() => navigation.popTo('Library')}>{children}</CrashGuard>
)

export default function Navigation() {
  const root = useStore()
  const stillness = useReducedMotion() && { animation: 'none' }
  const { ref, onReady } = root.navigator
  useEffect(() => followOutsideLinks(root), [root])
  return (
    <NavigationContainer ref={ref} onReady={onReady} theme={navigationTheme} linking={linking} documentTitle={tabTitle}>
      <Overlays>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
          {Object.entries(screens).map(([name, { load, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={() => load().default}
              options={{ ...options, ...stillness }}
            />
          ))}
        </Stack.Navigator>
        <MovingSheets />
      </Overlays>
    </NavigationContainer>
  )
}
