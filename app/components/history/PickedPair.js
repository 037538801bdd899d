import { useStore } from '../../context/StoreContext'
import { revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Text from '../core/Text'

/** The timeline's footer while one or two revisions are `picked`. */
export default function PickedPair({ document, picked, onClear }) {
  const { history } = useStore()
  const [first, second] = picked.map(revisionLabel)
  return (
    <>
      {second ? (
        <Button
          title={`Compare ${first} and ${second}`}
          variant='primary'
          onPress={() => history.compare(document, picked)}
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
