import fc from 'fast-check'

import { nameMeasures } from './nameMeasures.js'
import { measureChange, pairMeasures } from './pairMeasures.js'
import { sameMeasure } from './restated.js'
import { inWrittenUnit } from './scanAmounts.js'

const only = text => {
  const measures = nameMeasures(text)
  expect(measures).toHaveLength(1)
  return measures[0]
}

test.each([
  ['Rest 90 minutes.', 'time', 90],
  ['Rest 1½ hours.', 'time', 90],
  ['Rest 1 1/2 hrs', 'time', 90],
  ['Rest 1-1/2 hours', 'time', 90],
  ['1,5 Std. ruhen lassen', 'time', 90],
  ['Rest 1 hour 30 minutes.', 'time', 90],
  ['Rest 1 hour and 30 minutes.', 'time', 90],
  ['Rest 1h30.', 'time', 90],
  ['Rest an hour and a half.', 'time', 90],
  ['Rest one and a half hours.', 'time', 90],
  ['anderthalb Stunden gehen lassen', 'time', 90],
  ['发酵一个半小时', 'time', 90],
  ['１時間半寝かせる', 'time', 90],
  ['1時間30分煮る', 'time', 90],
  ['Cool for an hour.', 'time', 60],
  ['Cool for half an hour.', 'time', 30],
  ['eine halbe Stunde kochen', 'time', 30],
  ['eine Viertelstunde kochen', 'time', 15],
  ['Bake forty-five minutes.', 'time', 45],
  ['煮二十五分钟', 'time', 25],
  ['Give it a 20-minute rest.', 'time', 20],
  ['Bake 20–30 minutes.', 'time', 20, 30],
  ['Bake between 20 and 30 minutes.', 'time', 20, 30],
  ['20 bis 30 Minuten backen', 'time', 20, 30],
  ['Wait 30 seconds to 1 minute.', 'time', 0.5, 1],
  ['炖 50 分钟-60 分钟', 'time', 50, 60],
  ['Bake at 212F.', 'temperature', 100],
  ['Bake at 350°F (175°C).', 'temperature', 175],
  ['Bake at 175 °C/350 °F.', 'temperature', 175],
  ['Keep at 80°-85°F (25°-30°C).', 'temperature', 25, 30],
  ['Bei 180 Grad backen', 'temperature', 180],
  ['180℃で焼く', 'temperature', 180],
  ['Freeze at -18 °C.', 'temperature', -18],
  ['Bake at 200 -220 °C.', 'temperature', 200, 220],
  ['Turn it up from 200 to 230 °C.', 'temperature', 230],
  ['Prove 1 h 30.', 'time', 90],
  ['Add 1 000 g flour.', 'mass', 1000],
  ['Bake at 350 degrees.', 'degrees', 350],
  ['Add 2 heaped tsp salt.', 'volume', 9.8578],
  ['Add 2 C flour.', 'volume', 473.1765],
  ['Add 1,500 g flour.', 'mass', 1500],
  ['Add 1.125 kg flour.', 'mass', 1125],
  ['Ajouter 1\u202f500 g de farine.', 'mass', 1500],
  ['Ajouter 2 c. à s. de sucre.', 'volume', 29.5735],
  ['Add a tablespoon of the oil.', 'volume', 14.7868],
  ['Cuire 10/15 minutes.', 'time', 10, 15],
  ['Cuire 2/3 minutes.', 'time', 2, 3],
  ['Rest 3/4 hour.', 'time', 45],
  ['Bake at 200/180°C fan.', 'temperature', 200],
  ['Bake at 350/180°C.', 'temperature', 180],
  ['Heat the oven to 200C/180C fan/gas 6.', 'temperature', 200],
  ['Heat the oven to fan 160C, 180C or gas mark 4.', 'temperature', 180],
  ['Heat the oven to 220°C/425°F (200°C for a fan oven).', 'temperature', 220],
  ['Bake at 180°C (160 fan).', 'temperature', 180],
  ['Bei 200 °C (Umluft: 180 °C) backen.', 'temperature', 200],
  ['Add 1 lb 4 oz flour.', 'mass', 566.9905],
  ['加盐3.5克搅拌', 'mass', 3.5],
  ['醤油小さじ1/2を入れる', 'volume', 2.4645],
  ['Roll to ½ inch.', 'length', 12.7],
  ['Fold four times.', 'count', 4],
  ['Let it rise by 50%.', 'percent', 50],
  ['Bake at gas mark 4.', 'setting', 4],
])('reads %s', (text, kind, value, valueMax = value) => {
  expect(only(text)).toMatchObject({ kind, value: expect.closeTo(value, 3), valueMax: expect.closeTo(valueMax, 3) })
})

