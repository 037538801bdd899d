import { untracked } from 'mobx'

import { BackupStore } from './sharing/BackupStore'
import { BatchStore } from './cooking/BatchStore'
import { BookStore } from './print/BookStore'
import { ChangeStore } from './cooking/ChangeStore'
import { ComparePreferencesStore } from './history/ComparePreferencesStore'
import { CookStore } from './cooking/CookStore'
import { DecisionStore } from './cooking/DecisionStore'
import { DeviceStorage } from './core/DeviceStorage'
import { DocumentStore } from './core/DocumentStore'
import { DraftStore } from './editing/DraftStore'
import { HistoryStore } from './history/HistoryStore'
import { IdeaStore } from './cooking/IdeaStore'
import { ImportStore } from './sharing/ImportStore'
import { JottingStore } from './cooking/JottingStore'
import { LibraryStore } from './library/LibraryStore'
import { NotesStore } from './cooking/NotesStore'
import { OpenComparison } from './history/OpenComparison'
import { OwnershipStore } from './sharing/OwnershipStore'
import { PanelStore } from './cooking/PanelStore'
import { PasteStore } from './editing/PasteStore'
import { PhotoStore } from './photos/PhotoStore'
import { PresetStore } from './print/PresetStore'
import { PrintStore } from './print/PrintStore'
import { ReminderStore } from './cooking/ReminderStore'
import { ReplyStore } from './cooking/ReplyStore'
import { SettingsStore } from './core/SettingsStore'
import { ShareStore } from './sharing/ShareStore'
import { ShelfStore } from './library/ShelfStore'
import { StepStore } from './cooking/StepStore'
import { TastingStore } from './cooking/TastingStore'
import { TimerStore } from './cooking/TimerStore'
import { TriesStore } from './history/TriesStore'
import { UiStore } from './core/UiStore'
import { VersionStore } from './cooking/VersionStore'

/** A store's module then runs at its first use, and not at start-up. */
function makeWhenUsed(root, makers) {
  for (const [name, make] of Object.entries(makers)) {
    let store
    Object.defineProperty(root, name, { enumerable: true, get: () => (store ??= untracked(make)) })
  }
}

/** Wires the stores. Each is handed only stores made before it, so no two can call each other. */
export class RootStore {
  constructor(services) {
    const { device, haptics, keepAwake, keyValue, navigator, newId, now, picker, recipes, shareSheet } = services
    const { photoFiles } = services
    const stored = new DeviceStorage(keyValue)
    const ui = new UiStore()
    const settings = new SettingsStore({ stored, ui })
    /** The time, id maker and author for something new. */
    const stamp = () => ({ now: now(), newId, authorLabel: settings.authorLabel })

    const library = new LibraryStore({ recipes, stored, ui })
    const documents = new DocumentStore({ library, navigator, recipes, stored, ui })
    const drafts = new DraftStore({ device, documents, navigator, newId, now, stamp, stored, ui })
    const { bell, notifications } = services
    const steps = new StepStore({ now, stored })
    const timers = new TimerStore({ bell, documents, navigator, newId, notifications, now, steps, stored, ui })
    const reminders = new ReminderStore({ bell, library, notifications, now, timers, ui })
    const batches = new BatchStore({ documents, stamp, stored, ui })
    const changes = new ChangeStore({ device, documents, navigator, settings, stamp, stored, ui })
    const versions = new VersionStore({ changes, documents, navigator, stamp, stored, timers, ui })
    const cooking = new CookStore({
      batches,
      changes,
      device,
      documents,
      haptics,
      navigator,
      reminders,
      stamp,
      steps,
      stored,
      timers,
      ui,
      versions,
    })
    const presets = new PresetStore({ device, newId, stored, ui })
    const ownership = new OwnershipStore({ device, documents, library, recipes, stamp, stored, ui })
    Object.assign(this, { services, navigator, stamp, stored, ui, settings, steps, timers, versions })
    Object.assign(this, { library, documents, drafts, reminders, batches, changes, cooking, presets, ownership })

    this.shelf = new ShelfStore({ documents, drafts, library, navigator, stamp, timers, ui })
    this.backup = new BackupStore({ cooking, keepAwake, now, photoFiles, presets, recipes, shareSheet, stored, ui })
    this.importing = new ImportStore({
      backup: this.backup,
      device,
      keepAwake,
      library,
      documents,
      navigator,
      ownership,
      photoFiles,
      picker,
      recipes,
      stamp,
      ui,
    })

    // The Library shows without these.
    const outgoing = { batches, cooking, device, documents, ownership, photoFiles, settings, shareSheet }
    makeWhenUsed(this, {
      compare: () => new ComparePreferencesStore(),
      history: () => new HistoryStore({ documents, drafts, navigator, stamp, stored, ui }),
      tries: () => new TriesStore({ device, navigator, shareSheet, ui }),
      tastings: () => new TastingStore({ documents, stamp, stored, ui }),
      decisions: () => new DecisionStore({ device, documents, navigator, stamp, ui }),
      panels: () => new PanelStore({ documents, stamp, stored, ui }),
      ideas: () => new IdeaStore({ documents, stamp, ui }),
      notes: () =>
        new NotesStore({
          changes,
          decisions: this.decisions,
          ideas: this.ideas,
          documents,
          drafts,
          navigator,
          stamp,
          stored,
          ui,
        }),
      jottings: () => new JottingStore({ documents, stamp, ui }),
      photos: () => new PhotoStore({ camera: services.camera, documents, photoFiles, stamp, stored, ui }),
      replies: () => new ReplyStore({ changes, decisions: this.decisions, device, documents, navigator, stamp, ui }),
      pasting: () =>
        new PasteStore({ clipboard: services.clipboard, drafts, library, newId, replies: this.replies, ui }),
      printing: () => new PrintStore({ device, photoFiles, presets, printer: services.printer, settings, ui }),
      sharing: () => new ShareStore({ ...outgoing, printing: this.printing, stamp, ui }),
      books: () => new BookStore({ library, navigator, newId, printing: this.printing, recipes, stored, ui }),
    })
  }

  /** The state of one pair of revisions, for as long as Compare shows it. */
  openComparison(document, pair) {
    const { compare, documents, drafts, stamp, ui } = this
    const { device, shareSheet } = this.services
    return new OpenComparison({ compare, device, documents, drafts, shareSheet, stamp, ui }, document, pair)
  }

  /** All that runs before the first screen. */
  async start() {
    this.services.shareSheet.clearTemporaryFiles()
    const loading = this.library.load()
    this.services.photoFiles.clearUp(loading.then(() => this.library.wantedPhotos))
    await Promise.all([loading, this.ui.attempt('Some saved data couldn’t be read.', () => this.stored.load())])
    this.documents.followStorage()
    this.timers.followClock()
    this.reminders.followLibrary()
    if (this.stored.awaitedPhoto.value.place) this.photos.recover()
    else this.services.camera.dropCopies()
  }
}
