import AsyncStorage from '@react-native-async-storage/async-storage'

import { createKeyValue } from './keyValue'

test('values outlast a relaunch until they are removed', async () => {
  await createKeyValue().set('settings', { authorLabel: 'Home' })
  expect(await createKeyValue().get('settings')).toEqual({ authorLabel: 'Home' })
  await createKeyValue().remove('settings')
  expect(await createKeyValue().get('settings')).toBeNull()
})

test('calls take effect in the order they were made, however slow the first', async () => {
  const keyValue = createKeyValue()
  AsyncStorage.setItem.mockImplementationOnce(async (...entry) => {
    await new Promise(resolve => setTimeout(resolve, 10))
    await AsyncStorage.multiSet([entry])
  })
  keyValue.set('draft', 1)
  keyValue.set('draft', 2)
  expect(await keyValue.get('draft')).toBe(2)
})

test('a damaged value costs only itself', async () => {
  const keyValue = createKeyValue()
  await keyValue.set('preset:a', 'A')
  await keyValue.set('other', 'O')
  await AsyncStorage.setItem('proofbook:preset:b', '{"name')
  expect(await keyValue.get('preset:b')).toBeNull()
  expect(await keyValue.entries('preset:')).toEqual([['preset:a', 'A']])
})

test('a failed write is reported, and the next one goes ahead', async () => {
  const keyValue = createKeyValue()
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
  await expect(keyValue.set('draft', 1)).rejects.toThrow('full')
  await keyValue.set('draft', 2)
  expect(await keyValue.get('draft')).toBe(2)
})

test('a full browser is named as the cause', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(Object.assign(new Error(), { name: 'QuotaExceededError' }))
  await expect(createKeyValue().set('draft', 1)).rejects.toThrow('storage for drafts and settings is full')
})
