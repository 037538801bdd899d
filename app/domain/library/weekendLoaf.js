// Rows are keyed by name, so that a later try can change one and keep its id. Null removes a row.
export const WEEKEND_LOAF = { title: 'Weekend loaf', tags: ['bread', 'sample'], servings: 10 }

export const NEXT_IDEA = 'A tighter shape, with two more folds'

export const ROW_ORDER = {
  ingredients: [
    'spongeFlour',
    'spongeWater',
    'yeast',
    'flour',
    'rye',
    'spelt',
    'water',
    'salt',
    'sugar',
    'honey',
    'seeds',
  ],
  steps: ['sponge', 'toast', 'mix', 'knead', 'shape', 'bake', 'cool'],
}

export const TRIES = [
  {
    daysAgo: 56,
    changeSummary: 'First try, from memory',
    rows: {
      spongeFlour: { group: 'Sponge', quantity: 100, unit: 'g', name: 'bread flour' },
      spongeWater: { group: 'Sponge', quantity: 100, unit: 'g', name: 'water', note: 'cool' },
      yeast: { group: 'Sponge', quantity: 0.25, unit: 'tsp', name: 'dried yeast' },
      flour: { group: 'Dough', quantity: 400, unit: 'g', name: 'bread flour' },
      water: { group: 'Dough', quantity: 220, unit: 'g', name: 'water', note: 'lukewarm' },
      salt: { group: 'Dough', quantity: 12, unit: 'g', name: 'fine salt' },
      sugar: { group: 'Dough', quantity: 1, unit: 'tbsp', name: 'sugar' },
      sponge: { text: 'The night before, stir the sponge together, cover it and leave it on the counter.' },
      mix: { text: 'In the morning, add everything for the dough and mix until no dry flour is left.' },
      knead: { text: 'Knead for 10 minutes, then cover and leave to rise for 2 hours.' },
      shape: { text: 'Shape into a tight round and prove in a floured basket for 45 minutes.' },
      bake: { text: 'Score the top and bake on a tray at 220 °C for 35 minutes.' },
    },
    cooks: [{ rating: 2, notes: 'Tight crumb, pale crust and too salty. Made good toast.' }],
  },
  {
    daysAgo: 49,
    changeSummary: 'Wetter dough, much less salt',
    rows: {
      water: { quantity: 250 },
      salt: { quantity: 7 },
      knead: { text: 'Fold the dough every half hour, four times, then cover and leave to rise for 1 hour.' },
    },
    cooks: [{ rating: 3, notes: 'Much more open inside, but now it tastes flat.' }],
  },
  {
    daysAgo: 38,
    changeSummary: 'Bake it in a pot',
    rows: {
      salt: { quantity: 9 },
      sugar: null,
      bake: {
        text: 'Score the top and bake in a hot covered pot at 240 °C for 20 minutes, then 20 more without the lid.',
      },
      cool: { text: 'Cool on a rack for an hour before slicing.' },
    },
    cooks: [{ rating: 4, notes: 'The crust crackled as it cooled. It doesn’t miss the sugar.' }],
  },
  {
    daysAgo: 27,
    changeSummary: 'A little rye for flavour',
    idea: 'Swap some of the flour for rye',
    isKeeper: true,
    rows: {
      flour: { quantity: 350 },
      rye: { group: 'Dough', quantity: 50, unit: 'g', name: 'wholemeal rye flour' },
      water: { quantity: 265 },
      salt: { quantity: 10 },
    },
    cooks: [
      { rating: 5, notes: 'This is the one.', twoDaysOn: { rating: 5, notes: 'Still good on the third day.' } },
      { rating: 5, notes: 'Just as good the second time.' },
    ],
  },
  {
    daysAgo: 16,
    variantName: 'Seeded',
    changeSummary: 'Sunflower seeds and honey',
    rows: {
      honey: { group: 'Dough', quantity: 2, unit: 'tsp', name: 'honey' },
      seeds: { group: 'Dough', quantity: 60, unit: 'g', name: 'sunflower seeds' },
      water: { quantity: 275 },
      toast: { text: 'Toast the seeds in a dry pan until they smell nutty, and let them cool.' },
    },
    cooks: [{ rating: 4, notes: 'Lovely with cheese. The honey browns the crust fast.' }],
  },
  {
    daysAgo: 9,
    fromNumber: 4,
    changeSummary: 'Wetter still, proved in the fridge',
    rows: {
      water: { quantity: 290 },
      shape: { text: 'Shape into a tight round and prove in a floured basket in the fridge overnight.' },
    },
    cooks: [{ rating: 4, notes: 'Deeper flavour, but hard to shape and it spread a little.' }],
  },
  {
    daysAgo: 2,
    isImprovised: true,
    changeSummary: 'Out of rye, so spelt',
    rows: { rye: null, spelt: { group: 'Dough', quantity: 50, unit: 'g', name: 'spelt flour' } },
    cooks: [{ rating: 3, notes: 'Softer and sweeter. Fine in a pinch, but buy rye.' }],
  },
]
