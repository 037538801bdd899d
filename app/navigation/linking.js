import { addressing } from './addressing'

export const linking = {
  ...addressing,
  config: {
    initialRouteName: 'Library',
    screens: {
      Library: '',
      Recipe: 'recipe/:recipeId',
      Compare: 'recipe/:recipeId/compare',
      Timeline: 'recipe/:recipeId/timeline',
      Story: 'recipe/:recipeId/story/:revisionId/:rowId',
      Combine: 'recipe/:recipeId/combine/:leftId/:rightId',
      Print: 'recipe/:recipeId/print/:revisionId?',
      Presets: 'presets',
      Cook: 'recipe/:recipeId/cook',
      Notes: 'recipe/:recipeId/notes/:sessionId?',
      Settings: 'settings',
      About: 'about',
      Editor: 'edit/:recipeId?',
    },
  },
}
