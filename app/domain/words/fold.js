// Letters whose stroke or ligature Unicode doesn't treat as an accent.
const PLAIN = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" }

/** Text as a search sees it: blind to case and accents. */
export const fold = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
    .replace(/[ßæœøłđıς’]/g, letter => PLAIN[letter])
