/** Stands in for expo-audio. `playing` holds the players that can be heard. */
export const playing = new Set()

export const setAudioModeAsync = async () => {}

export function createAudioPlayer() {
  const player = {
    play: () => void playing.add(player),
    pause: () => void playing.delete(player),
    remove() {},
    release() {},
  }
  return player
}
