import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { yieldText } from '../../domain/content'
import { cooksOf } from '../../domain/history'
import { countOf } from '../../domain/text'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Stars from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import Headnote from './Headnote'

// Beyond this, a title at full size would fill a small screen.
const LONG_TITLE = 80

export default function RecipeHeading({ document, revision }) {
  const { device } = useStore().services
  const { sessions, average } = cooksOf(document, revision.id)
  const facts = [
    yieldText(revision, device),
    sessions.length > 0 && `Cooked ${sessions.length === 1 ? 'once' : countOf(sessions.length, 'time')}`,
  ].filter(Boolean)

  return (
    <View style={styles.heading}>
      <Text
        variant={revision.title.length > LONG_TITLE ? 'heading' : 'display'}
        role='heading'
        aria-level={2}
        maxFontSizeMultiplier={1.5}
      >
        {revision.title}
      </Text>
      {revision.changeSummary !== '' && <Text tone='muted'>{`“${revision.changeSummary}”`}</Text>}
      {facts.length > 0 && (
        <View style={layout.wrap}>
          <Text variant='small'>{facts.join(' · ')}</Text>
          {average !== null && <Stars rating={average} />}
        </View>
      )}
      {revision.tags.length > 0 && (
        <View style={styles.tags}>
          {revision.tags.map((tag, index) => (
            <Tag key={index} title={tag} />
          ))}
        </View>
      )}
      <Headnote revision={revision} style={styles.headnote} />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  headnote: { marginTop: space.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
})
