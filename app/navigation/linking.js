import { addressing } from './addressing'

export const linking = {
  ...addressing,
  config: {
    initialRouteName: 'Library',
    screens: {
      Library: '',
      Recipe: 'recipe/:recipeId',
    },
  },
}
