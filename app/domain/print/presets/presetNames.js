import { copyName, fold } from '../../words/index.js'

export const PRESET_NAME_LIMIT = 40

const isTaken = (name, presets) => presets.some(preset => fold(preset.name) === fold(name))

/** Why a preset can't have this name among `others`, or null. */
export function presetNameError(name, others) {
  if (!name.trim()) return 'Give the preset a name.'
  return isTaken(name.trim(), others) ? 'Another preset has this name.' : null
}

export const presetCopyName = (name, presets) =>
  copyName(
    name,
    presets.map(preset => preset.name),
    PRESET_NAME_LIMIT,
  )
