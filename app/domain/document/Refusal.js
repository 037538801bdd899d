/** Why a file can't be read. `reason` is a whole sentence; `isNewerFormat` means that a later app could read it. */
export class Refusal extends Error {
  constructor(reason, { isNewerFormat = false } = {}) {
    super(`This file isn't a recipe document this app can read.\n${reason}`)
    this.reason = reason
    this.isNewerFormat = isNewerFormat
  }
}
