import { Mutex } from 'async-mutex'
import { action, makeObservable, observableRef, observableShallow, runInAction } from 'mobx'

import { findSession } from '../../domain/cooking'
import { STORED_KEYS } from './storedKeys'

const IN_BACKUP = Object.keys(STORED_KEYS).filter(name => !STORED_KEYS[name].staysHere)
const namesIn = saved => IN_BACKUP.filter(name => saved[name] && typeof saved[name] === 'object')
const isWork = name => Boolean(STORED_KEYS[name].isUnfinished)

/** An observable object whose changes show at once and outlive the app. */
class StoredValue {
  writes = new Mutex()

  constructor(keyValue, { key, read }) {
    Object.assign(this, { keyValue, key, read, value: read(null) })
    makeObservable(this, { value: observableRef, change: action })
  }

  async load() {
    const value = this.read(await this.keyValue.get(this.key))
    runInAction(() => (this.value = value))
  }

  toBackup() {
    return this.value
  }

  /** Takes each backed-up field that hasn't been set here. */
  restore(saved) {
    const [usual, given] = [this.read(null), this.read(saved)]
    const unset = Object.keys(usual).filter(field => this.value[field] === usual[field])
    return this.change(Object.fromEntries(unset.map(field => [field, given[field]])))
  }

  change(fields) {
    const { keyValue, key, read } = this
    this.value = { ...this.value, ...fields }
    // Reading first keeps what another tab has changed.
    return this.writes.runExclusive(async () => keyValue.set(key, { ...read(await keyValue.get(key)), ...fields }))
  }
}

/**
 * An observable map whose changes show at once and outlive the app. Each entry is stored by itself, so a change costs
 * the same however many there are, damage costs only one, and two tabs don't overwrite each other's.
 */
class StoredMap {
  entries = new Map()
  // The latest write of each key that the storage hasn't taken, yet or at all.
  unwritten = new Map()

  constructor(keyValue, { prefix, read, byRecipe }) {
    Object.assign(this, { keyValue, prefix, read, byRecipe })
    makeObservable(this, { entries: observableShallow, show: action, clear: action })
  }

  /** Called again, it picks up what other tabs have done. */
  async load() {
    const found = new Map()
    for (const [fullKey, stored] of await this.keyValue.entries(this.prefix)) {
      const key = fullKey.slice(this.prefix.length)
      found.set(key, this.read(stored, key))
    }
    for (const key of this.unwritten.keys()) found.set(key, this.get(key) ?? null)
    runInAction(() => this.entries.replace([...found].filter(([, value]) => value !== null)))
  }

  get(key) {
    return this.entries.get(key)
  }

  toBackup() {
    return Object.fromEntries(this.entries)
  }

  /** Adds each sound backed-up entry that isn't here, and that `isWanted(value, key)`. */
  async restore(saved, isWanted = () => true) {
    for (const [key, stored] of Object.entries(saved)) {
      const value = stored === null ? null : this.read(stored, key)
      if (value !== null && !this.entries.has(key) && (await isWanted(value, key))) await this.commit(key, value)
    }
  }

  /** The `[key, value]` pairs at `path` or under it, where "/" divides a key. */
  under(path) {
    return [...this.entries].filter(([key]) => key === path || key.startsWith(`${path}/`))
  }

  /** Shows at once, and goes on showing if it rejects. `undefined` removes the entry. */
  async set(key, value) {
    this.show(key, value)
    const writing = this.write(key, value)
    this.unwritten.set(key, writing)
    await writing
    if (this.unwritten.get(key) === writing) this.unwritten.delete(key)
  }

  /** As `set`, but shows only once it is stored. */
  async commit(key, value) {
    await this.write(key, value)
    this.show(key, value)
  }

  /** Never rejects: callers remove what has served its purpose, and a leftover does no harm. */
  async remove(key) {
    if (this.entries.has(key)) await this.set(key, undefined).catch(() => {})
  }

  clear(path) {
    return Promise.all(this.under(path).map(([key]) => this.remove(key)))
  }

  show(key, value) {
    if (value === undefined) this.entries.delete(key)
    else this.entries.set(key, value)
  }

  write(key, value) {
    return value === undefined ? this.keyValue.remove(this.prefix + key) : this.keyValue.set(this.prefix + key, value)
  }
}

/** Has a StoredValue or a StoredMap under each name in STORED_KEYS. */
export class DeviceStorage {
  constructor(keyValue) {
    for (const [name, declared] of Object.entries(STORED_KEYS)) {
      this[name] = declared.prefix ? new StoredMap(keyValue, declared) : new StoredValue(keyValue, declared)
    }
  }

  /** Loads all that it can before it rejects. */
  async load() {
    const outcomes = await Promise.allSettled(Object.values(this).map(stored => stored.load()))
    const failure = outcomes.find(({ status }) => status === 'rejected')
    if (failure) throw failure.reason
  }

  toBackup() {
    return Object.fromEntries(IN_BACKUP.map(name => [name, this[name].toBackup()]))
  }

  /** Adds from a backup's unchecked `saved` what is missing here, except unsaved work, and changes nothing else. */
  async restore(saved) {
    for (const name of namesIn(saved).filter(name => !isWork(name))) await this[name].restore(saved[name])
  }

  /** The same for the unsaved work, once the recipes are back. `load(recipeId)` resolves to a recipe or null. */
  async restoreWork(saved, load) {
    for (const name of namesIn(saved).filter(isWork)) {
      await this[name].restore(saved[name], async (value, key) => {
        const [recipeId, cookId] = key.split('/')
        const document = await load(recipeId)
        const here = this[name].under(recipeId).map(([, held]) => held)
        return STORED_KEYS[name].isUnfinished(value, {
          document,
          cook: document && findSession(document, cookId),
          here,
        })
      })
    }
  }

  /** Clears what is kept for a recipe, other tabs' entries too, and resolves to the function that puts it back. */
  async forgetRecipe(recipeId) {
    const maps = Object.values(this).filter(stored => stored.byRecipe)
    await Promise.allSettled(maps.map(map => map.load()))
    const taken = maps.flatMap(map => map.under(recipeId).map(entry => [map, entry]))
    await Promise.all(maps.map(map => map.clear(recipeId)))
    return () => Promise.all(taken.map(([map, entry]) => map.set(...entry)))
  }
}
