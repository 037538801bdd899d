import * as v from 'valibot'

import { EXTRAS } from '../../recipe/index.js'
import { isPaperSide, measurePage, PAPER_UNITS, PAPERS, POINTS_PER_MM } from './papers.js'

export const PRINT_RANGES = {
  marginMm: { min: 5, max: 40, step: 1 },
  fontPt: { min: 8, max: 20, step: 1 },
  ingredientColumns: { min: 1, max: 3, step: 1 },
  lineSpacing: { min: 1.15, max: 2, step: 0.05 },
  sideWidthPercent: { min: 25, max: 60, step: 5 },
}

export const MOST_BATCHES = 3

/** Small papers keep half of their shorter side for the text. */
export const widestMarginMm = ({ paper, ownSize }) =>
  Math.min(PRINT_RANGES.marginMm.max, Math.floor(measurePage({ paper, ownSize }).width / POINTS_PER_MM / 4))

// Each message finishes a sentence that starts with the setting's name.
function inRange(name) {
  const { min, max, step } = PRINT_RANGES[name]
  const message = `is not a ${step === 1 ? 'whole ' : ''}number from ${min} to ${max}`
  const isOnStep = value => step !== 1 || Number.isInteger(value)
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message), v.check(isOnStep, message))
}
const oneOf = values => v.picklist(values, `is not one of ${values.join(', ')}`)
export const flag = fallback => v.nullish(v.boolean('is not true or false'), fallback)

const areBatches = list =>
  Array.isArray(list) &&
  list.length <= MOST_BATCHES &&
  list.every(factor => typeof factor === 'number' && factor >= 0.01 && factor <= 1000)

const sideRanges = Object.entries(PAPER_UNITS).map(([unit, { min, max }]) => `${min} to ${max} ${unit}`)
const side = v.number('is not a number')
const ownSize = v.pipe(
  v.object({ width: side, height: side, unit: oneOf(Object.keys(PAPER_UNITS)) }, 'is not a width, a height and a unit'),
  v.check(
    ({ width, height, unit }) => isPaperSide(width, unit) && isPaperSide(height, unit),
    `has a side that is not ${sideRanges.join(' or ')}`,
  ),
)

const layoutEntries = {
  paper: oneOf(Object.keys(PAPERS)),
  ownSize: v.nullish(ownSize, () => ({ width: 170, height: 240, unit: 'mm' })),
  landscape: flag(false),
  marginMm: inRange('marginMm'),
  fontPt: inRange('fontPt'),
  ingredientColumns: inRange('ingredientColumns'),
  ingredientPlacement: oneOf(['side', 'top']),
  typeface: v.nullish(oneOf(['serif', 'sans']), 'serif'),
  lineSpacing: v.nullish(inRange('lineSpacing'), 1.35),
  sideWidthPercent: v.nullish(inRange('sideWidthPercent'), 35),
  fitToOnePage: flag(false),
  savesPages: flag(false),
  coverPlace: v.nullish(oneOf(['beside', 'above', 'end', 'none']), 'beside'),
  coverSize: v.nullish(oneOf(['small', 'medium', 'large']), 'medium'),
  coverShape: v.nullish(oneOf(['wide', 'square', 'tall', 'whole']), 'wide'),
  coverFocus: v.nullish(oneOf(['start', 'middle', 'end']), 'middle'),
  batches: v.nullish(
    v.custom(areBatches, `is not a list of up to ${MOST_BATCHES} numbers from 0.01 to 1000`),
    () => [],
  ),
  show: v.nullish(
    v.object(
      {
        ...Object.fromEntries(EXTRAS.map(({ key }) => [key, flag(true)])),
        stepNumbers: flag(true),
        tags: flag(true),
        notes: flag(true),
        revisionLabel: flag(true),
        headerFooter: flag(true),
        cookNotes: flag(false),
        ideas: flag(false),
        checkboxes: flag(false),
        changes: flag(false),
        testForm: flag(false),
        writingLines: flag(false),
        percentages: flag(false),
      },
      'is not a set of switches',
    ),
    {},
  ),
}

const layoutSchema = v.object(layoutEntries, 'is missing')

/** The settings of a preset, without its id and name, and with what it leaves out filled in. Throws on a bad value. */
export function readLayout(preset) {
  const { success, output, issues } = v.safeParse(layoutSchema, preset)
  if (!success) throw new Error(`The print setting ${v.getDotPath(issues[0]) ?? 'list'} ${issues[0].message}.`)
  return { ...output, marginMm: Math.min(output.marginMm, widestMarginMm(output)) }
}

export const isLayout = stored => v.is(layoutSchema, stored)

const presetSchema = v.looseObject({ id: v.string(), name: v.pipe(v.string(), v.regex(/\S/)), ...layoutEntries })

/** A stored preset made complete, or null when it is damaged. */
export const readPreset = stored => (v.is(presetSchema, stored) ? { ...stored, ...readLayout(stored) } : null)
