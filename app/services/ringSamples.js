export const SAMPLE_RATE = 11025

const PITCH = 1760
// In seconds: four beeps, and a rest to the end of the round.
const [BEEP, BEAT, ROUND] = [0.12, 0.2, 1.5]

/** One round of a timer's ring, from -1 to 1. `npm run sound` writes it to the file that phones play. */
export const ringSamples = () =>
  Float32Array.from({ length: ROUND * SAMPLE_RATE }, (_, index) => {
    const time = index / SAMPLE_RATE
    const intoBeat = time % BEAT
    // A beep that starts or stops dead clicks.
    const loudness = time < 4 * BEAT ? Math.max(0, Math.min(0.9, intoBeat * 100, (BEEP - intoBeat) * 100)) : 0
    return loudness * Math.sin(2 * Math.PI * PITCH * time)
  })
