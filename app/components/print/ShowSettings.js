import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { EXTRAS, valueOf } from '../../domain/content'
import { cooksOf } from '../../domain/history'
import SwitchRow from '../core/SwitchRow'

const switchesFor = (document, revision) => [
  { name: 'stepNumbers', label: 'Step numbers' },
  ...EXTRAS.map(field => ({
    name: field.key,
    label: field.label,
    hint: valueOf(field, revision) ? undefined : 'This revision has none',
  })),
  { name: 'tags', label: 'Tags' },
  { name: 'notes', label: 'Ingredient notes' },
  { name: 'revisionLabel', label: 'Revision label', hint: 'Number, date, author and summary' },
  { name: 'headerFooter', label: 'Header and footer', hint: 'Title, revision and page number' },
  { name: 'checkboxes', label: 'Tick boxes' },
  {
    name: 'changes',
    label: 'Change marks',
    hint: revision.parentRevisionId ? 'What changed since the revision before' : 'A first revision has none',
  },
  {
    name: 'cookNotes',
    label: 'Tasting notes',
    hint: cooksOf(document, revision.id).sessions.length
      ? 'Ratings and notes on this revision'
      : 'This revision hasn’t been cooked yet',
  },
  { name: 'writingLines', label: 'Lines for notes', hint: 'To fill in by hand' },
]

export default observer(function ShowSettings({ document, revision }) {
  const { printing } = useStore()
  return (
    <View>
      {switchesFor(document, revision).map(({ name, label, hint }) => (
        <SwitchRow
          key={name}
          label={label}
          hint={hint}
          value={printing.layout.show[name]}
          onChange={value => printing.change({ show: { [name]: value } })}
        />
      ))}
    </View>
  )
})
