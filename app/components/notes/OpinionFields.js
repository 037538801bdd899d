import { StyleSheet, View } from 'react-native'

import { LIMITS } from '../../domain/recipe'
import { sayCount } from '../../domain/words'
import Field from '../core/Field'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'

/** The stars and notes of a form. `savedNotes` are those that it opened with. One of several `isBrief`. */
export default function OpinionFields({ draft: { rating, notes }, savedNotes, error, isBrief, onChange }) {
  return (
    <>
      <View role='radiogroup' aria-label='Rating' style={styles.stars}>
        {[1, 2, 3, 4, 5].map(stars => (
          <Touchable
            key={stars}
            role='radio'
            label={sayCount(stars, 'star')}
            aria-checked={stars === rating}
            onPress={() => onChange({ rating: stars })}
          >
            <Icon name={stars <= rating ? 'star' : 'star-outline'} size={40} tone='accent' />
          </Touchable>
        ))}
      </View>
      <Field
        label='Notes'
        hideLabel={isBrief}
        placeholder={isBrief ? 'Taste and texture' : 'Taste, texture, and “Next time…”'}
        multiline
        // A file may hold longer notes than can be typed, and Android would cut them to the limit.
        maxLength={Math.max(LIMITS.typedSessionNotes, savedNotes.length)}
        value={notes}
        error={error}
        onChangeText={text => onChange({ notes: text })}
        inputStyle={isBrief ? styles.brief : styles.notes}
      />
    </>
  )
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  // The text scrolls inside the field, so that the line being typed stays above the keyboard.
  notes: { height: 136 },
  brief: { height: 66 },
})
