import { StyleSheet } from 'react-native'

import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import { clip } from '../../domain/words'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const LONGEST_TEXT = 140

/** A line that is one button: a bold `title`, its `text`, and the `action` that a tap leads to. `isNews` tints it. */
export default function LinkLine({ icon, title, text = '', action, isNews, style, ...props }) {
  const shown = clip(text, LONGEST_TEXT)
  return (
    <Touchable
      label={[title, shown, action].filter(Boolean).join(' ')}
      style={[layout.row, styles.line, isNews && styles.news, style]}
      {...props}
    >
      <Icon name={icon} size={20} tone={isNews ? 'ink' : 'accent'} />
      <Text variant='small' style={layout.fill}>
        {title && <Text variant='label'>{`${title} `}</Text>}
        {shown && `${shown} `}
        {action && (
          <Text variant='label' tone={isNews ? 'ink' : 'accent'}>
            {action}
          </Text>
        )}
      </Text>
      <Icon name='chevron-right' size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  news: {
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.changedTint,
  },
})
