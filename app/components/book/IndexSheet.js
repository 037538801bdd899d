import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { fold } from '../../domain/words'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import SearchBox from '../core/SearchBox'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'

const AT_A_TIME = 25

/** Strikes lines out of a laid-out book's `index`, and puts them back. */
export default function IndexSheet({ bookId, index, onClose }) {
  return (
    <Sheet visible={Boolean(index)} title='Index entries' onClose={onClose}>
      <IndexLines bookId={bookId} index={index} />
    </Sheet>
  )
}

const IndexLines = observer(function IndexLines({ bookId, index }) {
  const { books } = useStore()
  const [query, setQuery] = useState('')
  const [count, setCount] = useState(AT_A_TIME)
  const { struckOut } = books.get(bookId)
  const bind = ({ key, name }) => ({
    label: name,
    value: !struckOut.includes(key),
    onChange: stands =>
      books.change(bookId, { struckOut: stands ? struckOut.filter(other => other !== key) : [...struckOut, key] }),
  })
  const matches = line => fold(line.name).includes(fold(query.trim())) || line.recipes?.some(matches)
  const found = index.filter(matches)
  return (
    <>
      <Text variant='small' tone='muted'>
        Main ingredients are picked by their weight and by the titles. Switch off any entry that you don’t want.
      </Text>
      <SearchBox label='Search the index' onSearch={setQuery} />
      <View>
        {found.slice(0, count).map(line => (
          <View key={line.key}>
            <SwitchRow {...bind(line)} hint={line.recipes && 'Ingredient'} />
            {line.recipes && !struckOut.includes(line.key) && (
              <View role='group' aria-label={`Under ${line.name}`} style={styles.under}>
                {line.recipes?.map(recipe => (
                  <SwitchRow key={recipe.key} {...bind(recipe)} />
                ))}
              </View>
            )}
          </View>
        ))}
      </View>
      {!found.length && <Text>No entry has these words.</Text>}
      {found.length > count && <Button title='Show more' onPress={() => setCount(count + AT_A_TIME)} />}
    </>
  )
})

const styles = StyleSheet.create({
  under: { paddingLeft: space.xl },
})
