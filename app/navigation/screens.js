export { default as SheetCard } from '../components/core/SheetCard'
export { default as TimersSheet } from '../components/timers/TimersSheet'

/** The screen and options of each route but the Library. A screen's code loads when it is first shown. */
export const screens = {
  Recipe: { load: () => require('../screens/RecipeScreen') },
  Compare: { load: () => require('../screens/CompareScreen') },
  Editor: {
    load: () => require('../screens/EditorScreen'),
    options: { animation: 'slide_from_bottom' },
  },
  Timeline: { load: () => require('../screens/TimelineScreen') },
  Tries: { load: () => require('../screens/TriesScreen') },
  Story: { load: () => require('../screens/StoryScreen') },
  Combine: { load: () => require('../screens/CombineScreen') },
  Print: { load: () => require('../screens/PrintScreen') },
  LogPrint: { load: () => require('../screens/LogPrintScreen') },
  ComparePrint: { load: () => require('../screens/ComparePrintScreen') },
  Presets: { load: () => require('../screens/PresetsScreen') },
  Books: { load: () => require('../screens/BooksScreen') },
  Book: { load: () => require('../screens/BookScreen') },
  BookRecipes: { load: () => require('../screens/BookRecipesScreen') },
  BookOpening: { load: () => require('../screens/BookOpeningScreen') },
  BookPrint: { load: () => require('../screens/BookPrintScreen') },
  Cook: { load: () => require('../screens/CookScreen') },
  Versions: { load: () => require('../screens/VersionsScreen') },
  Version: { load: () => require('../screens/VersionScreen') },
  Taste: { load: () => require('../screens/TasteScreen') },
  Changes: { load: () => require('../screens/ChangesScreen') },
  Notes: { load: () => require('../screens/NotesScreen') },
  Reply: { load: () => require('../screens/ReplyScreen') },
  Photos: { load: () => require('../screens/PhotosScreen') },
  PhotoPair: { load: () => require('../screens/PhotoPairScreen') },
  Settings: { load: () => require('../screens/SettingsScreen') },
  About: { load: () => require('../screens/AboutScreen') },
}
