export { byTag } from './book/arrangeBook.js'
export { chapterOfTag, withChapterFor, withChapterHeads } from './book/bookChapters.js'
export {
  bookRows,
  entriesPrinting,
  withEntriesPlaced,
  chosenRevision,
  coveredRecipes,
  entriesByTitle,
  inOrderOf,
  keeperOrCurrent,
  titlePageRecipe,
  withMoved,
  withoutRecipes,
  withRecipes,
  withRestored,
} from './book/bookEntries.js'
export { BOOK_LIMITS, readBook, readBookOptions } from './book/bookSchema.js'
export { layOutBook, renderBook, someTitles } from './book/renderBook.js'
export { layOutComparison } from './compared/layOutComparison.js'
export { drawPages, drawPrint } from './html/drawPrint.js'
export { listCuts, listPreviewPhotos } from './html/printedPhotos.js'
export { gatherLog, gatherLogInSteps } from './log/gatherLog.js'
export { layOutLog, layOutLogInSteps, LOG_PARTS, renderLog } from './log/renderLog.js'
export { BOOK_PRESET_ID, builtInPresets, TEST_PRESET_ID } from './presets/builtInPresets.js'
export { MOST_BATCHES, PRINT_RANGES, readLayout, readPreset, widestMarginMm } from './presets/layoutSchema.js'
export { isPaperSide, PAPER_UNITS, paperName, paperOfRegion, PAPERS } from './presets/papers.js'
export { PRESET_NAME_LIMIT, presetCopyName, presetNameError } from './presets/presetNames.js'
export { layOutPrint, renderPrint } from './renderPrint.js'
export { sketchLayout } from './sketchLayout.js'
