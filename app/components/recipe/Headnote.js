import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { listExtras } from '../../domain/recipe'
import { clip } from '../../domain/words'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Text from '../core/Text'

// Folded, a text leaves the first ingredients in sight.
const FOLDED_LENGTH = 130
const isLong = text => text.length > FOLDED_LENGTH * 1.5 || text.split('\n', 5).length > 4

/** A text that is cut short if it is long, with a button to read all of what it is `named`. Other props reach the Text. */
export function FoldedText({ lead = '', text, named, ...props }) {
  const [isOpen, setOpen] = useState(false)
  const folds = isLong(text)
  const title = isOpen ? 'Show less' : 'Read more'
  return (
    <View>
      <Text selectable {...props}>
        {lead + (folds && !isOpen ? clip(text, FOLDED_LENGTH) : text)}
      </Text>
      {folds && (
        <Button
          title={title}
          label={`${title} of the ${named}`}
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
  const extras = listExtras(revision)
  if (!extras.length) return null
  return (
    <View style={[styles.headnote, style]}>
      {extras.map(({ field, text }) => (
        <FoldedText
          key={field.key}
          text={text}
          named={field.label.toLowerCase()}
          {...(!field.prose && { lead: `${field.label}: `, variant: 'small', tone: 'muted' })}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  headnote: { gap: space.xs },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.xs },
})
