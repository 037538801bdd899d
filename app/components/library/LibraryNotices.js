import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { sayCount } from '../../domain/words'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Notice from '../core/Notice'
import DraftOffers from '../editor/DraftOffers'
import JobProgress from '../moving/JobProgress'

export default observer(function LibraryNotices() {
  const { importing, library } = useStore()
  return (
    <>
      <DraftOffers style={styles.notice} />
      {importing.pictureJob && (
        <Notice
          icon='tray-arrow-down'
          title={importing.pictureJob.title}
          message='You can use your recipes meanwhile.'
          style={styles.notice}
        >
          <JobProgress job={importing.pictureJob} style={styles.progress} />
        </Notice>
      )}
      {library.update && (
        <Notice title='A new version is ready' message='Your recipes stay as they are.' style={styles.notice}>
          <Button title='Restart now' onPress={library.update.restart} />
        </Notice>
      )}
      {library.failure && (
        <Notice
          icon='alert-circle-outline'
          title='Your recipes couldn’t be listed'
          message={library.failure.message}
          style={styles.notice}
        >
          <Button title='Try again' onPress={library.load} />
        </Notice>
      )}
      {library.unreadableCount > 0 && (
        <Notice
          icon='file-alert-outline'
          title={`${sayCount(library.unreadableCount, 'recipe file')} couldn’t be read`}
          message='A file that is damaged, or from a newer version of the app, is left untouched.'
          style={styles.notice}
        />
      )}
    </>
  )
})

const styles = StyleSheet.create({ notice: { marginBottom: space.gap }, progress: { width: '100%' } })
