export const contentOf = ({ title, tags, servings, ingredients, steps }) => ({
  title,
  tags,
  servings,
  ingredients,
  steps,
})
