import { unzipSync, zipSync } from 'fflate'
import { when } from 'mobx'

import { bread, cooked } from '../../../test/builders'
import { paprikaFile, paprikaRecipe } from '../../../test/builders/otherApps'
import { cameraFile, jpeg, shownIn } from '../../../test/builders/pictures'
import { answering, failOnce, movingPhone as phone } from '../../../test/memoryApp'
import { plainCodec } from '../../../test/memoryPhotos'
import { deleteCook, findOpenSession, undoDeleteCook } from '../../domain/cooking'
import { writeDocument } from '../../domain/files'
import { COLLECTION_LIMITS } from '../../domain/importing/apps/zip'
import { addPhoto, coverOf, listPhotos } from '../../domain/photos'

const RESTORE = 'Restore my backup'
const MERGE = 'Merge revisions'
const recipe = cooked(bread(), { notes: 'Dense.' })
const [cook] = recipe.sessions

/** What each of a recipe's photos shows, read from its file. */
async function seenOn(root, document = recipe) {
  const files = listPhotos(await root.load(document)).map(({ hash }) => root.services.photoFiles.read(hash))
  return (await Promise.all(files)).map(bytes => bytes && shownIn(bytes))
}

const share = (root, options) => root.sharing.share(recipe.id, options).then(() => root.shared.at(-1))
const undo = root => root.ui.message.action.onPress()

async function relaunch(root) {
  const again = await root.device.launch()
  await again.services.photoFiles.clearedUp
  return [...new Set([...root.device.photos.values()].map(shownIn))]
}

let home, card, crumb, crust
beforeEach(async () => {
  home = await phone([recipe])
  ;[card] = await home.pick(recipe, null, cameraFile('card'))
  ;[crumb, crust] = await home.pick(recipe, cook, cameraFile('crumb'), cameraFile('crust'))
})

describe('a photo', () => {
  test('is kept bare and small under its hash, and makes no revision', async () => {
    expect(crumb).toMatchObject({ width: 2048, height: 1536 })
    const kept = home.device.photos.get(`${crumb.hash}.jpg`)
    expect([kept, await plainCodec.hash(kept)]).toEqual([jpeg('crumb', crumb), crumb.hash])
    expect(home.device.photos.get(`${crumb.hash}.small.jpg`)).toEqual(jpeg('crumb', { width: 427, height: 320 }))
    expect((await home.load(recipe)).revisions).toEqual(recipe.revisions)
  })

  test('that is refused costs no other', async () => {
    const many = Array.from({ length: 19 }, (_, at) => cameraFile(at))
    const bad = [Buffer.from('Dear Ann,'), cameraFile('half').subarray(0, 60), cameraFile('crumb')]
    expect(await home.pick(recipe, cook, ...bad, ...many)).toHaveLength(18)
    expect(home.ui.question.message.split('\n')).toEqual([
      'Photo 1: It isn’t a JPEG, PNG, HEIC, WebP, AVIF or GIF picture.',
      'Photo 2: It is cut short or damaged.',
      'Photo 3: It is already here.',
      'Photo 22: A session has room for 20 photos.',
    ])
  })

  test('is said to be on its way, also to a cook who asks for another meanwhile', async () => {
    const picking = home.pick(recipe, cook, cameraFile('ear'), cameraFile('base'))
    await when(() => home.photos.adding)
    expect(home.ui.message.text).toBe('Adding 2 photos…')
    home.photos.add({ recipeId: recipe.id })
    expect(home.ui.message.text).toBe('Still adding photos. Try again in a moment.')
    await picking
    expect(home.ui.message.text).toBe('Added 2 photos.')
  })

  test('is named before its recipe is deleted', async () => {
    const removing = home.shelf.remove(recipe)
    await when(() => Boolean(home.ui.question))
    expect(home.ui.question.message).toMatch(/all its revisions, notes and photos will be deleted/)
    await answering(home, 'Delete recipe', removing)
  })

  test('comes back on Undo with its place, its caption and the cover', async () => {
    await home.photos.move(recipe.id, crust, -1)
    await home.photos.caption(recipe.id, crust, ' Blistered ')
    await home.photos.setCover(recipe.id, crust)
    await home.photos.remove(recipe.id, coverOf(await home.load(recipe)))
    expect([await seenOn(home), home.library.summaries[0].cover]).toEqual([['card', 'crumb'], card.hash])
    expect(writeDocument(await home.load(recipe))).not.toMatch(/Blistered/)
    await undo(home)
    expect(await seenOn(home)).toEqual(['card', 'crust', 'crumb'])
    expect(coverOf(await home.load(recipe))).toMatchObject({ hash: crust.hash, caption: 'Blistered' })
  })

  test('goes and comes back with its cook or its recipe', async () => {
    const [whole] = (await home.load(recipe)).sessions
    await home.documents.update(recipe.id, stored => deleteCook(stored, cook.id, home.stamp()))
    expect(await seenOn(home)).toEqual(['card'])
    await home.documents.update(recipe.id, stored => undoDeleteCook(stored, whole, home.stamp()))
    await (
      await home.documents.remove(recipe.id)
    )()
    expect(await seenOn(home)).toEqual(['card', 'crumb', 'crust'])
  })

  test('of a cook that is abandoned is asked about, and leaves no trace', async () => {
    await home.cooking.begin(recipe.id, recipe.currentRevisionId)
    const [dough] = await home.pick(recipe, findOpenSession(await home.load(recipe)), cameraFile('dough'))
    const abandoning = home.cooking.abandon(await home.load(recipe))
    expect(home.ui.question.message).toMatch(/photos/)
    await answering(home, 'Abandon it', abandoning)
    expect(writeDocument(await home.load(recipe))).not.toContain(dough.hash)
  })
})

