import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { EXTRAS, findField } from '../../domain/recipe'
import { layout } from '../../style/layout'
import { space, type } from '../../style/tokens'
import Button from '../core/Button'
import Chip from '../core/Chip'
import { amountKeypad } from './amountKeypad'
import RowField from './RowField'

// Return starts a new line here, and doesn't move on.
const PARAGRAPHS = { submitBehavior: 'newline', blurOnSubmit: false, onSubmitEditing: undefined, enterKeyHint: 'enter' }

/** The title, servings and tags. The other details stay out of the way until they are asked for or filled in. */
export default observer(function DetailsFields({ form }) {
  const { details, tags, hiddenDetails } = form
  const isShown = ({ key }) => !hiddenDetails.includes(key)
  const yieldUnit = findField('recipe', 'yieldUnit')
  // With large text the narrow fields take a line each.
  const { fontScale } = useWindowDimensions()
  const share = parts => ({ flexGrow: parts, flexBasis: parts * 80 * fontScale })
  return (
    <View style={layout.stack}>
      <RowField row={details} field='title' label='Title' multiline inputStyle={styles.title} />
      <View style={styles.pair}>
        <RowField
          row={details}
          field='servings'
          label={details.text('yieldUnit').trim() ? 'How many' : 'Servings'}
          style={share(1)}
          {...amountKeypad}
        />
        {isShown(yieldUnit) && (
          <RowField
            row={details}
            field='yieldUnit'
            label={yieldUnit.label}
            placeholder='cookies, loaves, jars'
            autoCapitalize='none'
            style={share(2)}
          />
        )}
        <RowField
          row={details}
          field='newTags'
          label='Tags'
          placeholder='Add a tag'
          autoCapitalize='none'
          error={details.problems.tags}
          style={share(2)}
        />
      </View>
      {tags.length > 0 && (
        <View style={styles.chips}>
          {tags.map(tag => (
            <Chip
              key={tag}
              title={tag}
              label={`Remove tag ${tag}`}
              icon='close'
              onPress={() => form.setTags(tags.filter(other => other !== tag))}
            />
          ))}
        </View>
      )}
      {EXTRAS.filter(isShown).map(({ key, label, prose }) => (
        <RowField key={key} row={details} field={key} label={label} multiline {...(prose && PARAGRAPHS)} />
      ))}
      {hiddenDetails.length > 0 && (
        <Button title='More details' icon='plus' variant='quiet' onPress={form.showAllDetails} style={styles.more} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  title: { ...type.heading, paddingTop: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.xs },
  more: { alignSelf: 'flex-start', marginLeft: -space.sm, marginTop: -space.xs, marginBottom: -space.md },
})
