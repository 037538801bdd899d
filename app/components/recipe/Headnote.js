import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { extrasOf } from '../../domain/content'
import { clip } from '../../domain/words'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Text from '../core/Text'

// Folded, a text leaves the first ingredients in sight.
const FOLDED_LENGTH = 130
const isLong = text => text.length > FOLDED_LENGTH * 1.5 || text.split('\n', 5).length > 4

function Extra({ field, text }) {
  const [isOpen, setOpen] = useState(false)
  const folds = isLong(text)
  const shown = folds && !isOpen ? clip(text, FOLDED_LENGTH) : text
  return (
    <View>
      <Text selectable variant={field.prose ? 'body' : 'small'} tone={field.prose ? 'ink' : 'muted'}>
        {field.prose ? shown : `${field.label}: ${shown}`}
      </Text>
      {folds && (
        <Button
          title={isOpen ? 'Show less' : 'Read more'}
          label={`${isOpen ? 'Show less' : 'Read more'} of the ${field.label.toLowerCase()}`}
          variant='quiet'
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.toggle}
        />
      )}
    </View>
  )
}

/** A revision's description, source and their like. Nothing, for one that has none. */
export default function Headnote({ revision, style }) {
  const extras = extrasOf(revision)
  if (!extras.length) return null
  return (
    <View style={[styles.headnote, style]}>
      {extras.map(extra => (
        <Extra key={extra.field.key} {...extra} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  headnote: { gap: space.xs },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.xs },
})
