import Select from '../core/Select'

const OPTIONS = [
  { value: '1h', label: 'In 1 h' },
  { value: '3h', label: 'In 3 h' },
  { value: 'morning', label: 'Next morning' },
  { value: 'none', label: 'No reminder' },
]

export default function ReminderChoice(props) {
  return <Select options={OPTIONS} {...props} />
}
