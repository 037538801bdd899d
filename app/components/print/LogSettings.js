import { View } from 'react-native'

import { revisionLabel } from '../../domain/history'
import { listPhotos } from '../../domain/photos'
import { clip, sayCount } from '../../domain/words'
import Select from '../core/Select'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'

const optionOf = ({ id, label, revisions }) => ({ value: id, label: `${clip(label)} (${revisions.length})` })

/** The Print Layout tab for what goes into a development log. `parts` are the options of `layOutLog`. */
export default function LogSettings({ log, parts, onParts, onScope }) {
  const { scopes, scope, table, chartable, closing } = log
  const { charts = log.usualCharts } = parts
  const bind = name => ({ value: parts[name], onChange: value => onParts({ ...parts, [name]: value }) })
  const chart = (id, isOn) =>
    onParts({ ...parts, charts: isOn ? [...charts, id] : charts.filter(other => other !== id) })
  const closingLabels = closing.revisions.map(revisionLabel).join(', ')
  return (
    <>
      {scopes.length > 1 && (
        <Select label='Revisions in the log' options={scopes.map(optionOf)} value={scope.id} onChange={onScope} />
      )}
      <View>
        <SwitchRow label='Tasting notes and ideas' hint='Dates and stars print either way' {...bind('hasNotes')} />
        {listPhotos(log.document).length > 0 && <SwitchRow label='Photos' {...bind('hasPhotos')} />}
        <SwitchRow label='Changed steps, word by word' {...bind('hasWords')} />
        {log.hasFindings && <SwitchRow label='What made a difference' {...bind('hasFindings')} />}
        {table.rows.length > 0 && (
          <SwitchRow
            label='Table of tries'
            hint={sayCount(table.columns.length, 'try', 'tries')}
            {...bind('hasTable')}
          />
        )}
        <SwitchRow
          label={closing.isKeeper ? 'The favourite in full' : 'The recipe in full'}
          hint={closing.isKeeper ? closingLabels : `${closingLabels}, since none is the favourite`}
          {...bind('hasKeeper')}
        />
      </View>
      {chartable.length > 0 && (
        <View>
          <Text variant='label' tone='muted' role='heading' aria-level={2}>
            Charts
          </Text>
          {chartable.map(({ id, name, detail }) => (
            <SwitchRow
              key={id}
              label={name}
              hint={detail}
              value={charts.includes(id)}
              onChange={isOn => chart(id, isOn)}
            />
          ))}
        </View>
      )}
    </>
  )
}
