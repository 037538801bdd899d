// Named exports only: each module then runs on first use, and start-up never loads the fonts.
export { builtInPresets } from './presets/builtInPresets.js'
export { layoutOf, PRESET_NAME_LIMIT, PRINT_RANGES, readPreset, widestMarginMm } from './presets/layoutSchema.js'
export { paperOfRegion, PAPERS } from './presets/papers.js'
export { renderPrint } from './renderPrint.js'
