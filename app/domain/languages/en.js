// Commas part the entries of a list. Capitals don't count, and another language may leave out any list.
//
//   box(es), groß(e/er)   with or without an ending
//   loaf|loaves           spellings of one thing
//   *mehl, dust*          the end or the start of a longer word
//
// The lists of all languages are used at once, so leave out a word that means something else in another.
export default {
  // By the ids in amounts/units.js. A scaled spoon steps to the first spelling of the other spoon.
  units: {
    mg: 'mg, milligram(s), milligramme(s)',
    g: 'g, gram(s), gramme(s), gr, grs, gm, gms',
    kg: 'kg, kgs, kilo(s), kilogram(s), kilogramme(s)',
    oz: 'oz, ozs, ounce(s)',
    lb: 'lb, lbs, pound(s)',
    ml: 'ml, mls, millilitre(s), milliliter(s)',
    cl: 'cl, centilitre(s), centiliter(s)',
    dl: 'dl, decilitre(s), deciliter(s)',
    l: 'l, ltr, ltrs, litre(s), liter(s)',
    'fl oz': 'fl oz, fl ounce(s), fluid oz, fluid ounce(s)',
    cup: 'cup(s), c',
    tsp: 'tsp, tsps, teaspoon(s), teaspoonful(s)',
    tbsp: 'tbsp, tbsps, tb, tbs, tbl, tbls, tblsp, tblsps, tablespoon(s), tablespoonful(s)',
    pint: 'pint(s), pt, pts',
    quart: 'quart(s), qt, qts',
    gallon: 'gallon(s), gal, gals',
    seconds: 'second(s), sec, secs, s',
    minutes: 'minute(s), min, mins',
    hours: 'hour(s), hr, hrs, h',
    days: 'day(s)',
    weeks: 'week(s)',
    mm: 'mm, millimetre(s), millimeter(s)',
    cm: 'cm, centimetre(s), centimeter(s)',
    inches: 'inch(es)',
    '%': '%, percent',
    W: 'w, watt(s)',
    times: 'times, set(s), rounds, folds',
  },

  // Units with no fixed size, which are never converted.
  packs: `bag(s), bar(s), block(s), bottle(s), box(es), can(s), carton(s), container(s), envelope(s), jar(s), pack(s),
    package(s), packet(s), pkg|pkgs, pkt|pkts, pouch(es), punnet(s), sachet(s), tin(s), tub(s), tube(s)`,
  pinches: 'bunch(es), dash(es), drizzle(s), drop(s), glug(s), handful(s), knob(s), pinch(es), splash(es), sprig(s)',
  spoonfuls: 'dessertspoon(s), spoon(s), spoonful(s)',
  cupfuls: 'glass(es), mug(s)',
  pounds: '',
  pieces: 'piece(s), pc|pcs, ball(s), portion(s)',
  counts: `bulb(s), clove(s), cube(s), ear(s), head(s), loaf|loaves, rasher(s), scoop(s), sheet(s), shot(s), slice(s),
    stalk(s), stick(s), strip(s)`,

  // Units that stand before their number, and words that only start like a unit.
  dials: 'speed, level, setting',
  gasMarks: 'gas mark, gas',
  leadingUnits: '',
  notUnits: 'can be, can also',

  degrees: 'degree(s), deg',
  celsius: 'celsius, centigrade, c, degc',
  fahrenheit: 'fahrenheit, f, degf',
  fan: 'fan, convection',
  // What else may stand among one oven's heats: "200 °C (180 °C for a fan-forced oven)".
  amongHeats: 'for, a, in, with, if, using, oven(s), forced, assisted, conventional, standard, static, regular',

  // A run of numbers counts on from its key.
  numbers: {
    1: 'one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen',
    0.25: 'quarter|a quarter|one quarter|one-quarter|quarter of an|a quarter of a|a quarter of an',
    0.5: 'half|a half|half a|half an|one half|one-half|half of a',
    0.75: 'three quarters|three-quarters|three quarters of an|three-quarters of an',
  },
  tens: 'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety',
  // Number words that aren't read, so that "one hundred twenty" isn't taken for 1 or 20.
  unreadNumbers: 'hundred, thousand, dozen, third(s), fourth(s)',
  articles: 'a, an',
  // This counts as one only before a time: "another minute".
  oneMore: 'another',
  andAHalf: 'and a half',
  minus: 'minus',

  // Small words round an amount.
  and: 'and',
  or: 'or',
  of: 'of',
  // A score: "4 out of 5".
  outOf: 'out of, of',
  to: 'to',
  from: 'from',
  between: 'between',
  by: 'by',
  plus: 'plus',
  about: 'about, approx., approx, approximately, around, roughly',
  further: 'more, further, extra, additional, equal',
  atMost: 'up to, within',
  every: 'every',
  perSide: 'per side, each side, a side',
  until: 'until',
  then: 'then',
  // These end what an amount is of: "10 g salt | to the bowl".
  prepositions: 'in, into, with, for, at, on, onto, over, per, each, if, as',
  fillers: 'the, it, its, is, be, them, your, you, let',
  // Enough to tell that a sentence is in this language.
  commonWords: 'the, and, add, with, until, then, into',
  // A full stop after one of these ends no sentence. After the second kind it does, before a capital.
  shortFormsLeadingOn: 'approx, lg, sm, med, e.g, i.e',
  shortForms: 'etc, min, mins, sec, hr, hrs, tsp, tbsp, pkg, oz, lb, lbs, fl, deg',

  // What is said of an ingredient. The first four leave it the same ingredient.
  size: 'large, lg, big, medium, med, md, small, sm, thin, thick',
  warmth: 'warm, lukewarm, cold, ice-cold, ice cold, iced, chilled, room temperature, soft, softened',
  cut: `sifted, chopped, diced, sliced, minced, grated, crushed, melted, beaten, halved, cubed, fine, coarse, finely, coarsely,
    roughly, thinly, freshly`,
  asides: 'optional, some, taste, peeled, rinsed, washed, drained',
  form: `instant, dried, dry, fresh, active, fast-action, fast action, sea, kosher, table, flaky, salted, unsalted, ground,
    caster, granulated`,
  quality: `ripe, firm, raw, hot, crisp, whole, lean, sweet, young, tender, red, green, yellow, white, dark,
    light, hard, strong, plain, organic, frozen, bone-in, skin-on, free-range, *less, *-size`,
  // How full a spoon is.
  level: 'level, full',
  heaped: 'heaped, heaping, rounded, scant, generous, good, packed',

  // An ingredient's line: "juice of 2 limes", "salt | to taste". The numbers of "5 spice" and "type 405" are no amounts.
  partsOfFruit: 'juice, zest, rind, peel, seeds, leaves',
  noteStarts: `to taste, to serve, to garnish, to finish, to decorate, as needed, as required, if needed, if using, for the,
    for a, for an, for garnish, such as, weighing, per person, optional, cut in, cut into, at room`,
  withAnother: 'or, and, with, from, about, mixed with, dissolved in',
  soldByLength: 'piece*, knob, length*, stick*, ginger, fresh ginger',
  afterKindNumber: 'spice, grain, up, count, proof, month(s), year(s), part(s), ingredient(s)',
  beforeKindNumber: 'type, no., no, than, least',

  // Whether an amount among words follows the batch. Beside the first two it is for one piece, or for one go.
  each: 'each, per, apiece, a piece, every',
  atATime: 'at a time, at time, at once',
  notEach: `after each, between each, each addition, each side, each time, each other, every so, every now, every few, every minute,
    as per, per package, per the, per instructions, per directions, per your`,
  perServing: 'per person, per serving, per portion, per head',
  inAll: 'total, in total, in all, altogether, combined',
  remaining: 'remaining, rest, last, final, reserved, other, another, those, that, this, these, our, all',
  // An amount near these is another batch's: "for 6 pizzas", "if doubling".
  forBatch: 'for, to make, to cook, to serve, to feed, if making',
  otherBatch: 'doubling, tripling, halving, half batch, double batch, double the recipe, halve the recipe',
  repeating: 'repeat, repeating, continue in this way',
  // An amount before one of these is its size: "a 12 cup muffin tin", "60 g balls".
  vessels: `pan(s), pot(s), saucepan(s), skillet(s), dish(es), casserole, dutch oven, cooker, crockpot, bowl(s), mug(s),
    jug, pitcher, ramekin(s), mold(s), mould(s), tray(s), baking sheet(s), cookie sheet(s), muffin tin(s), cake tin(s),
    loaf tin(s), measure, measuring, ladle, scoop(s), capacity, mason, thermos, flask(s)`,
  shapes: `portion(s), piece(s), ball(s), patty|patties, chunk(s), cube(s), pat(s), dollop(s), mound(s), increment(s),
    serving(s), size(d), loaf|loaves, round(s), puck(s)`,
  packed: 'canned, tinned, jarred',
  // A count after one of these is of pieces: "divide into 2".
  beforePieces: 'into, among, amongst, between, make(s), yield(s), serves, form, shape, get, have, contains',
  // These put a little on one piece, often without saying so: "place 1 tbsp of beef on a wrapper".
  portioning:
    'place, put, scoop, spoon, drop, fill, stuff, top, spread, ladle, dollop, pipe, take, lay, serve, use, fit',
  onePiece: 'center, centre, middle, ball, patty, wrapper, circle, skewer',
  // After an ingredient's name these make it something else: "the flour mixture". The last two always are.
  mixtures: `mixture, mix, batter, dough, filling, sauce, water, liquid, fat, grease, drippings, marinade, dressing,
    vinaigrette, glaze, syrup, topping, frosting, icing, stock, broth, base, cooking, pasta water, cooking water`,

  // Things that are counted, whose plural may follow a batch. Another language lists its words that look like these.
  countable: `egg, yolk, white, onion, shallot, scallion, leek, carrot, parsnip, turnip, beet, beetroot, radish, potato, yam,
    tomato, tomatillo, pepper, capsicum, chile, chili, chilli, jalapeno, jalapeño, serrano, poblano, habanero, chipotle,
    cucumber, courgette, zucchini, aubergine, eggplant, squash, pumpkin, cabbage, cauliflower, lettuce, artichoke, mushroom,
    avocado, olive, pickle, gherkin, apple, pear, quince, banana, plantain, orange, lemon, lime, grapefruit, clementine,
    mandarin, tangerine, peach, nectarine, apricot, plum, prune, cherry, strawberry, raspberry, berry, grape, fig, date,
    mango, papaya, kiwi, pineapple, pomegranate, melon, watermelon, coconut, nut, almond, walnut, pecan, chestnut, bean, pod,
    peppercorn, leaf, rib, stem, spear, floret, cob, heart, root, wedge, half, chicken, duck, turkey, breast, thigh, leg,
    drumstick, wing, fillet, filet, cutlet, chop, steak, shank, tenderloin, rack, bone, hock, roast, sausage, link, burger,
    patty, meatball, prawn, scallop, mussel, clam, oyster, lobster, crab, tail, anchovy, sardine, tortilla, wrap, wrapper,
    pita, naan, flatbread, baguette, batard, boule, bagel, bun, roll, brioche, croissant, pretzel, pizza, crust, shell,
    base, cake, cupcake, muffin, scone, biscuit, cookie, cracker, wafer, brownie, blondie, square, pie, tart, tartlet, quiche,
    pastry, pancake, crepe, crêpe, waffle, fritter, doughnut, donut, dumpling, taco, burrito, sandwich, skewer, truffle,
    marshmallow, smoothie, drink, cocktail, bowl, sleeve, teabag, tablet, wheel, ham, layer, batch, recipe, serving,
    pan, tray`,
  likeEnglish: '',

  // What a recipe makes, where that is only how many it serves.
  servings: 'serving(s), serves, portion(s), people, person(s)',

  // Foods, for percentages. Bakers leave the word "flour" off a grain: "dark rye", "stoneground spelt".
  flours: 'flour(s), meal, cornmeal, semolina, atta, maida, besan',
  grains: `whole wheat, wholewheat, whole meal, wholemeal, whole grain, wholegrain, wheat, spelt, rye, einkorn, emmer,
    kamut, khorasan, durum, buckwheat, teff, all purpose, ap, strong white, self raising, self rising, high gluten`,
  madeOf: 'made, fed',
  milling: 'pastry, sprouted, unbleached, stone ground, stoneground, milled',
  unmilled: '*berries, *cooked, soaked, flakes, pearled, grains',
  starters: 'starter, levain, leaven, poolish, biga, sponge, preferment, pre-ferment, discard',
  notStarters: 'finger(s), cake(s), culture, yogurt, yoghurt, powder, cracker(s)',
  yeasts: 'yeast',
  // How wet a starter is: "60% hydration", or as German bakers give its flour and water together, "TA 160".
  hydration: 'hydrat*',
  doughYield: 'dough yield',
  stiff: 'stiff, firm',
  // Hydration counts only water, and says that it leaves these out.
  otherLiquids: '*milk, egg(s), yolk(s), cream, yogurt, yoghurt, kefir, whey, beer, juice',
  // These are said of a row that stands for another group: "all of the cooled soaker".
  ofPart: 'all, prepared, cooled, above, below, batch, recipe',
  besideDough:
    'wash, bath, sauce, frosting, icing, garnish, assembly, boil, boiling, poaching, steam, steaming, brushing',
  notFlours: 'tortilla(s), wrap(s), noodles, pasta, cracker(s), *crumbs, matzo(h), *starch*',
  dusting: `*dust*, dredg*, coat*, flouring, sprinkl*, bench*, work surface, worktop, work top, counter, banneton*, rolling,
    shaping, kneading, breading, for the pan(s), for the tin(s), for the board, for the basket(s), for the peel,
    for the tray(s), for pan, for tin`,
  // "500 g flour, plus extra for dusting" is 500 g in the dough, but "some for dusting" leaves that unclear.
  andMore: 'and more, and extra, and some, and a',
  some: 'reserv*, includ*, divided, keep*, some*, extra, more, little',
  toppings: '*topping*, *streusel*, crumble, filling*, glaze, cross(es)',
  water: 'water',
  notWater: 'chestnut*, *cress, *melon, spinach, cracker*, biscuit*, in, and',
  stock: 'stock, broth, bouillon',
  meats: `chicken(s), duck(s), turkey(s), goose, rabbit(s), fish, trout(s), salmon, bass, lamb, pork, beef, steak(s)`,
  meatCuts: 'breast(s), thigh(s), leg(s), drumstick(s), wing(s), fillet(s), chop(s), shank(s), shoulder(s)',
  seasonings: 'garlic, onion*, shallot*, lemon*, lime*, chili*, chilli*, clove(s), leaf, leaves',

  // For a book's index. No recipe is looked up under one of these, unless its title names it.
  cupboard: `salt, pepper, sugar, oil, fat, butter, margarine, shortening, lard, *milk, cream, egg(s), yolk(s), wine, vinegar,
    sauce, paste, powder, syrup, yeast, spice(s), herb(s), ice, ghee, half`,
  // As the first of two words, these only describe the second.
  beforeFood: 'baby, live, *ed, *-cut, *-free, homemade, creamy',
  // Foods whose first word doesn't merely describe the second.
  twoWordFoods: 'sweet potato(es), sweet corn, hot dog(s), green bean(s), sea bass',

  // What a number in a step is named for. The verbs of one line can be rewordings of one another.
  actions: {
    rise: `bulk ferment, bulk fermentation, bulk rise, bulk, final proof, cold proof, ferment, fermentation, rise, prove,
      proof, retard`,
    rest: 'rest, autolyse, stand, sit',
    soak: 'soak, marinate, steep, brine, infuse',
    cool: 'cool, chill, refrigerate',
    freeze: 'freeze',
    bake: 'bake, roast, grill, broil, toast, smoke',
    fry: 'stir-fry, deep-fry, fry, sauté, saute, sear, brown, sweat, caramelize, caramelise',
    simmer: 'simmer, boil, stew, braise, poach, bubble',
    blanch: 'blanch',
    steam: 'steam',
    heat: 'preheat, heat, microwave, melt',
    mix: 'knead, mix, whisk, beat, whip, blend, stir, pulse',
    fold: 'stretch and fold, fold',
    cut: 'cut, slice, dice, chop, divide, roll, shape, form',
    turn: 'flip, rotate, baste',
    dry: 'dry, drain',
    // These fit any of the above, so they name a number only when nothing else does.
    any: 'cook, wait, leave, check, keep',
  },
  // A pattern for a verb's forms: bake, bakes, baked, baking. "Stirring" is nearly always done beside something else.
  conjugate: verb => `${verb}s?|(?!stirring)${verb.replace(/(.)e?$/, '$1$1?')}(?:ing|ed)`,
  verbComesLast: false,
  // Beside these a verb's spelling is no verb: "the rest", "medium heat", "baking tray". A stage is named even so.
  notBeforeVerb: 'the, a, an, your, low, medium, high, golden, until, till, in, with, without',
  notAfterVerb: `tray(s), sheet(s), pan(s), dish, paper, powder, soda, rack(s), pin, water, basket(s), mixer, sugar, stone,
    tin(s), bowl(s), of`,
  stages: 'bulk, final, cold, autolyse',
  // Verbs that say nothing of a number.
  adding: 'add',
  // These open a step without naming its numbers, as "Levain:" does.
  remarks: 'optional, note(s), tip(s)',
  // A sentence of a cook's notes that holds one of the first, or opens with one of the second, is offered as an idea.
  nextTime: 'next time, next batch, next bake, next try, next attempt, in future, in the future, to try next',
  toTry: 'try, maybe try, should try, could try, might try, want to try, must try, note to self',
  covered: 'cover(ed), lid on, with the lid, with a lid',
  uncovered: 'uncover(ed), lid off, without the lid, without a lid, without lid, remove the lid',
  // What a heat is of.
  ovens: 'oven',
  fridges: 'fridge',
  liquids: 'water, milk, oil, syrup',
  thermometers: 'thermometer, reach(es), register(s), read(s), stage, sugar, caramel',
  insides: 'internal, inside, core, dough temperature',

  // With a heading's name, these mean all its rows.
  wholeGroup: 'everything for, ingredients',

  // For timers. Some times are no wait: how long food keeps, and "2 minutes less than the packet says".
  keeping: `store(s/d), storing, storage, keep(s), kept, lasts, will last, leftover(s), airtight, air-tight, stay(s) fresh,
    good for, ahead, in advance, eaten, enjoyed`,
  afterNoWait: `less, fewer, early, earlier, sooner, short of, shy of, longer than, old, ago, per pound, per lb, per kg,
    per kilo, a pound`,
  // "A minute or two", "2 hours but no more than 8"
  orTwo: 'or two, or 2',
  but: 'but',
  noLonger: 'no more than, no longer than, not more than',

  // For a tester's reply. The labels of the form, as it was sent or as they retype it.
  askedName: 'your name, my name, name, tester',
  askedDay: 'date cooked, date',
  askedStars: 'stars, rating, score',
  askedChanges: 'what you changed, what i changed, what we changed, my changes, changes, changed',
  askedNotes: 'how it went, comments, remarks, notes, verdict',
  hellos: 'hi, hello, hey, hiya, dear',
  wrote: 'wrote',
  stars: 'star(s)',
  beforeDay: 'on',
  gaveIt: 'give it, give them, give these, give this, gave it, gave them, rate it, rate them',
  wouldBe: 'would be, would have been, could be',
  today: 'today, tonight, this morning',
  yesterday: 'yesterday, last night',
  // What they did.
  didUse: 'used, only had, went with, cut the, cut back, cut down, reduced, increased, upped, lowered, raised',
  didAdd: 'added, threw in, put in',
  didSkip:
    "left out, left off, skipped, omitted, forgot, dropped, without, didn't use, didn't add, didn't have, had no",
  didSwap: 'swapped, replaced, substituted, subbed, switched',
  didDouble: 'doubled, double',
  didHalve: 'halved, half the, half a batch, half batch',
  didCook: `baked, roasted, simmered, boiled, fried, chilled, rested, proofed, proved, kneaded, steamed, marinated, soaked,
    cooked, grilled, toasted, browned, microwaved, refrigerated, froze`,
  // "Baked these last night" tells of nothing but the dish.
  theDish: 'these, them, this, those',
  didOtherwise: 'instead, changed, ran out, it out, them out, made it with, made them with, made mine with',
  didMore: 'more, extra, longer, another, further, additional',
  didLess: 'less, fewer, shorter',
  insteadOf: 'instead of, in place of, rather than',
  inExchange: 'for, with',
  noneOf: 'no',
  partOf: 'some, half, part, most',
  // These tell of what wasn't done.
  wishes: "next time, would, i'd, we'd, i'll, will, could, should, might, maybe, perhaps, if",
  denials: "not, never, didn't, don't, couldn't, wouldn't, haven't, nearly, almost",
  noChanges: `nothing, none, no, nope, n/a, not a thing, change(s/d), didn't, anything, a thing, at all, as written, exactly,
    followed, to the letter, really, else, otherwise`,
  // These leave a change what it is.
  oneself: "i, we, i've",
  // Beside a row, these open a remark, as `oneself` does.
  remarkOpeners: 'mine, ours, used, only had, skipped, omitted, left out, subbed, swapped, took, needed',
  idleWords: `the, a, an, of, to, from, it, only, just, also, about, some, down, up, my, made, recipe, batch, whole thing, everything,
    amount, instead, though`,
  reasons: 'because, since, as, cos',
  so: 'so',

  // For importing. What stands over each part of a recipe.
  ingredientCaptions: `ingredients, ingredient, ingredient list, ingredients list, what you need, what you'll need,
    what you will need, you need, you'll need, you will need, shopping list`,
  // A second list, which gives the amounts of the first.
  amountCaptions: '',
  stepCaptions: `method, directions, direction, instructions, instruction, steps, preparation, procedure,
    how to make, how to make it, what to do, step by step`,
  noteCaptions: `notes, note, tips, tip, nutrition, nutritional, nutrients, equipment, tools, hardware, disclaimer,
    description, storage, variations, variation, substitutions, comments, reviews, video, contribution, contributor,
    contributors, leave a reply, leave a comment, leave a review, reader interactions, related recipes,
    you may also like, faq, frequently asked questions, recommended products`,
  // These may stand round a caption: "Recipe notes", "Nutrition facts".
  captionFillers: `recipe, the, cook's, chef's, cooking, special, specialized, nutritional, pro, expert, my, facts,
    info, information, data, needed, per serving, and, tips, notes, tricks, tutorial, step-by-step, step by step`,
  // "Step 2"
  step: 'step',
  // "For the sauce", and the same alone on a line.
  groupOpeners: 'for the',
  groupNames: 'to serve, to finish, to garnish, to decorate, for serving, for garnish',
  // These end the name of a part of a dish, and of little that could be bought.
  dishParts: `dry, wet, dough, batter, filling, topping, toppings, dressing, marinade, wash, rub, mix-ins, glaze,
    frosting, icing, crust, base, streusel, crumble, garnish, garnishes, coating, cake, levain, soaker, assembly,
    ingredients, mixture, layer`,
  // Alone, these name a part of a dish too.
  loneParts: 'sauce, salad, seasoning, seasonings, spices, syrup',
  // "Source: Gran"
  titleLabels: 'title, recipe',
  sourceLabels: 'source, url, link, from, adapted from, recipe from',
  tagLabels: 'tags, categories, category, keywords',
  factLabels: 'difficulty, calories, course, cuisine, author, diet, keyword, time, cook, serving size',
  timeLabels: `prep, total, ready in, prep time, preparation time, cook time, cooking time, bake time, baking time,
    total time, active time, rest time, resting time, chill time, additional time`,
  // "Serves 4", "for 4 people", "about 4 to 6"
  yieldLabels: 'serves, servings, serving, yield, yields, makes, feeds, portions',
  for: 'for',
  // What a number counts when it is no ingredient.
  notFood: `h, hr, hrs, hours, min, mins, minutes, sec, secs, second, seconds, cal, kcal, calories, star, stars,
    votes, reviews, ratings, comments, from, photos`,
  // A line of nothing but these, numbers and `buttonFillers` is a page's button.
  buttons: `print, pin, save, saved, rate, share, email, jump, skip, scale, units, usm, metric, imperial, customary,
    us, advertisement, ads, stars, star, vote, votes, rating, ratings, review, reviews, comment, comments, subscribe,
    facebook, twitter, pinterest, instagram, whatsapp, recipe, recipes, list, favorites, favourites, home, copy,
    edit, show, hide, read, video, shop, cart, submit`,
  buttonFillers: `a, add, address, all, collection, content, from, grocery, ingredients, it, later, leave, less,
    main, me, more, my, no, nutrition, on, remove, shopping, standard, tap, the, this, to, yet, your, for`,
  // A line that starts so is a page's too.
  pageOpeners: `cook mode, prevent your screen, keep your screen, keep screen, original recipe, advertisement,
    click on a star, jump to, skip to, get recipe ingredients, shop ingredients`,
  // A page speaks to its reader with these, and a recipe doesn't.
  appeals: `this recipe, tried this, did you make, newsletter, instagram, pinterest, inbox, your email, subscribe,
    leave a comment, leave a review, tag me, tag us, let me know, hope you, affiliate, all rights reserved`,
  bylines: 'by, recipe by, written by, posted by, submitted by, published, updated, author',
  // "Photo: Ada Baker", "Photograph by Ada Baker"
  pictureLabels: `photo, photos, photograph, photographs, photography, photographer, image, images, picture,
    pictures, food styling, food stylist, prop styling, prop stylist, photo credit, photo credits, image credit,
    credit, credits`,
  creditedTo: 'by, courtesy',
  pictureAgencies: 'getty images, shutterstock, unsplash',
  // A message opens with these, and a title doesn't.
  greetings: `hi, hello, hey, dear, here's, here is, here you go, sure, ok, okay, certainly, of course, absolutely,
    thanks, i, i've, i'm, we, this is`,
  // These make a sentence of a line such as "Made a few changes:".
  chatter: 'a, some, this, these, that, it, you, your, me',
  farewells: `regards, best regards, kind regards, warm regards, best wishes, warm wishes, all the best,
    lots of love, much love, with love, sincerely, xx, xxx, xoxo`,
  // These are farewells only before a comma or an exclamation mark.
  shortFarewells: 'love, best, cheers, thanks, thank you, yours',
  // "To: Tom" and "Subject: Scones", at the head of a mail.
  mailFields: 'from, to, cc, bcc, reply-to, date, sent',
  mailSubjects: 'subject',
  mailOpeners: 'forwarded message, begin forwarded message, original message',
  mailFooters: 'sent from, get outlook for',
  // "You need 2 eggs and some milk."
  listOpeners: "you need, you'll need, you will need, take",
  oneOrSome: 'a, an, some',
  // Beside `cut` and `asides`, what stands on a line of its own under an ingredient.
  preparations: 'divided, quartered, shredded, softened, toasted, lightly, to taste',
  // A step may start with these, and an ingredient doesn't.
  stepOpeners: `add, bake, beat, blend, boil, bring, chill, chop, combine, cook, cover, cut, drain, fold, fry, heat,
    knead, leave, let, mash, melt, mix, place, pour, preheat, put, remove, rest, season, serve, simmer, stir, then,
    sprinkle, toss, top, transfer, whisk`,
  // The head of a table of ingredients.
  columns: `ingredient, ingredients, item, items, name, amount, amounts, quantity, qty, unit, units, measure, weight,
    volume, grams, note, notes, percent, percentage, baker's %, bakers %, baker's percent, baker's percentage, %`,
}
