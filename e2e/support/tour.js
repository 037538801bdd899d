import { readdirSync } from 'node:fs'

const FOLDER = new URL('legs/', import.meta.url)
const legs = await Promise.all(readdirSync(FOLDER).map(file => import(new URL(file, FOLDER))))

/**
 * Every screen and sheet, in legs that each start afresh. A leg is a file in `legs/` that exports its `name` and
 * `walk(page, document, stop)`, where `document` is the sample recipe, in any words.
 * It awaits `stop(name, heading)` at each place to inspect, which is reached once that heading shows.
 */
export const tour = Object.fromEntries(legs.map(({ name, walk }) => [name, walk]))
