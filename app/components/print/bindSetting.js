/** The `value` and `onChange` that tie a control to one of the print settings. */
export const bindSetting = (printing, name) => ({
  value: printing.layout[name],
  onChange: value => printing.change({ [name]: value }),
})
