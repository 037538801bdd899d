const { raw } = String

// Scripts written without spaces: Thai, Lao, Burmese, Khmer, Chinese and Japanese, less their digits.
const UNSPACED = raw`\u0e01-\u0e4f\u0e81-\u0ecf\u1000-\u103f\u1780-\u17df\u2e80-\u2fdf\u3005-\u3007\u3041-\u30ff\u31f0-\u31ff\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}`
const FRACTION = raw`[¼-¾⅐-⅞]|\d+[/⁄]\d`

const LETTERS = raw`[a-zA-Z0-9À-ÖØ-öø-ÿ]+|(?![\0-\x7f${UNSPACED}])[\p{L}\p{N}\p{M}\u00ad\u200c\u200d]`
const INSIDE_A_WORD = raw`['’_·׳״-]|[.,:/⁄٫٬](?<=\p{Nd}.)(?=\p{Nd})|"(?=[א-ת])(?<=[א-ת].)|[ \u00a0](?<=\d.)(?=${FRACTION})`
const WORD = raw`(?:\.(?=\d))?(?:${LETTERS})(?:(?:${INSIDE_A_WORD})?(?:${LETTERS}))*`

const FLAG = raw`[\u{1f1e6}-\u{1f1ff}]{2}`
const STACKED = raw`[\u1039\u17d2][\u1000-\u1021\u1780-\u17a2]|\u200d\p{Extended_Pictographic}`
const ATTACHED = raw`[\p{M}\u0e33\u0eb3\u200d\uff9e\uff9f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]`
const CHARACTER = raw`(?:${FLAG}|\S)(?:${STACKED}|${ATTACHED})*`

// Phones interpret their regular expressions, so the commonest tokens get a short way through.
const CHINESE = raw`\u4e00-\u9fff、。，（）：；`
const COMMON = raw`[a-zA-Zß-öø-ÿ]+(?=[ ,.)${CHINESE}]|$)|[!-\-${CHINESE}](?=[ -~${CHINESE}]|$)|\.(?= |$)`

const TOKEN = new RegExp(`(?! )(${COMMON}|${WORD}|${CHARACTER})`, 'u')

/** Tokens at the odd places, and at the even ones the white space around them, which may be empty. */
export const splitAtTokens = text => text.split(TOKEN)

/**
 * The smallest pieces that a comparison may mark: words, numbers, emoji, marks of punctuation, runs of white space,
 * and single characters in scripts written without spaces. Joined, they spell the text.
 */
export const tokenize = text => splitAtTokens(text).filter(Boolean)

/** True only where no token runs across `index`. It may say no where none does. */
export function isCleanBreak(text, index) {
  if (index === 0 || index === text.length) return true
  const before = text.charCodeAt(index - 1)
  const code = text.charCodeAt(index)
  // A space after a digit may be inside "1 1/2".
  if (code === 32) return before > 57 || (before > 32 && before < 48)
  if (before === 32) return code > 57 && code < 0xa0
  return (code >= 0x4e00 && code <= 0x9fff) || code === 0x3002 || code === 0xff0c
}
