import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { layout } from '../../style/layout'
import { space, type } from '../../style/tokens'
import Chip from '../core/Chip'
import { amountKeypad } from './amountKeypad'
import RowField from './RowField'

export default observer(function DetailsFields({ form }) {
  const { details, tags } = form
  // With large text the two narrow fields take a line each.
  const { fontScale } = useWindowDimensions()
  const share = parts => ({ flexGrow: parts, flexBasis: parts * 80 * fontScale })
  return (
    <View style={layout.stack}>
      <RowField row={details} field='title' label='Title' multiline inputStyle={styles.title} />
      <View style={styles.pair}>
        <RowField row={details} field='servings' label='Servings' style={share(1)} {...amountKeypad} />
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
    </View>
  )
})

const styles = StyleSheet.create({
  title: { ...type.heading, paddingTop: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.xs },
})
