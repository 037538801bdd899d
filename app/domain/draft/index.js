export { checkForm, excessOf, hasEdits } from './checkForm.js'
export { blankRow, formOf, isBlankRow, ROW_FIELDS, tagsOf, textOf } from './form.js'
export { parentOfDraft, planSave, saveDraft } from './saveDraft.js'
export { isStoredDraft, packForm, unpackForm } from './storedDraft.js'
