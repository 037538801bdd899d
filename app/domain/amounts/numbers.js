/** Drops the noise that arithmetic leaves in a float's last digits, so that 0.1 × 3 is 0.3. */
export const tidy = value => Number(value.toPrecision(14))

const FRACTIONS = [
  [1, 2, '½'],
  [1, 3, '⅓'],
  [2, 3, '⅔'],
  [1, 4, '¼'],
  [3, 4, '¾'],
  [1, 6, '⅙'],
  [5, 6, '⅚'],
  [1, 8, '⅛'],
  [3, 8, '⅜'],
  [5, 8, '⅝'],
  [7, 8, '⅞'],
  [1, 16, ' 1/16'],
].map(([numerator, denominator, glyph]) => ({ numerator, denominator, glyph }))

// Wide enough for 0.333 and 0.666, as other apps write thirds.
const NEAR = 0.0007

/** The kitchen fraction that a number stands for, as `{ value, text }`, or null. */
export function fractionNear(number) {
  const whole = Math.floor(number)
  if (whole === number) return null
  for (const { numerator, denominator, glyph } of FRACTIONS) {
    if (Math.abs(number - whole - numerator / denominator) > NEAR) continue
    return { value: (whole * denominator + numerator) / denominator, text: `${whole || ''}${glyph}`.trim() }
  }
  return null
}

/** The factor that a cook would have scaled by, where one lies this near: a third for 0.3325. */
export function plainFactor(factor, leeway = 1e-6) {
  const plain = [1, 2, 3, 4, 5, 6, 8, 10].map(parts => Math.round(factor * parts) / parts)
  return plain.find(one => relativeError(factor, one) <= leeway) ?? tidy(factor)
}

export const toFigures = (value, figures) => Number(value.toPrecision(figures))

export const toStep = (value, step) => tidy(Math.round(value / step) * step)

/** How far a rounded value is from the true one, as a share of it. Arithmetic's noise counts as 0. */
export const relativeError = (rounded, value) =>
  rounded === value ? 0 : Math.round(Math.abs(rounded / value - 1) * 1e9) / 1e9
