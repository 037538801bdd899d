/** Runs of ingredients that share a heading, in order. Those under none have the group ''. */
export function groupIngredients(ingredients) {
  const runs = []
  for (const ingredient of ingredients) {
    const group = ingredient.group ?? ''
    if (runs.at(-1)?.group !== group) runs.push({ group, ingredients: [] })
    runs.at(-1).ingredients.push(ingredient)
  }
  return runs
}
