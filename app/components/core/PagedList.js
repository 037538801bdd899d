import { useState } from 'react'
import { View } from 'react-native'

import { sayCount } from '../../domain/words'
import Button from './Button'

const AT_A_TIME = 20

/** A list for a sheet, where none can be recycled: a few `items`, and more on request. `renderItem` sets the keys. */
export default function PagedList({ items, noun, atFirst = 5, renderItem, style }) {
  const [count, setCount] = useState(atFirst)
  const next = Math.min(items.length - count, AT_A_TIME)
  return (
    <View style={style}>
      {items.slice(0, count).map(renderItem)}
      {next > 0 && (
        <Button
          title={`Show ${sayCount(next, `more ${noun}`)}`}
          variant='quiet'
          onPress={() => setCount(count + next)}
        />
      )}
    </View>
  )
}
