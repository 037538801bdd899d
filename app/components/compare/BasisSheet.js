import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { hasOwnBase, listBaseChoices, portionName } from '../../domain/compare'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Chip from '../core/Chip'
import Notice from '../core/Notice'
import Segmented from '../core/Segmented'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

const basesFor = portion => [
  { value: 'written', label: 'Unscaled', hint: 'Each amount as it stands in the recipe.' },
  { value: 'serving', label: `Per ${portion}`, hint: `Each amount for one ${portion} of its revision.` },
  {
    value: 'base',
    label: 'Percentages',
    hint: 'Each amount against the ingredients chosen here, as bakers weigh against the flour. Your choice is kept with the recipe.',
  },
]

const basesOf = store => basesFor(portionName(store.pair.right))
const basisOf = store => basesOf(store).find(({ value }) => value === store.chosenBasis.kind)

export const BasisButton = observer(function BasisButton({ store, onPress }) {
  const { label } = basisOf(store)
  return (
    <Button
      title={label}
      label={`Amounts: ${label}`}
      icon='scale-balance'
      variant='quiet'
      aria-haspopup='dialog'
      onPress={onPress}
    />
  )
})

/** Chooses what amounts are measured against. */
export default observer(function BasisSheet({ store, onClose }) {
  const { baseIds, chosenBasis } = store
  const { kind } = chosenBasis
  return (
    <Sheet visible title='Compare amounts' onClose={onClose}>
      <Segmented label='Amounts' options={basesOf(store)} value={kind} onChange={store.setBasisKind} />
      <Text variant='small' tone='muted'>
        {basisOf(store).hint}
      </Text>
      {kind === 'base' && (
        <View role='group' aria-label='Base ingredients' style={styles.choices}>
          {listBaseChoices(store.written, baseIds).map(({ id, name }) => (
            <Chip key={id} title={name} selected={baseIds.includes(id)} onPress={() => store.toggleBase(id)} />
          ))}
        </View>
      )}
      {kind === 'base' && (
        <Button
          title='Let the app choose'
          variant='quiet'
          disabled={!hasOwnBase(store.document)}
          onPress={store.resetBase}
        />
      )}
      {store.problem && <Notice message={store.problem} />}
      <Button title='Done' variant='primary' onPress={onClose} />
    </Sheet>
  )
})

const styles = StyleSheet.create({ choices: { ...layout.wrap, rowGap: 0 } })
