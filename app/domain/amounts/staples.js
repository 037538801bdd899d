import { fold } from '../words/index.js'

// Tells flour and water by their names. The patterns are for folded text: lower case, with no accents.

const anyOf = list => list.trim().split(/\s+/).join('|').replace(/_/g, ' ')
const wordsOf = list => `\\b(?:${anyOf(list)})\\b`

// A long history asks about the same few names in every revision.
const MOST_REMEMBERED = 2000

function remembering(answer) {
  const answers = new Map()
  return (text = '') => {
    if (answers.size > MOST_REMEMBERED) answers.clear()
    if (!answers.has(text)) answers.set(text, answer(text))
    return answers.get(text)
  }
}

// Folding splits the marks off kana.
const plain = remembering(text => fold(text).normalize('NFC'))

/** What an ingredient is, without what is said about it: "starter" for "starter (fed with rye flour)". */
const headOf = name =>
  plain(name)
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, ' ')
    .split(/[,;:、]|\s(?:-|–|with|from|made|fed|for|plus|or|mit|aus|fur|zum|oder|pour|avec|ou|per|para|con)\s/)[0]
    .replace(/[\s-]+/g, ' ')
    .trim()

const FLOUR = new RegExp(
  `${wordsOf(`flours? meal cornmeal semolina semola semoule farine?s? farinas? farinhas? harinas? masa_harina atta maida
    besan bloem maka mouka liszt faina`)}|(?:mehl|schrot|griess|mjol|meel|jauho|(?:hvede|hvete|rug|spelt)mel)(?![a-z])|мук[аи]|` +
    anyOf(
      `面粉 麵粉 筋粉 [高中低]粉 [麦麥]粉 面包粉 麵包粉 蛋糕粉 自发粉 饺子粉 米粉 [米麦]面$ 力粉 全粒粉 そば粉 蕎麦粉
      밀가루 [강중박]력분 دقيق طحين קמח`,
    ),
)

// "Almond or rice flour", "strong, white flour".
const NAMED_LAST = /^[\w-]+(?:,| or) (?:[\w-]+ ){1,2}flour$/

// Bakers leave the word "flour" out: "whole wheat", "dark rye", "T65". Any other word makes it something else.
const GRAIN = new RegExp(
  wordsOf(`whole_?wheat whole_?meal whole_?grain wheat spelt rye einkorn emmer kamut khorasan durum buckwheat teff
    all_purpose ap strong_white self_ra?ising high_gluten manitoba caputo tipo t_?\\d{2,3} 00 (?:dinkel|roggen|weizen)(?:vollkorn)?
    vollkorn seigle epeautre sarrasin segale farro_spelta centeno espelta trigo`) + '|^(?:全[麦麥]|黑[麦麥]|ライ麦)$',
  'g',
)
const GRADE = new RegExp(
  wordsOf(`whole white red dark light medium fine coarse hard soft strong plain pastry organic sifted sprouted
    unbleached stone_?ground fresh(?:ly)? milled ground type? bio hell(?:er)? dunk(?:el|ler) complete? integrale? de di \\d+`),
  'g',
)

const UNMILLED = /berries|cooked|soaked|flakes|pearled|grains|korner/

// Made of flour or named like it, but not flour.
const NOT_FLOUR = new RegExp(
  `${wordsOf(`starter levain leaven sourdough$ poolish biga sponge preferment discard tortillas? wraps? noodles pasta
    crackers (?:bread_?)?crumbs matzoh? cracker lievito masa_madre`)}|` +
    anyOf(
      `sauerteig anstellgut vorteig (?:panier|semmel|starke|kern)mehl paneermeel strobrod korppujauho starch 酵[种種头] 鲁邦 老面 サワー種`,
    ),
)

