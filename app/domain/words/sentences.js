// A stop after one of these ends no sentence.
const LEADS_ON = 'approx|[Cc]a|bzw|[Ee]vtl|[Gg]gf|geh|gestr|gr|kl|lg|sm|med|Pck|Msp'
const SHORTENED = `${LEADS_ON}|etc|[Mm]in|mins|[Ss]ek|sec|[Ss]td|hrs?|[Tt]b?sp|pkg|oz|lbs?|fl|deg|[A-Za-z\\d]`

// A stop after a short form or a number still ends one before a capital, unless the word always leads on.
const BOUNDARY = new RegExp(
  [
    '(?=\\n)(?<=[^\\n])',
    '(?<=[。！？।؟])(?![。！？」）)\\n])',
    `(?= )(?<=[.!?][)"”]?)(?:(?<!\\b(?:${SHORTENED})\\.)|(?= +[A-ZÄÖÜ])(?<!\\b(?:${LEADS_ON}|z|e\\.g|i\\.e)\\.))`,
  ].join('|'),
)

/** A text's sentences and lines, each with the space before it. Joined, they spell the text. */
export const splitSentences = text => text.split(BOUNDARY)
