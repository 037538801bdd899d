import fc from 'fast-check'

import { seeded } from '../../../test/builders/generate.js'
import { spell, wordsOn } from '../compare/index.js'
import { diffText, readableWords } from './diffText.js'
import { tokenize } from './tokenize.js'

const SIGNS = { same: text => text, added: text => `[+${text}]`, removed: text => `[-${text}]` }
const marked = words => words.map(({ status, text }) => SIGNS[status](text)).join('')

test.each([
  ['Add 1.5 kg, 1,5 l or 1/2 cup.', 'Add|1.5|kg|,|1,5|l|or|1/2|cup|.'],
  ['1 1/2 cups, 2 ½ eggs, .5 g at 1:30', '1 1/2|cups|,|2 ½|eggs|,|.5|g|at|1:30'],
  ["Don't use medium-high heat", "Don't|use|medium-high|heat"],
  ['Würzen.Dann 70g Öl', 'Würzen|.|Dann|70g|Öl'],
  ['cre\u0300me bru\u0302le\u0301e', 'cre\u0300me|bru\u0302le\u0301e'],
  ['Смешайте муку', 'Смешайте|муку'],
  ['आटा गूँधिए।', 'आटा|गूँधिए|।'],
  ['اِخْلِط ١٫٥ كوب', 'اِخْلِط|١٫٥|كوب'],
  ['2 ק"ג קמח', '2|ק"ג|קמח'],
  ['밀가루를 섞는다', '밀가루를|섞는다'],
  ['加盐3.5g，卵をまぜる', '加|盐|3.5g|，|卵|を|ま|ぜ|る'],
  ['น้ำตาล ๑๒', 'น้ำ|ต|า|ล|๑๒'],
  ['👩🏽‍🍳🇩🇪🇫🇷❤️1️⃣', '👩🏽‍🍳|🇩🇪|🇫🇷|❤️|1️⃣'],
])('tokens of %s', (text, tokens) => {
  expect(tokenize(text).filter(token => token.trim())).toEqual(tokens.split('|'))
})

test.each([
  ['one word', 'Bake for 40 minutes.', 'Bake for 45 minutes.', 'Bake for [-40][+45] minutes.'],
  ['a whole number', 'Add 1.5 kg of it', 'Add 1.25 kg of it', 'Add [-1.5][+1.25] kg of it'],
  ['a mixed number', 'Add 1 1/2 cups of it', 'Add 2 1/2 cups of it', 'Add [-1 1/2][+2 1/2] cups of it'],
  ['neighbours as a phrase', 'Rest for an hour now', 'Rest for two days now', 'Rest for [-an hour][+two days] now'],
  [
    'across a stray word',
    'Season with salt and pepper before serving',
    'Season with thyme and lemon before serving',
    'Season with [-salt and pepper][+thyme and lemon] before serving',
  ],
  ['round a short word that matters', '2 egg yolks', '3 egg whites', '[-2][+3] egg [-yolks][+whites]'],
  ['round a short unit', '20 min covered', '25 min uncovered', '[-20][+25] min [-covered][+uncovered]'],
  ['round a unit of one letter', 'Then add 5 g salt', 'Then add 8 g sugar', 'Then add [-5][+8] g [-salt][+sugar]'],
  ['round a denial', 'Then do not stir it', 'Then must not shake it', 'Then [-do][+must] not [-stir][+shake] it'],
  ['round a character that matters', '然后加盐炒均匀', '然后放盐拌均匀', '然后[-加][+放]盐[-炒][+拌]均匀'],
  ['two insertions apart', 'Add the oil', 'Add all the warm oil', 'Add [+all ]the[+ warm] oil'],
  ['a sentence with its own stop', 'Season it. Use thyme. Bake.', 'Season it. Bake.', 'Season it. [-Use thyme. ]Bake.'],
  ['a last sentence with its own stop', 'Mix it. Use thyme.', 'Stir it.', '[-Mix][+Stir] it.[- Use thyme.]'],
  ['spacing alone', '煮15分钟左右', '煮 15 分钟左右', '煮[+ ]15[+ ]分钟左右'],
  ['punctuation alone', 'Mix well, then rest', 'Mix well; then rest.', 'Mix well[-,][+;] then rest[+.]'],
  ['Chinese by character', '放入一勺豆瓣翻炒', '放入两勺豆瓣酱翻炒', '放入[-一][+两]勺豆瓣[+酱]翻炒'],
  ['Cyrillic by word', 'Добавьте муку и соль', 'Добавьте муки и соль', 'Добавьте [-муку][+муки] и соль'],
  ['an emoji whole', 'Serve it 👩🏽‍🍳', 'Serve it 👩🏿‍🍳', 'Serve it [-👩🏽‍🍳][+👩🏿‍🍳]'],
  [
    'a rewrite whole',
    'Shape and chill.',
    'Divide it and form rounds.',
    '[-Shape and chill.][+Divide it and form rounds.]',
  ],
  ['a long addition as an addition', 'Bake', 'Bake until it sounds hollow', 'Bake[+ until it sounds hollow]'],
  ['text from nothing', '', 'sifted', '[+sifted]'],
])('marks %s', (_, left, right, expected) => {
  expect(marked(diffText(left, right))).toBe(expected)
})

