import fc from 'fast-check'

import { PAPERS } from '../../app/domain/print/index.js'

const SWITCHES =
  'stepNumbers tags notes revisionLabel headerFooter cookNotes checkboxes changes testForm writingLines'.split(' ')

const side = fc.integer({ min: 100, max: 360 })
const seldom = fc.nat(4).map(chance => chance === 4)

/** Any settings that the app can hold. */
export const arbitraryPreset = fc.record({
  paper: fc.constantFrom(...Object.keys(PAPERS)),
  ownSize: fc.record({ width: side, height: side, unit: fc.constant('mm') }),
  landscape: fc.boolean(),
  marginMm: fc.integer({ min: 5, max: 40 }),
  fontPt: fc.integer({ min: 8, max: 20 }),
  ingredientColumns: fc.integer({ min: 1, max: 3 }),
  ingredientPlacement: fc.constantFrom('side', 'top'),
  typeface: fc.constantFrom('serif', 'sans'),
  lineSpacing: fc.constantFrom(1.15, 1.35, 1.6, 2),
  sideWidthPercent: fc.integer({ min: 25, max: 60 }),
  fitToOnePage: seldom,
  savesPages: fc.boolean(),
  batches: fc.constantFrom([], [], [], [], [], [1, 1 / 3, 12]),
  show: fc.record({ ...Object.fromEntries(SWITCHES.map(name => [name, fc.boolean()])), percentages: seldom }),
})
