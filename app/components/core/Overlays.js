import { observer } from 'mobx-react-lite'
import { View } from 'react-native'
import { Portal } from 'react-native-paper'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import Prompt from './Prompt'
import TapGuard from './TapGuard'
import Toast from './Toast'

/** Lays sheets and toasts over its children, and keeps keyboards and screen readers out of what a sheet covers. */
export default observer(function Overlays({ children }) {
  const { hasSheet } = useStore().ui
  return (
    <TapGuard>
      <Portal.Host>
        <View inert={hasSheet} aria-hidden={hasSheet} collapsable={false} style={layout.fill}>
          {children}
        </View>
        <Prompt />
      </Portal.Host>
      <Toast />
    </TapGuard>
  )
})
