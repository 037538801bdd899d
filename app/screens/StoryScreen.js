import { useMemo } from 'react'

import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Story from '../components/history/Story'
import { revisionLabel } from '../domain/history'
import { storyOf } from '../domain/timeline'

function RowStory({ document, revisionId, rowId }) {
  const story = useMemo(() => storyOf(document, revisionId, rowId), [document, revisionId, rowId])
  if (!story) {
    return (
      <Screen title='Story'>
        <EmptyState icon='history' title='No such ingredient or step' message='Go back and tap one in the recipe.' />
      </Screen>
    )
  }
  const { revision } = story.line.at(-1)
  const title = story.list === 'steps' ? `Step ${revision.steps.indexOf(story.row) + 1}` : story.row.name
  const subtitle = [story.row.group, `Its story up to ${revisionLabel(revision)}`, document.title].filter(Boolean)
  return (
    <Screen title={title} subtitle={subtitle.join(' · ')}>
      <Story key={`${revisionId}/${rowId}`} document={document} story={story} />
    </Screen>
  )
}

export default function StoryScreen({ route: { params } }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>{document => <RowStory document={document} {...params} />}</RecipeLoader>
  )
}
