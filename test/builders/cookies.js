import { ingredient, recipe, step } from './index.js'

export const cookies = () =>
  recipe({
    title: 'Brown sugar cookies',
    ingredients: [
      ingredient(300, 'g', 'flour'),
      ingredient(200, 'g', 'butter'),
      ingredient(150, 'g', 'brown sugar'),
      ingredient(2, '', 'eggs'),
    ],
    steps: [
      step('Cream the butter and sugar.'),
      step('Fold in the eggs and flour.'),
      step('Bake at 180 °C for 12 minutes.'),
    ],
  })
