import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cookedRevisions } from '../../domain/tries'
import { space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text, { useLargeText } from '../core/Text'
import Touchable from '../core/Touchable'
import ShareSheet from '../share/ShareSheet'

export default function RecipeTools({ document, revision }) {
  const { navigator, tries } = useStore()
  const [isSharing, setSharing] = useState(false)
  const isLarge = useLargeText()
  const recipeId = document.id
  const hasTries = cookedRevisions(document).length > 1
  const tools = [
    {
      label: 'Compare',
      icon: 'file-compare',
      disabled: document.revisions.length < 2,
      onPress: () => navigator.navigate('Compare', { recipeId, rightId: revision.id }),
    },
    ...(hasTries ? [{ label: 'Tries', icon: 'table', onPress: () => tries.open(document) }] : []),
    {
      label: 'Notes',
      icon: 'note-text-outline',
      onPress: () => navigator.navigate('Notes', { recipeId, revisionId: revision.id }),
    },
    { label: 'Share', icon: 'share-variant-outline', onPress: () => setSharing(true) },
    {
      label: 'Print/PDF',
      icon: 'printer-outline',
      onPress: () => navigator.navigate('Print', { recipeId, revisionId: revision.id }),
    },
  ]
  return (
    <View style={styles.tools}>
      {tools.map(({ label, icon, ...press }) => (
        <Touchable key={label} label={label} {...press} style={[styles.tool, isLarge && styles.paired]}>
          <Icon name={icon} size={24} tone='accent' />
          <Text variant='small'>{label}</Text>
        </Touchable>
      ))}
      {isSharing && <ShareSheet document={document} revision={revision} onClose={() => setSharing(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -space.sm },
  tool: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs, paddingVertical: space.gap },
  paired: { flexBasis: '50%' },
})
