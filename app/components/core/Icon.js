import IconFont from '../../style/IconFont'
import { colors } from '../../style/tokens'

/** Decoration only: the control or text beside it carries the name. */
export default function Icon({ name, size = 22, tone = 'muted', style }) {
  return <IconFont name={name} size={size} color={colors[tone]} style={style} aria-hidden selectable={false} />
}
