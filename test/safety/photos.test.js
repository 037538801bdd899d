import fs from 'node:fs'

import { ImageManipulator } from 'expo-image-manipulator'
import { when } from 'mobx'
import { Platform } from 'react-native'

import { listPhotos } from '../../app/domain/photos'
import { createServices } from '../../app/services'
import { RootStore } from '../../app/store/RootStore'
import { bread, cooked } from '../builders'
import { cameraFile, LOCATION, shownIn } from '../builders/pictures'
import { answering } from '../memoryApp'
import { device } from '../native/device'

const recipe = cooked(bread())
const place = { recipeId: recipe.id, sessionId: recipe.sessions[0].id }

async function launch() {
  const root = new RootStore(createServices())
  await root.start()
  await root.services.photoFiles.clearedUp
  return root
}

async function seenOn({ services }) {
  const document = await services.recipes.load(recipe.id)
  const files = await Promise.all(
    (document ? listPhotos(document) : []).map(({ hash }) => services.photoFiles.read(hash)),
  )
  return files.map(bytes => bytes && shownIn(bytes))
}

const filesIn = (...folder) =>
  (fs.existsSync(device.path(...folder)) ? fs.readdirSync(device.path(...folder), { recursive: true }) : [])
    .map(name => device.path(...folder, name))
    .filter(path => fs.statSync(path).isFile())
const filesWithLocation = () => filesIn().filter(path => fs.readFileSync(path).includes(LOCATION))

function pick(root, shows) {
  device.pictures = [cameraFile(shows)]
  return answering(root, 'Choose from your photos', root.photos.add(place))
}

let root
beforeEach(async () => {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35)
  root = await launch()
  await root.documents.add(recipe)
})

test('the camera is asked for only to take a photo, and a refusal still lets one be picked', async () => {
  await pick(root, 'picked')
  expect(device.camera.asked).toBe(0)
  device.pictures = [cameraFile('taken')]
  await answering(root, 'Take a photo', root.photos.add(place))
  Object.assign(device, { pictures: [cameraFile('instead')] }).camera.answer = false
  const refused = root.photos.add(place)
  await answering(root, 'Take a photo')
  await answering(root, 'Choose from your photos', refused)
  expect([await seenOn(root), filesWithLocation()]).toEqual([['picked', 'taken', 'instead'], []])
})

test('a photo taken while Android had ended the app reaches its cook at the next launch', async () => {
  const opened = new Promise(resolve => (root.services.camera.take = () => new Promise(() => resolve())))
  root.photos.add(place)
  await answering(root, 'Take a photo', opened)
  device.pendingPictures = [cameraFile('crumb')]
  const again = await launch()
  await when(() => !again.stored.awaitedPhoto.value.place)
  expect([await seenOn(again), filesWithLocation()]).toEqual([['crumb'], []])
})

test('Android shrinks a photo by halves, so that fine crumb doesn’t turn to speckle', async () => {
  const { manipulate } = ImageManipulator
  const resizes = []
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation(uri => {
    const context = manipulate(uri)
    resizes.push(jest.spyOn(context, 'resize'))
    return context
  })
  await pick(root, 'crumb')
  ImageManipulator.manipulate.mockRestore()
  const widths = resizes.map(({ mock }) => mock.calls.map(([{ width }]) => width))
  expect(widths).toEqual([[2048], Platform.OS === 'android' ? [1708, 854, 427] : [427]])
})

const FAULTS = [
  since => since === 0 && 'fail',
  since => since >= 0 && 'fail',
  since => (since === 0 ? 'half' : since > 0 && 'fail'),
]

/** Fails each file operation of `run` in turn. The next launch must find one of the `outcomes`, and no stray file. */
async function atEveryPoint(run, outcomes) {
  const [documents, start] = [device.path('documents'), device.path('start')]
  fs.cpSync(documents, start, { recursive: true })
  const found = new Set()
  for (let target = 0, operations = 1; target <= operations; target++) {
    for (const outcomeAt of FAULTS) {
      fs.rmSync(documents, { recursive: true })
      fs.cpSync(start, documents, { recursive: true })
      const running = await launch()
      await running.documents.open(recipe.id)
      let count = 0
      device.onOperation = () => {
        const outcome = outcomeAt(count++ - target)
        if (outcome === 'fail') throw new Error('Input/output error')
        return outcome
      }
      await run(running)
      device.onOperation = null
      operations = Math.max(operations, count)
      const seen = await seenOn(await launch())
      found.add(seen.map(String).join())
      expect(filesIn('documents', 'photos').filter(path => !path.endsWith('.small.jpg'))).toHaveLength(seen.length)
      expect(filesWithLocation()).toEqual([])
    }
  }
  expect(found).toEqual(new Set(outcomes))
}

describe('cut off at any point, no reference is left without its file by', () => {
  test('adding a photo', () => atEveryPoint(running => pick(running, 'crumb'), ['', 'crumb']))

  test('deleting one', async () => {
    const [photo] = await pick(root, 'crumb')
    await atEveryPoint(running => running.photos.remove(recipe.id, photo), ['crumb', ''])
  })

  test('importing a recipe that has one', async () => {
    await pick(root, 'crumb')
    await root.sharing.share(recipe.id)
    const zip = fs.readFileSync(new URL(device.shared[0].uri).pathname)
    await root.documents.remove(recipe.id)
    const importing = async running => {
      const stop = when(
        () => Boolean(running.ui.question),
        () => running.ui.answer(running.ui.question, null),
      )
      await running.importing.importUri(device.receive(zip, 'Bread.zip'))
      stop()
    }
    await atEveryPoint(importing, ['', 'crumb'])
  })
})
