import Segmented from '../core/Segmented'

const OPTIONS = [
  { value: '1h', label: '1 h' },
  { value: '3h', label: '3 h' },
  { value: 'morning', label: 'Next morning' },
  { value: 'none', label: 'None' },
]

export default function ReminderChoice(props) {
  return <Segmented options={OPTIONS} {...props} />
}
