import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { checkVariantName, findHomeLine, revisionLabel } from '../../domain/history'
import { space } from '../../style/tokens'
import MenuButton from '../core/MenuButton'
import QuietLine, { LineAction } from '../core/QuietLine'
import { credit } from '../history/byline'
import VariantNameSheet from './VariantNameSheet'

/** Reports a line's open branches, one pair at a time: its current revision and the branch shown, or else the newest. */
export default observer(function BranchBanner({ document, revision }) {
  const { history } = useStore()
  const [leaving, setLeaving] = useState(null)
  const { current, kind } = findHomeLine(document, revision.id)
  const branches = history.branchesToReport(document, revision)
  const branch = revision === current ? branches[0] : branches.find(head => head === revision)
  if (!branch) return null
  const other = revision === current ? branch : current
  const items = [
    {
      label: `Compare with ${revisionLabel(other)}`,
      icon: 'file-compare',
      onPress: () => history.compare(document, [current, branch]),
    },
    ...[other, revision].map(head => ({
      label: `Keep ${credit(document, head)} as a variation`,
      icon: 'source-branch',
      onPress: () => setLeaving(head),
    })),
    ...[
      [revision, other],
      [other, revision],
    ].map(([kept, dropped]) => ({
      label: `Go on with ${revisionLabel(kept)} only`,
      icon: 'arrow-right',
      onPress: () => history.keep(document, kept, dropped),
    })),
    { label: 'Dismiss', icon: 'close', onPress: () => history.dismissBranches(document, revision) },
  ]
  return (
    <QuietLine
      icon='source-branch'
      title={`This ${kind === 'main' ? 'recipe' : 'variation'} has ${branches.length + 1} branches`}
      message={`${credit(document, other)} went another way`}
    >
      <LineAction title='Combine' onPress={() => history.beginCombine(document, branch)} />
      <MenuButton
        label='More for these branches'
        title={`${revisionLabel(revision)} and ${revisionLabel(other)} went different ways`}
        items={items}
        style={styles.menu}
      />
      {leaving && (
        <VariantNameSheet
          visible
          about={leaving.id}
          title={`Keep ${revisionLabel(leaving)} as a variation`}
          message={`It goes on under its own name, beside ${revisionLabel(leaving === other ? revision : other)}.`}
          action='Keep as a variation'
          check={name => checkVariantName(document, name)}
          onSave={name => history.keepAsVariant(document, leaving, name)}
          onClose={() => setLeaving(null)}
        />
      )}
    </QuietLine>
  )
})

const styles = StyleSheet.create({ menu: { marginRight: -space.xs } })