const DUSTING = new RegExp(
  anyOf(`dust dredg \\bcoat \\bflouring sprinkl \\bbench work_?(?:surface|top) \\bcounter\\b banneton \\brolling
    for_(?:the_)?(?:shaping|kneading|breading|pan|tin|board|basket|peel|tray)s?\\b
    bestaub bestreu bemehl ausroll arbeitsflache zum_(?:wenden|walzen|panieren|formen|arbeiten) fur_die_form garkorb
    fleur(?:er|age) saupoudr pour_(?:fariner|le_moule) plan_de_travail spolver infarin spianatoia piano_di_lavoro
    espolvor enharin 手粉 撒 防粘 防沾 打ち粉 подпыл`),
)
// "500 g flour, plus extra for dusting" is 500 g in the dough.
const AND_MORE =
  /(?:\bplus\b|\+|\band (?:more|extra|some|a )|\bund (?:etwas|mehr)|\bzzgl|\bpiu\b|\by (?:un poco )?mas\b|另备|另加).*/
// "Reserve a spoonful for dusting", "extra for dusting".
const SOME = /\b(?:reserv|includ|divided|keep|some|extra|more|little|etwas|davon|dont|un peu)/
const BESIDE_THE_DOUGH = new RegExp(
  anyOf(
    `topping streusel crumble filling glaze cross(?:es)?\\b belag fullung garniture ripieno relleno 馅 餡 酥粒 トッピング`,
  ),
)

const namesFlour = remembering(name => {
  const head = headOf(name)
  if (NOT_FLOUR.test(head)) return false
  if (FLOUR.test(head) || NAMED_LAST.test(plain(name))) return true
  const [, other] = plain(name).split(' or ')
  if (other && !namesFlour(other)) return false
  const rest = head.replace(GRAIN, '')
  return rest !== head && !rest.replace(GRADE, '').trim() && !UNMILLED.test(plain(name))
})

/** Whether an ingredient is a flour or a meal, whatever it is used for. */
export const isFlour = ({ name }) => namesFlour(name)

/**
 * Where a flour goes, by its name, note and heading: into the 'dough', 'beside' it in a topping or filling, or for
 * 'dusting'. It is 'unclear' where the words may mean that only some of it is for dusting.
 */
export function useOfFlour({ name, note, group }) {
  const said = [name, note].map(text => plain(text).replace(AND_MORE, '')).concat(plain(group))
  const dusting = said.find(text => DUSTING.test(text))
  if (dusting) return SOME.test(dusting) ? 'unclear' : 'dusting'
  return said.some(text => BESIDE_THE_DOUGH.test(text)) ? 'beside' : 'dough'
}

const WATER =
  /\b(?:water|eau|acqua|agua|woda|voda|vatten|vand|vann|vesi)\b|wasser\b|вода|(?:^| )(?:물|ماء|מים)(?: |$)|(?:^|[温溫冷热熱凉开開清冰净用沸])水$|^(?:お|ぬるま|熱)湯$/
const NOT_WATER = /chestnut|cress|melon|spinach|cracker|biscuit|\bin\b|\band\b|de vie|kirsch/

const STOCK = /\b(?:stock|broth|bouillon|brodo|caldo)\b|bruhe|fond\b|高[汤湯]|だし/

// The animal has to end the name, or nearly: "chicken thighs", but not "fish sauce".
const MEAT = new RegExp(
  `(?:${wordsOf(`chickens? ducks? turkeys? goose rabbits? fish trouts? salmon bass lamb pork beef steaks? poulets? canards?
    pollo ente gans`)}|hahnchen|huhn|forellen?|[鸡雞鸭鴨鱼魚])(?: ?(?:${anyOf(`breast thigh leg drumstick wing fillet chop shank shoulder brust schenkel keule 腿 翅`)})[sn]?)?$`,
)

const SEASONING =
  /garlic|onion|shallot|lemon|lime|chill?i|cloves?\b|leaf|leaves|knoblauch|zwiebel|zitrone|[蒜葱姜]|にんにく/

const namesMeat = remembering(name => MEAT.test(headOf(name)))
const namesWater = remembering(name => WATER.test(headOf(name)) && !NOT_WATER.test(headOf(name)))
const namesStock = remembering(name => STOCK.test(headOf(name)))

export const isWater = ({ name }) => namesWater(name)

export const isStock = ({ name }) => namesStock(name)

export const isMeat = ({ name }) => namesMeat(name)

export const isSeasoning = ({ name }) => SEASONING.test(plain(name))
