// What a cook does, in English, German, Chinese and Japanese. The words of one line can be rewordings of one another.
const ACTIONS = {
  rise: 'bulk ferment, bulk fermentation, bulk rise, bulk, final proof, cold proof, ferment, fermentation, rise, prove, proof, retard, gehen, gären, reifen, Stockgare, Stückgare, 发酵, 醒发, 発酵',
  rest: 'rest, autolyse, stand, sit, ruhen, stehen, liegen, ziehen, quellen, 静置, 放置, 醒面, 休ませる, 寝かせる, 置く',
  soak: 'soak, marinate, steep, brine, infuse, einweichen, marinieren, 浸泡, 腌制, 泡发, 腌, 泡, 漬ける, 浸す',
  cool: 'cool, chill, refrigerate, kühlen, 冷藏, 冷却, 放凉, 冷ます, 冷やす',
  freeze: 'freeze, frieren, 冷冻',
  bake: 'bake, roast, grill, broil, toast, smoke, backen, rösten, grillen, 烤制, 烘烤, 烤, 焼く',
  fry: 'stir-fry, deep-fry, fry, sauté, saute, sear, brown, sweat, caramelize, caramelise, braten, dünsten, schwitzen, frittieren, 翻炒, 煸炒, 干煸, 爆香, 炒, 煎, 炸, 炒める, 揚げる',
  simmer:
    'simmer, boil, stew, braise, poach, bubble, köcheln, kochen, schmoren, 炖煮, 炖, 煮, 焖, 闷, 熬, 煮る, 煮込む, 茹でる, ゆでる',
  blanch: 'blanch, blanchieren, 焯水',
  reduce: '收汁',
  steam: 'steam, dämpfen, 蒸, 蒸す, 蒸らす',
  heat: 'preheat, heat, microwave, melt, heizen, erhitzen, erwärmen, 预热, 加热, 予熱, 加熱, 温める',
  mix: 'knead, mix, whisk, beat, whip, blend, stir, pulse, kneten, rühren, schlagen, mixen, 搅拌, 打发, 揉, こねる, 混ぜる',
  fold: 'stretch and fold, fold, falten, 折叠',
  cut: 'cut, slice, dice, chop, divide, roll, shape, form, schneiden, würfeln, teilen, rollen, formen, 切, 擀, 切る, 伸ばす',
  turn: 'flip, rotate, baste, wenden, 旋转, 翻面',
  dry: 'dry, drain, trocknen, abtropfen, 沥干',
  // These fit any of the above, so they name a number only when nothing else does.
  any: 'cook, wait, leave, check, keep, garen, warten, 等待, 等, 待つ, 維持',
}

function formsOf(word) {
  if (word >= '\u3041')
    return [word.replace(/(?<=.)[るすくむつ]$/, ending => (word.length > 2 ? '' : `[${ROWS[ending]}]`))]
  // German puts prefixes on, as in "anbraten", and drops the n to give an order.
  if (/[^e]e[lr]?n$/.test(word)) return [`[a-zäöü]{0,6}?${word}`, word.slice(0, -1)]
  const stem = word.replace(/e$/, '')
  return [`${word}s?`, `${stem}${stem.at(-1)}?(?:ing|ed)`]
}

// The endings that a short Japanese verb takes.
const ROWS = { る: 'るりってた', す: 'すし', く: 'くきい', む: 'むみん', つ: 'つちっ' }

const ENTRIES = Object.entries(ACTIONS)
  .flatMap(([action, words]) => words.split(', ').map(word => ({ action, word })))
  .sort((a, b) => b.word.length - a.word.length)

function finder(entries, before, after) {
  const source = entries.map(({ word }) => `(${formsOf(word).join('|')})`).join('|')
  const pattern = new RegExp(`${before}(?:${source})${after}`, 'gi')
  return text =>
    Array.from(text.matchAll(pattern), match => {
      const { action, word } = entries[match.indexOf(match[0], 1) - 1]
      // A prefix changes a German verb, so that keeps its own spelling.
      const written = match[0].toLowerCase()
      return { action, word: written.endsWith(word) ? written : word, at: match.index }
    })
}

// A verb's spelling as a noun or an adjective: "the rest", "medium heat", "baking tray", "golden brown".
// "Stirring" is nearly always done beside something else.
const NOT_AFTER = '(?<!\\b(?:the|a|an|your|low|medium|high|golden|until|till|in|with|without|das|zum) )'
const NOT_BEFORE =
  '(?! (?:tray|sheet|pan|dish|paper|powder|soda|rack|pin|water|basket|mixer|sugar|stone|tin|bowl|of)s?\\b)'
const isUnspaced = ({ word }) => word >= '\u3041'

const findSpaced = finder(
  ENTRIES.filter(entry => !isUnspaced(entry)),
  `(?<![a-zß-ÿ-])(?!stirring)(?:${NOT_AFTER}|(?<!in )(?=bulk|final|cold|autolyse))`,
  `(?![a-zß-ÿ])${NOT_BEFORE}`,
)
const findUnspaced = finder(ENTRIES.filter(isUnspaced), '', '(?![箱盘锅碗笼好过])')

/** The actions that a text speaks of, in order, as `{ action, word, at }`. `word` is the plain form of what it says. */
export const actionsIn = text => (/[\u3041-\u9fff]/.test(text) ? findUnspaced(text) : findSpaced(text))

const ENGLISH_OR_GERMAN =
  /(?<![\p{L}'’])(?:the|and|add|with|until|then|into|und|mit|bei|auf|dann|lassen|Minuten)(?!\p{L})/iu

/** Whether a sentence is plainly in English, German or Chinese, whose numbers are found even when spelled out. */
export function isReadable(sentence) {
  if (/[\u3041-\u9fff]/.test(sentence)) return !/[\u3041-\u30ff]/.test(sentence)
  return ENGLISH_OR_GERMAN.test(sentence) || findSpaced(sentence)[0]?.at === 0
}
