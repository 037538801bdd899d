import { openFolder } from './folder'
import { RecipeStore } from './RecipeStore'

export const createRecipeStore = () => new RecipeStore(openFolder())
