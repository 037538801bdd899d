import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { listIdeas } from '../../domain/cooking'
import { tallyForTry } from '../../domain/history'
import { EXTRAS, readField } from '../../domain/recipe'
import SwitchRow from '../core/SwitchRow'

const SWITCHES = [
  { name: 'stepNumbers', label: 'Step numbers' },
  ...EXTRAS.map(field => ({ name: field.key, label: field.label })),
  { name: 'tags', label: 'Tags' },
  { name: 'notes', label: 'Ingredient notes' },
  { name: 'revisionLabel', label: 'Revision label', hint: 'Number, date, author and summary' },
  { name: 'headerFooter', label: 'Header and footer', hint: 'Title, revision and page number' },
  { name: 'checkboxes', label: 'Tick boxes' },
  { name: 'percentages', label: 'Baker’s percentages', hint: 'Each amount as a share of the flour' },
  { name: 'changes', label: 'Change marks', hint: 'What changed since the revision before' },
  { name: 'cookNotes', label: 'Tasting notes', hint: 'Ratings and notes on this revision' },
  { name: 'ideas', label: 'To try next', hint: 'Your ideas, and how those that you tried went' },
  { name: 'testForm', label: 'Form for a tester', hint: 'Name, date, stars, changes and the questions you last sent' },
  { name: 'writingLines', label: 'Lines for notes', hint: 'To fill in by hand' },
]

/** Says which switches have nothing to show in this revision. */
export const hintsFor = (document, revision) => ({
  ...Object.fromEntries(EXTRAS.map(field => [field.key, !readField(field, revision) && 'This revision has none'])),
  changes: !revision.parentRevisionId && 'A first revision has none',
  ideas: !listIdeas(document).length && 'This recipe has no ideas yet',
  cookNotes: !tallyForTry(document, revision.id).sessions.length && 'This revision hasn’t been cooked yet',
})

/** The switches, but for those named in `without`, or `only` some. `hints` replace the usual ones, by name. */
export default observer(function ShowSettings({ printing, hints = {}, without = [], only }) {
  return (
    <View>
      {SWITCHES.filter(({ name }) => only?.includes(name) ?? !without.includes(name)).map(({ name, label, hint }) => (
        <SwitchRow
          key={name}
          label={label}
          hint={hints[name] || hint}
          value={printing.layout.show[name]}
          onChange={value => printing.change({ show: { [name]: value } })}
        />
      ))}
    </View>
  )
})