test.each([
  'Repeat step 2 in a second bowl.',
  'Add 2 eggs at 7:30.',
  'Add 1.125 g yeast.',
  'Ajouter 1 500 g de farine.',
  'Put it in a cup.',
  'Take 1/0 cup.',
  'Cook one hundred twenty minutes.',
  '煮一百二十分钟',
  '十分搅拌，第二天煮至7分熟',
  '2人分を2度揚げする',
  '采用"操作 2"来制作',
])('finds no measure in %s', text => {
  expect(nameMeasures(text)).toEqual([])
})

test.each([
  ['Bulk ferment for 6 hours at 24 °C.', 'bulk ferment', 'bulk ferment'],
  ['Leave for the bulk ferment, about 6 hours.', 'bulk ferment'],
  ['Levain: 6 hours.', 'levain'],
  ['Knead for 10 minutes, then cover and leave to rise for 2 hours.', 'knead', 'rise'],
  ['Preheat the oven to 245 °C and bake on the baking tray for 30 minutes.', 'oven', 'bake'],
  ['Bake 20 minutes covered, then 25 minutes uncovered.', 'bake covered', 'bake uncovered'],
  ['Bake 20 minutes, then 25 minutes more.', 'bake', 'bake (2)'],
  ['Heat the oven to 200 °C (180 °C fan).', 'oven'],
  ['Fold every 30 minutes, 4 times.', 'fold every', 'fold'],
  ['Reduce the oven to 230 °C and bake with steam for 20 minutes.', 'oven', 'bake'],
  ['Simmer, stirring, for 5 minutes.', 'simmer'],
  ['Simmer, stirring often for 5 minutes.', 'simmer'],
  ['Mix with 350 g water at 27 °C and 10 g of fine salt.', 'water', 'water', 'fine salt'],
  ['Bake until the inside reads 93 °C.', 'inside'],
  ['Zwiebeln schneiden und ca. 10 Min. anbraten.', 'anbraten'],
  ['2 EL Wasser unterrühren', 'Wasser'],
  ['上下火 180℃ 烤制 30 分钟，加入八角和盐 10g', '烤制', '烤制', '盐'],
  ['玉ねぎを切って5分炒め、10分煮ます。', '炒める', '煮'],
  ['After 5 minutes it is done.', ''],
])('names the numbers of %s', (text, ...names) => {
  expect(nameMeasures(text).map(({ name }) => name)).toEqual(names)
})

test('measures are the same whatever their units, and a value reads back in any of them', () => {
  const same = (left, right) => sameMeasure(only(left), only(right))
  expect(same('90 minutes', '1½ hours')).toBe(true)
  expect(same('350°F', '175°C (350°F)')).toBe(true)
  expect(same('350°F (175°C)', '350°F (180°C)')).toBe(false)
  expect(same('20 minutes', '20–25 minutes')).toBe(false)
  expect(same('100 g', '100 ml')).toBe(false)
  expect([inWrittenUnit(only('2 hours'), 90), inWrittenUnit(only('350°F'), 100)]).toEqual([1.5, 212])
})

