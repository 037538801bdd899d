import * as collection from '../domain/collection'
import * as reading from '../domain/reading'

// The code that reads text and other apps' files stays out of start-up. A phone runs a module only when it is first
// used; a browser would still download it, so its twin keeps these in files of their own.
export const loadReading = async () => reading
export const loadCollection = async () => collection
