import { ScrollView, StyleSheet } from 'react-native'

import EmptyState from '../core/EmptyState'
import CookButton from './CookButton'

/** An empty state, with its `title` and `message`, whose way out is its child, or else to cook the current revision. */
export default function NoCooks({ document, children, ...words }) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState icon='pot-steam-outline' {...words}>
        {children ?? <CookButton title='Cook it now' recipeId={document.id} revisionId={document.currentRevisionId} />}
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } })
