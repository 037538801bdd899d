/** Each route's screen and options. A screen's code loads when it is first shown. */
export const screens = {
  Library: { load: () => require('../screens/LibraryScreen') },
  Recipe: { load: () => require('../screens/RecipeScreen') },
}
