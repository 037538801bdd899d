import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { isYours } from '../../domain/files'
import { MARK_LIMITS } from '../../domain/history'
import { coverOf, findPhotoHolder, photosOf } from '../../domain/photos'
import { fits } from '../../domain/recipe'
import Button from '../core/Button'
import Field from '../core/Field'
import MenuButton from '../core/MenuButton'
import Sheet from '../core/Sheet'
import { useSheetForm } from '../core/useSheetForm'

const problemOf = ({ caption = '' }) =>
  fits(caption.trim(), MARK_LIMITS.name) ? null : `This can have up to ${MARK_LIMITS.name} characters.`

function CaptionForm({ recipeId, photo, onClose }) {
  const { photos } = useStore()
  const { typed, type, submit, isSaving } = useSheetForm(`caption/${photo.sessionId ?? recipeId}/${photo.id}`, {
    problemOf,
    save: ({ caption = photo.caption }) => photos.caption(recipeId, photo, caption),
    close: onClose,
  })
  return (
    <>
      <Field
        label='Caption'
        hideLabel
        placeholder='Such as “Crumb, cut after two hours”'
        value={typed.caption ?? photo.caption}
        error={problemOf(typed)}
        autoFocus
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={caption => type({ caption })}
        onSubmitEditing={submit}
      />
      <Button title='Save caption' variant='primary' busy={isSaving} onPress={submit} />
    </>
  )
}

/** All that can be done with one photo. Someone else's keeps its caption and its place. */
export default function PhotoMenu({ document, photo }) {
  const { photos } = useStore()
  const [isCaptioning, setCaptioning] = useState(false)
  const recipeId = document.id
  const isOwn = !photo.sessionId || isYours(document, photo.sessionId)
  const siblings = photosOf(findPhotoHolder(document, photo.sessionId))
  const isCover = coverOf(document)?.id === photo.id
  const moving = (label, icon, by) =>
    isOwn && siblings[siblings.indexOf(photo) + by] && { label, icon, onPress: () => photos.move(recipeId, photo, by) }
  const covering = (label, chosen) => ({
    label,
    icon: 'image-outline',
    onPress: () => photos.setCover(recipeId, chosen),
  })
  const items = [
    isOwn && {
      label: photo.caption ? 'Edit the caption' : 'Add a caption',
      icon: 'pencil-outline',
      onPress: () => setCaptioning(true),
    },
    isCover ? photo.sessionId && covering('Stop using it as the cover', null) : covering('Make it the cover', photo),
    moving('Move earlier', 'chevron-left', -1),
    moving('Move later', 'chevron-right', 1),
    { label: 'Delete photo', icon: 'trash-can-outline', danger: true, onPress: () => photos.remove(recipeId, photo) },
  ]
  return (
    <>
      <MenuButton label='More for this photo' title='This photo' items={items.filter(Boolean)} />
      <Sheet visible={isCaptioning} title='What does it show?' onClose={() => setCaptioning(false)}>
        <CaptionForm recipeId={recipeId} photo={photo} onClose={() => setCaptioning(false)} />
      </Sheet>
    </>
  )
}
