/** No other app hands a file to a page. */
export const onFileOpened = () => () => {}
