import { View } from 'react-native'

import { countOf } from '../../domain/text'
import { layout } from '../../style/layout'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'

export default function RatingInput({ value, onChange }) {
  return (
    <View role='radiogroup' aria-label='Rating' style={layout.row}>
      {[1, 2, 3, 4, 5].map(stars => (
        <Touchable
          key={stars}
          role='radio'
          label={countOf(stars, 'star')}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
        >
          <Icon name={stars <= value ? 'star' : 'star-outline'} size={40} tone='accent' />
        </Touchable>
      ))}
    </View>
  )
}
