import { parse, v5 } from 'uuid'

const NAMESPACE = parse('6f1d4c0e-52b7-4a53-9d0b-7c1e8a35f2c4')
const encoder = new TextEncoder()

/** An id that is the same wherever and whenever it is made from this text. */
export const idFrom = text => v5(encoder.encode(text), NAMESPACE)

/** Whether `idFrom` made this id. The others are random. */
export const isIdFromText = id => id[14] === '5'
