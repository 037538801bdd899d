import { ComparePreferencesStore } from './ComparePreferencesStore'
import { CookStore } from './CookStore'
import { DocumentStore } from './DocumentStore'
import { DraftStore } from './DraftStore'
import { ExchangeStore } from './ExchangeStore'
import { HistoryStore } from './HistoryStore'
import { LibraryStore } from './LibraryStore'
import { NotesStore } from './NotesStore'
import { PresetStore } from './PresetStore'
import { PrintStore } from './PrintStore'
import { ReminderStore } from './ReminderStore'
import { SettingsStore } from './SettingsStore'
import { UiStore } from './UiStore'

export class RootStore {
  constructor(services) {
    this.services = services
    this.navigator = services.navigator
    this.ui = new UiStore()
    this.documents = new DocumentStore(this)
    this.library = new LibraryStore(this)
    this.compare = new ComparePreferencesStore()
    this.drafts = new DraftStore(this)
    this.exchange = new ExchangeStore(this)
    this.history = new HistoryStore(this)
    this.settings = new SettingsStore(this)
    this.cooking = new CookStore(this)
    this.notes = new NotesStore(this)
    this.reminders = new ReminderStore(this)
    this.presets = new PresetStore(this)
    this.printing = new PrintStore(this)
  }

  /** Runs before the first screen. The Library loads first, since other stores start from its summaries. */
  async start() {
    this.services.sharing.clearTemporaryFiles()
    await this.library.load()
    for (const outcome of await Promise.allSettled(this.tellStores('start'))) {
      if (outcome.reason) this.ui.fail('Some saved data couldn’t be read.', outcome.reason)
    }
  }

  async forgetRecipe(document) {
    await Promise.allSettled(this.tellStores('forgetRecipe', document))
  }

  /** The time, id maker and author for something new. */
  stamp() {
    return { now: this.services.now(), newId: this.services.newId, authorLabel: this.settings.authorLabel }
  }

  tellStores(method, ...details) {
    return Object.values(this).map(async store => store[method]?.(...details))
  }
}
