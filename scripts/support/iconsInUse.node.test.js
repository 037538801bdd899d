import bundled from '../../app/style/icons.generated.json'
import { iconsInUse } from './iconsInUse.js'

test('every icon in use is in the bundled font; if not, run `npm run icons:subset`', () => {
  expect(bundled).toMatchObject(iconsInUse())
})
