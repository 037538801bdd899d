import { anyWord } from './markup.js'
import { namesColumns } from './tables.js'

const SECTION_WORDS = {
  ingredients: `ingredients? ingredient_list what_you(?:['’]ll|_will)?_need you(?:['’]ll|_will)?_need shopping_list zutaten
    ingrédients ingredientes ingredienti ingrediënten ингредиенты 材料 原料 食材 用料 配料 必备原料和工具`,
  // A second list, which gives the amounts of the first.
  amounts: '计算 用量',
  steps: `method directions? instructions? steps preparation procedure how_to_make(?:_it)? what_to_do zubereitung anleitung
    so_geht['’]?s préparation preparación instrucciones preparazione procedimento bereiding приготовление 作り方 手順 做法
    步骤 操作`,
  description: `notes? (?:recipe|cook['’]s|chef['’]s)_(?:notes?|tips?) tips? nutrition(?:al)?(?:_(?:facts|info|information))?
    equipment description storage variations? comments reviews contribution contributors? tipps? hinweise? notizen
    anmerkungen nährwerte (?:nutrition|nährwerte)_(?:per|pro|je)_\\w+ kommentare comments,_.{1,20} \\d+_(?:comments|kommentare)
    leave_a_(?:reply|comment|review) reader_interactions did_you_(?:make|try)_this(?:_recipe)?\\? tried_this_recipe\\? 附加内容 小贴士 メモ`,
}
// A heading may go on, as in "Ingredients (serves 4)", "Zutaten für 4 Personen" and "Method: mix it all".
const SECTIONS = Object.entries(SECTION_WORDS).map(([section, words]) => [
  section,
  new RegExp(
    `^[【[]?${anyWord(words)}[】\\]]?(?:$| ?[:：] ?(.*)| ?[(（](.*)[)）]:?$| ((?:for|für|pour|para)(?: \\d.*?| portionen| (?:the|d(?:en|ie|as)|l[ae]s?) [^,.:]{1,30})?):?$)`,
    'i',
  ),
])

