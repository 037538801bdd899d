// The device picks the font for these characters, so each width is an upper estimate, in ems. The first match holds.
const ESTIMATES = [
  [/[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef\u{20000}-\u{3ffff}]/u, 1.02],
  // Asks for the character before it as an emoji, which is wider than its text form.
  [/\ufe0f/, 0.8],
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[\p{Extended_Pictographic}\u{1f000}-\u{1faff}]/u, 1.4],
  [/[اأإآ،؛]/, 0.35],
  [/[رزدذوؤلةهء]/, 0.62],
  [/[سشصض]/, 1.15],
  [/[بتثفكپٹکگ]/, 0.95],
  [/[\u0600-\u06ff]/, 0.8],
  [/[ณญฒฌ]/, 1],
  [/[\u0590-\u05ff\u0e00-\u0eff]/, 0.72],
  // Armenian, Georgian and Devanagari to Gujarati; then Tamil to Sinhala, Burmese and Khmer.
  [/[\u0530-\u058f\u10a0-\u10ff\u0900-\u0aff]/, 0.85],
  [/[\u0b80-\u0dff\u1000-\u109f\u1780-\u17ff]/, 1.25],
  // Whole words and long dashes that are one character.
  [/\ufdfd/, 7],
  [/[\ufdf0-\ufdfc\u2e3a\u2e3b\u{12000}-\u{1254f}]/u, 3],
]

export const fallbackAdvance = character => ESTIMATES.find(([pattern]) => pattern.test(character))?.[1] ?? 1.1
