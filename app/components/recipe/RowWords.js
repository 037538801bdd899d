import { Text as NativeText, StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { showRow } from '../../domain/amounts'
import { colors, fonts } from '../../style/tokens'

/** `showRow` for a row of this revision, in the cook's units and with their answers. Call it in an observer. */
export function useShownRow(revision, list, row, options) {
  const { batches, services, settings } = useStore()
  const choices = batches.choicesOf(revision.recipeId)
  return showRow(revision, list, row, { ...services.device, units: settings.unitDisplay, choices, ...options })
}

/** The `runs` of a row's name, note or step, to stand inside a Text. A tap on an amount asks whether it follows the batch. */
export default function RowWords({ revision, row, runs }) {
  const { batches } = useStore()
  return runs.map(({ text, amount, isChanged, isAside }, at) =>
    amount || isChanged || isAside ? (
      <NativeText
        key={at}
        style={[isChanged && styles.changed, isAside && styles.aside, amount?.scaling === 'unsure' && styles.unsure]}
        onPress={amount && (() => batches.askWhetherFollows(revision.recipeId, row, amount))}
      >
        {text}
      </NativeText>
    ) : (
      text
    ),
  )
}

const styles = StyleSheet.create({
  changed: { fontFamily: fonts.bold, color: colors.accent },
  aside: { color: colors.muted },
  unsure: { color: colors.ink, backgroundColor: colors.changedTint },
})
