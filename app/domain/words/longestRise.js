/** The most numbers that can be kept, in order, with each above the last. They must all differ. */
export function longestRise(numbers) {
  const ends = []
  const before = []
  numbers.forEach((number, index) => {
    let low = 0
    let high = ends.length
    while (low < high) {
      const middle = (low + high) >> 1
      if (numbers[ends[middle]] < number) low = middle + 1
      else high = middle
    }
    before[index] = ends[low - 1]
    ends[low] = index
  })
  const rise = []
  for (let index = ends.at(-1); index !== undefined; index = before[index]) rise.push(numbers[index])
  return rise.reverse()
}
