import { ScrollView, StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'

/** An empty state, with its `title` and `message`, whose way out is to cook the current revision. */
export default function NoCooks({ document, ...words }) {
  const { cooking } = useStore()
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState icon='pot-steam-outline' {...words}>
        <Button
          title='Cook it now'
          variant='primary'
          onPress={() => cooking.begin(document.id, document.currentRevisionId)}
        />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } })
