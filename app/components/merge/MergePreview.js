import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { previewMerge } from '../../domain/files'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import PagedList from '../core/PagedList'
import Text from '../core/Text'
import ArrivingCook from './ArrivingCook'
import ArrivingRevision from './ArrivingRevision'

function Section({ title, ...list }) {
  if (!list.items.length) return null
  return (
    <View style={styles.section}>
      <Text variant='label' tone='muted' role='heading' aria-level={3}>
        {title}
      </Text>
      <PagedList {...list} style={layout.stack} />
    </View>
  )
}

const renderChange = ({ text, by }, at) => (
  <Text key={at} variant='small'>
    {text}
    {by && <Text variant='small' tone='muted'>{` · ${by}`}</Text>}
  </Text>
)

/** What a merge would bring. Its children, the choices, come before the lists, so that no list pushes them away. */
export default function MergePreview({ local, result, children }) {
  const { device } = useStore().services
  const preview = useMemo(() => previewMerge(local, result, device), [local, result, device])
  const { document } = preview
  return (
    <>
      <Text variant='strong'>{preview.current}</Text>
      {children}
      <Section
        title='New revisions'
        noun='revision'
        items={preview.revisions}
        renderItem={revision => <ArrivingRevision key={revision.id} document={document} revision={revision} />}
      />
      <Section
        title='Sessions and tastings'
        noun='session'
        items={preview.cooks}
        renderItem={cook => <ArrivingCook key={cook.session.id} document={document} {...cook} />}
      />
      <Section title='Other changes' noun='change' items={preview.changes} renderItem={renderChange} />
    </>
  )
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } })
