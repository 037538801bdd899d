import { observer } from 'mobx-react-lite'
import { ActivityIndicator } from 'react-native'

import HeaderButton from '../components/core/HeaderButton'
import Screen from '../components/core/Screen'
import EmptyLibrary from '../components/library/EmptyLibrary'
import LibraryNotices from '../components/library/LibraryNotices'
import NewRecipeButton from '../components/library/NewRecipeButton'
import RecipeShelf from '../components/library/RecipeShelf'
import { useStore } from '../context/StoreContext'
import { colors } from '../style/tokens'

export default observer(function LibraryScreen() {
  const { library, importing, navigator, stored } = useStore()
  const empty = library.count === 0
  const hasBooks = library.count > 1 || stored.books.entries.size > 0
  const actions = (
    <>
      {importing.isWorking && <ActivityIndicator aria-label='Importing the file' color={colors.accent} />}
      {!empty && (
        <HeaderButton
          icon='tray-arrow-down'
          title='Import'
          label='Import File'
          onPress={() => importing.pickAndImport()}
        />
      )}
      {hasBooks && <HeaderButton icon='book-open-variant' title='Books' onPress={() => navigator.navigate('Books')} />}
      <HeaderButton icon='cog-outline' title='Settings' onPress={() => navigator.navigate('Settings')} />
    </>
  )
  return (
    <Screen title='Library' actions={actions} scroll={empty}>
      {empty ? (
        <>
          <LibraryNotices />
          {!library.failure && <EmptyLibrary />}
        </>
      ) : (
        <>
          {/* First, or Tab and screen readers would reach it only after every recipe. */}
          <NewRecipeButton />
          <RecipeShelf />
        </>
      )}
    </Screen>
  )
})
