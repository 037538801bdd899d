export default {
  nextTime: 'da próxima vez, na próxima vez',
  units: {
    g: 'grama(s)',
    tsp: 'colher de chá, colheres de chá, colher (chá), colheres (chá), c. de chá',
    tbsp: 'colher de sopa, colheres de sopa, colher (sopa), colheres (sopa), c. de sopa',
  },
  packs: 'lata(s), pacote(s), caixa(s)',
  pinches: 'pitada(s), ramo(s), maço(s)',
  spoonfuls: 'colher(es), colher de café|colheres de café, colher de sobremesa|colheres de sobremesa',
  cupfuls: 'xícara(s), xícara de chá|xícaras de chá|xícara (chá)|xícaras (chá), chávena(s), copo(s)',
  pieces: 'unidade(s)',
  counts: 'dente(s), fatia(s), folha(s)',
  flours: 'farinha(s)',

  ingredientCaptions: 'ingredientes',
  stepCaptions: 'modo de preparo, preparação, preparo',
  noteCaptions: 'dicas, comentários',
  step: 'passo',
  groupOpeners: 'para o, para a',
  servings: 'porções, pessoas',
}
