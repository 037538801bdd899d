import { StyleSheet } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Text from '../core/Text'

/** A few highlighted words under a row, such as "was 750 g". Nothing, without any. */
export default function RowRemark({ text, variant = 'small' }) {
  if (!text) return null
  return (
    <Text variant={variant} style={styles.remark}>
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  remark: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.button,
    backgroundColor: colors.changedTint,
  },
})
