export default {
  nextTime: 'volgende keer, de volgende keer',
  units: {
    tsp: 'tl, theelepel(s)',
    tbsp: 'el, eetlepel(s)',
    minutes: 'minuut',
    hours: 'uur',
  },
  packs: 'blik(ken), blikje(s), pak(ken), pakje(s), zakje(s)',
  pinches: 'snuf, snufje(s), mespunt(je), scheut(je), bos, bosje(s), takje(s)',
  cupfuls: 'kopje(s)',
  pieces: 'stuk(s)',
  counts: 'teen|tenen, teentje(s), plakje(s), stengel(s)',
  flours: 'bloem, *meel',
  notFlours: 'paneermeel',

  ingredientCaptions: 'ingrediënten',
  stepCaptions: 'bereiding, bereidingswijze, instructies',
  noteCaptions: 'voedingswaarden, benodigdheden, reacties',
  step: 'stap',
  groupOpeners: 'voor de, voor het',
  servings: 'personen, porties',
}
