// Named exports only: each module then runs on first use, and start-up never loads the fonts.
export { builtInPresets } from './presets/builtInPresets.js'
export { layoutOf, PRINT_RANGES, readPreset, widestMarginMm } from './presets/layoutSchema.js'
export { paperOfRegion, PAPERS } from './presets/papers.js'
export { PRESET_NAME_LIMIT, presetCopyName, presetNameError } from './presets/presetNames.js'
export { renderPrint } from './renderPrint.js'
export { sketchLayout } from './sketchLayout.js'
