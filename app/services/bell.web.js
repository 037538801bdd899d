import { SAMPLE_RATE, ringSamples } from './ringSamples'

let audio = null

// A browser lets a page make sound only after a tap, and Safari only if the sound was readied during one.
function wake() {
  if (navigator.userActivation?.hasBeenActive === false) return
  audio ??= new AudioContext()
  audio.resume().catch(() => {})
}

/** A page can ring only while it is open, and on time only while it is in front. */
export const bell = {
  hindrance: async () => (audio ? 'browser' : 'untouched'),
  mend: async () => wake(),
  schedule: async () => null,

  ring() {
    let source = null
    const sound = () => {
      if (!audio) return
      navigator.vibrate?.(600)
      if (source) return
      const samples = ringSamples()
      const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE })
      buffer.copyToChannel(samples, 0)
      source = new AudioBufferSourceNode(audio, { buffer, loop: true })
      source.connect(audio.destination)
      source.start()
    }
    // Otherwise an iPhone's silent switch mutes it.
    if (navigator.audioSession) navigator.audioSession.type = 'playback'
    sound()
    const repeating = setInterval(sound, 1500)
    return () => {
      clearInterval(repeating)
      source?.stop()
      if (navigator.audioSession) navigator.audioSession.type = 'auto'
    }
  },

  /** Here that is also the page's first tap, and another tab's change to the timers. */
  onReturn(handler) {
    const listening = new AbortController()
    const listen = (type, listener) =>
      window.addEventListener(type, listener, { capture: true, signal: listening.signal })
    const onTouch = () => {
      const isFirst = !audio
      wake()
      if (isFirst) handler()
    }
    wake()
    listen('click', onTouch)
    listen('keyup', onTouch)
    listen('storage', ({ key }) => key?.includes('timer/') && handler())
    listen('visibilitychange', () => document.hidden || handler())
    return () => listening.abort()
  },
}
