import { createContext, use } from 'react'

export const StoreContext = createContext(null)

export const useStore = () => use(StoreContext)
