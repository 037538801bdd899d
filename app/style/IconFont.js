import createIconSet from '@expo/vector-icons/createIconSet'

import glyphs from './icons.generated.json'
import font from './icons.generated.ttf'

export default createIconSet(glyphs, 'proofbook-icons', font)
