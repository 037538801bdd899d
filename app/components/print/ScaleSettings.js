import BatchChooser from '../batch/BatchChooser'
import Text from '../core/Text'

export default function ScaleSettings({ revision, scale, onScale }) {
  return (
    <>
      <BatchChooser revision={revision} scale={scale} onScale={onScale} />
      <Text variant='small' tone='muted'>
        Only the amounts on this printout change. Numbers inside steps and notes stay as written.
      </Text>
    </>
  )
}
