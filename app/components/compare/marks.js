import { colors } from '../../style/tokens'

/** How each kind of row is told apart: by a sign as well as a colour. */
export const MARKS = {
  added: { icon: 'plus', tone: 'added', gutter: colors.addedTint, ground: colors.addedTint },
  removed: { icon: 'minus', tone: 'removed', gutter: colors.removedTint, ground: colors.removedTint },
  changed: { icon: 'tilde', tone: 'ink', gutter: colors.changedTint, ground: colors.field },
  moved: { icon: 'swap-vertical', tone: 'ink', gutter: colors.surface, ground: colors.field },
  same: { icon: null, tone: 'muted', gutter: colors.page, ground: colors.page },
}
