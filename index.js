import { registerRootComponent } from 'expo'

import App from './App'
import { createServices } from './app/services'
import { keepAppOffline } from './app/services/keepAppOffline'
import { RootStore } from './app/store/RootStore'
import './app/style/browser.css'

keepAppOffline()

const root = new RootStore(createServices())

registerRootComponent(() => <App root={root} />)
