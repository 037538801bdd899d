import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { describeFile, describeUnsigned, explainOpening, previewWithoutNotes } from '../../domain/files'
import { revisionInWords } from '../../domain/history'
import { coverOf, listPhotoHashes, listPhotos, photosOf } from '../../domain/photos'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Card from '../core/Card'
import Icon from '../core/Icon'
import Notice from '../core/Notice'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'
import { usePhotoRoom } from '../photos/usePhotoRoom'
import NameForm from './NameForm'
import TestSheetForm from './TestSheetForm'

function Choice({ icon, title, sends, onPress }) {
  return (
    <Card label={title} accessibilityHint={sends} aria-description={sends} onPress={onPress} style={styles.choice}>
      <Icon name={icon} size={24} tone='accent' />
      <View style={layout.fill}>
        <Text variant='strong'>{title}</Text>
        <Text variant='small' tone='muted'>
          {sends}
        </Text>
      </View>
    </Card>
  )
}

function WithoutNotes({ document, withPhotos, onFile }) {
  const ownPhotos = usePhotoRoom(photosOf(document).map(({ hash }) => hash))
  const [withOwnWords, setWithOwnWords] = useState(false)
  const { variantNames, hasOwnWords } = previewWithoutNotes(document)
  const sends = [
    withOwnWords && 'Your summaries and revision names go as you wrote them. Ideas are left out.',
    !withOwnWords && hasOwnWords && 'Your ideas, summaries and revision names are left out too.',
    !hasOwnWords && 'The same file, with no ratings, notes or ideas.',
    withPhotos && listPhotos(document).some(({ sessionId }) => sessionId) && 'Photos of sessions stay behind.',
    withPhotos && ownPhotos && `The recipe’s own go with it: ${ownPhotos}.`,
    variantNames.length > 0 && `Variation names go with it: ${variantNames.map(name => `“${name}”`).join(', ')}.`,
  ]
  return (
    <>
      <Choice
        icon='shield-check-outline'
        title='Without notes and ratings'
        sends={sends.filter(Boolean).join(' ')}
        onPress={() => onFile({ withNotes: false, withOwnWords, withPhotos })}
      />
      {hasOwnWords && (
        <SwitchRow
          label='Include my own words'
          hint='Summaries and revision names'
          value={withOwnWords}
          onChange={setWithOwnWords}
        />
      )}
    </>
  )
}

const Heading = props => <Text variant='label' tone='muted' role='heading' aria-level={3} {...props} />

const Choices = observer(function Choices({ document, revision, shown, onFile, onTest, onDone }) {
  const { printing, settings, sharing } = useStore()
  const [withPhotos, setWithPhotos] = useState(true)
  const hashes = listPhotoHashes(document)
  const photos = usePhotoRoom(hashes)
  const opening = explainOpening(document, revision)
  const unsigned = settings.authorLabel && describeUnsigned(document)
  const { show } = printing.layout
  const printed = `${show.cookNotes ? 'with its tasting notes and ratings' : 'without tasting notes'}${show.ideas ? ', and with your ideas' : ''}`
  const cover = coverOf(document) && printing.layout.coverPlace !== 'none' ? '. It shows the cover.' : ''
  const closing = send => () => {
    onDone()
    send()
  }
  return (
    <>
      <Heading>A file that opens in Proofbook, and merges back</Heading>
      <Choice
        icon='book-open-page-variant-outline'
        title='Whole recipe'
        sends={[describeFile(document), withPhotos && photos].filter(Boolean).join(', ')}
        onPress={() => onFile({ withNotes: true, withPhotos })}
      />
      <WithoutNotes document={document} withPhotos={withPhotos} onFile={onFile} />
      {hashes.length > 0 && (
        <SwitchRow
          label='Include photos'
          hint='The file then goes as a zip'
          value={withPhotos}
          onChange={setWithPhotos}
        />
      )}
      {opening && <Notice message={opening} />}
      <Heading>For someone without the app</Heading>
      <Choice
        icon='text'
        title='Plain text'
        sends={`Only ${shown}, to paste into a message`}
        onPress={closing(() => sharing.shareText(document, revision))}
      />
      <Choice
        icon='printer-outline'
        title='PDF'
        sends={`Only ${shown}, in the layout “${printing.preset.name}”, ${printed}${cover}`}
        onPress={closing(() => sharing.sharePdf(document, revision))}
      />
      <Choice
        icon='flask-outline'
        title='Send it out for testing'
        sends='With a form for them to fill in and send back'
        onPress={onTest}
      />
      {unsigned ? (
        <Button
          title={`Put “${settings.authorLabel}” on ${unsigned}`}
          icon='account-outline'
          variant='quiet'
          onPress={() => sharing.sign(document.id)}
        />
      ) : null}
    </>
  )
})

/** The ways to send a recipe, each saying what goes out. The first file is preceded by the question for a name. */
export default function ShareSheet({ document, revision, onClose }) {
  const { batches, services, sharing } = useStore()
  const scale = batches.scaleOf(document.id)
  const batch = scale === 1 ? '' : ` at ${formatFactor(scale, services.device.decimalMark)}`
  const shown = `${revisionInWords(revision)}${batch}`
  const [isTesting, setTesting] = useState(false)
  const [waiting, setWaiting] = useState(null)
  const sendFile = file => {
    onClose()
    sharing.share(document.id, file)
  }
  const answer = async (name, options) => {
    onClose()
    if (await sharing.giveName(document.id, name, options)) sharing.share(document.id, waiting)
  }
  if (isTesting) {
    return (
      <Sheet key='testing' visible title='Send it out for testing' onClose={onClose}>
        <TestSheetForm {...{ document, revision, shown }} onDone={onClose} />
      </Sheet>
    )
  }
  return waiting ? (
    <Sheet key='name' visible title='Who is it from?' onClose={onClose}>
      <NameForm unsigned={describeUnsigned(document)} onAnswer={answer} />
    </Sheet>
  ) : (
    <Sheet key='choices' visible title='Share' onClose={onClose}>
      <Choices
        document={document}
        revision={revision}
        shown={shown}
        onTest={() => setTesting(true)}
        onFile={file => (sharing.asksForName ? setWaiting(file) : sendFile(file))}
        onDone={onClose}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
})
