import { stamp } from '../../../test/builders/index.js'
import {
  addTime,
  findTimers,
  formatCountdown,
  formatWait,
  hasRung,
  isTimer,
  msLeft,
  pauseOrResume,
  readWait,
  restOfRange,
  startTimer,
  stepInHand,
} from './index.js'

const inMinutes = text =>
  findTimers(text).map(({ seconds, maxSeconds }) => [...new Set([seconds / 60, maxSeconds / 60])].join('–'))

test.each([
  ['Bulk ferment 1 hour 30 minutes.', '90'],
  ['Bake 1 hour and 15 to 25 minutes.', '75–85'],
  ['1 Std. 15-20 Min. backen.', '75–80'],
  ['Bake 1 hr. 10 min. to 1 hr. 20 min.', '70–80'],
  ['Bake 50 min. to 1 hr.', '50–60'],
  ['Chill 1 hr. 15 minutes in the oven will then do.', '60', '15'],
  ['Braise an hour and a half to two hours.', '90–120'],
  ['Chill for an hour or 20 minutes in the freezer.', '60', '20'],
  ['Blend for 45 seconds.', '0.75'],
  ['Rest for half an hour, then an hour and a half.', '30', '90'],
  ['1 Std. gehen lassen.', '60'],
  ['小火炖15分钟。', '15'],
  ['Bake at 200 °C for 25-30 mins, turning every 10 minutes.', '25–30', '10'],
  ['Rinse 30 seconds to 1 minute.', '0.5–1'],
  ['Cook for another minute or two.', '1–2'],
  ['Cook for another 5 minutes.', '5'],
  ['Boil 1 minute or 2 minutes if frozen.', '1–2'],
  ['Marinate at least 15 minutes, or up to 2 hours.', '15–120'],
  ['This may take up to 15 minutes.', '15'],
  ['Bake for 20 minutes, then 10-15 more without the lid.', '20', '10–15'],
  ['Beat in an egg for 2 minutes, then 3 more eggs.', '2'],
  ['Ferment for 3 days.', '4320'],
  ['Cool for 10 minutes, then store for 3 days.', '10'],
  ['Keep at a simmer for 20 minutes.', '20'],
])('"%s" has timers', (text, ...minutes) => expect(inMinutes(text)).toEqual(minutes))

test.each([
  '',
  'Add the second egg, and wait a few minutes.',
  'Refrigerate for up to 3 days.',
  'Leftovers keep 4-5 days.',
  'Can be made up to 4 hours ahead.',
  'Cook the pasta 2 minutes less than the packet says.',
  'Roast 20 minutes per pound.',
  'Give it ten 1-second pulses.',
  'Feed it twice a day.',
  'Tear up the 2-day-old bread.',
  'A dish of the 1970s.',
  'Wait 99999999 hours.',
  'Im Kühlschrank 3 Tage haltbar.',
  '冷藏可保存3天。',
])('"%s" has none', text => expect(findTimers(text)).toEqual([]))

test('a timer is named for what is done, or else by its first words', () => {
  expect(findTimers('Bake 20 minutes covered, then 25–30 minutes uncovered. Macerate 1 hour.')).toEqual([
    { seconds: 1200, maxSeconds: 1200, label: 'Bake covered' },
    { seconds: 1500, maxSeconds: 1800, label: 'Bake uncovered' },
    { seconds: 3600, maxSeconds: 3600, label: 'Macerate 1 hour' },
  ])
})

describe('a timer of 25 to 30 minutes', () => {
  const when = stamp()
  const at = minutes => when.now.getTime() + minutes * 60000
  const timer = startTimer(
    { recipeId: 'r', sessionId: 's', title: 'Bread', label: 'Bake', seconds: 1500, maxSeconds: 1800 },
    when,
  )

  test('rings at the low end, and offers no more than reaches the high one', () => {
    expect([24.99, 25].map(minutes => hasRung(timer, at(minutes)))).toEqual([false, true])
    expect([25, 27, 31].map(minutes => restOfRange(timer, at(minutes)))).toEqual([300, 180, 0])
  })

  test('stands still while paused', () => {
    const paused = pauseOrResume(timer, at(10))
    expect(hasRung(paused, at(500))).toBe(false)
    expect(pauseOrResume(addTime(paused, 60, at(20)), at(100)).endsAt).toBe(at(116))
  })

  test('takes a minute at its end, or from now once it has rung', () => {
    expect(msLeft(addTime(timer, 60, at(10)), at(10))).toBe(16 * 60000)
    expect(addTime(timer, 60, at(27))).toMatchObject({ endsAt: at(28), spareSeconds: 120 })
  })

  test('is told from a damaged one', () => {
    expect([timer, { ...timer, endsAt: 'soon' }, { ...timer, endsAt: 1e300 }].map(isTimer)).toEqual([
      true,
      false,
      false,
    ])
  })
})

test('a typed time is whole numbers, and more than none', () => {
  expect(readWait(['1', ' 90 ', ''])).toEqual({ seconds: 9000 })
  for (const minutes of ['', '0', '1.5', '-2', 'ten'])
    expect(readWait(['', minutes, ''])).toEqual({ problem: expect.any(String) })
})

test('times are written as on a kitchen timer', () => {
  expect([5, 245, 3845].map(formatCountdown)).toEqual(['0:05', '4:05', '1:04:05'])
  expect([[45], [5400], [1500, 1800], [2700, 3600], [86400], [259200]].map(ends => formatWait(...ends))).toEqual([
    '45 s',
    '1 h 30 min',
    '25–30 min',
    '45 min – 1 h',
    '24 h',
    '3 days',
  ])
})

test.each([
  ['', undefined, 'a'],
  ['ab', undefined, 'c'],
  ['bc', { stepId: 'b', isDone: true }, 'd'],
  ['ab', { stepId: 'a', isDone: false }, 'a'],
  ['d', { stepId: 'd', isDone: true }, 'd'],
  ['a', { stepId: 'left out', isDone: false }, 'b'],
])('with "%s" ticked and the place %j, the step in hand is %s', (ticked, place, expected) => {
  const steps = [...'abcd'].map(id => ({ id }))
  expect(stepInHand(steps, place, id => ticked.includes(id)).id).toBe(expected)
})
