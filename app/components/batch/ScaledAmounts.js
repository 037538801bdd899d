import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { amountsInWords, quoteAmount } from '../../domain/amounts'
import { LISTS } from '../../domain/recipe'
import { clip } from '../../domain/words'
import Button from '../core/Button'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'

const AmountSwitches = observer(function AmountSwitches({ revision }) {
  const { batches } = useStore()
  const { recipeId } = revision
  const choices = batches.choicesOf(recipeId)
  return LISTS.flatMap(list =>
    revision[list].flatMap((row, at) =>
      amountsInWords(revision, list, row, choices).map(amount => (
        <SwitchRow
          key={`${row.id} ${amount.key}`}
          label={`${amount.text} in ${list === 'steps' ? `step ${at + 1}` : clip(row.name)}`}
          hint={quoteAmount(row, amount)}
          value={amount.scaling === 'follows'}
          disabled={amount.isUnsure}
          onChange={follows => batches.setFollows(recipeId, { rowId: row.id, key: amount.key, follows })}
        />
      )),
    ),
  )
})

/** Every amount among a revision's words, each with a switch: the way to them for a screen reader, or a broad thumb. */
export default function ScaledAmounts({ revision }) {
  const [isOpen, setOpen] = useState(false)
  if (!LISTS.some(list => revision[list].some(row => amountsInWords(revision, list, row).length))) return null
  return (
    <>
      <Button title='What follows the batch' variant='quiet' aria-haspopup='dialog' onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title='What follows the batch?' onClose={() => setOpen(false)}>
        <Text tone='muted'>An amount that is switched off stays as written.</Text>
        <AmountSwitches revision={revision} />
      </Sheet>
    </>
  )
}
