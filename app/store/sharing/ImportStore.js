import { Mutex } from 'async-mutex'
import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { describeMerge, listArrivals, prepareMerge, Refusal } from '../../domain/files'
import { sayCount } from '../../domain/words'
import { BulkImport } from './BulkImport'
import { Job } from '../core/Job'
import { PhotoArrivals } from '../photos/PhotoArrivals'

const MERGE = { value: 'merge', label: 'Merge revisions', variant: 'primary' }
const COPY = { value: 'copy', label: 'Import as copy' }
const FOR_THE_REST = 'Import the same file again for the rest.'
// The Library is listed again after so many.
const COVERS_AT_ONCE = 50

async function firstTwo(results) {
  const { value } = await results.next()
  // Asking for more would close the file, which still has this recipe's photos to give.
  if (value?.photoEntries && value.progress === 1) return [value]
  return [value, (await results.next()).value]
}

async function* chain(first, rest) {
  try {
    yield* first
    yield* rest
  } finally {
    // Closes the file, if the import stops early.
    await rest.return()
  }
}

/** Recipe files coming in. */
export class ImportStore {
  isWorking = false
  /** While many recipes come in. */
  job = null
  /** While their pictures follow, with the app in use. */
  pictureJob = null
  /** What became of them, until it is closed. */
  report = null
  // Two files for one recipe must not both find it missing.
  imports = new Mutex()
  pictureImports = new Mutex()

  constructor({
    backup,
    device,
    documents,
    keepAwake,
    library,
    navigator,
    ownership,
    photoFiles,
    picker,
    recipes,
    stamp,
    ui,
  }) {
    makeAutoObservable(
      this,
      {
        imports: false,
        pictureImports: false,
        job: observableRef,
        pictureJob: observableRef,
        report: observableRef,
        readAll: false,
      },
      { autoBind: true },
    )
    Object.assign(this, {
      backup,
      device,
      documents,
      keepAwake,
      library,
      navigator,
      ownership,
      photoFiles,
      picker,
      recipes,
      stamp,
      ui,
    })
  }

  pickAndImport() {
    return this.ui.attempt('A file couldn’t be picked.', async () => {
      const files = await this.picker.pick()
      if (files.length) await this.importFiles(files)
    })
  }

  importUri(uri) {
    return this.importFiles([{ uri }])
  }

  /** One recipe opens, after any question about it. More than one come in with progress and a summary. */
  importFiles(files) {
    const leftOpen = []
    const results = this.readAll(files, file => leftOpen.push(file))
    const take = async () => {
      const [first, second] = await this.showWork(firstTwo(results))
      if (second || first.device || first.readPictures)
        return this.takeMany(chain([first, second].filter(Boolean), results))
      if (!first.refusal) await this.takeIn(first)
      else if (!(first.refusal instanceof Refusal)) throw first.refusal
      else await this.ui.ask({ title: 'Nothing was imported', message: first.refusal.message })
    }
    return this.ui.attempt('The file couldn’t be imported.', async () => {
      try {
        const toCome = await this.imports.runExclusive(take).finally(() => results.return())
        if (toCome?.length) await this.pictureImports.runExclusive(() => this.takePictures(toCome))
      } finally {
        for (const file of leftOpen) file.close()
      }
    })
  }

  /** What `readRecipes` gives for each file in turn, after a `{ device }` for a backup. A failing file costs only itself. */
  async *readAll(files, keepOpen) {
    for (const [at, { uri, name }] of files.entries()) {
      const overall = progress => (at + progress) / files.length
      const devices = []
      const onDevice = device => devices.push({ name, device: Object(device), progress: overall(0) })
      try {
        for await (const result of this.recipes.importFile(uri, { name, now: this.stamp().now, onDevice, keepOpen })) {
          yield* devices.splice(0)
          yield { ...result, progress: overall(result.progress) }
        }
        yield* devices
      } catch (refusal) {
        yield { name, refusal, progress: overall(1) }
      }
    }
  }

  /** Resolves to the pictures that are still to come. */
  async takeMany(results) {
    this.job = new Job('Importing')
    const letSleep = this.keepAwake()
    let report = null
    try {
      const bulk = new BulkImport(this, this.job)
      report = await bulk.run(results)
      // Once for all, since showing each recipe as it came would cost the whole list each time.
      await this.library.load()
      if (report?.added && this.library.query) this.library.endSearch()
      return report?.isStopped === false ? bulk.picturesToCome : []
    } finally {
      letSleep()
      runInAction(() => Object.assign(this, { job: null, report }))
    }
  }

