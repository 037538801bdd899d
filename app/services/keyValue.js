import AsyncStorage from '@react-native-async-storage/async-storage'
import { Mutex } from 'async-mutex'

// On web this is localStorage, which every site in the same origin shares.
const NAMESPACE = 'proofbook:'

async function read(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(NAMESPACE + key))
  } catch {
    return null
  }
}

// A browser's own words for this name a key and a quota.
function nameFullStorage(error) {
  if (error?.name !== 'QuotaExceededError') throw error
  throw new Error('The browser’s storage for drafts and settings is full. Save or discard a draft to make room.')
}

/** Small JSON values by key. Calls take effect in the order they were made, and a damaged value reads as null. */
export function createKeyValue() {
  const mutex = new Mutex()
  return {
    get: key => mutex.runExclusive(() => read(key)),
    async set(key, value) {
      const text = JSON.stringify(value)
      await mutex.runExclusive(() => AsyncStorage.setItem(NAMESPACE + key, text)).catch(nameFullStorage)
    },
    remove: key => mutex.runExclusive(() => AsyncStorage.removeItem(NAMESPACE + key)),
    entries: prefix =>
      mutex.runExclusive(async () => {
        const stored = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(NAMESPACE + prefix))
        const keys = stored.map(key => key.slice(NAMESPACE.length))
        // One read each: on Android, a single oversized row fails a whole `multiGet`.
        const entries = await Promise.all(keys.map(async key => [key, await read(key)]))
        return entries.filter(([, value]) => value !== null)
      }),
  }
}
