import { View } from 'react-native'

import { basisNames } from '../../domain/compare'
import { columnLabel, ratingText } from '../../domain/tries'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Segmented from '../core/Segmented'
import Select from '../core/Select'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

const SCOPE_NAMES = { picked: 'Ticked', cooked: 'Cooked', all: 'All revisions' }

const BEFORE = 'before'

const optionsOf = (names, values) => values.map(value => ({ value, label: names[value] }))

const Choice = ({ Control = Segmented, ...props }) =>
  props.options.length > 1 && (
    <View style={layout.stack}>
      <Text variant='label' tone='muted' aria-hidden>
        {props.label}
      </Text>
      <Control {...props} />
    </View>
  )

/** Which tries the table has, and how it shows them. `view` is from `useTriesView`. */
export default function ViewSheet({ view, onClose }) {
  const { scopes, scope, bases, basis, portion, order, table, reference, display, choose, chooseReference } = view
  const references = table.columns.map(column => ({
    value: column.id,
    label: [
      columnLabel(column),
      column.name,
      column.isKeeper && 'favourite',
      ratingText(column.cooks, display.decimalMark),
    ]
      .filter(Boolean)
      .join(' · '),
  }))
  const choice = key => value => choose({ [key]: value })
  return (
    <Sheet visible title='Table options' onClose={onClose}>
      <Choice label='Tries' options={optionsOf(SCOPE_NAMES, scopes)} value={scope} onChange={choice('scope')} />
      {view.people.length > 1 && (
        <Choice
          Control={Select}
          label='Cooked by'
          options={['', ...view.people].map(value => ({ value, label: value || 'Anyone' }))}
          value={view.person}
          onChange={view.choosePerson}
        />
      )}
      <Choice
        label='Amounts'
        options={optionsOf(basisNames(portion), bases)}
        value={basis}
        onChange={choice('basis')}
      />
      <Choice label='Order' options={view.orders} value={order} onChange={choice('order')} />
      <Choice
        Control={Select}
        label='Marked against'
        options={[{ value: BEFORE, label: 'The try before' }, ...references]}
        value={reference?.id ?? BEFORE}
        onChange={id => chooseReference(id !== BEFORE && id)}
      />
      <Button title='Done' variant='primary' onPress={onClose} />
    </Sheet>
  )
}
