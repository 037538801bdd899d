import { ErrorBoundary } from 'react-error-boundary'
import { ScrollView, StyleSheet } from 'react-native'

import { colors } from '../../style/tokens'
import Button from './Button'
import EmptyState from './EmptyState'

function WayBack({ error, resetErrorBoundary }) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon='pot-steam-outline'
        title='Something boiled over'
        message={`This screen couldn’t be shown. Your saved recipes are safe.\n${error.message}`}
      >
        <Button title='Back to the Library' variant='primary' onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </ScrollView>
  )
}

/** Turns a rendering error into a way back. */
export default function CrashGuard({ onReset, children }) {
  return (
    <ErrorBoundary FallbackComponent={WayBack} onReset={onReset}>
      {children}
    </ErrorBoundary>
  )
}

const styles = StyleSheet.create({ page: { flexGrow: 1, backgroundColor: colors.page } })
