/** Drops the noise that arithmetic leaves in a float's last digits, so that 0.1 × 3 is 0.3. */
export const tidy = value => Number(value.toPrecision(14))
