/** Upright sizes in whole points, since Android takes no fractions. */
export const PAPERS = {
  A4: { name: 'A4', width: 595, height: 842 },
  Letter: { name: 'Letter', width: 612, height: 792 },
  A5: { name: 'A5', width: 420, height: 595 },
  Legal: { name: 'Legal', width: 612, height: 1008 },
  Card4x6: { name: '4×6 in card', width: 288, height: 432 },
  Book6x9: { name: '6×9 in', width: 432, height: 648 },
  Book7x10: { name: '7×10 in', width: 504, height: 720 },
  Book8x10: { name: '8×10 in', width: 576, height: 720 },
  Own: { name: 'Your own size' },
}

export const POINTS_PER_MM = 72 / 25.4

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export const paperOfRegion = region => (LETTER_REGIONS.includes(region) ? 'Letter' : 'A4')

/** What a size of one's own may be given in, with the least and most for a side. */
export const PAPER_UNITS = {
  mm: { points: POINTS_PER_MM, min: 100, max: 360 },
  in: { points: 72, min: 4, max: 14 },
}

export const isPaperSide = (length, unit) => length >= PAPER_UNITS[unit].min && length <= PAPER_UNITS[unit].max

export const paperName = ({ paper, ownSize }) =>
  paper === 'Own' ? `${ownSize.width}×${ownSize.height} ${ownSize.unit}` : PAPERS[paper].name

export function measurePage({ paper, ownSize, landscape }) {
  const { width, height, unit } = paper === 'Own' ? ownSize : PAPERS[paper]
  const sides = [width, height].map(side => Math.round(side * (unit ? PAPER_UNITS[unit].points : 1)))
  const [short, long] = [Math.min(...sides), Math.max(...sides)]
  return landscape ? { width: long, height: short } : { width: short, height: long }
}
