/** A text as a mail program quotes it: broken at 72 letters, behind quote marks. */
export const quoted = text => text.replace(/(?=.{73})(.{20,72}) /g, '$1\n').replace(/^/gm, '> ')

/** A test sheet with answers typed after its labels. */
export const filledIn = (sheet, answers) =>
  Object.entries(answers).reduce((text, [label, answer]) => text.replace(label, `${label} ${answer}`), sheet)

/** Ben's answer to a mail, with what he quotes of it. */
export const mailed = (words, text) => `Hi Sam,

${words}

Best wishes,
Ben Okafor
Okafor & Daughters | 07700 900123

On Sat, 1 Mar 2025 at 10:02, Sam Baker <sam@example.com> wrote:
${quoted(`Could you try this for me?\n\n${text}`)}`