describe('a launch', () => {
  test('removes a file only once no recipe wants it', async () => {
    await home.shelf.duplicate(recipe)
    await home.photos.remove(recipe.id, crust)
    expect(await relaunch(home)).toEqual(['card', 'crumb'])
    await home.documents.remove(recipe.id)
    expect(await relaunch(home)).toEqual(['card'])
  })

  test('removes none after a tab still on version 1.1 has saved the recipe', async () => {
    const [{ photoKeys, cover, ...summary }] = home.library.summaries
    await home.services.recipes.index.append({ id: recipe.id, summary, gain: 0 })
    expect(await relaunch(home)).toEqual(['card', 'crumb', 'crust'])
  })

  test('removes none while a recipe can’t be read', async () => {
    const { folder } = home.services.recipes
    for (const name of await folder.names()) await folder.write(name, '{')
    expect(await relaunch(home)).toEqual(['card', 'crumb', 'crust'])
  })
})

describe('a shared recipe', () => {
  test('brings its photos, and merging back unites them and stores each once', async () => {
    const friend = await phone()
    await friend.take({ zip: await share(home) })
    expect(await seenOn(friend)).toEqual(['card', 'crumb', 'crust'])
    const { sessions } = await friend.documents.update(recipe.id, stored => cooked(stored))
    await friend.pick(recipe, sessions[1], cameraFile('theirs'), cameraFile('crumb'))
    await home.take({ zip: await share(friend) }, MERGE)
    expect(home.ui.message.text).toBe('Merged: 1 session, 2 photos.')
    expect(await seenOn(home)).toEqual(['card', 'crumb', 'crust', 'theirs', 'crumb'])
    expect(await home.services.photoFiles.measureAll()).toMatchObject({ count: 4 })
  })

  test('without notes holds nothing of a cook’s photo, even the cover, and no caption', async () => {
    await home.photos.setCover(recipe.id, crumb)
    for (const photo of [card, crumb]) await home.photos.caption(recipe.id, photo, 'Gummy')
    const entries = unzipSync(Buffer.concat(await share(home, { withNotes: false })))
    expect(Object.keys(entries)).toEqual(['Bread.json', `photos/${card.hash}.jpg`])
    expect(Buffer.from(entries['Bread.json']).toString()).not.toMatch(
      new RegExp(`Gummy|${crumb.id}|${crumb.hash}|${crust.hash}`),
    )
  })

  test('without photos is one .json, whose return removes none', async () => {
    const [text] = await share(home, { withPhotos: false })
    expect(JSON.parse(text)).toEqual(JSON.parse(writeDocument(recipe)))
    await home.take({ text }, MERGE)
    expect(await seenOn(home)).toEqual(['card', 'crumb', 'crust'])
  })

  test('carries your deletion to a friend, while theirs neither takes your photo nor is undone', async () => {
    const friend = await phone()
    await friend.take({ zip: await share(home) })
    for (const photo of [card, crumb]) await friend.photos.remove(recipe.id, photo)
    await home.photos.remove(recipe.id, crust)
    await home.take({ zip: await share(friend) }, MERGE)
    await friend.take({ zip: await share(home) }, MERGE)
    expect([await seenOn(home), await seenOn(friend)]).toEqual([['card', 'crumb'], []])
  })

  test('brings back no deleted photo because it was moved elsewhere, only because its deletion was undone', async () => {
    const [back] = await home.pick(recipe, null, cameraFile('back'))
    const tablet = await phone()
    await tablet.take({ backup: await home.backUp() }, RESTORE)
    for (const photo of [back, crust]) await tablet.photos.move(recipe.id, photo, -1)
    for (const photo of [card, crumb]) await home.photos.remove(recipe.id, photo)
    const { onPress: undoCrumb } = home.ui.message.action
    await home.take({ zip: await share(tablet) }, MERGE)
    expect(await seenOn(home)).toEqual(['back', 'crust'])

    const friend = await phone()
    await friend.take({ zip: await share(home) })
    await undoCrumb()
    await friend.take({ zip: await share(home) }, MERGE)
    expect(await seenOn(friend)).toEqual(['back', 'crust', 'crumb'])
  })

  test('says so when a new order of its pictures changes the cover', async () => {
    const friend = await phone()
    await friend.take({ zip: await share(home) })
    const [plate] = await friend.pick(recipe, null, cameraFile('plate'))
    await friend.photos.move(recipe.id, plate, -1)
    await home.take({ zip: await share(friend) }, MERGE)
    expect(home.ui.message.text).toBe('Merged: 1 photo, another cover.')
  })

  test('brings no file that is under another’s name, or that has a location', async () => {
    const located = jpeg('garden', { width: 800, height: 600, before: [cameraFile('').subarray(2, 34)] })
    const photo = { ...card, id: crumb.id, hash: await plainCodec.hash(located) }
    const document = [card, photo].reduce((held, one) => addPhoto(held, one, home.stamp()), recipe)
    const friend = await phone()
    const entries = { [`photos/${card.hash}.jpg`]: jpeg('other', card), [`photos/${photo.hash}.jpg`]: located }
    await friend.take({ zip: zipSync({ 'a.json': Buffer.from(writeDocument(document)), ...entries }) })
    expect([friend.ui.message.text, friend.device.photos.size]).toEqual(['Imported “Bread”, without 2 photos.', 0])
  })

  test('isn’t saved if its photos find no room', async () => {
    const friend = await phone()
    failOnce(friend.services.photoFiles.folder, 'write')
    await friend.take({ zip: await share(home) })
    expect([friend.ui.message.text, await friend.load(recipe)]).toEqual([expect.stringMatching(/disk is full/), null])
  })
})

