import { fold } from '../../text/index.js'

export const PRESET_NAME_LIMIT = 40

const isTaken = (name, presets) => presets.some(preset => fold(preset.name) === fold(name))

/** Why a preset can't have this name among `others`, or null. */
export function presetNameError(name, others) {
  if (!name.trim()) return 'Give the preset a name.'
  return isTaken(name.trim(), others) ? 'Another preset has this name.' : null
}

/** "Card copy", then "Card copy 2". */
export function presetCopyName(name, presets) {
  const stem = Array.from(name.replace(/ copy( \d+)?$/, ''))
  for (let count = 1; ; count++) {
    const suffix = count > 1 ? ` copy ${count}` : ' copy'
    const copy = stem.slice(0, PRESET_NAME_LIMIT - suffix.length).join('') + suffix
    if (!isTaken(copy, presets)) return copy
  }
}
