import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import Stars from '../core/Stars'
import Text from '../core/Text'

// More than fills four lines. `numberOfLines` alone would hide the rest only after laying it out.
const FOLDED_LENGTH = 600

/** What one person said of a cook, under a `caption`. `lines` cuts the notes short. */
export default function Tasting({ tasting: { rating, notes }, caption, lines, selectable, style }) {
  return (
    <View style={style}>
      <View style={styles.heading}>
        {rating ? <Stars rating={rating} /> : null}
        <Text variant='caption' tone='muted' style={styles.caption}>
          {caption}
        </Text>
      </View>
      {notes.trim() !== '' && (
        <Text variant='small' numberOfLines={lines} selectable={selectable}>
          {lines ? notes.trim().slice(0, FOLDED_LENGTH) : notes}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ heading: { ...layout.wrap, rowGap: 0 }, caption: { flexShrink: 1 } })
