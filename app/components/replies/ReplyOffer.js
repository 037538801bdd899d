import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'
import LinkLine from '../core/LinkLine'
import Notice from '../core/Notice'

/** Says that a paste is a tester's reply, or may be. Where it surely is, the screen's main button takes it in. */
export default observer(function ReplyOffer({ draft }) {
  const { pasting } = useStore()
  const { recipes, isSure } = pasting.replied
  if (!recipes.length) return null
  const about = recipes.length === 1 ? ` about “${recipes[0].title}”` : ''
  return isSure ? (
    <Notice
      icon='flask-outline'
      title={`This is a tester’s reply${about}`}
      message='It can be logged as their session, which leaves your recipe alone.'
    >
      <Button title='Use it as a recipe instead' onPress={() => pasting.use(draft)} />
    </Notice>
  ) : (
    <LinkLine
      icon='flask-outline'
      text={`Is this a tester’s reply${about}?`}
      action='Take it in'
      isNews
      onPress={pasting.takeAsReply}
    />
  )
})
