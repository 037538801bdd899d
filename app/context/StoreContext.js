import { createContext, use } from 'react'

export const StoreContext = createContext(null)

export const useStore = () => use(StoreContext)

/** What `navigation/screens.js` exports, or null while a browser is still fetching it. */
export const LaterCodeContext = createContext(null)