  async takePictures(toCome) {
    const job = (this.pictureJob = new Job('Bringing in pictures'))
    const photos = new PhotoArrivals(this)
    const letSleep = this.keepAwake()
    const failures = []
    try {
      for (const [done, { recipeId, readPictures }] of toCome.entries()) {
        await job.advance(done, done / toCome.length)
        if (job.isCancelled) break
        try {
          await photos.addTo(recipeId, await readPictures())
          if (this.documents.get(recipeId)) await this.documents.reread(recipeId)
        } catch (error) {
          failures.push(error.reason ?? error.message)
        }
        if ((done + 1) % COVERS_AT_ONCE === 0) await this.library.load()
      }
      await this.library.load()
    } finally {
      letSleep()
      runInAction(() => (this.pictureJob = null))
    }
    const lacking = sayCount(failures.length, 'recipe')
    const leftOut = photos.leftOut ? `, without ${photos.leftOut} that couldn’t be read or had no room` : ''
    if (failures.length) this.ui.fail(`The pictures of ${lacking} couldn’t be added. ${failures[0]} ${FOR_THE_REST}`)
    else
      this.ui.toast(`Added ${sayCount(photos.count, 'photo')}${leftOut}.${job.isCancelled ? ` ${FOR_THE_REST}` : ''}`)
  }

  closeReport() {
    this.report = null
  }

  /** The Library shows a spinner until `work` settles. */
  async showWork(work) {
    this.isWorking = true
    const letSleep = this.keepAwake()
    try {
      return await work
    } finally {
      letSleep()
      runInAction(() => (this.isWorking = false))
    }
  }

  async takeIn({ isForeign, isGuessed, hadPictures, ...result }) {
    // Photos that then go unused are cleared up at the next launch.
    const photos = new PhotoArrivals(this)
    const incoming = await this.showWork(photos.take(result))
    const lacks = photos.leftOut ? sayCount(photos.leftOut, 'photo') : hadPictures && !result.pictures && 'its pictures'
    const reading = { isGuessed, lacks }
    // The very object that the save will be handed, so that the merge is worked out once.
    const local = await this.recipes.load(incoming.id)
    const accepted = isForeign ? incoming : this.ownership.acceptImport(incoming, local)
    const mergeInto = prepareMerge(incoming)
    const question = local ? questionAbout(local, mergeInto) : await this.addOrExplain(accepted, reading)
    const choice = question && (await this.ui.ask(question))
    if (choice === MERGE.value) await this.askAndMerge(incoming.id, mergeInto)
    if (choice === COPY.value) await this.add(this.documents.copyOf(accepted, this.stamp(), { withSessions: true }))
  }

  // The store refuses to replace a file that it can't read, which a copy doesn't need to.
  addOrExplain(incoming, reading) {
    return this.add(incoming, reading).catch(error => ({
      title: 'This recipe couldn’t be added',
      message: error.message,
      choices: [COPY],
    }))
  }

  async add(document, { lacks, isGuessed } = {}) {
    await this.showWork(this.documents.add(document))
    const advice = isGuessed ? ' Some lines had to be guessed at, so look it over.' : ''
    this.show(document.id, `Imported “${document.title}”${lacks ? `, without ${lacks}` : ''}.${advice}`)
  }

  async askAndMerge(id, mergeInto) {
    const local = await this.recipes.load(id)
    const answers = await this.ownership.askAboutLosses(local, local ? mergeInto(local).losses : [])
    if (answers) await this.showWork(this.merge(id, mergeInto, answers))
  }

  async merge(id, mergeInto, answers) {
    let brought
    // The recipe may have changed while the question was open, so the merge is into what is stored now.
    await this.documents.update(id, stored => {
      const result = mergeInto(stored)
      const merged = this.ownership.acceptMerge(result, answers)
      // What the cook turned down wasn't brought.
      brought = describeMerge(stored, result.losses.length ? listArrivals(stored, merged) : result)
      return merged
    })
    this.show(id, brought ? `Merged: ${brought}.` : 'There was nothing new to merge.')
  }

  show(recipeId, message) {
    this.navigator.navigate('Recipe', { recipeId })
    this.ui.toast(message)
  }
}

function questionAbout(local, mergeInto) {
  const title = 'You already have this recipe'
  try {
    const result = mergeInto(local)
    const brings = describeMerge(local, result)
    const message = brings
      ? `The file brings ${brings} to “${local.title}”.`
      : `The file has nothing new for “${local.title}”.`
    return { title, message, merge: brings ? { local, result } : undefined, choices: [MERGE, COPY] }
  } catch (refusal) {
    return { title, message: refusal.message, choices: [COPY] }
  }
}
