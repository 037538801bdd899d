import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import Button from '../core/Button'
import Sheet from '../core/Sheet'
import BatchChooser from './BatchChooser'

/** Shows the batch, and opens its chooser in a sheet. `children` follow the chooser; other props reach the button. */
export default function BatchButton({ revision, scale, onScale, children, ...props }) {
  const { decimalMark } = useStore().services.device
  const [isOpen, setOpen] = useState(false)
  const close = () => setOpen(false)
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
        <BatchChooser revision={revision} scale={scale} onScale={onScale} onDone={close}>
          {children}
        </BatchChooser>
      </Sheet>
    </>
  )
}
