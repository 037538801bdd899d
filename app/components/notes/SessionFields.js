import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { asCounted } from '../../domain/compare'
import { findRevision, MARK_LIMITS, testerOf } from '../../domain/history'
import { fold } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import BatchButton from '../batch/BatchButton'
import Chip from '../core/Chip'
import Field from '../core/Field'
import Select from '../core/Select'
import Text from '../core/Text'
import { revisionOptions } from './describeCook'

const MOST_OFFERED = 4

/** Which revision, and how much of it. Without a `revisionId` it asks for one. */
export function WhatWasCooked({ document, revisionId, scale, onRevision, onScale }) {
  const options = useMemo(() => revisionOptions(document), [document])
  return (
    <>
      <View style={styles.field}>
        <Text variant='label' tone='muted' aria-hidden>
          Revision
        </Text>
        <Select
          label='Revision'
          options={revisionId ? options : [{ value: '', label: 'Choose one' }, ...options]}
          value={revisionId ?? ''}
          onChange={id => id && onRevision(id)}
        />
      </View>
      {revisionId && (
        <BatchButton
          revision={asCounted(document, findRevision(document, revisionId))}
          scale={scale}
          onScale={onScale}
          variant='secondary'
          icon='scale'
        />
      )}
    </>
  )
}

/** Who cooked it. Earlier testers are a tap away, so that one person keeps one spelling. */
export function TesterField({ document, value, onChange, ...props }) {
  const known = [...new Set(document.sessions.map(testerOf).reverse())]
  const offered = known.filter(name => name && name !== value && fold(name).startsWith(fold(value).split(' ')[0]))
  return (
    <>
      <Field
        label='Cooked by'
        autoCapitalize='words'
        maxLength={MARK_LIMITS.name}
        value={value}
        onChangeText={onChange}
        {...props}
      />
      {offered.length > 0 && (
        <View style={layout.wrap}>
          {offered.slice(0, MOST_OFFERED).map(name => (
            <Chip key={name} title={name} onPress={() => onChange(name)} />
          ))}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ field: { gap: space.xs } })
