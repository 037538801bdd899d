import { registerRootComponent } from 'expo'

import App from './App'
import { createServices } from './app/services'
import { keepAppOffline } from './app/services/keepAppOffline'
import { RootStore } from './app/store/RootStore'
import './app/style/browser.css'

const root = new RootStore(createServices())

keepAppOffline(root.library.offerUpdate)

registerRootComponent(() => <App root={root} />)
