import { observer } from 'mobx-react-lite'

import { sayCount } from '../../domain/words'
import Button from '../core/Button'
import ProgressBar from '../core/ProgressBar'

export default observer(function JobProgress({ job, style }) {
  const words = sayCount(job.count, 'recipe')
  return (
    <>
      <ProgressBar label={job.title} done={Math.round(job.progress * 100)} total={100} words={words} style={style} />
      <Button title='Cancel' onPress={job.cancel} />
    </>
  )
})
