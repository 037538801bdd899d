/** Each route's screen and options. A screen's code loads when it is first shown. */
export const screens = {
  Library: { load: () => require('../screens/LibraryScreen') },
  Recipe: { load: () => require('../screens/RecipeScreen') },
  Cook: { load: () => require('../screens/CookScreen') },
  Notes: { load: () => require('../screens/NotesScreen') },
  Settings: { load: () => require('../screens/SettingsScreen') },
  About: { load: () => require('../screens/AboutScreen') },
}
