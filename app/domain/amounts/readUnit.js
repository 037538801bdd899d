import { unitInfo } from './units.js'

const { raw } = String

// These differ by kitchen, so each is a kind of its own.
const UNSIZED = { 勺: '勺(?!子)', 斤: '斤', カップ: 'カップ', Tasse: 'tassen?', Pfund: 'pfund' }

/** The kinds that say how much of an ingredient. */
export const AMOUNTS = ['mass', 'volume', 'regional volume', ...Object.keys(UNSIZED)]

// Units that only steps have, as [kind, id, size, spellings]. Weights and volumes come from the ingredients' table.
// Sizes are in minutes and millimetres. "degrees" with no scale is a kind of its own, since it compares with neither.
const UNITS = [
  ['time', 'seconds', 1 / 60, 'seconds?|secs?|sekunden?|sek|s|秒[钟鐘間]?'],
  ['time', 'minutes', 1, 'minutes?|minuten|mins?|分[钟鐘間]|分(?![熟满滿目之量]|の[0-9０-９]|立て)'],
  ['time', 'hours', 60, 'hours?|hrs?|h|stunden?|std|小[时時]|[钟鐘][头頭]|時間'],
  ['time', 'days', 1440, 'days?|tag(?:en?)?|天|日間?(?!目)'],
  ['time', 'weeks', 10080, 'weeks?|wochen?|週間|星期'],
  ['temperature', '°F', 1, '(?:[°º˚] ?|deg(?:rees?)?\\.? ?|grad )?(?:fahrenheit|f[°º]?)|℉|[华華]氏度'],
  [
    'temperature',
    '°C',
    1,
    '(?:[°º˚] ?|deg(?:rees?)?\\.? ?|grad )?(?:celsius|centigrade|c[°º]c?|c)|grad|℃|[摄攝]氏度|度',
  ],
  ['degrees', '°', 1, 'degrees?|[°º˚]'],
  ['length', 'mm', 1, 'mm|millimet(?:er|re)s?|毫米|ミリ(?!リ)'],
  ['length', 'cm', 10, 'cm|[cz]entimet(?:er|re)s?|厘米|公分|センチ'],
  ['length', 'inches', 25.4, raw`inch(?:es)?|(?<=\d)in|(?<! |(?<!\d)["“][^"”]{0,40})["″”]|zoll|英寸`],
  ['percent', '%', 1, '[%％]|percent|prozent'],
  ['power', 'W', 1, 'watts?|w|瓦|ワット'],
  ['count', 'times', 1, 'times|mal|sets?|rounds|folds|次|回(?!目)|遍'],
  ['pieces', 'pieces', 1, 'pieces|portions|balls|stücke?|portionen|等[分份]'],
  ['multiple', '×', 1, '倍'],
  ...Object.entries(UNSIZED).map(([id, spellings]) => [id, id, 1, spellings]),
].map(([kind, id, size, spellings]) => ({ kind, id, size, spellings }))

const WORD_GOES_ON = '(?<=[a-zß-ÿ])[a-zß-ÿ]'
const STEP_UNIT = new RegExp(`(?:${UNITS.map(unit => `(${unit.spellings})`).join('|')})(?!${WORD_GOES_ON})`, 'iy')
const BETWEEN =
  /[ \u00a0]?(?:-(?=[ a-z]) ?|\+ ?)?(?:(?:more|further|extra|additional|full|heap(?:ed|ing)|level|equal|weitere|geh(?:äufte[nr]?|\.)) |[个個])?/iy
const GENEROUS = /\+|heap|geh/i
const UNIT_WORD = /(?:fl\.? |fluid )?[a-zß-ÿа-я]+|[\u3041-\u30ff\u4e00-\u9fff]{1,6}/iy
const LEADING = /(?:(gas mark|gas|speed|level|setting|stufe)|([大小]さじ)) ?$/i

/** What the sticky `pattern` matches at this place, or null. */
export function matchAt(pattern, text, at) {
  pattern.lastIndex = at
  return pattern.exec(text)
}

function ingredientUnit(written) {
  const info = unitInfo(written)
  // A pint's size depends on where the cook lives, so it compares only with its own sort.
  return info && { kind: info.isRegional ? 'regional volume' : info.kind, id: info.id, size: info.size }
}

function ingredientUnitAt(text, at) {
  const word = matchAt(UNIT_WORD, text, at)?.[0] ?? ''
  // Without spaces, the unit is only the start of what follows.
  const shortest = word >= '\u3041' ? 1 : word.length
  for (let length = word.length; length && length >= shortest; length--) {
    const unit = ingredientUnit(word.slice(0, length))
    if (unit) return { ...unit, written: word.slice(0, length) }
  }
  return null
}

// "2 C flour" is cups, and "2度" is twice.
const LOWEST_BARE_TEMPERATURE = { c: 30, f: 30, 度: 4 }

function stepUnitAt(text, at, quantity) {
  const match = matchAt(STEP_UNIT, text, at)
  if (!match || quantity < LOWEST_BARE_TEMPERATURE[match[0].toLowerCase()]) return null
  return { ...UNITS[match.indexOf(match[0], 1) - 1], written: match[0] }
}

/**
 * The unit after a number that ends `at` this place, as `{ kind, id, size, written, end }`, or null. It `isGenerous`
 * where more is meant than the figure says: "1 heaped tsp", "20+ minutes".
 */
export function unitAfter(text, at, quantity) {
  const [between] = matchAt(BETWEEN, text, at)
  const start = at + between.length
  const unit = stepUnitAt(text, start, quantity) ?? ingredientUnitAt(text, start)
  return unit && { ...unit, end: start + unit.written.length, isGenerous: GENEROUS.test(between) }
}

/** The unit before a number that starts `at` this place, as in "gas mark 4" and "小さじ1". It has a `start`. */
export function unitBefore(text, at) {
  const [all, dial, spoon] = LEADING.exec(text.slice(Math.max(0, at - 9), at)) ?? []
  if (!all) return null
  const unit = spoon ? ingredientUnit(spoon) : { kind: 'setting', id: dial.toLowerCase(), size: 1 }
  return { ...unit, written: dial ?? spoon, start: at - all.length }
}
