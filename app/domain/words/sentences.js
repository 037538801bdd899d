// A stop after one of these ends no sentence.
const SHORTENED = 'approx|ca|bzw|evtl|ggf|etc|min|mins|sek|sec|std|hr|hrs|tsp|tbsp|oz|lb|lbs|fl|deg|geh|gestr|\\d'

// A stop after a short form or a number still ends one before a capital, unless the word always leads on.
const BOUNDARY = new RegExp(
  [
    '(?=\\n)(?<=[^\\n])',
    '(?<=[。！？।؟])(?![。！？」）)\\n])',
    `(?= )(?<=[.!?][)"”]?)(?:(?<!\\b(?:${SHORTENED}|[A-Za-z]|Min|Std|Sek|Evtl|Ggf|Ca)\\.)|(?= +[A-ZÄÖÜ])(?<!\\b(?:approx|[Cc]a|bzw|[Ee]vtl|[Gg]gf|geh|gestr|z|e\\.g|i\\.e)\\.))`,
  ].join('|'),
)

/** A text's sentences and lines, each with the space before it. Joined, they spell the text. */
export const splitSentences = text => text.split(BOUNDARY)