describe('pairing', () => {
  function told(left, right) {
    const { pairs, removed, added, unsure } = pairMeasures(left, right)
    return [
      ...pairs.filter(pair => pair.isChanged).map(pair => `${pair.right.name} ${measureChange(pair)}`),
      ...removed.map(({ text }) => `-${text}`),
      ...added.map(({ text }) => `+${text}`),
      ...[...unsure.left, ...unsure.right].map(({ text }) => `?${text}`),
    ].join(' · ')
  }

  test.each([
    ['Bulk ferment for 6 hours.', 'Bulk ferment for 5 hours.', 'bulk ferment 6→5 hours'],
    ['Bake at 245 °C for 40 min.', 'Bake for 35 minutes at 260 °C.', 'bake 40→35 minutes · bake 245→260 °C'],
    ['Let it rise for 90 minutes.', 'Prove somewhere warm for 1½ hours.', ''],
    ['Let it rise for 90 minutes.', 'Prove somewhere warm for 2 hours.', 'prove 90 minutes→2 hours'],
    ['Cool for an hour.', 'Cool for 2 hours.', 'cool an hour→2 hours'],
    ['Bake at 350°F (175°C).', 'Bake at 375°F (190°C).', 'bake 350→375°F'],
    ['Heat the oven to 240 °C.', 'Bake at 200 °C (180 °C fan).', 'bake 240→200 °C'],
    ['Knead 10 min. Rest 20 min.', 'Rest 10 min. Knead 20 min.', 'rest 20→10 min · knead 10→20 min'],
    [
      'Bake 20 min covered, then 25 min uncovered.',
      'With the lid on, bake 25 min, then bake uncovered for 15 min.',
      'bake 20→25 min · bake uncovered 25→15 min',
    ],
    ['Knead 10 minutes.', 'Knead 12 minutes, then rest 10 minutes.', 'knead 10→12 minutes · +10 minutes'],
    ['Add 5 g salt and 10 g sugar.', 'Add 5 g sugar and 8 g salt.', 'sugar 10→5 g · salt 5→8 g'],
    ['蒸10 分钟后，关火', '小火蒸 15 分钟以上，关火', '蒸 10→15 分钟'],
    [
      'Bake 40 minutes.',
      'Bake 20 minutes, then uncover and bake 25 minutes.',
      '?40 minutes · ?20 minutes · ?25 minutes',
    ],
    ['Knead for 10 minutes.', 'Rest for 30 minutes.', '?10 minutes · ?30 minutes'],
    ['Knead for 10 minutes.', 'Rest for 10 minutes.', '?10 minutes · ?10 minutes'],
    ['Fold every 30 minutes.', 'Fold for 2 minutes.', '?30 minutes · ?2 minutes'],
    ['Add 100 g sugar.', 'Add 60 g honey.', '?100 g · ?60 g'],
    ['Prove for 45 minutes.', 'Prove overnight.', '-45 minutes'],
    ['放两勺香醋。', '放三勺香醋。', '香醋 两勺→三勺'],
    ['放 1 勺香醋。', '放 15ml 香醋。', '香醋 1 勺→15ml'],
    ['Mit 2 Tassen Brühe ablöschen.', '500 ml Brühe angießen.', 'Brühe 2 Tassen→500 ml'],
    ['Add 1 cup flour.', 'Add 1 cup (120 g) flour.', '+120 g'],
    ['Add 1 cup sugar.', 'Add 200 g honey.', '-1 cup · +200 g'],
    ['Cook 12 min and leave 10 min.', 'Cook it 15 min, then leave it 5 min.', 'cook 12→15 min · leave 10→5 min'],
    ['Bake the loaf for 40 min.', 'Bake the bread for 50 min.', '?40 min · ?50 min'],
    ['Boil potatoes 20 min', 'Boil eggs 8 min', '?20 min · ?8 min'],
    ['Simmer the sauce for 20 min.', 'Simmer for 30 min, until the sauce is thick.', 'simmer 20→30 min'],
    ['Fry the onions for 10 min.', 'Fry the garlic for 1 min; the onions stay raw.', '?10 min · ?1 min'],
    ['Die Nudeln 9 Min. kochen.', 'Die Soße 15 Min. kochen, die Nudeln nach Packung.', '?9 Min · ?15 Min'],
    ['人参を10分煮る。', '大根を20分煮て、人参は最後に加える。', '?10分 · ?20分'],
    ['鸡蛋炒 1 分钟。', '番茄炒 3 分钟，鸡蛋最后再放。', '?1 分钟 · ?3 分钟'],
    ['Boil potatoes for 20 min; add eggs.', 'Boil eggs for 8 min; add potatoes.', '?20 min · ?8 min'],
    ['Reis 20 Minuten kochen, Eier dazugeben.', 'Eier 8 Minuten kochen, Reis dazugeben.', '?20 Minuten · ?8 Minuten'],
    ['Reis 20 Minuten kochen.', 'Reis ca. 15 Minuten köcheln lassen.', 'köcheln 20→15 Minuten'],
    [
      'Öl über die Kartoffeln geben und backen bei 240 °C Umluft.',
      'Öl über die Kartoffeln geben und backen bei 200 °C (Umluft 180 °C).',
      'backen 240→180 °C',
    ],
    ['Toast the nuts for 5 min.', 'Bake the cake for 45 min.', '?5 min · ?45 min'],
    ['Roast the nuts for 5 min.', 'Toast the nuts for 8 min.', 'toast 5→8 min'],
    ['Knead for 10 min.', 'Stir for 1 min; do not knead.', '?10 min · ?1 min'],
    ['Cool for 10 min.', 'Freeze for 2 hours.', '?10 min · ?2 hours'],
    ['Fry 3 min per side.', 'Fry 7 min in all.', '?3 min · ?7 min'],
    ['Fry 3 min per side.', 'Sear for 2 min on each side.', 'sear 3→2 min'],
    ['Bake 30 min and serve.', 'Bake until done and serve within 2 hours.', '?30 min · ?2 hours'],
    ['Laisser la pâte reposer pendant 20 min.', 'Laisser la pâte cuire pendant 45 min.', '?20 min · ?45 min'],
    ['Laisser reposer 20 min.', 'Laisser la pâte reposer 45 min.', ' 20→45 min'],
    ['Add 1 heaped tbsp cocoa.', 'Add 1 level tbsp cocoa.', 'cocoa 1 heaped tbsp→1 level tbsp'],
    ['Bake at 325°F.', 'Bake at 325°F (150°C fan).', ''],
    ['排骨焯水 3 分钟。', '排骨直接炖 50 分钟。', '?3 分钟 · ?50 分钟'],
  ])('%s | %s', (left, right, expected) => {
    expect(told(left, right)).toBe(expected)
  })

  test('every measure of any two texts is accounted for once, at the place where it stands', () => {
    const PIECES = '1 20 ½ 1/2 1,5 an half 半 十 - to ( ) / x . , min hours °C °F g cup 分钟 bake rest every gas'.split(
      ' ',
    )
    const text = fc
      .array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(' ', ' ', '')), { maxLength: 30, size: 'max' })
      .map(pieces => pieces.flat().join(''))
    const holds = (left, right) => {
      const { pairs, removed, added, unsure } = pairMeasures(left, right)
      for (const [side, whole, lone] of [
        ['left', left, removed],
        ['right', right, added],
      ]) {
        const all = [...pairs.map(pair => pair[side]), ...lone, ...unsure[side]].sort((a, b) => a.start - b.start)
        expect(all).toEqual(nameMeasures(whole))
        all.forEach(({ start, end, text: written, value, valueMax }, at) => {
          expect([whole.slice(start, end), value <= valueMax]).toEqual([written, true])
          expect(start).toBeGreaterThanOrEqual(all[at - 1]?.end ?? 0)
        })
      }
    }
    fc.assert(fc.property(text, text, holds), { seed: 5, numRuns: 600 })
  })
})
