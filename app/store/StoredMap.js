import { makeAutoObservable, observableShallow, runInAction } from 'mobx'

/**
 * An observable map whose changes show at once and outlive the app. Each entry is stored by itself under `prefix`,
 * so a change costs the same however many there are, and two tabs don't overwrite each other's.
 */
export class StoredMap {
  entries = new Map()

  constructor(keyValue, prefix, isValid) {
    Object.assign(this, { keyValue, prefix, isValid })
    makeAutoObservable(this, { keyValue: false, prefix: false, isValid: false, entries: observableShallow })
  }

  async load() {
    const stored = await this.keyValue.entries(this.prefix)
    const valid = stored.filter(([, value]) => this.isValid(value))
    runInAction(() => this.entries.merge(valid.map(([key, value]) => [key.slice(this.prefix.length), value])))
  }

  get(key) {
    return this.entries.get(key)
  }

  set(key, value) {
    this.entries.set(key, value)
    return this.keyValue.set(this.prefix + key, value)
  }

  /** Never rejects: callers clear what has served its purpose, and a leftover does no harm. */
  async clear(start) {
    const keys = [...this.entries.keys()].filter(key => key.startsWith(start))
    keys.forEach(key => this.entries.delete(key))
    await Promise.allSettled(keys.map(key => this.keyValue.remove(this.prefix + key)))
  }
}
