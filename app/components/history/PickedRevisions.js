import { useStore } from '../../context/StoreContext'
import { revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Text from '../core/Text'

/** The timeline's footer while revisions are `picked`: two go to Compare, and more to the table of tries. */
export default function PickedRevisions({ document, picked, onClear }) {
  const { history, tries } = useStore()
  const [first, second, third] = picked.map(revisionLabel)
  return (
    <>
      {second ? (
        <Button
          title={third ? `Compare ${picked.length} in a table` : `Compare ${first} and ${second}`}
          variant='primary'
          onPress={() => (third ? tries.open(document, picked) : history.compare(document, picked))}
          style={layout.fill}
        />
      ) : (
        <Text role='status' style={layout.fill}>
          Compare {first} with…
        </Text>
      )}
      <Button title='Clear' variant='quiet' onPress={onClear} />
    </>
  )
}
