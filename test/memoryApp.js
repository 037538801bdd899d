import { when } from 'mobx'

import { memoryFolder } from './memoryFolder'
import { memoryPhotoFolder, plainCodec } from './memoryPhotos'
import { PhotoFiles } from '../app/services/photos/PhotoFiles'
import { RecipeStore } from '../app/services/recipes/RecipeStore'
import { routeTo } from '../app/services/routes'
import { RootStore } from '../app/store/RootStore'
import { newId, stamp } from './builders'

function memoryKeyValue(texts) {
  const read = key => JSON.parse(texts.get(key) ?? null)
  return {
    get: async key => read(key),
    set: async (key, value) => void texts.set(key, JSON.stringify(value)),
    remove: async key => void texts.delete(key),
    entries: async prefix => [...texts.keys()].filter(key => key.startsWith(prefix)).map(key => [key, read(key)]),
  }
}

function memoryReminders(pending) {
  return {
    isAvailable: true,
    permission: async () => 'granted',
    askPermission: async () => true,
    schedule: async (id, title, when, link) => pending.set(id, { title, when, link }) && id,
    cancel: async id => void pending.delete(id),
    list: async () => [...pending.keys()],
  }
}

/** `moves` lists the routes that were asked for. */
function recordingNavigator() {
  const moves = []
  const move = (name, params) => void moves.push(routeTo(name, params))
  const isShowing = name => (moves.at(-1)?.name ?? 'Library') === name
  return { moves, navigate: move, popTo: move, leave: () => move('Library'), isShowing, goBack() {} }
}

/**
 * A device in memory, for tests of the stores in plain Node. Each `launch` gives a started root store on it, as a
 * restart or another tab would. `recipes` are stored first, and `services` replace the usual ones by name.
 */
export function memoryDevice() {
  const external = new Map()
  const [folder, keys, reminders] = [memoryFolder(external), new Map(), new Map()]
  const photos = new Map()
  async function launch({ recipes = [], services } = {}) {
    const root = new RootStore({
      recipes: new RecipeStore(folder),
      photoFiles: new PhotoFiles(memoryPhotoFolder(photos), plainCodec),
      camera: { recover: async () => [], dropCopies() {} },
      keyValue: memoryKeyValue(keys),
      notifications: memoryReminders(reminders),
      bell: { hindrance: async () => null, schedule: async () => null, ring: () => () => {}, onReturn: () => () => {} },
      navigator: recordingNavigator(),
      shareSheet: { clearTemporaryFiles() {} },
      clipboard: { readMarkup: async () => '' },
      haptics: { tick() {} },
      keepAwake: () => () => {},
      device: { locale: 'en-GB', region: 'GB', decimalMark: '.' },
      now: () => stamp().now,
      newId,
      ...services,
    })
    for (const document of recipes) await root.services.recipes.save(document)
    await root.start()
    return root
  }
  /** A file as the picker gives it. */
  function offer(name, ...pieces) {
    external.set(`file:${name}`, new Blob(pieces))
    return { uri: `file:${name}`, name }
  }
  return { keys, photos, reminders, launch, offer }
}

/** Presses the button with this label on the question that `action` raises, and resolves as `action` does. */
export async function answering({ ui }, label, action) {
  await when(() => Boolean(ui.question), { timeout: 2000 })
  const { choices, cancelLabel } = ui.question
  ui.answer(ui.question, label === cancelLabel ? null : choices.find(choice => choice.label === label).value)
  return action
}

/** Makes the next call of a service's method reject. */
export const failOnce = (service, method) =>
  jest.spyOn(service, method).mockRejectedValueOnce(new Error('The disk is full.'))

/** A launched device that imports files and makes backups. `shared` has the bytes of each file that left. */
export async function movingPhone(recipes, services) {
  const device = memoryDevice()
  const shared = []
  async function save({ text, pieces = [text] }) {
    const bytes = []
    for await (const piece of pieces) bytes.push(piece)
    return shared.push(bytes)
  }
  const shareSheet = { clearTemporaryFiles() {}, shareFile: save, pickFolder: async () => ({ save }) }
  const root = await device.launch({ recipes, services: { shareSheet, ...services } })
  /** Imports `{ name: contents }`, giving these answers, and resolves to the summary. */
  async function take(files, ...answers) {
    const offered = Object.entries(files).map(([name, contents]) => device.offer(name, ...[contents].flat()))
    const taking = root.importing.importFiles(offered)
    for (const answer of answers) await answering(root, answer)
    await taking
    return root.importing.report
  }
  /** Picks these pictures for a cook, or without one for the recipe, and resolves to the photos that they became. */
  function pick({ id: recipeId }, cook, ...pictures) {
    root.services.camera.pick = async () => pictures.map(bytes => ({ size: bytes.length, read: async () => bytes }))
    return root.photos.add({ recipeId, sessionId: cook?.id })
  }
  const backUp = () => root.backup.backUp().then(() => shared.at(-1))
  return Object.assign(root, { device, pick, take, backUp, shared, load: ({ id }) => root.services.recipes.load(id) })
}
