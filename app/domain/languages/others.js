// Languages of which only a few words are known.
export default {
  units: { mg: 'мг', g: 'г, гр', kg: 'кг', ml: 'мл', l: 'л' },
  pieces: 'шт',
  flours: 'мука, муки, mąka, mouka, liszt, făină, *jauho, 밀가루, 강력분, 중력분, 박력분, دقيق, طحين, קמח',
  notFlours: 'korppujauho',
  dusting: 'подпыл*',
  water: 'вода, woda, voda, vesi, 물, ماء, מים',

  ingredientCaptions: 'składniki, suroviny, ingredience, υλικά, υλικα, συστατικά, ингредиенты',
  stepCaptions: `przygotowanie, sposób przygotowania, postup, postup přípravy, εκτέλεση, εκτελεση, приготовление,
    способ приготовления`,
  step: 'шаг',
}
