import { registerRootComponent } from 'expo'

import App from './App'
import { createServices } from './app/services'
import { RootStore } from './app/store/RootStore'

const root = new RootStore(createServices())

registerRootComponent(() => <App root={root} />)