describe('a backup', () => {
  test('holds every photo, mends a damaged one, and removes none', async () => {
    const [whole, wiped] = [await home.backUp(), await phone()]
    expect(home.ui.message.text).toMatch(/^Backed up 1 recipe and 3 photos\./)
    expect(await wiped.take({ whole }, RESTORE)).toMatchObject({ added: 1, photos: 3 })
    wiped.device.photos.set(`${crumb.hash}.jpg`, new Uint8Array(9))
    expect(await wiped.take({ whole }, RESTORE)).toMatchObject({ alreadyHere: 1, photos: 1 })
    await home.documents.update(recipe.id, stored => deleteCook(stored, cook.id, home.stamp()))
    await wiped.take({ later: await home.backUp() }, RESTORE)
    expect(await seenOn(wiped)).toEqual(['card', 'crumb', 'crust'])
    expect((await wiped.load(recipe)).sessions).toMatchObject([{ notes: 'Dense.' }])
  })

  test('doesn’t count a photo that stays deleted, and says where it was', async () => {
    const backup = await home.backUp()
    await home.photos.remove(recipe.id, crumb)
    await relaunch(home)
    expect(await home.take({ backup }, RESTORE)).toMatchObject({ alreadyHere: 1, photos: 0, leftDeleted: ['Bread'] })
  })

  test('goes on without a missing photo, and says so', async () => {
    home.device.photos.delete(`${crumb.hash}.jpg`)
    const [backingUp, wiped] = [home.backUp(), await phone()]
    await when(() => Boolean(home.ui.question))
    expect(home.ui.question.message).toMatch(/Left out:\n1 photo that this device doesn’t have.$/)
    const backup = await answering(home, 'OK', backingUp)
    await wiped.take({ backup }, RESTORE)
    expect(await seenOn(wiped)).toEqual(['card', null, 'crust'])
  })

  test('past the limit of a file is made in parts, which restore together or in any order', async () => {
    const large = Array.from({ length: 7 }, (_, at) => String(at).repeat(30000))
    await home.pick(recipe, cook, ...large.map(cameraFile))
    const limit = jest.replaceProperty(COLLECTION_LIMITS, 'bytes', 20 * 2 ** 20 + 110000)
    await home.backUp()
    limit.restore()
    expect(home.ui.message.text).toMatch(/^Backed up 1 recipe and 10 photos, in 3 files\./)
    expect(Math.max(...home.shared.map(part => Buffer.concat(part).length))).toBeLessThan(110000)

    const [atOnce, oneByOne] = [await phone(), await phone()]
    expect(await atOnce.take({ ...home.shared }, RESTORE)).toMatchObject({ added: 1, photos: 10, lacksAPart: false })
    for (const part of home.shared.reverse())
      expect(await oneByOne.take({ part }, RESTORE)).toMatchObject({ lacksAPart: true })
    for (const root of [atOnce, oneByOne]) expect(await seenOn(root)).toEqual(['card', 'crumb', 'crust', ...large])
  })
})

