import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatScore } from '../../domain/history'
import Icon from './Icon'

function starAt(position, rating) {
  if (rating >= position - 0.25) return 'star'
  return rating >= position - 0.75 ? 'star-half-full' : 'star-outline'
}

export const ratingLabel = (rating, decimalMark) => `${formatScore(rating, decimalMark)} of 5 stars`

/** Shows a rating, or an average of several. */
export default function Stars({ rating, size = 16 }) {
  const { decimalMark } = useStore().services.device
  return (
    <View accessible role='img' aria-label={ratingLabel(rating, decimalMark)} style={styles.stars}>
      {[1, 2, 3, 4, 5].map(position => (
        <Icon key={position} name={starAt(position, rating)} size={size} tone='accent' />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } })
