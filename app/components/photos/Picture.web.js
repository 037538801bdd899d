import { useLayoutEffect, useRef } from 'react'

import { useStore } from '../../context/StoreContext'

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover', contain: 'strict' }

// The address goes straight to the element, so that a picture's arrival in a moving list costs no render.
export default function Picture({ hash, isSmall, onMissing }) {
  const { photoFiles } = useStore().services
  const image = useRef(null)
  useLayoutEffect(() => {
    image.current.removeAttribute('src')
    return photoFiles.show(hash, { isSmall }, uri => (uri ? (image.current.src = uri) : onMissing(hash)))
  }, [photoFiles, hash, isSmall, onMissing])
  return <img ref={image} alt='' decoding='async' draggable={false} onError={() => onMissing(hash)} style={FILL} />
}