describe('another app’s pictures', () => {
  const base64 = shows => Buffer.from(cameraFile(shows)).toString('base64')
  const seenIn = async root => (await Promise.all(root.library.summaries.map(one => seenOn(root, one)))).sort()

  test('join recipes that came without them, once, and a deleted one stays deleted', async () => {
    const photos = ['side', 'main'].map(shows => ({ filename: `${shows}.jpg`, data: base64(shows) }))
    const [a, b] = [paprikaRecipe({ uid: 'a' }), paprikaRecipe({ uid: 'b' })]
    const file = paprikaFile([
      { ...a, photo_data: base64('only') },
      { ...b, photo_data: base64('thumbnail'), photo_large: 'main.jpg', photos },
    ])
    const root = await phone()
    await root.take({ bare: paprikaFile([a, b]) })
    expect(await root.take({ file }, MERGE)).toMatchObject({ merged: 2, photos: 3 })
    expect(await seenIn(root)).toEqual([['main', 'side'], ['only']])
    for (const summary of root.library.summaries)
      await root.photos.remove(summary.id, coverOf(await root.load(summary)))
    expect(await root.take({ file })).toMatchObject({ alreadyHere: 2, photos: 0 })
    expect(await seenIn(root)).toEqual([[], ['side']])
  })

  test('come after those added here, which keep the cover, and count only if they are let in', async () => {
    const [a, b] = [paprikaRecipe({ uid: 'a', name: 'a' }), paprikaRecipe({ uid: 'b' })]
    const file = paprikaFile([{ ...a, photo_data: base64('theirs') }, b])
    const root = await phone()
    await root.take({ bare: paprikaFile([a, b]) })
    const summary = root.library.summaries.find(({ title }) => title === 'a')
    await root.pick(summary, null, cameraFile('mine'), cameraFile('card'))
    expect(await root.take({ file }, 'Leave mine as they are')).toMatchObject({ photos: 0 })
    expect(await root.take({ file }, MERGE)).toMatchObject({ photos: 1 })
    expect(await seenOn(root, summary)).toEqual(['mine', 'card', 'theirs'])
  })

  describe('in a large collection', () => {
    const names = [...'abcdefghijkl']
    const fileOf = fields =>
      paprikaFile(names.map(name => paprikaRecipe({ uid: name, name, photo_data: base64(name), ...fields })))
    const file = fileOf()

    test('follow the recipes, which can be changed and deleted meanwhile', async () => {
      const root = await phone()
      const taking = root.take({ file })
      await when(() => root.importing.pictureJob)
      expect([root.library.count, root.importing.job, root.device.photos.size]).toEqual([12, null, 0])
      const [kept, gone] = ['k', 'l'].map(name => root.library.summaries.find(({ title }) => title === name))
      await Promise.all([root.documents.update(kept.id, stored => cooked(stored)), root.documents.remove(gone.id)])
      await taking
      expect(await seenIn(root)).toEqual(names.slice(0, -1).map(name => [name]))
      const open = root.documents.get(kept.id)
      expect([open.sessions.length, listPhotos(open).length, await seenOn(root, kept)]).toEqual([1, 1, ['k']])
      expect(root.ui.message.text).toBe('Added 11 photos.')
    })

    test('are finished by a second run, which brings back none that was deleted', async () => {
      const root = await phone()
      const { recipes } = root.services
      const update = recipes.update.bind(recipes)
      jest
        .spyOn(recipes, 'update')
        .mockImplementationOnce((...given) => (root.importing.pictureJob.cancel(), update(...given)))
      await root.take({ file })
      expect((await seenIn(root)).flat()).toEqual(['a'])
      const first = root.library.summaries.find(({ title }) => title === 'a')
      await root.photos.remove(first.id, coverOf(await root.load(first)))
      await root.take({ file })
      expect((await seenIn(root)).flat()).toEqual(names.slice(1))
    })

    test.each([
      ['Import as copies', 12, 12],
      ['Leave mine as they are', 12, 0],
      [MERGE, 0, 12],
    ])('go where “%s” puts the recipes', async (answer, bare, pictured) => {
      const root = await phone()
      await root.take({ earlier: fileOf({ photo_data: null, directions: 'Boil.' }) })
      await root.take({ file }, answer)
      const seen = await seenIn(root)
      expect([seen.filter(photos => !photos.length).length, seen.flat().length]).toEqual([bare, pictured])
    })
  })

  test('come from Mela, less any that can’t be read', async () => {
    const root = await phone()
    await root.take({ mela: JSON.stringify({ title: 'Soup', ingredients: '1 egg', images: ['?!', base64('bowl')] }) })
    expect([root.ui.message.text, await seenIn(root)]).toEqual(['Imported “Soup”, without 1 photo.', [['bowl']]])
  })
})
