import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { createElement, use, useEffect } from 'react'

import CrashGuard from '../components/core/CrashGuard'
import Loading from '../components/core/Loading'
import { useReducedMotion } from '../components/core/motion'
import Overlays from '../components/core/Overlays'
import MovingSheets from '../components/moving/MovingSheets'
import { LaterCodeContext, useStore } from '../context/StoreContext'
import LibraryScreen from '../screens/LibraryScreen'
import { ROUTES } from '../services/routes'
import { navigationTheme } from '../style/themes'
import { followOutsideLinks, linking } from './followOutsideLinks'
import { useLaterCode } from './laterCode'

const Stack = createNativeStackNavigator()

const tabTitle = {
  formatter: (_, route) => (route && route.name !== 'Library' ? `${route.name} · Proofbook` : 'Proofbook'),
}

const guardScreen = ({ children, navigation }) => (
  <CrashGuard onReset={() => navigation.popTo('Library')}>{children}</CrashGuard>
)

function LaterScreen(props) {
  const later = use(LaterCodeContext)
  return later ? createElement(later.screens[props.route.name].load().default, props) : <Loading label='Opening' />
}

export default function Navigation() {
  const root = useStore()
  const later = useLaterCode()
  const stillness = useReducedMotion() && { animation: 'none' }
  const { ref, onReady } = root.navigator
  useEffect(() => followOutsideLinks(root), [root])
  return (
    <NavigationContainer ref={ref} onReady={onReady} theme={navigationTheme} linking={linking} documentTitle={tabTitle}>
      <LaterCodeContext value={later}>
        <Overlays>
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
            {Object.keys(ROUTES).map(name => (
              <Stack.Screen
                key={name}
                name={name}
                component={name === 'Library' ? LibraryScreen : LaterScreen}
                options={{ ...later?.screens[name]?.options, ...stillness }}
              />
            ))}
          </Stack.Navigator>
          <MovingSheets />
          {later && <later.TimersSheet />}
        </Overlays>
      </LaterCodeContext>
    </NavigationContainer>
  )
}
