import { readLayout } from './layoutSchema.js'

/** The preset that a new book starts from. */
export const BOOK_PRESET_ID = '6f1d2c4e-8a0b-4c57-9e31-5b7a00000006'

/** The one that a recipe goes out for testing in. */
export const TEST_PRESET_ID = '6f1d2c4e-8a0b-4c57-9e31-5b7a00000004'

const builtIn = (id, name, layout) => ({ id, name, isBuiltIn: true, ...readLayout({ savesPages: true, ...layout }) })

/** The presets that every device has, the default first. `paper` is the device's everyday paper. */
export const builtInPresets = paper => [
  builtIn('6f1d2c4e-8a0b-4c57-9e31-5b7a00000001', 'Everyday', {
    paper,
    marginMm: 18,
    fontPt: 12,
    ingredientColumns: 1,
    ingredientPlacement: 'side',
  }),
  builtIn('6f1d2c4e-8a0b-4c57-9e31-5b7a00000002', 'Large kitchen type', {
    paper,
    marginMm: 14,
    fontPt: 16,
    ingredientColumns: 2,
    ingredientPlacement: 'top',
    typeface: 'sans',
    lineSpacing: 1.3,
    coverPlace: 'none',
    show: { tags: false, revisionLabel: false, checkboxes: true },
  }),
  builtIn('6f1d2c4e-8a0b-4c57-9e31-5b7a00000003', 'Card', {
    paper: 'Card4x6',
    landscape: true,
    marginMm: 7,
    fontPt: 10,
    ingredientColumns: 1,
    ingredientPlacement: 'side',
    lineSpacing: 1.2,
    fitToOnePage: true,
    coverPlace: 'none',
    show: { description: false, tags: false, revisionLabel: false, headerFooter: false },
  }),
  builtIn(TEST_PRESET_ID, 'Test sheet', {
    paper,
    marginMm: 15,
    fontPt: 10,
    ingredientColumns: 1,
    ingredientPlacement: 'side',
    typeface: 'sans',
    sideWidthPercent: 40,
    coverPlace: 'none',
    show: { tags: false, checkboxes: true, changes: true, testForm: true, writingLines: true },
  }),
  builtIn('6f1d2c4e-8a0b-4c57-9e31-5b7a00000005', 'Baker’s sheet', {
    paper,
    marginMm: 16,
    fontPt: 11,
    ingredientColumns: 1,
    ingredientPlacement: 'top',
    typeface: 'sans',
    batches: [1, 2, 3],
    coverPlace: 'none',
    show: { description: false, tags: false, percentages: true },
  }),
  builtIn(BOOK_PRESET_ID, 'Cookbook', {
    paper,
    marginMm: 20,
    fontPt: 12,
    ingredientColumns: 1,
    ingredientPlacement: 'side',
    coverPlace: 'end',
    coverSize: 'large',
    show: { revisionLabel: false },
  }),
  builtIn('6f1d2c4e-8a0b-4c57-9e31-5b7a00000007', 'Paperback', {
    paper: 'Book6x9',
    marginMm: 15,
    fontPt: 11,
    ingredientColumns: 2,
    ingredientPlacement: 'top',
    lineSpacing: 1.25,
    coverPlace: 'end',
    coverSize: 'large',
    show: { revisionLabel: false },
  }),
]
