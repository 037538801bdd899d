import { StyleSheet, View } from 'react-native'

import { countOf } from '../../domain'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'

export default function RatingInput({ value, onChange }) {
  return (
    <View style={[layout.wrap, styles.rating]}>
      <View role='radiogroup' aria-label='Rating' style={styles.stars}>
        {[1, 2, 3, 4, 5].map(stars => (
          <Touchable
            key={stars}
            role='radio'
            label={countOf(stars, 'star')}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
          >
            <Icon name={stars <= value ? 'star' : 'star-outline'} size={36} tone='accent' />
          </Touchable>
        ))}
      </View>
      {value !== null && <Button title='Clear' label='Clear rating' variant='quiet' onPress={() => onChange(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  rating: { justifyContent: 'space-between' },
  stars: { flexDirection: 'row' },
})