/** Without the emoji and signs that people put round a label. */
export const undecorated = text =>
  text.replace(/^[^\p{L}\p{N}【[\u{f0000}-\u{fffff}]+/u, '').replace(/[\s\p{So}\ufe0f=*_-]{1,40}$/u, '')

/** The part of a recipe that this line is the heading of, as `{ section, rest, aside }`, or null. */
export function sectionNamed(text) {
  const label = undecorated(text)
  for (const [section, pattern] of SECTIONS) {
    const match = pattern.exec(label)
    if (match) return { section, rest: match[1] ?? '', aside: match[2] ?? match[3] ?? '' }
  }
  return null
}

const FIELD_LABELS = Object.entries({
  title: 'title titel',
  source: 'source url link from adapted_from recipe_from quelle',
  tags: 'tags categories category keywords kategorien',
}).map(([field, words]) => [field, new RegExp(`^${anyWord(words)} ?[:：] ?(.+)`, 'i')])

export const HASHTAGS = /^#\p{L}[^\s#]*(?: +#[^\s#]+)+$/u

/** `{ field, value }` for a line such as "Source: Grandma". */
export function fieldOfLine(text) {
  for (const [field, pattern] of FIELD_LABELS) {
    const value = pattern.exec(text.replace(/^[\p{So}\ufe0f ]+/u, ''))?.[1]
    // Markdown's front matter has its labels in lower case, and may quote its texts.
    if (value) return { field, value: /^[a-z]+: /.test(text) ? value.replace(/(^|[[,] ?)"([^"]+)"/g, '$1$2') : value }
  }
  if (HASHTAGS.test(text)) return { field: 'tags', value: text }
  return /^(?:https?:\/\/|www\.)\S+$/.test(text) ? { field: 'source', value: text } : null
}

const TIMES = anyWord('prep preparation cook cooking bake baking total active rest resting chill additional')
const FACTS = `(?:${TIMES} time|prep|total|ready in|(?:arbeits|back|gesamt|ruhe|zubereitungs|koch(?:-/back)?)zeit)`
const BUTTONS =
  anyWord(`(?:[½\\d./]{1,3}x_?){1,4} original_recipe_.*yields.* portionen cook_mode.* prevent_your_screen.* us_customary.* metric jump_to_.* skip_to_.*
  (?:print|pin|save|rate)(?:_this)?_recipe.* print advertisement add_to_(?:your_)?(?:grocery|shopping)_list`)
const FACT = new RegExp(
  `^(?:${FACTS}|difficulty|calories|course|cuisine|author) ?[:：]|^${FACTS} (?:ca\\. |about )?\\d|^(?:time:|cook:|calories) \\d|^${BUTTONS}$`,
  'i',
)

/** Whether a line states a time or the like, or is a button or a table's head that was copied with the page. */
export const isFact = text => text.length < 120 && (FACT.test(undecorated(text)) || namesColumns(text))

const PICTURE =
  anyWord(`photo(?:graph)?s? photograph(?:y|er) images? pictures? (?:food|prop)_styl(?:ing|ist) fotos? bild(?:er)?
  (?:bild|foto)(?:quelle|nachweis) 图片(?:来源)? 摄影 写真 撮影`)
const CREDIT = new RegExp(
  `^[(（[]?(?:${PICTURE}(?: credits?)?(?: ?[:：©] ?| (?:by|courtesy|von) )|credits?: |(?:copyright )?© ?)\\S|\\b(?:getty images|shutterstock|unsplash|food studios)\\)?$`,
  'i',
)
const NAME = `\\p{Lu}[\\p{L}.'’-]*`
// "Daily Loaf / Ada Baker"
const PAPER_AND_NAME = new RegExp(`^${NAME}(?: ${NAME}){1,3} / ${NAME}(?: ${NAME}){1,3}$`, 'u')

/** Whether a line says whose a picture is. Two names with a slash could also be a choice of ingredients. */
export const isCredit = (text, isAmongSteps) =>
  text.length < 200 && (CREDIT.test(text) || (isAmongSteps && PAPER_AND_NAME.test(text)))

const FAREWELLS =
  anyWord(`(?:(?:best|kind|warm)_)?regards (?:best|warm)_wishes all_the_best (?:lots_of|much|with)_love sincerely
  (?:love|best|cheers|thanks|thank_you|yours)(?=[,!]) xx+ xoxo (?:(?:liebe|viele|beste|herzliche|schöne)_)?grü(?:ß|ss)e
  mit_freundlichen_grü(?:ß|ss)en gruß lg vg 此致 祝好 敬具`)
const FAREWELL = new RegExp(`^${FAREWELLS}[,!.，！]?(?= |$)`, 'i')
const SIGNED = new RegExp(`^(?: ${NAME}){0,3}(?: x+)?$`, 'u')
const MAILER =
  /^(?:--$|sent from (?:my |.*\b(?:mail|outlook)\b)|get outlook for |von mein\w+ .+ gesendet|gesendet (?:von|mit) |发自我的|(?:iphone|ipad)から送信)/i

/** Whether a line opens a mail's signature: "Love, Mum", "--" or "Sent from my phone". */
export const signsOff = text => MAILER.test(text) || (FAREWELL.test(text) && SIGNED.test(text.replace(FAREWELL, '')))

/** Whether a line shows that a web page was copied whole. */
export const isOfPage = text => /^(?:skip to|jump to|zum (?:haupt)?inhalt|home ?[»›>/])/i.test(text)

const BARE_LABEL = new RegExp(`^(?:${FACTS}|servings|serves|yield|makes|portionen|zutaten für):?$`, 'i')

const PEOPLE = `${anyWord('servings? serves people persons? portions? portion\\(en\\) portionen personen personnes personas porciones 人分 人份')}`
const PEOPLE_ALONE = new RegExp(`^${PEOPLE}$`, 'i')

/** Whether a page has broken one label over these two lines, as "Servings" and "4", or "Zutaten für 4" and "Portionen". */
export const isOneLabel = (first, second) =>
  BARE_LABEL.test(first)
    ? /^\d.{0,24}$/.test(second)
    : PEOPLE_ALONE.test(second) && BARE_LABEL.test(first.replace(/ \d+$/, ''))

const YIELD_LABEL = new RegExp(
  `^${anyWord('serves servings? yields? makes feeds portions portionen ergibt for für pour para')}(?: ?[:：] ?| )`,
  'i',
)
const COUNT =
  /^(?:(about|approx\.?|ca\.|~) ?)?([\d½][\d.,/¼-¾⅐-⅞]*(?: \d+\/\d+)?)( ?(?:[-–~]|to|bis|or) ?\d+)?(?:$| (.*)|(人[分份]))/i
const ONLY_PEOPLE = new RegExp(`^(?:${PEOPLE}\\.?)?$`, 'i')

/**
 * The count in a yield such as "Serves 4" or "about 20 rolls", as `{ count, unit, isWhole }`, or null. Where `isWhole`
 * is false the text says more than these two. Unless it `isKnown` to be a yield, it has to say that it is one.
 */
export function readYieldLine(text, isKnown = false) {
  const [label = ''] = YIELD_LABEL.exec(text) ?? []
  const [all, about, count, range, words = '', people] =
    COUNT.exec(text.slice(label.length).replace(YIELD_LABEL, '')) ?? []
  if (!all) return null
  if (/^makes /i.test(label) && words.startsWith('· ')) return { count, unit: words.slice(2), isWhole: true }
  const unit = words.replace(/\s*[(,;].*|\.$/, '')
  const countsPeople = ONLY_PEOPLE.test(unit)
  const isLabelled = label && !/^(?:for|für|pour|para) /i.test(label)
  if (!isKnown && !isLabelled && !people && !(unit && countsPeople)) return null
  const isUnit = !countsPeople && unit.split(' ').length <= 4
  if (!countsPeople && !isUnit && !isKnown) return null
  return { count, unit: isUnit ? unit : '', isWhole: !about && !range && (countsPeople || isUnit) && unit === words }
}
