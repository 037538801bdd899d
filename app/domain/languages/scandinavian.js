// Danish, Norwegian and Swedish.
export default {
  nextTime: 'nästa gång, næste gang, neste gang',
  units: {
    tsp: 'tsk, tesked(ar), teskje(er), teske, teskefuld(e)',
    tbsp: 'msk, matsked(ar), spsk, spiseske, spiseskefuld(e), ss, spiseskje(er)',
    minutes: 'minuter, minutter',
    hours: 'timme, timmar',
  },
  packs: 'burk(ar), dåse(r), boks(er), pakke(r), paket, förp',
  pinches: 'krm|kryddmått, nypa|nypor, klype(r), knivspids|knsp, knippe(n), bundt(er)',
  // A teaspoon here, but some write it for a tablespoon.
  spoonfuls: 'ts',
  pieces: 'st',
  counts: 'klyfta|klyftor, fed(d), skiva|skivor, skive(r)',
  flours: '*mjöl, *hvedemel, *hvetemel, *rugmel, *speltmel',
  notFlours: 'ströbröd*',
  water: 'vatten, vand, vann',

  ingredientCaptions: 'ingredienser',
  stepCaptions: `gör så här, så gör du, instruktioner, tillagning, fremgangsmåde, sådan gør du, fremgangsmåte,
    slik gjør du`,
  noteCaptions: 'näringsvärden, kommentarer',
  step: 'steg',
  notFood: 'tim, timmar, minuter',
  servings: 'portioner, personer',
}
