import { useEffect, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { formatBytes } from '../../domain/photos'
import { sayCount } from '../../domain/words'

/** "12 photos, 6.4 MB", for the files with these `hashes` or without any for all. It is '' until known, and for none. */
export function usePhotoRoom(hashes) {
  const { device, photoFiles } = useStore().services
  const [room, setRoom] = useState({})
  const listed = hashes?.join()
  useEffect(() => {
    const measuring = listed === undefined ? photoFiles.measureAll() : listed && photoFiles.measure(listed.split(','))
    if (measuring)
      measuring.then(
        found => found.count && setRoom(found),
        () => {},
      )
  }, [photoFiles, listed])
  return room.count ? `${sayCount(room.count, 'photo')}, ${formatBytes(room.bytes, device.decimalMark)}` : ''
}
