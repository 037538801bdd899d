import { useRef, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import Button from '../core/Button'
import Sheet from '../core/Sheet'
import BatchChooser from './BatchChooser'

/**
 * Shows the batch, and opens its chooser in a sheet. One that `waits` calls `onScale` only as the sheet closes. `children`
 * follow the chooser; other props reach the button.
 */
export default function BatchButton({ revision, scale, onScale, waits, children, ...props }) {
  const { decimalMark } = useStore().services.device
  const [isOpen, setOpen] = useState(false)
  const [held, setHeld] = useState(null)
  // A typed batch is chosen and closed on in one press.
  const latest = useRef(null)
  const hold = chosen => setHeld((latest.current = chosen))
  const close = () => {
    setOpen(false)
    if (latest.current) onScale(latest.current)
    hold(null)
  }
  return (
    <>
      <Button
        title={`Batch ${formatFactor(scale, decimalMark)}`}
        variant='quiet'
        aria-haspopup='dialog'
        onPress={() => setOpen(true)}
        {...props}
      />
      <Sheet visible={isOpen} title='How much?' onClose={close}>
        <BatchChooser revision={revision} scale={held ?? scale} onScale={waits ? hold : onScale} onDone={close}>
          {children}
        </BatchChooser>
      </Sheet>
    </>
  )
}
