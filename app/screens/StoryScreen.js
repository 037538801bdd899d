import { useMemo } from 'react'

import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Story from '../components/history/Story'
import { rowHeading } from '../domain/recipe'
import { linkToStory, tellStory } from '../domain/tries'

function RowStory({ document, revisionId, rowId, at, navigation }) {
  const story = useMemo(() => tellStory(document, revisionId, rowId, at), [document, revisionId, rowId, at])
  if (!story) {
    return (
      <Screen title='Story'>
        <EmptyState icon='history' title='No such ingredient or step' message='Go back and tap one in the recipe.' />
      </Screen>
    )
  }
  const { list, row, place, revision } = story
  const follow = variable => navigation.setParams({ at: linkToStory(document, variable, revision).at })
  const subtitle = [rowHeading(list, row), 'Its story', document.title].filter(Boolean)
  return (
    <Screen title={list === 'steps' ? `Step ${place + 1}` : row.name} subtitle={subtitle.join(' · ')}>
      <Story key={`${revisionId}/${rowId}`} document={document} story={story} onFollow={follow} />
    </Screen>
  )
}

export default function StoryScreen({ route: { params }, navigation }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>
      {document => <RowStory document={document} navigation={navigation} {...params} />}
    </RecipeLoader>
  )
}
