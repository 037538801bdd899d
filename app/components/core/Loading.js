import { ActivityIndicator } from 'react-native'

import { layout } from '../../style/layout'
import { colors } from '../../style/tokens'

export default function Loading({ label }) {
  return <ActivityIndicator aria-label={label} size='large' color={colors.brand} style={layout.fill} />
}
