import { configure } from '@testing-library/react-native'
import { clearTimers } from 'mobx-react-lite'
import { format } from 'node:util'

import './native/freshDevice'

// A busy machine must not fail a test that only waits.
configure({ asyncUtilTimeout: 20000 })

// Virtualised lists draw in batches on timers of their own, which no test can wrap in act.
const NOT_A_FAULT = /not wrapped in act/
const complaints = []
for (const level of ['error', 'warn']) console[level] = (...parts) => complaints.push(format(...parts))

// A render that React threw away leaves MobX a ten-second timer, which would keep Jest's worker alive.
afterAll(clearTimers)

afterEach(() => expect(complaints.splice(0).filter(text => !NOT_A_FAULT.test(text))).toEqual([]))
