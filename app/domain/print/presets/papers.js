/** Upright sizes in whole points, since Android takes no fractions. */
export const PAPERS = {
  A4: { name: 'A4', width: 595, height: 842 },
  Letter: { name: 'Letter', width: 612, height: 792 },
  A5: { name: 'A5', width: 420, height: 595 },
  Legal: { name: 'Legal', width: 612, height: 1008 },
  Card4x6: { name: '4×6 in card', width: 288, height: 432 },
}

export const POINTS_PER_MM = 72 / 25.4

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export const paperOfRegion = region => (LETTER_REGIONS.includes(region) ? 'Letter' : 'A4')

export function measurePage({ paper, landscape }) {
  const { width, height } = PAPERS[paper]
  return landscape ? { width: height, height: width } : { width, height }
}
