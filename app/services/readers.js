import * as readers from '../domain/importing'

/**
 * The code that reads and writes text and other apps' files, which stays out of start-up. A phone runs a module only
 * when it is first used; a browser would still download it, so the twin keeps it in a file of its own.
 */
export const loadReaders = async () => readers