test('a word in another normal form is spelled twice but not shown as a change', () => {
  const [left, right] = ['Add crème and 2 eggs', 'Add cre\u0300me and 3 eggs']
  const words = diffText(left, right)
  expect(['left', 'right'].map(side => spell(wordsOn(side, words)))).toEqual([left, right])
  expect(marked(readableWords(words))).toBe('Add cre\u0300me and [-2][+3] eggs')
})

test('hundreds of scattered edits in a long text are each found', () => {
  const below = seeded(3)
  const left = Array.from({ length: 2000 }, () => String.fromCharCode(0x4e00 + below(400)))
  const right = left.map((character, at) => (at % 8 ? character : String.fromCharCode(0x4e00 + below(400))))
  const removed = diffText(left.join(''), right.join('')).filter(({ status }) => status === 'removed')
  expect(removed.length).toBeGreaterThan(240)
  expect(spell(removed).length).toBeLessThanOrEqual(250)
})

describe('for any two texts', () => {
  const PIECES = [
    ...'mix the flour and salt until smooth 1 2 1/2 1.5 ½ é e\u0301 \u0301 мука आटा خبز 盐 水 翻炒 น้ำ が か\u3099 👩🏽‍🍳 🇩🇪 \u200d'.split(
      ' ',
    ),
    ...[' ', ' ', ' ', ' ', ' ', ' ', '  ', '\n', '\u00a0', '.', '. ', ', ', '-', "'", '/', '。', '，'],
  ]
  const piece = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...PIECES) },
    fc.string({ unit: 'binary', maxLength: 2 }),
  )
  const stretch = fc.array(piece, { maxLength: 25, size: 'max' }).map(pieces => pieces.join(''))
  // Shared stretches with an edit after each, as real revisions have.
  const pair = fc
    .array(fc.tuple(stretch, piece, fc.oneof(piece, stretch, fc.constant('')), fc.boolean()), { maxLength: 8 })
    .map(parts => [false, true].map(side => parts.map(([kept, a, b, flip]) => kept + (flip === side ? a : b)).join('')))
  const check = holds =>
    fc.assert(
      fc.property(fc.oneof({ weight: 4, arbitrary: pair }, fc.tuple(stretch, stretch)), ([left, right]) =>
        holds(diffText(left, right), { left, right }),
      ),
      { seed: 3, numRuns: 1500 },
    )

  test('the words spell both exactly', () =>
    check((words, texts) => {
      expect({ left: spell(wordsOn('left', words)), right: spell(wordsOn('right', words)) }).toEqual(texts)
      expect(words.filter(({ text }) => !text)).toEqual([])
    }))

  test('no token is cut', () =>
    check((words, texts) => {
      const inked = tokens => tokens.filter(token => token.trim())
      for (const side of ['left', 'right']) {
        expect(inked(wordsOn(side, words).flatMap(({ text }) => tokenize(text)))).toEqual(inked(tokenize(texts[side])))
      }
    }))
})
